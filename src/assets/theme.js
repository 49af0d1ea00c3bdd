import { textSize } from "@utils/display";
import colors from "./colors";
import fonts from "./fonts";

export const GUTTER = 15;
export const TOUCH = 44;

export const SOFT_SHADOW = "0px 2px 8px rgba(18, 18, 18, 0.08)";

export const sized = (size) => ({
  fontSize: textSize(size),
  lineHeight: textSize(Math.round(size * 1.35)),
});

const style = (size, fontFamily, color = colors.ink) => ({
  ...sized(size),
  fontFamily,
  color,
});

export const typeStyles = {
  page: style(21, fonts.bold),
  section: style(18, fonts.bold),
  title: style(16, fonts.bold),
  lead: style(16, fonts.regular, colors.muted),
  label: style(14, fonts.medium),
  body: style(14, fonts.regular),
  muted: style(14, fonts.regular, colors.muted),
  tag: style(12, fonts.medium),
  caption: style(12, fonts.regular, colors.muted),
};

/** Fill and text colour of each status. Amber is only ever a fill under ink. */
export const tones = {
  plain: { fill: colors.grey, text: colors.ink, wash: colors.grey },
  info: { fill: colors.sky, text: colors.ink, wash: colors.paleSky },
  action: { fill: colors.held, text: colors.white, wash: colors.paleSky },
  strong: { fill: colors.ink, text: colors.white, wash: colors.grey },
  good: { fill: colors.green, text: colors.white, wash: colors.paleGreen },
  warning: { fill: colors.amber, text: colors.ink, wash: colors.paleAmber },
  danger: { fill: colors.red, text: colors.white, wash: colors.paleRed },
};

export const badgeTones = {
  none: "plain",
  clear: "plain",
  unset: "warning",
  amber: "warning",
  red: "danger",
  expired: "danger",
};

export const verdictTones = {
  pay_cash: "strong",
  hold: "good",
  book_points: "action",
  wait: "plain",
  caution: "warning",
  none: "plain",
};

/** The two halves of the cost of waiting keep these colours wherever they are shown. */
export const halfColors = {
  inflation: colors.inflation,
  devaluation: colors.devaluation,
};

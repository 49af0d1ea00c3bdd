import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { textSize } from "@utils/display";
import palettes from "./colors";
import fonts from "./fonts";

/** "light" or "dark". The root follows the system, so that no other component has to listen to it. */
export const SchemeContext = createContext("light");

export const useColors = () => palettes[useContext(SchemeContext)];

/** Makes a hook that gives `build(colors)` as the style sheet of the current scheme. */
export const themedStyles = (build) => {
  const sheets = {};
  return () => {
    const scheme = useContext(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
};

export const GUTTER = 15;
export const TOUCH = 44;

export const SOFT_SHADOW = "0px 2px 8px rgba(18, 18, 18, 0.08)";

export const sized = (size) => ({
  fontSize: textSize(size),
  lineHeight: textSize(Math.round(size * 1.35)),
});

export const typeStyles = (colors) => {
  const style = (size, fontFamily, color = colors.text) => ({
    ...sized(size),
    fontFamily,
    color,
  });
  return {
    page: style(21, fonts.bold),
    section: style(18, fonts.bold),
    title: style(16, fonts.bold),
    lead: style(16, fonts.regular, colors.mutedText),
    label: style(14, fonts.medium),
    body: style(14, fonts.regular),
    muted: style(14, fonts.regular, colors.mutedText),
    tag: style(12, fonts.medium),
    caption: style(12, fonts.regular, colors.mutedText),
  };
};

/** The colour roles of each status: a pill's `fill` and `text`, and the `wash` behind a tile or a notice. */
export const tones = {
  plain: { fill: "quiet", text: "text", wash: "quietWash" },
  info: { fill: "held", text: "onAction", wash: "highlight" },
  strong: { fill: "action", text: "onAction", wash: "quietWash" },
  good: { fill: "good", text: "onAction", wash: "goodWash" },
  warning: { fill: "warning", text: "onWarning", wash: "warningWash" },
  danger: { fill: "danger", text: "onAction", wash: "dangerWash" },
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
  book_points: "info",
  wait: "plain",
  caution: "warning",
  none: "plain",
};

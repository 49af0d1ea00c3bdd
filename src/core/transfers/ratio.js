import { formatDay } from "../dates/format";
import {
  formatCents,
  formatDecimal,
  formatPercent,
  formatPoints,
} from "../numbers/format";
import { cutNoise } from "../numbers/rounding";
import { hasExtra } from "./linkTerms";

/** The ratio's two sides as they were typed or, for a link without them, the simplest: 1/3 is "3 to 1". */
export const ratioSides = ({ ratio, ratioSent, ratioReceived }) => {
  if (ratioReceived / ratioSent === ratio)
    return { sent: ratioSent, received: ratioReceived };
  for (let sent = 1; sent <= 1000; sent += 1) {
    const received = cutNoise(ratio * sent);
    if (Number.isInteger(received)) return { sent, received };
  }
  return ratio < 1
    ? { sent: cutNoise(1 / ratio), received: 1 }
    : { sent: 1, received: cutNoise(ratio) };
};

const bonusText = ({ bonusPct, bonusUntil }, today) => {
  const bonus = `${formatPercent(bonusPct)} bonus`;
  if (!bonusUntil) return bonus;
  return `${bonus} ${bonusUntil < today ? "ended on" : "until"} ${formatDay(bonusUntil)}`;
};

/** A link's terms in a line. */
export const tellLink = (link, today) => {
  const { sent, received } = ratioSides(link);
  return [
    `${formatDecimal(sent)} to ${formatDecimal(received)}`,
    link.bonusPct && bonusText(link, today),
    link.blockPoints && `blocks of ${formatPoints(link.blockPoints)}`,
    hasExtra(link) &&
      `${formatPoints(link.extraPoints)} extra for each ${formatPoints(link.extraEvery)}`,
    link.feeCents && `a fee of ${formatCents(link.feeCents)} a point`,
  ]
    .filter(Boolean)
    .join(" · ");
};

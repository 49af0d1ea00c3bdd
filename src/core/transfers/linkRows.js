import {
  formatCents,
  formatDecimal,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { extrasEarned, pointsReceived, uncappedFeeUsd } from "./linkTerms";
import { ratioSides } from "./ratio";

/** " ÷ 3 × (1 + 25%)": what a link does to the points sent, with nothing that changes nothing. */
export const yieldTerms = (link) => {
  const { sent, received } = ratioSides(link);
  const ratio =
    sent === received
      ? ""
      : (received === 1 ? "" : ` × ${formatDecimal(received)}`) +
        (sent === 1 ? "" : ` ÷ ${formatDecimal(sent)}`);
  return (
    ratio + (link.bonusPct ? ` × (1 + ${formatPercent(link.bonusPct)})` : "")
  );
};

export const receivedRow = (link, sent, row) => {
  const extras = extrasEarned(link, sent);
  const terms =
    yieldTerms(link) +
    (extras ? ` + ${formatPoints(link.extraPoints)} × ${extras}` : "");
  return {
    formula: terms
      ? `points sent × ratio${link.bonusPct ? " × (1 + bonus)" : ""}, rounded down${extras ? `, + the extra for each ${formatPoints(link.extraEvery)} sent` : ""}`
      : "one for each point sent",
    arithmetic: terms ? formatPoints(sent) + terms : undefined,
    result: formatPoints(pointsReceived(link, sent)),
    unit: "points",
    ...row,
  };
};

export const feeRow = (link, sent, dollarSign, row) => {
  const fee = uncappedFeeUsd(link, sent);
  return {
    formula: "points sent × the fee for each ÷ 100",
    arithmetic: `${formatPoints(sent)} × ${formatCents(link.feeCents)} ÷ 100`,
    result: formatUsd(fee, dollarSign),
    note:
      fee > (link.feeCapUsd ?? fee)
        ? `Capped at ${formatUsd(link.feeCapUsd, dollarSign)}.`
        : undefined,
    ...row,
  };
};

import { keepsItsValue } from "../currency/describeCurrency";
import { formatCents, formatPercent } from "../numbers/format";

const section = "Verdict";

const LABELS = {
  pay_cash: "Pay cash",
  hold: "Hold",
  book_points: "Book with points",
  wait: "Wait",
};

/** Expired points are never called bookable without their condition. */
export const verdictLabel = (recommendation, { expiryDate, today }) =>
  recommendation === "book_points" && expiryDate && expiryDate < today
    ? "Book only if the points are still there"
    : (LABELS[recommendation] ?? "No verdict yet");

const firstMatch = ({ cash, worthHolding, reach, booking }) => {
  if (cash.cashIsCheaper) return "pay_cash";
  if (worthHolding) return "hold";
  if (booking?.t === 0) return "book_points";
  return reach === "needs_rate" ? null : "wait";
};

export const recommend = (inputs, { cash, reach, booking }) => {
  const worthHolding = keepsItsValue(inputs) || inputs.awardInflationPct <= 0;
  const recommendation = firstMatch({ cash, worthHolding, reach, booking });
  return {
    worthHolding,
    recommendation,
    rows: [
      {
        id: "worthHolding",
        section,
        label: "Worth holding",
        formula: "yes when drift or award inflation is 0% or less",
        result: worthHolding ? "Yes" : "No",
        note: `Drift is ${formatPercent(inputs.annualDriftPct)} and award inflation is ${formatPercent(inputs.awardInflationPct)}.`,
      },
      {
        id: "verdict",
        section,
        label: "Verdict",
        formula:
          "the first that applies: cash is cheaper, the points are worth holding, there are enough today, or there are too few",
        result: verdictLabel(recommendation, inputs),
        note: `A point buys ${cash.redemptionText} here, against your ${formatCents(inputs.cppCents)}.`,
      },
    ],
  };
};

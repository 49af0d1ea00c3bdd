import { formatMonth } from "../dates/format";
import {
  countOf,
  formatCents,
  formatCentsBeside,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { cutNoise } from "../numbers/rounding";
import { summarisePlan } from "./planHeadline";

const inflationSentence = ({ booking, inputs }, value) => {
  const extra = booking.price - inputs.awardPoints;
  const price = formatPoints(inputs.awardPoints);
  if (extra === 0)
    return `The award price stays at ${price} points, so you need no extra ones.`;
  return `The price ${extra > 0 ? "rises" : "falls"} from ${price} to ${formatPoints(booking.price)}, so you need ${countOf(Math.abs(extra), extra > 0 ? "extra point" : "fewer point")}, worth ${value} each by then.`;
};

const devaluationSentence = ({ inputs }, value) => {
  const { annualDriftPct, awardPoints, cppCents } = inputs;
  const price = `Today's price of ${countOf(awardPoints, "point")}`;
  if (annualDriftPct === 0)
    return `${price} keeps its value of ${formatCents(cppCents)} a point.`;
  return `${price} ${annualDriftPct > 0 ? "loses" : "gains"} value, from ${formatCents(cppCents)} a point to ${value}.`;
};

/** Each half of the wait: its amount, a sentence, and its growth month by month. Empty with no wait. */
export const tellHalves = (plan) => {
  const { booking, months, inputs, dollarSign } = plan;
  if (!booking?.t) return [];
  const value = formatCentsBeside(
    cutNoise(booking.pointValue),
    inputs.cppCents,
  );
  const half = (rowId, name, key, text) => ({
    rowId,
    label: booking[key] < 0 ? `${name}: a gain` : name,
    value: formatUsd(booking[key], dollarSign),
    isGain: booking[key] < 0,
    text,
    series: months.slice(0, booking.t + 1).map((point) => point[key]),
  });
  return [
    half(
      "waitingInflation",
      "Award inflation",
      "inflationCostUsd",
      inflationSentence(plan, value),
    ),
    half(
      "waitingDevaluation",
      "Devaluation",
      "devaluationCostUsd",
      devaluationSentence(plan, value),
    ),
  ];
};

export const tellCash = (plan) => {
  const { cash, inputs, dollarSign } = plan;
  const tie = formatUsd(cash.breakEvenCashUsd, dollarSign);
  return {
    label: summarisePlan(plan).cashVerdict,
    figures: [
      {
        rowId: "redemption",
        label: "A point buys here",
        value: cash.redemptionText,
      },
      {
        rowId: "cppCents",
        label: "You value it at",
        value: formatCents(inputs.cppCents),
      },
    ],
    rowId: "breakEven",
    text: `Points and cash tie at a cash price of ${tie}. Below that, cash is cheaper. This trip's is ${formatUsd(cash.cashUsd, dollarSign)}.`,
  };
};

const gapText = (gap) =>
  `${formatPoints(Math.abs(gap))} ${gap < 0 ? "short" : "spare"}`;

/** One month as the chart's readout, the table and a screen reader give it. */
export const tellMonth = (
  { months, lapse, dollarSign },
  t,
  { withCosts = true } = {},
) => {
  const point = months[t];
  const usd = (dollars) =>
    withCosts ? formatUsd(dollars, dollarSign) : "No figure";
  const isKnown = point.held !== null;
  const lapsed =
    lapse && isKnown && t >= lapse.goneFrom ? lapse.months[t] : null;
  const words = {
    month: formatMonth(point.month),
    held: isKnown ? formatPoints(point.held) : "Unknown",
    price: formatPoints(point.price),
    gap: isKnown ? gapText(point.gap) : "Unknown",
    inflation: usd(point.inflationCostUsd),
    devaluation: usd(point.devaluationCostUsd),
    total: usd(point.waitingCostUsd),
    ifLapsed:
      lapsed &&
      `If they lapse: ${formatPoints(lapsed.held)} held, ${gapText(lapsed.gap)}`,
  };
  return {
    ...words,
    spoken: `${words.month}: points held ${words.held}, trip cost ${words.price}, gap ${words.gap}. Inflation ${words.inflation}, devaluation ${words.devaluation}, total ${words.total}.${lapsed ? ` ${words.ifLapsed}.` : ""}`,
  };
};

import {
  countOf,
  formatCents,
  formatCentsBeside,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { cutNoise } from "../numbers/rounding";
import { pricedWait } from "../plan/horizons";
import { lapseEffect } from "../plan/lapseEffect";
import { costOfWaiting } from "../plan/waitingCost";
import { monthName } from "./phrases";

const ROW_PREFIX = { booking: "waiting", target: "target", year: "year" };

export const waitRowId = (wait, row) => ROW_PREFIX[wait.kind] + row;

const inflationSentence = ([today, then], value) => {
  const extra = then - today;
  if (extra === 0)
    return `The award price stays at ${countOf(today, "point")}, so you need no extra ones.`;
  return `The price ${extra > 0 ? "rises" : "falls"} from ${formatPoints(today)} to ${formatPoints(then)}, so you need ${countOf(Math.abs(extra), extra > 0 ? "extra point" : "fewer point")}, worth ${value} each by then.`;
};

const devaluationSentence = ({ annualDriftPct, cppCents }, [today], value) => {
  const price = `Today's price of ${countOf(today, "point")}`;
  if (annualDriftPct === 0)
    return `${price} keeps its value of ${formatCents(cppCents)} a point.`;
  return `${price} ${annualDriftPct > 0 ? "loses" : "gains"} value, from ${formatCents(cppCents)} a point to ${value}.`;
};

/** Each half of the priced wait: its `amount` in dollars, a sentence, and its growth month by month. Empty with no wait. */
export const tellHalves = (plan) => {
  const { trip, months, dollarSign } = plan;
  const wait = pricedWait(plan);
  if (!wait) return [];
  const prices = [months[0].price, months[wait.t].price];
  const value = formatCentsBeside(cutNoise(wait.pointValue), trip.cppCents);
  const growth = months
    .slice(0, wait.t + 1)
    .map(({ t }) => costOfWaiting(plan, t));
  const half = (kind, row, name, key, text) => ({
    kind,
    rowId: waitRowId(wait, row),
    name,
    label: wait[key] < 0 ? `${name}: a gain` : name,
    amount: wait[key],
    value: formatUsd(wait[key], dollarSign),
    text,
    series: growth.map((cost) => cost[key]),
  });
  return [
    half(
      "inflation",
      "Inflation",
      "Award inflation",
      "inflationCostUsd",
      inflationSentence(prices, value),
    ),
    half(
      "devaluation",
      "Devaluation",
      "Devaluation",
      "devaluationCostUsd",
      devaluationSentence(trip, prices, value),
    ),
  ];
};

/** What the priced wait leaves out: an expiry rule that cuts it short, or too few points at its end. Otherwise null. */
export const tellWaitCondition = (plan) => {
  const wait = pricedWait(plan);
  if (!wait) return null;
  const { movesMonth, closesWindow } = lapseEffect(plan);
  const { gap } = plan.months[wait.t];
  if (gap < 0 && plan.rate !== null && !plan.assumesNoEarning)
    return `By ${monthName(plan, wait.t)} you would also be ${countOf(-gap, "point")} short`;
  return movesMonth || (closesWindow && plan.lapsed.lastBookable < wait.t)
    ? `The wait if the points are kept${plan.booking.t ? "" : ", and you book later"}`
    : null;
};

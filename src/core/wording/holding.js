import {
  expiryFact,
  UNKNOWN_EXPIRY,
  valueTrend,
} from "../currency/currencyWords";
import { formatDay } from "../dates/format";
import { formatPercent, formatPoints, formatUsd } from "../numbers/format";
import { pricedWait } from "../plan/horizons";
import { jumpsOf, largestAndFirst } from "../plan/jumps";
import { lapseEffect } from "../plan/lapseEffect";
import { priceNeverRises } from "../plan/outcome";
import { monthName, pointsOf, sentences } from "./phrases";

const priceTrend = (inflationPct) =>
  inflationPct === 0
    ? "The award price is flat: inflation is 0% a year."
    : `The award price falls ${formatPercent(-inflationPct)} a year.`;

/** Why the points are worth holding, and what pulls the other way. Null when they are not. */
export const tellHolding = (plan) => {
  const { worthHolding, trip, account, origins, today, dollarSign } = plan;
  if (!worthHolding) return null;
  const { annualDriftPct: drift, awardInflationPct: inflation } = trip;
  const wait = pricedWait(plan);
  const costing = (cost) =>
    cost > 0
      ? `, which costs ${formatUsd(cost, dollarSign)} by ${monthName(plan, wait.t)}`
      : "";
  const jumps = jumpsOf(plan);
  const [rise] = largestAndFirst(
    jumps.filter(({ kind, size }) => kind === "price" && size > 0),
  );
  const [batch] = largestAndFirst(
    jumps.filter(
      ({ kind, line, t }) => kind === "expire" && line === "own" && t > 0,
    ),
  );
  const lapse = lapseEffect(plan).lapses.find(
    (each) => each.account.id === account.id,
  );
  return {
    rowId: "worthHolding",
    reason: sentences(
      drift <= 0 && valueTrend(drift),
      priceNeverRises(plan) && priceTrend(inflation),
    ),
    against: sentences(
      rise &&
        `The award price rises to ${formatPoints(rise.awardPoints)} on ${formatDay(rise.date)}.`,
      inflation > 0 &&
        `${rise ? "It also" : "The award price still"} rises ${formatPercent(inflation)} a year${rise ? "" : costing(wait?.inflationCostUsd)}.`,
      drift > 0 &&
        `Your points still lose ${formatPercent(drift)} of their value a year${costing(wait?.devaluationCostUsd)}.`,
      lapse && account.expiryDate && expiryFact(lapse.date, today),
      batch &&
        `A batch of ${pointsOf(plan, account, -batch.points)} expires on ${formatDay(batch.date)}.`,
      origins &&
        origins.expiryType !== "none" &&
        origins.expiryType !== "unknown" &&
        !account.expiryDate &&
        UNKNOWN_EXPIRY,
    ),
  };
};

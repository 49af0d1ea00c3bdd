import { byDate } from "../dates/calendar";
import { roundUp } from "../numbers/rounding";
import { firstMonthFrom } from "./timeline";

/** A trip's price changes in order, one a day, each with the first month t that it applies `from`. */
export const announcedPrices = ({ priceChanges }, today) =>
  [...(priceChanges ?? [])]
    .sort(byDate)
    .filter(({ date }, at, changes) => changes[at + 1]?.date !== date)
    .map((change) => ({ ...change, from: firstMonthFrom(today, change.date) }));

/**
 * The prices that a trip's months use, each `{ from, awardPoints }` with `from` a month t. The first is
 * today's. The rest are announced, and have their `date`.
 */
export const priceSteps = (trip, today) =>
  [
    { from: 0, awardPoints: trip.awardPoints },
    ...announcedPrices(trip, today),
  ].filter((step, at, steps) => steps[at + 1]?.from !== step.from);

export const priceStepAt = (steps, t) =>
  steps.reduce((inForce, step) => (step.from <= t ? step : inForce));

export const priceAt = (steps, awardInflationPct, t) => {
  const { from, awardPoints } = priceStepAt(steps, t);
  return roundUp(
    awardPoints * (1 + awardInflationPct / 100) ** ((t - from) / 12),
  );
};

/** The award price in force today: the typed one, or the latest change that has passed. */
export const priceToday = (trip, today) =>
  priceSteps(trip, today)[0].awardPoints;

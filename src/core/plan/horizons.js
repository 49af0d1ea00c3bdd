import { neededRate } from "./neededRate";
import { costOfWaiting } from "./waitingCost";

const YEAR = 12;
const YEARS_AWAY = 24;

/**
 * The wait that a result prices: until the booking month or, with enough points now,
 * until the target month or for a year. `kind` says which. Null with no booking month.
 */
export const pricedWait = (outcome) => {
  const { booking, target } = outcome;
  if (!booking) return null;
  if (booking.t) return { ...booking, kind: "booking" };
  return target?.t > 0 && !target.outside
    ? { ...target, kind: "target" }
    : { ...costOfWaiting(outcome, YEAR), kind: "year" };
};

/** For a trip that is years away or out of reach, the rate that books it within a year. */
export const rateForAYear = (outcome) =>
  outcome.reach === "unreachable" || outcome.booking?.t >= YEARS_AWAY
    ? neededRate(outcome, 0, YEAR)
    : null;

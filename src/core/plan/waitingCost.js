import { addDollars, worthInDollars } from "../numbers/rounding";

/** Both halves of waiting until month t, their total, and a point's value then. */
export const costOfWaiting = ({ trip, months }, t) => {
  const priceToday = months[0].price;
  const pointValue =
    trip.cppCents * (1 - trip.annualDriftPct / 100) ** (t / 12);
  const inflationCostUsd = worthInDollars(
    months[t].price - priceToday,
    pointValue,
  );
  const devaluationCostUsd = worthInDollars(
    priceToday,
    trip.cppCents - pointValue,
  );
  return {
    t,
    pointValue,
    inflationCostUsd,
    devaluationCostUsd,
    waitingCostUsd: addDollars(inflationCostUsd, devaluationCostUsd),
  };
};

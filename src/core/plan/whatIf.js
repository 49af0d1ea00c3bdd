import { formatMonth } from "../dates/format";
import { countOf, formatPercent, formatPoints } from "../numbers/format";
import { roundNearest, roundUp } from "../numbers/rounding";
import { solvePlan } from "./solvePlan";

const rerun = ({ scenario, dollarSign }, { trip, ...change }) =>
  solvePlan(
    { ...scenario, ...change, trip: { ...scenario.trip, ...trip } },
    { dollarSign },
  );

const earningAt = ({ rate }, label, factor) => {
  if (!rate) return [];
  const rateOverride = roundNearest(rate * factor);
  return {
    id: `earning-${factor * 100}`,
    label,
    detail: `${formatPoints(rateOverride)} a month`,
    change: { trip: { rateOverride } },
  };
};

const inflationAt = ({ trip }, label, factor) => {
  if (!trip.awardInflationPct) return [];
  const awardInflationPct = trip.awardInflationPct * factor + 0;
  return {
    id: `inflation-${factor * 100}`,
    label,
    detail: `${formatPercent(awardInflationPct)} a year`,
    change: { trip: { awardInflationPct } },
  };
};

const overnightRise = ({ steps: [now, ...priceChanges] }) => {
  const awardPoints = roundUp(now.awardPoints * 1.2);
  return {
    id: "overnight",
    label: "Price up 20% overnight",
    detail: countOf(awardPoints, "point"),
    change: { trip: { awardPoints, priceChanges } },
  };
};

const missedArrivals = ({ scenario: { accounts } }) =>
  accounts.flatMap((account) =>
    (account.changes ?? [])
      .filter(({ kind }) => kind === "arrive")
      .map((arrival) => {
        const changes = account.changes.filter((other) => other !== arrival);
        return {
          id: arrival.id,
          arrival,
          label: `${arrival.label ?? "An arrival"} does not come`,
          detail: `${countOf(arrival.points, "point")} in ${formatMonth(arrival.month)}`,
          change: {
            accounts: accounts.map((each) =>
              each === account ? { ...account, changes } : each,
            ),
          },
        };
      }),
  );

/** A what-if is `{ id, label, detail, change }`: one estimate changed, or one expected arrival not coming. */
export const whatIfsOf = (plan) =>
  [
    missedArrivals(plan),
    earningAt(plan, "Earning 25% lower", 0.75),
    earningAt(plan, "Earning 25% higher", 1.25),
    inflationAt(plan, "No award inflation", 0),
    inflationAt(plan, "Inflation doubled", 2),
    overnightRise(plan),
  ].flat();

export const planWhatIf = (plan, { change }) => rerun(plan, change);

export const onOwnPoints = (plan) =>
  rerun(plan, { trip: { links: undefined } });

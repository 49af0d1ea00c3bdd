import { formatMonth } from "../dates/format";
import { countOf, formatPercent, formatPoints } from "../numbers/format";
import { roundNearest, roundUp } from "../numbers/rounding";
import { solvePlan } from "./solvePlan";

const rerun = ({ scenario, dollarSign }, { trip, ...change }) =>
  solvePlan(
    { ...scenario, ...change, trip: { ...scenario.trip, ...trip } },
    { dollarSign },
  );

/** Every programme that the plan draws on earns more, or less, together. */
const earningAt = (plan, label, factor) => {
  const scaled = (rate) => rate && roundNearest(rate * factor);
  const rates = [plan.rate, ...plan.sources.map(({ account }) => account.rate)];
  const total = rates.reduce((sum, rate) => sum + (scaled(rate) ?? 0), 0);
  if (!rates.some(Boolean)) return [];
  return {
    id: `earning-${factor * 100}`,
    label,
    detail: `${formatPoints(total)} a month${plan.sources.length ? " in all" : ""}`,
    change: {
      accounts: plan.scenario.accounts.map((account) => ({
        ...account,
        rate: scaled(account.rate),
      })),
      trip: { rateOverride: scaled(plan.trip.rateOverride) },
    },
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
    detail: `${countOf(awardPoints, "point")}; the cost leaves out the jump itself`,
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

import * as v from "valibot";
import { monthsApart } from "../dates/calendar";
import { priceAt, priceSteps } from "./price";
import { scenarioSchema } from "./scenarioSchema";
import { solvePlan } from "./solvePlan";

/** What a verdict stores, so that its plan can be shown again. */
export const takeSnapshot = ({ scenario }) =>
  JSON.parse(JSON.stringify(scenario));

/**
 * Format 1 stored one currency's figures flat, and those are never rewritten. Its lapse
 * took today's balance and left later earning, which is what a fixed date does.
 */
const fromFlatSnapshot = (flat) => ({
  today: flat.today,
  accounts: [
    {
      id: flat.currencyId,
      name: flat.currencyName,
      balance: flat.balance,
      balanceDate: flat.balanceDate,
      rate: flat.earningRate,
      cppCents: flat.cppCents,
      expiryDate: flat.expiryDate ?? undefined,
    },
  ],
  trip: { ...flat, name: flat.tripName },
});

/**
 * What the log needs of a snapshot, or null when an imported one is incomplete.
 * `priceIn(month)` is the award price then, and `replan(dollarSign)` the whole plan.
 */
export const readSnapshot = (snapshot) => {
  const { success, output: scenario } = v.safeParse(
    scenarioSchema,
    snapshot.accounts ? snapshot : fromFlatSnapshot(snapshot),
  );
  if (!success) return null;
  const { today, trip, accounts, earlierTrips } = scenario;
  const steps = priceSteps(trip, today);
  return {
    today,
    tripName: trip.name,
    currencyId: trip.currencyId,
    currencyName: accounts[0].name,
    countsOnOthers: Boolean(trip.links || earlierTrips),
    priceIn: (month) =>
      priceAt(steps, trip.awardInflationPct, monthsApart(today, month)),
    replan: (dollarSign) => solvePlan(scenario, { dollarSign }),
  };
};

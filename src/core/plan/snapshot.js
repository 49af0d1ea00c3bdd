import * as v from "valibot";
import { monthsApart } from "../dates/calendar";
import * as field from "../records/fields";
import { optional, record } from "../records/recordShape";
import { pricing, pricingRules } from "../trips/schemas";
import { awardPriceAt } from "./projection";
import { solvePlan } from "./solvePlan";

/** Everything that a plan is worked out from. A verdict stores one. */
const snapshotSchema = v.pipe(
  record({
    today: field.day,
    tripName: field.nameUpTo(60),
    currencyId: field.id,
    currencyName: field.nameUpTo(40),
    balance: field.points,
    balanceDate: optional(field.day, null),
    earningRate: v.nullable(field.workedPoints),
    cppCents: field.cppCents,
    annualDriftPct: field.driftPct,
    expiryDate: optional(field.day, null),
    ...pricing,
  }),
  ...pricingRules,
);

/** What a verdict stores, so that its plan can be shown again. */
export const takeSnapshot = ({ inputs }) => JSON.parse(JSON.stringify(inputs));

/**
 * What the log needs of a snapshot, or null when an imported one is incomplete.
 * `priceIn(month)` is the award price then, and `replan(dollarSign)` the whole plan.
 */
export const readSnapshot = (snapshot) => {
  const { success, output: inputs } = v.safeParse(snapshotSchema, snapshot);
  if (!success) return null;
  const { today, tripName, currencyId, currencyName } = inputs;
  return {
    today,
    tripName,
    currencyId,
    currencyName,
    countsOnOthers: false,
    priceIn: (month) => awardPriceAt(inputs, monthsApart(today, month)),
    replan: (dollarSign) => solvePlan(inputs, { dollarSign }),
  };
};

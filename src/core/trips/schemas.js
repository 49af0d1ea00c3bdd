import * as v from "valibot";
import { LIMITS } from "../limits";
import { formatUsd } from "../numbers/format";
import * as field from "../records/fields";
import { optional, record, ruleAt } from "../records/recordShape";

export const pricing = {
  awardPoints: field.awardPoints,
  taxesCash: field.taxesCash,
  cashPrice: field.cashPrice,
  cashCurrency: field.cashCurrency,
  fxToUsd: optional(field.fxToUsd),
  awardInflationPct: field.inflationPct,
  targetMonth: optional(field.month),
};

export const pricingRules = [
  ruleAt(
    "fxToUsd",
    (trip) => trip.cashCurrency === "USD" || trip.fxToUsd > 0,
    "A price that is not in US dollars needs an exchange rate.",
  ),
  ruleAt(
    "fxToUsd",
    (trip) =>
      Math.max(trip.cashPrice, trip.taxesCash) * (trip.fxToUsd ?? 1) <=
      LIMITS.cash,
    `At this rate the price passes the limit of ${formatUsd(LIMITS.cash)}.`,
  ),
];

export const priceChanges = optional(
  field.listOf(
    record({ date: field.day, awardPoints: field.awardPoints }),
    LIMITS.priceChangesOnTrip,
  ),
);

export const tripSchema = v.pipe(
  record({
    id: field.id,
    name: field.nameUpTo(60),
    currencyId: field.id,
    ...pricing,
    earnRateOverride: optional(field.points),
    cppOverride: optional(field.cppCents),
    driftOverride: optional(field.driftPct),
    priceChanges,
    pointsForgone: optional(field.points),
    linkIds: optional(field.listOf(field.id, LIMITS.linksOnTrip)),
    afterTripId: optional(field.id),
    // The fields that still hold a starting estimate.
    estimated: optional(field.listOf(field.oneOf(["awardInflationPct"]), 1)),
    createdAt: field.moment,
  }),
  ...pricingRules,
);

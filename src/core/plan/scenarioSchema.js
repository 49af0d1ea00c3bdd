import * as v from "valibot";
import { LIMITS } from "../limits";
import * as field from "../records/fields";
import { optional, record } from "../records/recordShape";
import { linkSchema } from "../transfers/schemas";
import { priceChanges, pricing, pricingRules } from "../trips/schemas";
import { accountIn, currenciesUsedBy } from "./scenario";

// The shape that scenario.js describes, for reading one back from a verdict that may have been imported.

const expected = (entries) =>
  v.optional(
    field.listOf(
      record({
        id: field.id,
        points: field.awardPoints,
        label: optional(field.nameUpTo(40)),
        ...entries,
      }),
      LIMITS.records.expectedChanges,
    ),
  );

const account = record({
  id: field.id,
  name: field.nameUpTo(40),
  balance: field.points,
  balanceDate: optional(field.day, null),
  rate: v.nullable(field.workedPoints),
  cppCents: field.cppCents,
  annualDriftPct: v.optional(field.driftPct),
  expiryDate: v.optional(field.day),
  inactivityMonths: optional(field.inactivityMonths),
  batches: expected({ date: field.day }),
  changes: expected({
    kind: field.oneOf(["arrive", "spend"]),
    month: field.month,
  }),
});

const bookingTerms = {
  name: field.nameUpTo(60),
  currencyId: field.id,
  awardPoints: field.awardPoints,
  awardInflationPct: field.inflationPct,
  priceChanges,
  rateOverride: v.optional(field.points),
  links: v.optional(field.listOf(linkSchema, LIMITS.linksOnTrip)),
};

export const scenarioSchema = v.pipe(
  record({
    today: field.day,
    accounts: field.listOf(account, LIMITS.records.currencies),
    trip: v.pipe(
      record({
        ...bookingTerms,
        ...pricing,
        cppCents: field.cppCents,
        annualDriftPct: field.driftPct,
        pointsForgone: optional(field.points),
      }),
      ...pricingRules,
    ),
    earlierTrips: v.optional(
      field.listOf(record(bookingTerms), LIMITS.records.trips),
    ),
  }),
  v.check(
    (scenario) =>
      scenario.accounts[0]?.id === scenario.trip.currencyId &&
      [scenario.trip, ...(scenario.earlierTrips ?? [])]
        .flatMap((terms) => currenciesUsedBy(terms).slice(1))
        .every((id) => accountIn(scenario, id)),
  ),
);

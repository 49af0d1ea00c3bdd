import * as v from "valibot";
import * as field from "../records/fields";
import { optional, record, ruleAt } from "../records/recordShape";

const CURRENCY_KINDS = ["airline", "hotel", "bank"];

export const currencySchema = record({
  id: field.id,
  name: field.nameUpTo(40),
  kind: field.oneOf(CURRENCY_KINDS),
  balance: field.points,
  cppCents: field.cppCents,
  annualDriftPct: field.driftPct,
  expiryType: field.oneOf(["none", "fixed", "inactivity", "unknown"]),
  expiryDate: optional(field.day),
  inactivityMonths: optional(field.inactivityMonths),
  lastActivityDate: optional(field.day),
  rateEstimate: optional(field.points),
  // The fields that still hold a starting estimate.
  estimated: optional(
    field.listOf(field.oneOf(["cppCents", "annualDriftPct", "expiryType"]), 3),
  ),
  // The listed programme that those estimates came from, and the list's month.
  programme: optional(field.nameUpTo(40)),
  estimatesMonth: optional(field.month),
  // Its points expire in batches, and the user has not said that they are all in.
  awaitsBatches: optional(field.flag),
  // The user has said that these points do not expire, whatever the list says.
  noExpiryConfirmed: optional(field.flag),
  // A spend was recorded since its batches were last checked.
  batchesUnchecked: optional(field.flag),
  createdAt: field.moment,
});

export const updateSchema = record({
  id: field.id,
  currencyId: field.id,
  date: field.day,
  balance: field.points,
  isRedemption: field.flag,
  oneOffPoints: optional(field.signedPoints),
  // An odd change that the user said was no one-off.
  confirmedChange: optional(
    v.pipe(
      v.number("Must be a number."),
      v.safeInteger("Must be a whole number."),
    ),
  ),
  countsAsActivity: optional(field.flag),
  enteredAt: optional(field.moment),
});

export const expectedChangeSchema = v.pipe(
  record({
    id: field.id,
    currencyId: field.id,
    kind: field.oneOf(["arrive", "spend", "expire"]),
    points: field.awardPoints,
    month: optional(field.month),
    date: optional(field.day),
    label: optional(field.nameUpTo(40)),
  }),
  ruleAt(
    "month",
    ({ kind, month }) => kind === "expire" || Boolean(month),
    "Is missing.",
  ),
  ruleAt(
    "date",
    ({ kind, date }) => kind !== "expire" || Boolean(date),
    "Is missing.",
  ),
);

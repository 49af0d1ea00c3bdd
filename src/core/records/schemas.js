import * as v from "valibot";
import { LIMITS } from "../limits";
import { formatUsd } from "../numbers/format";
import * as field from "./fields";

export const CURRENCY_KINDS = ["airline", "hotel", "bank"];
export const DOLLAR_SIGNS = ["$", "US$", "USD"];

const optional = v.nullish;

const record = (entries) =>
  v.object(entries, (issue) =>
    issue.expected === "Object" ? "Must be a record." : "Is missing.",
  );

const ruleAt = (key, holds, message) =>
  v.forward(v.check(holds, message), [key]);

export const currencySchema = record({
  id: field.id,
  name: field.nameUpTo(40),
  kind: field.oneOf(CURRENCY_KINDS),
  balance: field.points,
  cppCents: field.cppCents,
  annualDriftPct: field.driftPct,
  expiryType: field.oneOf(["none", "fixed", "inactivity"]),
  expiryDate: optional(field.day),
  inactivityMonths: optional(field.inactivityMonths),
  lastActivityDate: optional(field.day),
  createdAt: field.moment,
});

export const updateSchema = record({
  id: field.id,
  currencyId: field.id,
  date: field.day,
  balance: field.points,
  isRedemption: field.flag,
  enteredAt: optional(field.moment),
});

const pricing = {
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

export const tripSchema = v.pipe(
  record({
    id: field.id,
    name: field.nameUpTo(60),
    currencyId: field.id,
    ...pricing,
    earnRateOverride: optional(field.points),
    cppOverride: optional(field.cppCents),
    driftOverride: optional(field.driftPct),
    createdAt: field.moment,
  }),
  ...pricingRules,
);

export const linkRules = [
  ruleAt(
    "toCurrencyId",
    (link) => link.fromCurrencyId !== link.toCurrencyId,
    "A currency cannot transfer to itself.",
  ),
];

export const linkSchema = v.pipe(
  record({
    id: field.id,
    fromCurrencyId: field.id,
    toCurrencyId: field.id,
    ratio: field.ratio,
    bonusPct: field.bonusPct,
  }),
  ...linkRules,
);

/** Everything that a plan is worked out from. A verdict stores one. */
export const snapshotSchema = v.pipe(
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

const isScalar = (value) =>
  value === null ||
  Number.isFinite(value) ||
  ["string", "boolean"].includes(typeof value);

export const verdictSchema = record({
  id: field.id,
  tripId: field.id,
  createdAt: field.moment,
  predictedMonth: v.nullable(field.month),
  predictedAwardPoints: v.nullable(field.workedPoints),
  inflationCostUsd: v.nullable(field.workedDollars),
  devaluationCostUsd: v.nullable(field.workedDollars),
  recommendation: field.oneOf(["book_points", "pay_cash", "hold", "wait"]),
  // The format leaves its keys open; `snapshotSchema` decides whether it can be reworked.
  inputsSnapshot: v.custom(
    (value) =>
      value?.constructor === Object && Object.values(value).every(isScalar),
    "Must be a record of plain values.",
  ),
  status: field.oneOf(["pending", "right", "wrong"]),
  actualMonth: optional(field.month),
  actualAwardPoints: optional(field.points),
  paidCash: optional(field.flag),
  gradedAt: optional(field.moment),
  gradedAutomatically: optional(field.flag),
});

export const entitlementSchema = record({
  isPro: field.flag,
  plan: field.oneOf(["monthly", "yearly", "none"]),
  expiresAt: optional(field.moment),
  trialEndsAt: optional(field.moment),
  lastCheckedAt: optional(field.moment),
});

const cachedRate = record({
  base: field.cashCurrency,
  date: field.day,
  rate: field.fxToUsd,
});

export const settingsSchema = record({
  disclaimerAccepted: field.flag,
  dollarSign: optional(field.oneOf(DOLLAR_SIGNS)),
  // One rate a currency. Format 1 also allows a lone rate outside a list.
  fxCache: optional(
    v.pipe(
      v.unknown(),
      v.transform((rates) => [rates].flat()),
      v.array(cachedRate),
    ),
  ),
});

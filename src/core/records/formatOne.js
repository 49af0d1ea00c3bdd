import * as v from "valibot";
import { regradeRecorded } from "../verdicts/grading";
import { COLLECTIONS } from "./collections";

// Facts about format 1, which stay as they are when today's schemas and defaults move on.

const FIELDS = {
  currencies:
    "id name kind balance cppCents annualDriftPct expiryType expiryDate inactivityMonths lastActivityDate createdAt",
  balanceUpdates: "id currencyId date balance isRedemption enteredAt",
  trips:
    "id name currencyId awardPoints taxesCash cashPrice cashCurrency fxToUsd awardInflationPct targetMonth earnRateOverride cppOverride driftOverride createdAt",
  transferLinks: "id fromCurrencyId toCurrencyId ratio bonusPct",
  verdicts:
    "id tripId createdAt predictedMonth predictedAwardPoints inflationCostUsd devaluationCostUsd recommendation inputsSnapshot status actualMonth actualAwardPoints paidCash gradedAt gradedAutomatically",
  settings: "disclaimerAccepted dollarSign fxCache",
  entitlement: "isPro plan expiresAt trialEndsAt lastCheckedAt",
};

const STARTING_DRIFT_PCT = new Map([
  ["airline", 2],
  ["hotel", 2],
  ["bank", 0.5],
]);
const STARTING_INFLATION_PCT = 5;

// Format 1 did not store where a figure came from, and called it an estimate by its value.
const markEstimate = (record, key, starting) =>
  record[key] === starting ? { ...record, estimated: [key] } : record;

const regrade = (verdict) =>
  verdict.status !== "pending" && v.is(COLLECTIONS.verdicts.schema, verdict)
    ? regradeRecorded(verdict)
    : verdict;

const UPGRADES = {
  currencies: (currency) =>
    markEstimate(
      currency,
      "annualDriftPct",
      STARTING_DRIFT_PCT.get(currency.kind),
    ),
  trips: (trip) =>
    markEstimate(trip, "awardInflationPct", STARTING_INFLATION_PCT),
  verdicts: regrade,
};

/** A format 1 collection in format 2. What is malformed passes through, for the schemas to name. */
export const fromFormatOne = (name, data) => {
  if (!FIELDS[name]) return [];
  const fields = FIELDS[name].split(" ");
  const upgrade = (record) => {
    if (!record || typeof record !== "object") return record;
    // Format 1 dropped any other field, so one that shares a newer field's name means nothing.
    const known = {};
    for (const key of fields) if (key in record) known[key] = record[key];
    return UPGRADES[name]?.(known) ?? known;
  };
  return Array.isArray(data) ? data.map(upgrade) : upgrade(data);
};

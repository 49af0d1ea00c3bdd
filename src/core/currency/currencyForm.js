import * as v from "valibot";
import { doubtCents, doubtFarDate, doubtSameName } from "../forms/doubts";
import {
  dayText,
  orBlank,
  typedBalance,
  typedDay,
  typedDayUpTo,
  typedName,
  typedNumber,
} from "../forms/typedFields";
import { STARTING_DRIFT_PCT } from "../limits";
import { writeNumber } from "../numbers/readNumber";
import { latestTrueDay } from "./balances";

const FIRST_KIND = "airline";

const RULE_FIELDS = {
  expiryDate: "fixed",
  inactivityMonths: "inactivity",
  lastActivityDate: "inactivity",
};

const startingDrift = (kind) =>
  writeNumber(STARTING_DRIFT_PCT[kind], "decimal");

/** The texts that follow a change of kind: a new currency's drift, until the user types one. */
export const driftForKind = ({ driftIsEstimate }, kind) =>
  driftIsEstimate ? { annualDriftPct: startingDrift(kind) } : {};

/** `others` are the rest of the user's currencies. */
export const currencyForm = ({ currency, balance, others = [], today }) => {
  const stored = currency ?? {};
  const latestActivity =
    stored.lastActivityDate === latestTrueDay(today)
      ? stored.lastActivityDate
      : today;
  return {
    defaults: {
      name: stored.name ?? "",
      kind: stored.kind ?? FIRST_KIND,
      balance: writeNumber(balance, "points"),
      rateEstimate: writeNumber(stored.rateEstimate, "points"),
      cppCents: writeNumber(stored.cppCents, "decimal"),
      annualDriftPct: currency
        ? writeNumber(stored.annualDriftPct, "decimal")
        : startingDrift(FIRST_KIND),
      driftIsEstimate: !currency,
      expiryType: stored.expiryType ?? "unknown",
      expiryDate: dayText(stored.expiryDate),
      inactivityMonths: writeNumber(stored.inactivityMonths, "decimal"),
      lastActivityDate: dayText(stored.lastActivityDate),
    },
    schema: v.lazy(({ expiryType }) => {
      // A field of another rule is hidden, so it cannot hold up a save.
      const ofRule = (name, schema) =>
        RULE_FIELDS[name] === expiryType
          ? schema
          : v.fallback(schema, undefined);
      return v.object({
        name: typedName(40),
        kind: v.string(),
        balance: typedBalance(balance),
        rateEstimate: orBlank(typedNumber("rateEstimate")),
        cppCents: typedNumber("cppCents"),
        annualDriftPct: typedNumber("annualDriftPct"),
        driftIsEstimate: v.boolean(),
        expiryType: v.string(),
        expiryDate: ofRule("expiryDate", typedDay),
        inactivityMonths: ofRule(
          "inactivityMonths",
          typedNumber("inactivityMonths"),
        ),
        lastActivityDate: ofRule(
          "lastActivityDate",
          orBlank(typedDayUpTo(latestActivity)),
        ),
      });
    }),
    doubts: {
      name: doubtSameName(others, "currency"),
      cppCents: doubtCents,
      expiryDate: doubtFarDate(today, { yearsBack: 2 }),
      lastActivityDate: doubtFarDate(today),
    },
  };
};

/**
 * What `putCurrency` takes for a submitted form: all of a new currency, or what
 * was changed in the one with this `id`, whose balance was `shownBalance`.
 */
export const currencyInput = ({ id, shownBalance, values, changes }) => {
  const { driftIsEstimate, ...fields } = id ? changes : values;
  const isWorthSaving = ([name, value]) => {
    // A balance that was only respelled is no new update.
    if (name === "balance") return value !== shownBalance;
    // A rule that is switched off keeps its details.
    const isHidden =
      name in RULE_FIELDS && RULE_FIELDS[name] !== values.expiryType;
    return value !== undefined || !isHidden;
  };
  return {
    ...Object.fromEntries(Object.entries(fields).filter(isWorthSaving)),
    ...(driftIsEstimate && { estimated: ["annualDriftPct"] }),
    id,
  };
};

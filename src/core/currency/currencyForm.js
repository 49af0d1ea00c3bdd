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
import { writeNumber } from "../numbers/readNumber";
import { findProgramme } from "../programmes/findProgramme";
import { doesExpire, programmeOf } from "../programmes/listedRule";
import { startingFields } from "../programmes/startingFields";
import { latestTrueDay } from "./balances";
import { ESTIMATE_FLAGS, sortOutName, startingDrift } from "./formEstimates";

const FIRST_KIND = "airline";

const RULE_FIELDS = {
  expiryDate: "fixed",
  inactivityMonths: "inactivity",
  lastActivityDate: "inactivity",
};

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
      programme: (currency && programmeOf(currency)?.name) ?? "",
      cppIsEstimate: false,
      driftIsEstimate: !currency,
      ruleIsEstimate: false,
      oneOffPoints: "",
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
        programme: v.string(),
        cppIsEstimate: v.boolean(),
        driftIsEstimate: v.boolean(),
        ruleIsEstimate: v.boolean(),
        oneOffPoints: orBlank(typedNumber("oneOffPoints")),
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
    sortOut: currency ? undefined : sortOutName,
    doubts: {
      name: doubtSameName(others, "currency"),
      cppCents: doubtCents,
      expiryDate: doubtFarDate(today, { yearsBack: 2 }),
      lastActivityDate: doubtFarDate(today),
    },
  };
};

/** What a new currency keeps about where its figures came from. */
const originOf = (values) => {
  const listed = findProgramme(values.programme);
  const { programme, estimatesMonth, awaitsBatches } = startingFields(listed);
  const estimated = Object.keys(ESTIMATE_FLAGS).filter(
    (name) => values[ESTIMATE_FLAGS[name]],
  );
  return {
    ...(estimated.length > 0 && { estimated }),
    ...(listed && { programme, estimatesMonth }),
    ...(awaitsBatches && { awaitsBatches }),
  };
};

const FORM_ONLY = [
  ...Object.values(ESTIMATE_FLAGS),
  "programme",
  "oneOffPoints",
];

/**
 * What `putCurrency` takes for a submitted form: all of a new currency, or what
 * was changed in the one with this `id`, whose balance was `shownBalance`.
 */
export const currencyInput = ({ id, shownBalance, values, changes }) => {
  const fields = id ? changes : values;
  const isWorthSaving = ([name, value]) => {
    if (FORM_ONLY.includes(name)) return false;
    // A balance that was only respelled is no new update.
    if (name === "balance") return value !== shownBalance;
    // A rule that is switched off keeps its details.
    const isHidden =
      name in RULE_FIELDS && RULE_FIELDS[name] !== values.expiryType;
    return value !== undefined || !isHidden;
  };
  // The form showed the listed rule, so choosing None is an answer to it.
  const overrulesList =
    fields.expiryType === "none" && doesExpire(findProgramme(values.programme));
  return {
    ...Object.fromEntries(Object.entries(fields).filter(isWorthSaving)),
    ...(!id && originOf(values)),
    ...(overrulesList && { noExpiryConfirmed: true }),
    id,
  };
};

import * as v from "valibot";
import { formatDay, formatMonth } from "../dates/format";
import { readDay, readMonth } from "../dates/readDate";
import { priceKind } from "../money/cashCurrencies";
import { readNumber, writeNumber } from "../numbers/readNumber";
import * as field from "../records/fields";

// A form's field is the text as typed, read into a value, then held to the record's own rule.

const readWith = (read, rule) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, problem } = read(dataset.value);
      if (!problem) return value;
      addIssue({ message: problem });
      return NEVER;
    }),
    rule,
  );

/** An empty field stands for `fallback`. */
export const orBlank = (schema, fallback) =>
  v.lazy((text) =>
    text.trim()
      ? schema
      : v.pipe(
          v.string(),
          v.transform(() => fallback),
        ),
  );

/** A field that the form is not showing: whatever it holds is not stored. */
export const unused = v.pipe(
  v.any(),
  v.transform(() => undefined),
);

export const typedName = (most) =>
  v.pipe(
    v.string(),
    v.transform((name) => name.replace(/\s+/g, " ").trim().normalize("NFC")),
    field.nameUpTo(most),
  );

export const pickedCurrency = v.pipe(
  v.string(),
  v.nonEmpty("Choose a currency."),
);

export const dayText = (day) => (day ? formatDay(day) : "");
export const monthText = (month) => (month ? formatMonth(month) : "");

export const typedDay = readWith(readDay, field.day);
export const typedMonth = readWith(readMonth, field.month);

export const typedDayUpTo = (latest) =>
  v.pipe(
    typedDay,
    v.maxValue(
      latest,
      `This cannot be in the future. Today is ${formatDay(latest)}.`,
    ),
  );

const CENTS = { kind: "decimal", rule: field.cppCents, inCents: true };
const DRIFT = { kind: "decimal", rule: field.driftPct, signed: true };
const POINTS = { kind: "points", rule: field.points };
const AWARD = { kind: "points", rule: field.awardPoints };
// Read like money, so that both "1,000 to 400" and "2.5 to 1" mean what they say.
const RATIO_SIDE = { kind: "money", rule: field.ratioSide };

const NUMBER_FIELDS = {
  balance: POINTS,
  bonusPoints: POINTS,
  earnRateOverride: POINTS,
  rateEstimate: POINTS,
  oneOffPoints: AWARD,
  changePoints: AWARD,
  pointsForgone: POINTS,
  awardPoints: AWARD,
  actualAwardPoints: AWARD,
  cppCents: CENTS,
  cppOverride: CENTS,
  annualDriftPct: DRIFT,
  driftOverride: DRIFT,
  awardInflationPct: {
    kind: "decimal",
    rule: field.inflationPct,
    signed: true,
  },
  inactivityMonths: { kind: "decimal", rule: field.inactivityMonths },
  cashPrice: { kind: "money", rule: field.cashPrice },
  taxesCash: { kind: "money", rule: field.taxesCash },
  fxToUsd: { kind: "decimal", rule: field.fxToUsd },
  bonusPct: { kind: "decimal", rule: field.bonusPct },
  sent: RATIO_SIDE,
  received: RATIO_SIDE,
};

/** How the number field of this name is read: its `kind`, and whether it is `signed`. */
export const numberField = (name, cashCurrency) => {
  const spec = NUMBER_FIELDS[name];
  return spec.kind === "money"
    ? { ...spec, kind: priceKind(cashCurrency) }
    : spec;
};

export const typedNumber = (name, cashCurrency) => {
  const { kind, rule, inCents } = numberField(name, cashCurrency);
  return readWith(
    // Ignoring the sign of "$0.015" would value the points at a hundredth of what was meant.
    (text) =>
      inCents && /\$|usd/i.test(text)
        ? { problem: "Type this in cents: $0.015 is 1.5." }
        : readNumber(text, kind),
    rule,
  );
};

/** One number field outside a form, as `{ value }` or `{ problem }`. */
export const readField = (name, text, cashCurrency) => {
  const { issues, output } = v.safeParse(typedNumber(name, cashCurrency), text);
  return issues ? { problem: issues[0].message } : { value: output };
};

/** A field's text as it was understood, or untouched when it was refused. */
export const tidyField = (name, text, cashCurrency) => {
  const { value, problem } = readField(name, text, cashCurrency);
  return problem
    ? text
    : writeNumber(value, numberField(name, cashCurrency).kind);
};

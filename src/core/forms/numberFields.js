import * as v from "valibot";
import { priceKind } from "../money/cashCurrencies";
import { readPrice } from "../money/readPrice";
import { isChange, readChange } from "../numbers/readChange";
import { readNumber, writeNumber } from "../numbers/readNumber";
import * as field from "../records/fields";
import { doubtCents, doubtFeeCents } from "./doubts";
import {
  readCents,
  readMonths,
  readPercent,
  readPointValue,
  readRate,
} from "./readUnits";

const CENTS = {
  kind: "decimal",
  rule: field.cppCents,
  read: readPointValue,
  doubt: doubtCents,
};
const PERCENT = { kind: "decimal", read: readPercent };
const DRIFT = { ...PERCENT, rule: field.driftPct, signed: true };
const PRICE = { kind: "money", read: readPrice };
const POINTS = { kind: "points", rule: field.points };
const AWARD = { kind: "points", rule: field.awardPoints };
const RATIO_SIDE = { kind: "ratioSide", rule: field.ratioSide };

const NUMBER_FIELDS = {
  balance: { ...POINTS, changeKeys: ["+", "−"] },
  earnRateOverride: POINTS,
  rateEstimate: POINTS,
  cardSpendUsd: { ...PRICE, rule: field.taxesCash },
  pointsPerDollar: {
    kind: "decimal",
    rule: v.pipe(
      v.number(),
      v.check(
        (points) => points > 0 && points <= 100,
        "Must be more than 0, and at most 100.",
      ),
    ),
  },
  oneOffPoints: AWARD,
  changePoints: AWARD,
  pointsForgone: POINTS,
  awardPoints: { ...AWARD, changeKeys: ["+", "−", "%"] },
  actualAwardPoints: AWARD,
  cppCents: CENTS,
  cppOverride: CENTS,
  annualDriftPct: DRIFT,
  driftOverride: DRIFT,
  awardInflationPct: { ...DRIFT, rule: field.inflationPct },
  inactivityMonths: {
    kind: "decimal",
    rule: field.inactivityMonths,
    read: readMonths,
  },
  cashPrice: { ...PRICE, rule: field.cashPrice },
  taxesCash: { ...PRICE, rule: field.taxesCash },
  fxToUsd: { kind: "decimal", rule: field.fxToUsd, read: readRate },
  bonusPct: { ...PERCENT, rule: field.bonusPct },
  ratioSent: RATIO_SIDE,
  ratioReceived: RATIO_SIDE,
  blockPoints: AWARD,
  extraPoints: AWARD,
  extraEvery: AWARD,
  feeCents: {
    kind: "decimal",
    rule: field.feeCents,
    read: readCents,
    doubt: doubtFeeCents,
  },
  feeCapUsd: { ...PRICE, rule: field.taxesCash },
};

/**
 * How the number field of this name is read: its `kind`, whether it is `signed`, and the
 * `changeKeys` that type a change from an earlier figure.
 */
export const numberField = (name, cashCurrency) => {
  const spec = NUMBER_FIELDS[name];
  return spec.kind === "money"
    ? { ...spec, kind: priceKind(cashCurrency) }
    : spec;
};

const readText = ({ kind, read, changeKeys }, text, cashCurrency, base) => {
  if (changeKeys && Number.isFinite(base))
    return readChange(text, base, changeKeys.includes("%"));
  if (changeKeys && isChange(text))
    return { problem: "Type the whole amount here, with no + or −." };
  return read ? read(text, cashCurrency) : readNumber(text, kind);
};

/** One number field, as `{ value }` or `{ problem }`. A change from `base` also has its `sum`. */
export const readField = (name, text, cashCurrency, base) => {
  const spec = numberField(name, cashCurrency);
  const result = readText(spec, text, cashCurrency, base);
  if (result.problem) return result;
  const { issues } = v.safeParse(spec.rule, result.value);
  return issues ? { problem: issues[0].message } : result;
};

/** A field's text as it was understood, or untouched when it was refused. */
export const tidyField = (name, text, cashCurrency, base) => {
  const { value, problem } = readField(name, text, cashCurrency, base);
  return problem
    ? text
    : writeNumber(value, numberField(name, cashCurrency).kind);
};

/** The question to ask before a number field's value is stored, if there is one. */
export const doubtField = (name, value) =>
  NUMBER_FIELDS[name].doubt?.(value, { name }) ?? null;

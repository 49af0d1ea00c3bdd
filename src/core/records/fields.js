import * as v from "valibot";
import { isDay, isMonth } from "../dates/calendar";
import { LIMITS } from "../limits";
import { isCashCurrency } from "../money/cashCurrencies";
import { formatDecimal } from "../numbers/format";

// Each field's rule, stated once for forms, Workings, loading and import.

const number = v.number("Must be a number.");
const text = v.string("Must be text.");
const whole = v.integer("Must be a whole number.");

const between = (least, most, ...more) => {
  const message = `Must be from ${formatDecimal(least)} to ${formatDecimal(most)}.`;
  return v.pipe(
    number,
    v.minValue(least, message),
    v.maxValue(most, message),
    ...more,
  );
};

const aboveZero = (most) =>
  v.pipe(
    number,
    v.gtValue(0, "Must be more than 0."),
    v.maxValue(most, `The limit is ${formatDecimal(most)}.`),
  );

export const oneOf = (options) =>
  v.picklist(options, `Must be one of: ${options.join(", ")}.`);

export const listOf = (item, most) =>
  v.pipe(
    v.array(item, "Must be a list."),
    v.maxLength(most, `The limit is ${most}.`),
  );

// A direction mark reverses whatever is printed after the name. Joiners stay: scripts and emoji need them.
const CONTROLS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u202a-\u202e\u2066-\u206f\ufeff\ufff9-\ufffb]/g;

const withoutControls = (name) =>
  name.replace(/[\t-\r\u0085\u2028\u2029]+/g, " ").replace(CONTROLS, "");

export const tidyName = (name) =>
  withoutControls(name).replace(/\s+/g, " ").trim();

const isFilled = (name) => /[^\s\u200b-\u200f\u2060\u2800\u3164]/.test(name);

export const nameUpTo = (most) =>
  v.pipe(
    text,
    v.check(isFilled, "Enter a name."),
    // A stored name of nothing but such characters must not make its collection unreadable.
    v.transform((name) => {
      const shown = withoutControls(name);
      return isFilled(shown) ? shown : "Unnamed";
    }),
    v.check(
      (name) => name.length <= most || Array.from(name).length <= most,
      `The limit is ${most} characters.`,
    ),
  );

const ID_LENGTH = "Must be 1 to 64 characters.";
export const id = v.pipe(
  text,
  v.minLength(1, ID_LENGTH),
  v.maxLength(64, ID_LENGTH),
);

export const flag = v.boolean("Must be true or false.");
export const day = v.pipe(
  text,
  v.check(isDay, "Must be a real date, as yyyy-mm-dd."),
);
export const month = v.pipe(
  text,
  v.check(isMonth, "Must be a real month, as yyyy-mm."),
);

const TIME_OF_DAY =
  /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
export const moment = v.pipe(
  text,
  v.check(
    (value) => isDay(value.slice(0, 10)) && TIME_OF_DAY.test(value.slice(10)),
    "Must be a real date and time, as 2027-01-06T12:00:00Z.",
  ),
);

export const cashCurrency = v.pipe(
  text,
  v.check(
    isCashCurrency,
    "Must be a currency's three-letter code, such as USD, EUR or JPY.",
  ),
);

export const points = between(0, LIMITS.points, whole);
export const awardPoints = between(1, LIMITS.points, whole);
export const signedPoints = between(-LIMITS.points, LIMITS.points, whole);
export const feeCents = between(0, 10);
export const cppCents = between(0.01, 10);
export const driftPct = between(-50, 50);
export const inflationPct = between(-20, 100);
export const inactivityMonths = between(1, 60, whole);
export const taxesCash = between(0, LIMITS.cash);
export const cashPrice = aboveZero(LIMITS.cash);
export const fxToUsd = aboveZero(1e6);
export const bonusPct = between(0, 200);
export const ratio = between(1e-6, 1e6);
export const ratioSide = between(0.001, 1e6);

// Figures that the app works out may pass the limits on what is typed.
export const workedPoints = between(0, Number.MAX_SAFE_INTEGER, whole);
export const workedDollars = between(-LIMITS.cash, LIMITS.cash);

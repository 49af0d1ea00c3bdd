import * as v from "valibot";
import { formatDay, formatMonth } from "../dates/format";
import { readDay, readMonth } from "../dates/readDate";
import * as field from "../records/fields";
import { readField } from "./numberFields";

// A form's field is the text as typed, read into a value, then held to the record's own rule.

const readWith = (read, ...rules) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, problem } = read(dataset.value);
      if (!problem) return value;
      addIssue({ message: problem });
      return NEVER;
    }),
    ...rules,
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
    v.transform((name) => field.tidyName(name).normalize("NFC")),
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

export const typedNumber = (name, cashCurrency, base) =>
  readWith((text) => readField(name, text, cashCurrency, base));

/** A new balance, where `+750` and `-5,000` are changes from the `earlier` one. */
export const typedBalance = (earlier) =>
  typedNumber("balance", undefined, earlier);

/** A new award price: points, or a change from `price` such as `+20%`, rounded up. */
export const typedAwardPrice = (price) =>
  typedNumber("awardPoints", undefined, price);

import * as v from "valibot";
import { formatDay } from "../dates/format";
import { STARTING_DRIFT_PCT } from "../limits";
import { writeNumber } from "../numbers/readNumber";
import {
  dayText,
  orBlank,
  typedDay,
  typedDayUpTo,
  typedName,
  typedNumber,
  unused,
} from "../forms/typedFields";

export const startingDriftText = (kind) =>
  writeNumber(STARTING_DRIFT_PCT[kind], "decimal");

export const currencyForm = ({ currency = {}, balance, today }) => ({
  defaults: {
    name: currency.name ?? "",
    kind: currency.kind ?? "airline",
    balance: writeNumber(balance, "points"),
    cppCents: writeNumber(currency.cppCents, "decimal"),
    annualDriftPct: writeNumber(
      currency.annualDriftPct ?? STARTING_DRIFT_PCT.airline,
      "decimal",
    ),
    expiryType: currency.expiryType ?? "none",
    expiryDate: dayText(currency.expiryDate),
    inactivityMonths: writeNumber(currency.inactivityMonths, "decimal"),
    lastActivityDate: dayText(currency.lastActivityDate),
  },
  schema: v.lazy(({ expiryType }) => {
    const latest =
      currency.lastActivityDate > today ? currency.lastActivityDate : today;
    return v.object({
      name: typedName(40),
      kind: v.string(),
      balance: typedNumber("balance"),
      cppCents: typedNumber("cppCents"),
      annualDriftPct: typedNumber("annualDriftPct"),
      expiryType: v.string(),
      expiryDate: expiryType === "fixed" ? typedDay : unused,
      inactivityMonths:
        expiryType === "inactivity" ? typedNumber("inactivityMonths") : unused,
      lastActivityDate:
        expiryType === "inactivity" ? orBlank(typedDayUpTo(latest)) : unused,
    });
  }),
});

export const updateForm = ({ update = {}, day }) => ({
  defaults: {
    balance: writeNumber(update.balance, "points"),
    date: formatDay(update.date ?? day),
    isRedemption: update.isRedemption ?? false,
    countsAsActivity: false,
  },
  schema: v.object({
    balance: typedNumber("balance"),
    date: typedDayUpTo(day),
    isRedemption: v.boolean(),
    countsAsActivity: v.boolean(),
  }),
});

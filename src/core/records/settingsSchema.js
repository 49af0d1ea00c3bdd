import * as v from "valibot";
import * as field from "./fields";
import { optional, record } from "./recordShape";

export const DOLLAR_SIGNS = ["$", "US$", "USD"];

const cachedRate = record({
  base: field.cashCurrency,
  date: field.day,
  rate: field.fxToUsd,
});

export const settingsSchema = record({
  disclaimerAccepted: field.flag,
  dollarSign: optional(field.oneOf(DOLLAR_SIGNS)),
  monthlyReminder: optional(field.flag),
  // One rate a currency. Format 1 also allows a lone rate outside a list.
  fxCache: optional(
    v.pipe(
      v.unknown(),
      v.transform((rates) => [rates].flat()),
      v.array(cachedRate),
    ),
  ),
});

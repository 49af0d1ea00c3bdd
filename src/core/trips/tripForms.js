import * as v from "valibot";
import { STARTING_INFLATION_PCT } from "../limits";
import { isCashCurrency, priceKind } from "../money/cashCurrencies";
import { describeExchange } from "../money/exchange";
import { readNumber, writeNumber } from "../numbers/readNumber";
import * as field from "../records/fields";
import { pricingRules } from "./schemas";
import {
  monthText,
  orBlank,
  pickedCurrency,
  typedMonth,
  typedName,
  typedNumber,
  unused,
} from "../forms/typedFields";
import { readField } from "../forms/numberFields";

export const cashCode = (text) => text.trim().toUpperCase();

export const isForeignCode = (code) => code !== "USD" && isCashCurrency(code);

const startingCurrency = (trip, currencies) => {
  if (trip.id)
    return currencies.some(({ id }) => id === trip.currencyId)
      ? trip.currencyId
      : "";
  return currencies.length === 1 ? currencies[0].id : "";
};

const typedRate = (code) =>
  v.pipe(
    v.string(),
    v.regex(
      /\S/,
      `Enter the rate by hand: how many US dollars 1 ${code} is worth. The app never goes online.`,
    ),
    typedNumber("fxToUsd"),
  );

export const tripForm = ({ trip = {}, currencies }) => ({
  defaults: {
    name: trip.name ?? "",
    currencyId: startingCurrency(trip, currencies),
    awardPoints: writeNumber(trip.awardPoints, "points"),
    cashPrice: writeNumber(trip.cashPrice, priceKind(trip.cashCurrency)),
    taxesCash: writeNumber(trip.taxesCash, priceKind(trip.cashCurrency)),
    cashCurrency: trip.cashCurrency ?? "USD",
    fxToUsd: writeNumber(trip.fxToUsd, "decimal"),
    awardInflationPct: writeNumber(
      trip.awardInflationPct ?? STARTING_INFLATION_PCT,
      "decimal",
    ),
    targetMonth: monthText(trip.targetMonth),
  },
  schema: v.lazy((typed) => {
    const code = cashCode(typed.cashCurrency);
    const fields = v.object({
      name: typedName(60),
      currencyId: pickedCurrency,
      awardPoints: typedNumber("awardPoints"),
      cashPrice: typedNumber("cashPrice", code),
      taxesCash: orBlank(typedNumber("taxesCash", code), 0),
      cashCurrency: v.pipe(
        v.string(),
        v.transform(cashCode),
        field.cashCurrency,
      ),
      fxToUsd: isForeignCode(code) ? typedRate(code) : unused,
      awardInflationPct: typedNumber("awardInflationPct"),
      targetMonth: orBlank(typedMonth),
    });
    return v.pipe(fields, ...pricingRules);
  }),
});

/** "1,400" is thousands in dollars but a decimal in dinars, so a price is respelled when its currency changes. */
export const respellPrice = (text, fromCode, toCode) => {
  const [from, to] = [fromCode, toCode].map(priceKind);
  const { value } = readNumber(text, from);
  return from === to || value === undefined ? text : writeNumber(value, to);
};

/** The typed price in dollars, or one unit of its currency until a price is typed. */
export const exchangePreview = (
  { cashCurrency, cashPrice, fxToUsd },
  dollarSign,
) => {
  const rate = readField("fxToUsd", fxToUsd).value;
  const amount = readField("cashPrice", cashPrice, cashCurrency).value ?? 1;
  return rate
    ? describeExchange(amount, { cashCurrency, fxToUsd: rate }, dollarSign)
    : null;
};

import * as v from "valibot";
import { doubtFarDate, doubtSameName } from "../forms/doubts";
import {
  monthText,
  orBlank,
  pickedCurrency,
  typedMonth,
  typedName,
  typedNumber,
  unused,
} from "../forms/typedFields";
import { STARTING_INFLATION_PCT } from "../limits";
import { priceKind } from "../money/cashCurrencies";
import { writeNumber } from "../numbers/readNumber";
import { priceToday } from "../plan/price";
import * as field from "../records/fields";
import { doubtLeftPrices, doubtTripRate } from "./priceDoubts";
import { pricingRules } from "./schemas";
import { cashCode, isForeignCode, sortOutPrices } from "./typedPrices";

export const INFLATION_HINT = `How fast the award price rises. If you are not sure, keep ${STARTING_INFLATION_PCT}%: US award prices have risen about that much each year.`;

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
      `Enter the rate by hand: how many US dollars 1 ${code} is worth.`,
    ),
    typedNumber("fxToUsd"),
  );

const tripTexts = (trip, currencies, today) => ({
  name: trip.name ?? "",
  currencyId: startingCurrency(trip, currencies),
  awardPoints: writeNumber(trip.id && priceToday(trip, today), "points"),
  cashPrice: writeNumber(trip.cashPrice, priceKind(trip.cashCurrency)),
  taxesCash: writeNumber(trip.taxesCash, priceKind(trip.cashCurrency)),
  cashCurrency: trip.cashCurrency ?? "USD",
  fxToUsd: writeNumber(trip.fxToUsd, "decimal"),
  awardInflationPct: writeNumber(
    trip.awardInflationPct ?? STARTING_INFLATION_PCT,
    "decimal",
  ),
  targetMonth: monthText(trip.targetMonth),
  pointsForgone: writeNumber(trip.pointsForgone, "points"),
});

const typedTrip = v.lazy((typed) => {
  const code = cashCode(typed.cashCurrency);
  const fields = v.object({
    name: typedName(60),
    currencyId: pickedCurrency,
    awardPoints: typedNumber("awardPoints"),
    cashPrice: typedNumber("cashPrice", code),
    taxesCash: orBlank(typedNumber("taxesCash", code), 0),
    cashCurrency: v.pipe(v.string(), v.transform(cashCode), field.cashCurrency),
    fxToUsd: isForeignCode(code) ? typedRate(code) : unused,
    awardInflationPct: typedNumber("awardInflationPct"),
    targetMonth: orBlank(typedMonth),
    pointsForgone: orBlank(typedNumber("pointsForgone")),
  });
  return v.pipe(fields, ...pricingRules);
});

export const tripForm = ({ trip = {}, records, today }) => ({
  defaults: tripTexts(trip, records.currencies, today),
  schema: typedTrip,
  sortOut: (typed) =>
    sortOutPrices(typed, { trip, settings: records.settings }),
  doubts: {
    name: doubtSameName(
      records.trips.filter(({ id }) => id !== trip.id),
      "trip",
    ),
    fxToUsd: (rate, typed) =>
      doubtTripRate(typed.values, records.settings)(rate, typed),
    // After the rate, which it converts with.
    cashCurrency: doubtLeftPrices(trip, records.settings),
    targetMonth: doubtFarDate(today, { yearsBack: 1 }),
  },
});

export const newTripFields = (values, changes) =>
  "awardInflationPct" in changes
    ? values
    : { ...values, estimated: ["awardInflationPct"] };

const CASH_FIELDS = ["cashCurrency", "fxToUsd", "cashPrice", "taxesCash"];

/** An amount means nothing without its currency, so when that is not the stored `trip`'s they are all saved. */
export const changedTripFields = (values, changes, trip) =>
  values.cashCurrency !== trip?.cashCurrency &&
  CASH_FIELDS.some((name) => name in changes)
    ? {
        ...changes,
        ...Object.fromEntries(CASH_FIELDS.map((name) => [name, values[name]])),
      }
    : changes;

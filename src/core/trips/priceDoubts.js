import { question } from "../forms/doubts";
import { doubtField } from "../forms/numberFields";
import { decimalsOf, formatForeign, priceKind } from "../money/cashCurrencies";
import { cachedRateFor, inDollars } from "../money/exchange";
import { doubtRate } from "../money/rateDoubt";
import { formatUsd } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";

const PRICE_NAMES = { cashPrice: "cash price", taxesCash: "taxes" };

/** The doubt about a new exchange rate for these prices. */
export const doubtTripRate = ({ cashCurrency, cashPrice }, settings) =>
  doubtRate({
    cashCurrency,
    cashPrice,
    remembered: cachedRateFor(settings, cashCurrency)?.rate,
    dollarSign: settings.dollarSign,
  });

/** The question to ask before one field of a stored trip or currency takes this value, if there is one. */
export const doubtEdit = (name, value, { record, settings }) =>
  name === "fxToUsd"
    ? doubtTripRate(record, settings)(value, { name })
    : doubtField(name, value);

/** Doubts a new cash currency for the stored `trip` while a price is still the old currency's number. */
export const doubtLeftPrices =
  (trip, { dollarSign }) =>
  (code, { values }) => {
    const left = Object.keys(PRICE_NAMES).filter(
      (name) => trip[name] > 0 && values[name] === trip[name],
    );
    if (code === trip.cashCurrency || !left.length) return null;
    const converted = (name) =>
      Number(
        (inDollars(trip[name], trip) / (values.fxToUsd ?? 1)).toFixed(
          decimalsOf(code),
        ),
      );
    const formatPrice = (amount, inCode) =>
      inCode === "USD"
        ? formatUsd(amount, dollarSign)
        : formatForeign(amount, inCode);
    const listed = (amountOf, inCode) =>
      left.map((name) => formatPrice(amountOf(name), inCode)).join(" and ");
    const stored = (name) => trip[name];
    return question(
      `Did you mean to leave the ${left.map((name) => PRICE_NAMES[name]).join(" and ")}?`,
      `You changed the currency to ${code}, so ${listed(stored, trip.cashCurrency)} would be saved as ${listed(stored, code)}.`,
      [
        [
          `Convert to ${listed(converted, code)}`,
          Object.fromEntries(
            left.map((name) => [
              name,
              writeNumber(converted(name), priceKind(code)),
            ]),
          ),
        ],
        [`Keep ${listed(stored, code)}`],
      ],
    );
  };

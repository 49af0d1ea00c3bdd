import { formatDay } from "../dates/format";
import { question } from "../forms/doubts";
import { readField } from "../forms/numberFields";
import { isCashCurrency, priceKind } from "../money/cashCurrencies";
import { foreignSign, splitCurrency } from "../money/currencySigns";
import { cachedRateFor, describeExchange } from "../money/exchange";
import { splitAwardPrice } from "../money/readPrice";
import { readNumber, writeNumber } from "../numbers/readNumber";

// What happens between the trip form's price fields. `typed` is the form's texts by field name.

const PRICES = ["cashPrice", "taxesCash"];

export const cashCode = (text) => text.trim().toUpperCase();

export const isForeignCode = (code) => code !== "USD" && isCashCurrency(code);

/** "1,400" is thousands in dollars but a decimal in dinars, so a price is respelled when its currency changes. */
const respellPrice = (text, fromCode, toCode) => {
  const [from, to] = [fromCode, toCode].map(priceKind);
  const { value } = readNumber(text, from);
  const staysAsTyped =
    from === to || value === undefined || splitCurrency(text).sign;
  return staysAsTyped ? text : writeNumber(value, to);
};

/** The texts that change when the form's cash currency becomes `code`. A rate belongs to one currency. */
export const textsForCurrency = (code, typed, { trip, settings }) => {
  const oldCode = cashCode(typed.cashCurrency);
  if (code === oldCode) return {};
  const rate =
    code === trip?.cashCurrency
      ? trip.fxToUsd
      : cachedRateFor(settings, code)?.rate;
  return {
    fxToUsd: writeNumber(rate, "decimal"),
    cashPrice: respellPrice(typed.cashPrice, oldCode, code),
    taxesCash: respellPrice(typed.taxesCash, oldCode, code),
  };
};

/** Switches the currency for the price field `name`, or asks first. */
const sortOutSign = (name, typed, stored) => {
  const oldCode = cashCode(typed.cashCurrency);
  const price = foreignSign(typed[name], oldCode);
  if (!price) return null;
  const switchTo = (code) => {
    const { value } = readNumber(price.amount, priceKind(code));
    return {
      ...textsForCurrency(code, typed, stored),
      cashCurrency: code,
      [name]: writeNumber(value, priceKind(code)) || price.amount,
    };
  };

  // Taxes alone must not turn a cash price that is already typed into another currency.
  const repricesCash =
    name === "taxesCash" &&
    readField("cashPrice", typed.cashPrice, oldCode).value;
  if (repricesCash) {
    const { amount } = splitCurrency(typed.cashPrice);
    return {
      question: question(
        `Is the cash price in ${price.sign} too?`,
        `The taxes are ${typed[name].trim()}, but the cash price is ${amount} ${oldCode}. Both must be in one currency: switch it, or type the taxes in ${oldCode}.`,
        price.likely.map((code) => [
          `Both are in ${code}`,
          { ...switchTo(code), cashPrice: respellPrice(amount, oldCode, code) },
        ]),
      ),
    };
  }
  if (price.likely.length === 1) return { texts: switchTo(price.likely[0]) };
  return {
    question: question(
      `Which currency is ${price.sign}?`,
      "Several currencies use that sign. For one that is not listed, type its code under Cash currency.",
      price.likely.map((code) => [code, switchTo(code)]),
    ),
  };
};

/** Moves pasted taxes out of the award price, and follows a price's sign to its currency. */
export const sortOutPrices = (typed, stored) => {
  const award = splitAwardPrice(typed.awardPoints);
  if (award) {
    const { value } = readNumber(award.points, "points");
    return {
      texts: {
        awardPoints: writeNumber(value, "points"),
        taxesCash: award.taxes,
      },
    };
  }
  return PRICES.map((name) => sortOutSign(name, typed, stored)).find(Boolean);
};

const previewOf = (typed, cashCurrency, fxToUsd, dollarSign) => {
  const [price, taxes] = PRICES.map(
    (name) => readField(name, typed[name], cashCurrency).value,
  );
  const describe = (amount) =>
    describeExchange(amount, { cashCurrency, fxToUsd }, dollarSign);
  return {
    title: describe(price ?? 1),
    text: taxes ? `Taxes and fees: ${describe(taxes)}` : undefined,
  };
};

/**
 * What the cash fields show: the `code`, and the `unit` once it is a real one. A foreign currency
 * adds the `rate` field's label and hint, and a `preview` in dollars once the rate is typed.
 */
export const tellCashFields = (typed, settings, dollarSign) => {
  const code = cashCode(typed.cashCurrency);
  const unit = isCashCurrency(code) ? code : undefined;
  if (!isForeignCode(code)) return { code, unit };
  const cached = cachedRateFor(settings, code);
  const { value } = readField("fxToUsd", typed.fxToUsd);
  return {
    code,
    unit,
    rate: {
      label: `US dollars per 1 ${code}`,
      hint:
        cached && cached.rate === value
          ? `The rate that you saved on ${formatDay(cached.date)}.`
          : "The app never goes online, so it fetches no rates.",
    },
    preview: value && previewOf(typed, code, value, dollarSign),
  };
};

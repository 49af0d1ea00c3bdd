import { foreignSign, splitCurrency } from "../money/currencySigns";
import { readNumber, withoutUnit } from "../numbers/readNumber";
import { cutNoise } from "../numbers/rounding";
import { plainText } from "../numbers/typedText";

// Decimal fields for which a unit typed with the number changes what it means.

const moneySign = (text) => splitCurrency(withoutUnit(text)).sign;

// Ignoring the sign of "$0.015" would value the points at a hundredth of what was meant.
export const readCents = (text) => {
  const foreign = foreignSign(withoutUnit(text), "USD");
  if (foreign) {
    return {
      problem: `“${foreign.sign}” is another currency. Type this in US cents: $0.012 is 1.2.`,
    };
  }
  return moneySign(text)
    ? { problem: "Type this in cents: $0.015 is 1.5." }
    : readNumber(text, "decimal");
};

export const readPointValue = (text) => {
  const result = readCents(text);
  return result.value > 0 && result.value < 0.01
    ? { problem: "That looks like dollars. Type this in cents: $0.005 is 0.5." }
    : result;
};

export const readPercent = (text) => {
  const sign = moneySign(text);
  return sign
    ? { problem: `“${sign}” marks money, and this is a percentage.` }
    : readNumber(text, "decimal");
};

/** "€0.92" is what a dollar buys: the rate the wrong way round. */
export const readRate = (text) => {
  const foreign = foreignSign(text, "USD");
  return foreign
    ? {
        problem: `Type what one unit is worth in US dollars, not in ${foreign.sign}.`,
      }
    : readNumber(text, "decimal");
};

export const readMonths = (text) => {
  const [, years] = /^(.*?) ?(?:years?|yrs?)$/i.exec(plainText(text)) ?? [];
  const result = readNumber(years ?? text, "decimal");
  return years && !result.problem
    ? { value: cutNoise(result.value * 12) }
    : result;
};

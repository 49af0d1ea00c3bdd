import { readNumber } from "../numbers/readNumber";
import { plainText } from "../numbers/typedText";
import { priceKind } from "./cashCurrencies";
import { foreignSign, splitCurrency } from "./currencySigns";

/** A price in the currency with this `code`. One marked as another currency's is refused. */
export const readPrice = (text, code = "USD") => {
  const foreign = foreignSign(text, code);
  if (foreign) {
    return {
      problem: `“${foreign.sign}” is another currency, and this price is in ${code}.`,
    };
  }
  // A price of three decimals is read like a percentage, but takes no such unit.
  const unit = /[%¢]/.exec(text)?.[0];
  return unit
    ? { problem: `“${unit}” is not part of a price.` }
    : readNumber(text, priceKind(code));
};

const JOINED = / ?(?:\+|&|\band\b|\bplus\b) ?(?=\D{0,5}\d)/i;
const TAX_WORDS =
  / ?\b(?:in )?(?:tax(?:es)?|fees?|surcharges?|charges?|cash)\b.*$/i;

/** "60,000 miles + $5.60" as the texts of its `points` and its `taxes`, or null. */
export const splitAwardPrice = (text) => {
  const typed = plainText(text);
  const joint = JOINED.exec(typed) ?? / (?=[A-Z]{0,3}[$£€¥])/.exec(typed);
  if (!joint) return null;
  const points = typed.slice(0, joint.index);
  const rest = typed.slice(joint.index + joint[0].length);
  const taxes = rest.replace(TAX_WORDS, "");
  // Without a mark of money, "30,000 + 15,230" is a sum of points.
  const isMoney =
    splitCurrency(taxes).sign || taxes !== rest || /\d[.,]\d\d$/.test(taxes);
  const isReadable =
    !readNumber(points, "points").problem &&
    !readNumber(taxes, "money").problem;
  return isMoney && isReadable ? { points, taxes } : null;
};

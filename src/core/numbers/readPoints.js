import { isCashCurrency } from "../money/cashCurrencies";
import { readScaled, readWhole, TOO_LARGE } from "./readDigits";
import { NEGATIVE, NO_DIGITS, refuseStray, WORD } from "./typedText";

const MONEY_SIGN = /[$£¥¢฿\u20a0-\u20c0円元]/;
// Codes that are also words on a statement, such as Accor's ALL.
const NOT_MONEY = ["ALL", "TOP", "TRY"];

// Dropping one of these as a mere word would leave the number a thousand times too small.
const SCALE_WORD =
  /^(?:hundreds?|thousands?|grand|[mb]illion.*|mill[oó]n.*|milh.*|mil|mila|mille|mill?i?o|mln|mn|mm|bn?|kk|tsd|tausend|duizend|lakhs?|lacs?|crores?|тыс.*|млн|ألف|مليون)$|^[万萬千億亿만천억]/i;
const TAX_WORD = /^(?:tax(?:es)?|fees?)$/i;
const LIKE_DIGITS = /^(?:[a-z]|[oil]+)$/i;

const AROUND_NUMBER =
  /^(\D*?)([+-]? ?[.,]?\d(?:.*\d)?(?: ?[km](?![^ .,:])|[.,])?)(\D*)$/i;

const moneyIn = (text) =>
  MONEY_SIGN.exec(text)?.[0] ??
  text
    .match(WORD)
    ?.find(
      (word) =>
        TAX_WORD.test(word) ||
        (isCashCurrency(word.toUpperCase()) &&
          !NOT_MONEY.includes(word.toUpperCase())),
    );

const checkWords = (before, after) => {
  const around = `${before} ${after}`;
  const scale = around.match(WORD)?.find((word) => SCALE_WORD.test(word));
  if (scale) return { problem: `Type the digits in place of “${scale}”.` };
  const touching = [/[a-z]+$/i.exec(before), /^[a-z]+/i.exec(after)]
    .map((match) => match?.[0])
    .find((letters) => letters && LIKE_DIGITS.test(letters));
  const marks = around
    .replace(/[a-z][+-](?=[a-z])|\([^()]*\)$/gi, "")
    .replace(WORD, "")
    .replace(/[ :.,&'!*†®™℠]/g, "");
  return touching || marks ? refuseStray(touching ?? marks) : null;
};

const readFactor = (text) => {
  const [, digits, scale] = /^(.*?) ?([km]?)$/i.exec(text.trim());
  const stray = /[^\d,.' ].*/.exec(digits)?.[0];
  if (stray) {
    return /\d/.test(stray)
      ? { problem: "There is more than one number here. Keep only one." }
      : refuseStray(stray);
  }
  if (!/\d/.test(digits)) return { problem: "The sum is missing a number." };
  return scale
    ? readScaled(digits, scale.toLowerCase() === "k" ? 3 : 6)
    : readWhole(digits, "Points are whole numbers, such as 40,000.");
};

const readSum = (text) => {
  // A date, or a code such as 0x10, is no sum.
  if (/(?:^0\d*[x*×-]|[x*×-]0\d)/i.test(text))
    return { problem: "That is not a number of points." };
  let total = 0;
  for (const term of text.replace(/^\+/, "").split(/(?=[+-])/)) {
    const factors = term.replace(/^[+-]/, "").split(/[x*×]/i).map(readFactor);
    const refused = factors.find(({ problem }) => problem);
    if (refused) return refused;
    const product = factors.reduce((all, { value }) => all * value, 1);
    total += term.startsWith("-") ? -product : product;
    if (!Number.isSafeInteger(total)) return TOO_LARGE;
  }
  return total < 0 ? NEGATIVE : { value: total };
};

/** One whole number or a simple sum, with any words around it: "Points 45,230", "600k x 2". */
export const readPoints = (text) => {
  const [, before, number, after] = AROUND_NUMBER.exec(text) ?? [];
  if (!number) return NO_DIGITS;
  const money = moneyIn(text);
  if (money)
    return { problem: `“${money}” marks money, and this is in points.` };
  const sum = number.trim();
  if (sum.startsWith("-")) return NEGATIVE;
  const gap = number.startsWith(" ") ? " " : "";
  return checkWords(before + gap, after) ?? readSum(sum);
};

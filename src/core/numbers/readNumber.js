import { splitCurrency } from "../money/currencySigns";
import { formatDecimal, formatFixed, formatPoints } from "./format";
import { readDecimal, readMoney, readRatioSide, readWhole } from "./readDigits";
import { readPoints } from "./readPoints";
import { NEGATIVE, NO_DIGITS, plainText, refuseStray } from "./typedText";

const MOST_CHARACTERS = 80;

const PER_UNIT =
  / ?(?:(?:\/ ?|\b(?:per|an?|each) )(?:point|pt|mile|mi|year|yr|annum)|each|p\.a\.)$/i;
const DECIMAL_UNIT = / ?(?:[%¢c]|per ?cent|cents?|cpp|cpm|months?|mos?\.?)$/i;

const withoutCurrency = (text) => splitCurrency(text).amount;

export const withoutUnit = (text) =>
  plainText(text).replace(PER_UNIT, "").replace(DECIMAL_UNIT, "");

const STRAY = /[^\d,.' ].*/;

// In "$1,400 total" it is the word that is wrong, not the sign.
const refuseFirstStray = (text) => {
  const [, start, rest] = /^(\D*\d)(.*)$/.exec(text);
  const [stray] = STRAY.exec(withoutCurrency(start) + rest) ?? STRAY.exec(text);
  return refuseStray(stray);
};

/** Makes a reader of text from a reader of digits. */
const fromDigits = (read, isSigned) => (text) => {
  const [, sign, digits] = /^([+-]?) ?(.*)$/.exec(withoutCurrency(text));
  if (!/\d/.test(digits)) return NO_DIGITS;
  if (sign === "-" && !isSigned) return NEGATIVE;
  if (STRAY.test(digits)) return refuseFirstStray(digits);
  const result = read(digits);
  return sign === "-" && result.value ? { value: -result.value } : result;
};

const writeMoney = (value) =>
  formatFixed(value, Number.isInteger(value) ? 0 : 2);

const KINDS = {
  points: { read: readPoints, write: formatPoints },
  money: { read: fromDigits(readMoney), write: writeMoney },
  wholeMoney: {
    read: fromDigits((digits) =>
      readWhole(digits, "This currency has no decimals."),
    ),
    write: writeMoney,
  },
  decimal: {
    read: (text) => fromDigits(readDecimal, true)(withoutUnit(text)),
    // Ungrouped, because a lone comma would read back as the decimal mark.
    write: (value) => formatDecimal(value).replace(/,/g, ""),
  },
  ratioSide: { read: fromDigits(readRatioSide), write: formatDecimal },
};

/** Reads a typed or pasted number of one of the `KINDS`, as `{ value }` or `{ problem }`. */
export const readNumber = (text, kind) => {
  const typed = plainText(text);
  if (typed === "") return { problem: "Enter a number." };
  return typed.length > MOST_CHARACTERS
    ? { problem: "That is too long to be a number." }
    : KINDS[kind].read(typed);
};

/** A number as its field shows it. `readNumber` reads it back. */
export const writeNumber = (value, kind) =>
  value === null || value === undefined ? "" : KINDS[kind].write(value);

import { isCashCurrency } from "../money/cashCurrencies";
import { formatDecimal, formatFixed, formatPoints } from "./format";
import { plainText } from "./typedText";

const MOST_CHARACTERS = 40;
const MOST_WHOLE_DIGITS = 15;

const CURRENCY_SIGN =
  /(?:\b[A-Z]{1,3})?\$|[£¤¥฿\u20a0-\u20c0円元＄￥]|\b(?:Rp|Rs|kr|Fr|KD|RM)\.?(?![a-z])|zł|Kč/i;
const CURRENCY_CODE = /^[a-z]{3}(?![a-z])|[a-z]{3}$/i;
const POINTS_UNIT = / ?(?:points?|pts?\.?|miles?|avios)$/i;
const DECIMAL_UNIT = / ?(?:[%％¢c]|cents?|cpp)$/i;

const GROUPED = /^[1-9]\d{0,2}([,.' ])\d{3}(?:\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

const UNCLEAR_MARKS = {
  problem:
    "The commas, points or spaces are not in groups of three digits. Try it without them.",
};
const NOT_WHOLE = { problem: "Points are whole numbers, such as 40,000." };

/** Drops a sign or code from either end. One between digits is left in, to be refused. */
const withoutCurrency = (text) =>
  text
    .replace(CURRENCY_CODE, (code) =>
      isCashCurrency(code.toUpperCase()) ? "" : code,
    )
    .replace(CURRENCY_SIGN, (sign, at, whole) =>
      /\d/.test(whole.slice(0, at)) && /\d/.test(whole.slice(at)) ? sign : "",
    )
    .trim();

const ungroup = (text) => {
  if (/^\d*$/.test(text)) return text;
  const isGrouped = GROUPED.test(text) || GROUPED_IN_LAKHS.test(text);
  return isGrouped ? text.replace(/\D/g, "") : null;
};

/** Splits at a final mark that stands once and has at most `mostDecimals` digits after it. */
const splitDigits = (text, mostDecimals) => {
  const [, before, mark, after] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const hasFraction =
    mark && after.length <= mostDecimals && !before.includes(mark);
  const whole = ungroup(hasFraction ? before : text);
  return whole === null ? null : { whole, fraction: hasFraction ? after : "" };
};

const toValue = ({ whole, fraction }) =>
  whole.length > MOST_WHOLE_DIGITS
    ? { problem: "That number is too large." }
    : { value: Number(`${whole}.${fraction}0`) };

const readThousands = (text) => {
  const [, whole, fraction = ""] = /^(\d*)(?:[.,](\d{1,2}))?$/.exec(text) ?? [];
  if (whole === undefined) {
    return { problem: "That many k is unclear. Type the points in full." };
  }
  return toValue({ whole: whole + fraction.padEnd(3, "0"), fraction: "" });
};

const readPoints = (text) => {
  if (/k$/i.test(text)) return readThousands(text.slice(0, -1).trim());
  const digits = splitDigits(text, 2);
  if (!digits) return UNCLEAR_MARKS;
  // "40,000.00" is whole, but "40.00" may be "40.000" with a digit missing.
  const hasFraction = digits.whole !== text.replace(/\D/g, "");
  const isWhole = Number(digits.fraction) === 0 && digits.whole.length > 3;
  return hasFraction && !isWhole ? NOT_WHOLE : toValue(digits);
};

const readMoney = (text) => {
  const digits = splitDigits(text, 2);
  if (digits) return toValue(digits);
  return /^\d*[.,]\d+$/.test(text)
    ? { problem: "A price has at most two decimals." }
    : UNCLEAR_MARKS;
};

const readDecimal = (text) => {
  const digits = /([.,]).*\1\d*$/.test(text)
    ? null
    : splitDigits(text, Infinity);
  return digits
    ? toValue(digits)
    : { problem: "Use one decimal mark, as in 1.5 or 1,5." };
};

const KINDS = {
  points: {
    bare: (text) => text.replace(POINTS_UNIT, ""),
    stray: /[^\d,.' k]|k(?!$)/i,
    read: readPoints,
    write: formatPoints,
  },
  money: {
    bare: withoutCurrency,
    stray: /[^\d,.' ]/,
    read: readMoney,
    write: (value) => formatFixed(value, Number.isInteger(value) ? 0 : 2),
  },
  decimal: {
    bare: (text) => withoutCurrency(text).replace(DECIMAL_UNIT, ""),
    stray: /[^\d,.' ]/,
    read: readDecimal,
    // Ungrouped, because a lone comma would read back as the decimal mark.
    write: (value) => formatDecimal(value).replace(/,/g, ""),
    signed: true,
  },
};

/** Reads a typed or pasted number of kind `points`, `money` or `decimal`. */
export const readNumber = (text, kind) => {
  const { bare, stray, read, signed } = KINDS[kind];
  const typed = plainText(text);
  if (typed === "") return { problem: "Enter a number." };
  if (typed.length > MOST_CHARACTERS) {
    return { problem: "That is too long to be a number." };
  }

  const [, sign, digits] = /^([+-]?) ?(.*)$/.exec(bare(typed));
  if (sign === "-" && !signed) return { problem: "This cannot be negative." };
  const strayAt = digits.search(stray);
  if (strayAt >= 0) {
    const [character] = Array.from(digits.slice(strayAt));
    return { problem: `“${character}” is not part of a number.` };
  }
  if (!/\d/.test(digits)) return { problem: "The number has no digits yet." };

  const result = read(digits);
  return sign === "-" && result.value ? { value: -result.value } : result;
};

/** A number as its field shows it. `readNumber` reads it back. */
export const writeNumber = (value, kind) =>
  value === null || value === undefined ? "" : KINDS[kind].write(value);

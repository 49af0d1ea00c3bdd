// Reads digits with their grouping and decimal marks, once signs and words are taken off.

const MOST_WHOLE_DIGITS = 15;

const GROUPED = /^[1-9]\d{0,2}([,.' ])\d{3}(?:\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

const UNCLEAR_MARKS = {
  problem:
    "The commas, points or spaces are not in groups of three digits. Try it without them.",
};

export const TOO_LARGE = { problem: "That number is too large." };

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
    ? TOO_LARGE
    : { value: Number(`${whole}.${fraction}0`) };

/** The digits before a "k" or an "M", which stands for so many `zeros`. */
export const readScaled = (text, zeros) => {
  const [, whole, fraction = ""] = /^(\d*)(?:[.,](\d{1,2}))?$/.exec(text) ?? [];
  return whole === undefined
    ? { problem: "That many k or M is unclear. Type the points in full." }
    : toValue({ whole: whole + fraction.padEnd(zeros, "0"), fraction: "" });
};

/** `problem` is what to say of a fraction. */
export const readWhole = (text, problem) => {
  const digits = splitDigits(text, 2);
  if (!digits) return UNCLEAR_MARKS;
  // "40,000.00" is whole, but "40.00" may be "40.000" with a digit missing.
  const isWhole = Number(digits.fraction) === 0 && digits.whole.length > 3;
  return digits.fraction && !isWhole ? { problem } : toValue(digits);
};

export const readMoney = (text) => {
  const digits = splitDigits(text, 2);
  if (digits) return toValue(digits);
  return /^\d*[.,]\d+$/.test(text)
    ? { problem: "A price has at most two decimals." }
    : UNCLEAR_MARKS;
};

export const readDecimal = (text) => {
  const digits = /([.,]).*\1\d*$/.test(text)
    ? null
    : splitDigits(text, Infinity);
  return digits
    ? toValue(digits)
    : { problem: "Use one decimal mark, as in 1.5 or 1,5." };
};

/** "1,333" and "1.333" are read as the app writes them, and the link form asks which was meant. */
export const readRatioSide = (text) => {
  const whole = /^\d*\.\d*$/.test(text) ? null : ungroup(text);
  return whole === null ? readDecimal(text) : toValue({ whole, fraction: "" });
};

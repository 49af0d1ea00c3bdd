import { plainText } from "../numbers/typedText";
import { isDay, isMonth, joinDay, joinMonth } from "./calendar";
import { formatDay, formatMonth, MONTH_NAMES } from "./format";

const DAY_HELP = "Type the date as 1 Mar 2027 or 2027-03-01.";
const MONTH_HELP = "Type the month as Mar 2027 or 2027-03.";

const monthNamed = (word) =>
  word.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

/** Splits text into a year, a named month and the small numbers, or null if anything else is there. */
const splitDate = (text) => {
  const words = plainText(text)
    .toLowerCase()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, "$1")
    .match(/\d+|[a-z]+|[^ ,./\-年月日]/g);
  const years = words?.filter((word) => /^\d{4}$/.test(word));
  if (years?.length !== 1) return null;
  const numbers = words.filter((word) => /^\d\d?$/.test(word)).map(Number);
  const named = words.map(monthNamed).filter(Boolean);
  if (named.length > 1 || 1 + named.length + numbers.length !== words.length) {
    return null;
  }
  return { year: years[0], yearFirst: words[0] === years[0], named, numbers };
};

const checkedDay = (year, month, day) => {
  const value = joinDay(year, month, day);
  return isDay(value)
    ? { value }
    : { problem: "The calendar has no such date." };
};

/** Reads a typed day. One whose day and month could be either way round is refused. */
export const readDay = (text) => {
  const parts = splitDate(text);
  const [first, second, extra] = parts
    ? [...parts.named, ...parts.numbers]
    : [];
  if (second === undefined || extra !== undefined) return { problem: DAY_HELP };

  const { year, yearFirst, named } = parts;
  if (yearFirst || named.length || first === second || second > 12) {
    return checkedDay(year, first, second);
  }
  const dayFirst = checkedDay(year, second, first);
  if (first > 12 || dayFirst.problem) return dayFirst;
  return {
    problem: `That could be ${formatDay(dayFirst.value)} or ${formatDay(joinDay(year, first, second))}. Type the month's name.`,
  };
};

export const readMonth = (text) => {
  const parts = splitDate(text);
  const months = parts ? [...parts.named, ...parts.numbers] : [];
  if (months.length !== 1) return { problem: MONTH_HELP };
  const value = joinMonth(parts.year, months[0]);
  return isMonth(value)
    ? { value }
    : { problem: "The calendar has no such month." };
};

const tidyWith = (read, format) => (text) => {
  const { value } = read(text);
  return value ? format(value) : text;
};

export const tidyDay = tidyWith(readDay, formatDay);
export const tidyMonth = tidyWith(readMonth, formatMonth);

import { plainText, WORD } from "../numbers/typedText";
import { isDay, isMonth, joinDay, joinMonth } from "./calendar";
import { formatDay, formatMonth, MONTH_NAMES } from "./format";

const DAY_HELP = "Type the date as 1 Mar 2027 or 2027-03-01.";
const MONTH_HELP = "Type the month as Mar 2027 or 2027-03.";

// The day is taken as printed, whatever zone the time is in.
const TIME =
  /(?:t|\b)\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\b\.?)?(?: ?(?:z\b|(?:gmt|utc)?[+-]\d\d?(?::?\d\d)?))?|\b\d\d? ?[ap]m\b/;
const TOKEN = new RegExp(`'?\\d+|${WORD.source}|[^ ,.:/()-]`, "g");

const monthNamed = (word) =>
  word.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

const isDatePart = (word) => /\d/.test(word) || monthNamed(word) > 0;
const isYear = (word) => /^(?:\d{4}|'\d\d)$/.test(word);
const fullYear = (word) => (word.length === 4 ? word : `20${word.slice(-2)}`);

/**
 * Splits text into its `year` if that is plain, its `named` month and its other `numbers`, or
 * gives the `cause` why not. Words before and after the date are its label or weekday.
 */
const splitDate = (text) => {
  const typed = plainText(text).toLowerCase();
  const words =
    typed
      .replace(TIME, " ")
      .replace(/\b(\d{4})(\d\d)(\d\d)\b/, "$1-$2-$3")
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, "$1")
      .replace(/[年月日년월일]/g, " ")
      .match(TOKEN) ?? [];
  const marks = words.map(isDatePart);
  const parts = words.slice(marks.indexOf(true), marks.lastIndexOf(true) + 1);
  if (!parts.length) return { cause: typed ? "There is no date here." : "" };

  const stray = parts.find(
    (word) => !isYear(word) && !monthNamed(word) && !/^\d\d?$/.test(word),
  );
  if (stray) return { cause: `“${stray}” is not a day, a month or a year.` };
  const years = parts.filter(isYear);
  const named = parts.map(monthNamed).filter(Boolean);
  if (years.length > 1 || named.length > 1 || parts.length > 3)
    return { cause: "There is more here than one date." };
  return {
    year: years[0] && fullYear(years[0]),
    yearFirst: isYear(parts[0]),
    named,
    numbers: parts.filter((word) => /^\d\d?$/.test(word)),
    // In "Okt 5 2027" the word is a month that we cannot read, and the 5 is a day.
    mayHideMonth: words.length > parts.length && !/\d[/.\-年]\d/.test(typed),
    hasDashes: /\d-\d\d?-\d/.test(typed),
  };
};

const refuse = (cause, help) => ({ problem: `${cause} ${help}`.trim() });

const checkedDay = (year, month, day) => {
  const value = joinDay(year, month, day);
  return isDay(value)
    ? { value }
    : { problem: "The calendar has no such date." };
};

const eitherDay = (one, other, advice) => ({
  problem: `That could be ${formatDay(one)} or ${formatDay(other)}. ${advice}`,
});

const dayFromParts = ({ year, yearFirst, named, numbers }) => {
  const [first, second] = [...named, ...numbers].map(Number);
  if (yearFirst || named.length || first === second || second > 12)
    return checkedDay(year, first, second);
  const dayFirst = checkedDay(year, second, first);
  return first > 12 || dayFirst.problem
    ? dayFirst
    : eitherDay(
        dayFirst.value,
        joinDay(year, first, second),
        "Type the month's name.",
      );
};

/** A two-digit year comes last, but "27-12-31" may also have it first. */
const dayWithShortYear = (parts) => {
  const [first, second, third] = parts.numbers;
  const last = third ?? second;
  if (last.length < 2) return refuse("The year is missing.", DAY_HELP);
  const day = dayFromParts({ ...parts, year: fullYear(last) });
  const rival =
    day.value &&
    parts.hasDashes &&
    checkedDay(fullYear(first), second, third).value;
  return rival && rival !== day.value
    ? eitherDay(day.value, rival, "Type the year in full.")
    : day;
};

const countOfParts = ({ year, named, numbers }) =>
  (year ? 1 : 0) + named.length + numbers.length;

const dayFromThree = (parts) =>
  parts.year ? dayFromParts(parts) : dayWithShortYear(parts);

const monthFromParts = ({ year, named, numbers, mayHideMonth }, help) => {
  const [month] = [...named, ...numbers];
  if (!year) return refuse("The year is missing.", help);
  if (month === undefined || (!named.length && mayHideMonth))
    return refuse("The month is missing.", help);
  const value = joinMonth(year, month);
  return isMonth(value)
    ? { value }
    : { problem: "The calendar has no such month." };
};

/** Reads a typed day. A month alone is its first day. One that could be either way round is refused. */
export const readDay = (text) => {
  const parts = splitDate(text);
  if (!parts.numbers) return refuse(parts.cause, DAY_HELP);
  if (countOfParts(parts) === 3) return dayFromThree(parts);
  const month = monthFromParts(parts, DAY_HELP);
  return month.problem ? month : { value: `${month.value}-01` };
};

/** Reads a typed month, or the month of a typed day. */
export const readMonth = (text) => {
  const parts = splitDate(text);
  if (!parts.numbers) return refuse(parts.cause, MONTH_HELP);
  if (countOfParts(parts) === 3) {
    const day = dayFromThree(parts);
    return day.problem ? day : { value: day.value.slice(0, 7) };
  }
  // No day is wanted here, so the 27 of "Sep 27" is a year.
  const last = parts.numbers[parts.numbers.length - 1];
  const hasShortYear = !parts.year && countOfParts(parts) === 2 && last > 12;
  return monthFromParts(
    hasShortYear ? { ...parts, year: fullYear(last) } : parts,
    MONTH_HELP,
  );
};

const tidyWith = (read, format) => (text) => {
  const { value } = read(text);
  return value ? format(value) : text;
};

export const tidyDay = tidyWith(readDay, formatDay);
export const tidyMonth = tidyWith(readMonth, formatMonth);

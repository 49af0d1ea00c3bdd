import { addMonths } from "date-fns/addMonths";

// Days are "yyyy-mm-dd" and months "yyyy-mm", so both compare as strings.

const pad = (number) => String(number).padStart(2, "0");

export const joinMonth = (year, month) => `${year}-${pad(month)}`;

export const joinDay = (year, month, day) =>
  `${joinMonth(year, month)}-${pad(day)}`;

/** The day that a moment falls on in the local calendar. */
export const dayOf = (date) =>
  joinDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Noon by default, which no daylight-saving change skips. */
export const localTimeOn = (day, hour = 12) =>
  new Date(+day.slice(0, 4), day.slice(5, 7) - 1, +day.slice(8, 10), hour);

export const isMonth = (text) => /^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(text);

export const isDay = (text) => {
  if (!/^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text))
    return false;
  const day = +text.slice(8);
  return day <= 28 || new Date(`${text}T00:00:00Z`).getUTCDate() === day;
};

const DAY_MS = 86400000;

// Every day is the same length in UTC, which is how a bare "yyyy-mm-dd" is parsed.
export const shiftDays = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const shiftMonths = (day, months) =>
  dayOf(addMonths(localTimeOn(day), months));

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const byDate = (a, b) =>
  a.date < b.date ? -1 : Number(a.date > b.date);

export const monthOf = (day) => day.slice(0, 7);

/** Counts months from year 0, for a day or a month. */
export const monthNumber = (text) =>
  text.slice(0, 4) * 12 + (text.slice(5, 7) - 1);

export const monthFromNumber = (number) =>
  joinMonth(Math.floor(number / 12), (number % 12) + 1);

export const monthsApart = (from, to) => monthNumber(to) - monthNumber(from);

/** Whole calendar months, plus leftover `days` out of the `outOf` that the next month spans. */
export const monthSpan = (from, to) => {
  const apart = monthsApart(from, to);
  const landing = shiftMonths(from, apart);
  if (landing === to || shiftMonths(to, -apart) === from) {
    return { whole: apart, days: 0, outOf: 1 };
  }
  const whole = landing > to ? apart - 1 : apart;
  const anchor = shiftMonths(from, whole);
  return {
    whole,
    days: daysBetween(anchor, to),
    outOf: daysBetween(anchor, shiftMonths(from, whole + 1)),
  };
};

import {
  monthFromNumber,
  monthNumber,
  monthsApart,
  shiftMonths,
} from "../dates/calendar";

// Month t's day is today plus t months. These place a date among those days.

export const monthAt = (today, t) => monthFromNumber(monthNumber(today) + t);

const firstMonthWhere = (today, date, holds) => {
  const t = monthsApart(today, date);
  return Math.max(0, holds(shiftMonths(today, t)) ? t : t + 1);
};

export const firstMonthAfter = (today, date) =>
  firstMonthWhere(today, date, (day) => day > date);

export const firstMonthFrom = (today, date) =>
  firstMonthWhere(today, date, (day) => day >= date);

import { dayOf } from "./calendar";

export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

const SHORT_NAMES = MONTH_NAMES.map((name) => name.slice(0, 3));

export const formatMonth = (month) =>
  `${SHORT_NAMES[month.slice(5, 7) - 1]} ${month.slice(0, 4)}`;

export const formatDay = (day) => `${Number(day.slice(8))} ${formatMonth(day)}`;

/** The local day of an ISO moment. */
export const formatMoment = (moment) => formatDay(dayOf(new Date(moment)));

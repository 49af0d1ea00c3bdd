import { monthOf, shiftDays, shiftMonths } from "../dates/calendar";
import { formatDay } from "../dates/format";
import { countOf, formatUsd } from "../numbers/format";
import { readHoldings } from "./holding";

export const REMINDER_HOUR = 9;

const DAYS_AHEAD = [30, 7, 0];
// A phone cannot repeat a reminder by the month, so each is set ahead.
const MONTHS_AHEAD = 6;
// Android's limit on pending notifications, which is under that of iOS.
const MOST_PENDING = 50;

const ADVICE = {
  inactivity: "The last safe date to reset the clock is",
  fixed: "Use or extend them by",
  batch: "Use them by",
};

const remindersFor = (currency, deadline, dollarSign) => {
  const { id, kind, points, costUsd, date, lastSafeDate } = deadline;
  return DAYS_AHEAD.map((days) => ({
    id: `${id ?? currency.id}:${days}`,
    currencyId: currency.id,
    day: shiftDays(lastSafeDate, -days),
    title: `${currency.name}: last safe date ${days ? `in ${days} days` : "is today"}`,
    body: `${countOf(points, "point")}, worth ${formatUsd(costUsd, dollarSign)}, will expire on ${formatDay(date)}. ${ADVICE[kind]} ${formatDay(lastSafeDate)}.`,
  }));
};

const expiryReminders = (records, today, dollarSign) =>
  readHoldings({ records, today }).flatMap(
    ({ currency, deadlines: { rule, batches, isExpired } }) =>
      isExpired
        ? []
        : [rule, ...batches]
            .filter(Boolean)
            .flatMap((deadline) =>
              remindersFor(currency, deadline, dollarSign),
            ),
  );

const monthlyReminders = ({ settings, currencies }, today) =>
  settings.monthlyReminder && currencies.length
    ? Array.from({ length: MONTHS_AHEAD + 1 }, (_, months) => {
        const day = shiftMonths(`${monthOf(today)}-01`, months);
        return {
          id: `monthly:${day}`,
          day,
          title: "Time to update your balances",
          body: "Fresh balances keep your booking months right.",
        };
      })
    : [];

/**
 * The soonest reminders still to come, as `{ id, day, title, body, currencyId? }`. A monthly one
 * has no currency. `hour` is the local hour on `today`.
 */
export const planReminders = ({ records, today, hour, dollarSign }) =>
  [
    ...expiryReminders(records, today, dollarSign),
    ...monthlyReminders(records, today),
  ]
    .filter(({ day }) => day > today || (day === today && hour < REMINDER_HOUR))
    .sort((a, b) => (a.day + a.id < b.day + b.id ? -1 : 1))
    .slice(0, MOST_PENDING);

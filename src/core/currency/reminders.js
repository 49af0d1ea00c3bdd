import { shiftDays } from "../dates/calendar";
import { formatDay } from "../dates/format";
import { countOf, formatUsd } from "../numbers/format";
import { currentBalance } from "./balances";
import { findDeadlines } from "./expiry";

export const REMINDER_HOUR = 9;

const DAYS_AHEAD = [30, 7, 0];
// Android's limit on pending notifications, which is under that of iOS.
const MOST_PENDING = 50;

/** The soonest reminders still to come. `hour` is the local hour on `today`. */
export const planReminders = ({
  currencies,
  updatesByCurrency,
  today,
  hour,
  dollarSign,
}) =>
  currencies
    .flatMap((currency) => {
      const { balance } = currentBalance(
        currency,
        updatesByCurrency.get(currency.id) ?? [],
      );
      const facts = { balance, lastActivityDate: currency.lastActivityDate };
      const { rule } = findDeadlines({ currency, facts, batches: [], today });
      if (!rule) return [];
      const { date: expiryDate, lastSafeDate, costUsd: expiryCostUsd } = rule;
      return DAYS_AHEAD.map((days) => ({
        id: `${currency.id}:${days}`,
        day: shiftDays(lastSafeDate, -days),
        title: `${currency.name}: last safe date ${days ? `in ${days} days` : "is today"}`,
        body: `${countOf(balance, "point")}, worth ${formatUsd(expiryCostUsd, dollarSign)}, will expire on ${formatDay(expiryDate)}. The last safe date to reset the clock is ${formatDay(lastSafeDate)}.`,
      }));
    })
    .filter(({ day }) => day > today || (day === today && hour < REMINDER_HOUR))
    .sort((a, b) => (a.day + a.id < b.day + b.id ? -1 : 1))
    .slice(0, MOST_PENDING);

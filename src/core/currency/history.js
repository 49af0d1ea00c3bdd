import { dayOf, monthFromNumber, monthNumber } from "../dates/calendar";
import { addDollars, worthInDollars } from "../numbers/rounding";
import { inOrder } from "./balances";

/** Totals at each month's end, newest first. Balances carry forward, at today's cents per point. */
export const monthlyHistory = ({ currencies, updatesByCurrency, today }) => {
  const thisMonth = monthNumber(today);
  const changes = new Map();
  for (const { id, balance, cppCents, createdAt } of currencies) {
    const updates = updatesByCurrency.get(id) ?? [
      { date: dayOf(new Date(createdAt)), balance },
    ];
    let before = { points: 0, usd: 0 };
    for (const update of inOrder(updates)) {
      const month = Math.min(thisMonth, monthNumber(update.date));
      const after = {
        points: update.balance,
        usd: worthInDollars(update.balance, cppCents),
      };
      if (!changes.has(month)) changes.set(month, { points: 0, usd: 0 });
      const change = changes.get(month);
      change.points += after.points - before.points;
      change.usd = addDollars(change.usd, after.usd - before.usd);
      before = after;
    }
  }

  const months = [];
  let balance = 0;
  let valueUsd = 0;
  for (
    let month = Math.min(...changes.keys());
    month <= thisMonth;
    month += 1
  ) {
    const { points = 0, usd = 0 } = changes.get(month) ?? {};
    balance += points;
    valueUsd = addDollars(valueUsd, usd);
    months.push({ month: monthFromNumber(month), balance, valueUsd });
  }
  return months.reverse();
};

import {
  dayOf,
  monthFromNumber,
  monthNumber,
  shiftDays,
} from "../dates/calendar";
import { countOf } from "../numbers/format";
import { addDollars, worthInDollars } from "../numbers/rounding";
import { readHoldings } from "./holding";

/** A currency's balances in order, with expired points gone from the day after their date. */
const usableBalances = ({ currency, facts, deadlines }) => {
  const recorded = facts.updates.length
    ? facts.updates
    : [{ date: dayOf(new Date(currency.createdAt)), balance: facts.balance }];
  let left = facts.balance;
  const balances = [
    ...recorded,
    ...deadlines.passed.map(({ date, points }) => {
      left -= points;
      return { date: shiftDays(date, 1), balance: left };
    }),
  ];
  if (!deadlines.isExpired) return balances;
  const lastDay = deadlines.rule.date;
  const usable = balances.filter(({ date }) => date <= lastDay);
  return usable.length
    ? [...usable, { date: shiftDays(lastDay, 1), balance: 0 }]
    : [{ ...balances[0], balance: 0 }];
};

const totalsByMonth = (holdings, thisMonth) => {
  const changes = new Map();
  for (const holding of holdings) {
    let before = { points: 0, usd: 0 };
    for (const { date, balance } of usableBalances(holding)) {
      const month = Math.min(thisMonth, monthNumber(date));
      const after = {
        points: balance,
        usd: worthInDollars(balance, holding.currency.cppCents),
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

const tellLeftOut = (holdings) => {
  const parts = holdings.flatMap(({ currency, deadlines }) => {
    const expired = deadlines.isExpired ? [deadlines.rule] : deadlines.passed;
    const points = expired.reduce((sum, each) => sum + each.points, 0);
    return points ? [`${countOf(points, "point")} of ${currency.name}`] : [];
  });
  return parts.length
    ? `Left out since they expired: ${parts.join(", ")}.`
    : null;
};

/**
 * `months` has the totals at each month's end, newest first. Balances carry
 * forward, at today's cents per point. `leftOut` names the expired points.
 */
export const monthlyHistory = ({ records, today }) => {
  const holdings = readHoldings({ records, today });
  return {
    months: totalsByMonth(holdings, monthNumber(today)),
    leftOut: tellLeftOut(holdings),
  };
};

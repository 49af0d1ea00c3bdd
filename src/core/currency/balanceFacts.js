import { keptWhileFrozen, ofCurrency } from "../records/lookup";
import { latestTrueDay, splitByClock } from "./balances";
import { deriveEarningRate } from "./earningRate";

const readSeries = (updates, today) => {
  const { counted, setAside } = splitByClock(updates, today);
  return {
    today,
    latestDay: latestTrueDay(today),
    counted: Object.freeze(counted),
    setAside,
    activityDate: counted.filter((update) => update.countsAsActivity).pop()
      ?.date,
    earning: deriveEarningRate(counted, today),
  };
};

const lastReadingOf = keptWhileFrozen(() => ({}));

const seriesOn = (updates, today) => {
  const last = lastReadingOf(updates);
  if (last.series?.today !== today) last.series = readSeries(updates, today);
  return last.series;
};

/**
 * What a currency's updates say: `balance`, `balanceDate`, `lastActivityDate`,
 * `earning`, the `updates` that count, in order, and those `setAside` for their
 * date. With none that counts, the currency's own copy of the balance stands in.
 */
export const readBalanceFacts = ({ records, currency, today }) => {
  const { counted, setAside, activityDate, latestDay, earning } = seriesOn(
    ofCurrency(records.balanceUpdates, currency.id),
    today,
  );
  const latest = counted[counted.length - 1];
  const activityDates = [activityDate, currency.lastActivityDate];
  return {
    balance: latest?.balance ?? currency.balance,
    balanceDate: latest?.date ?? null,
    lastActivityDate:
      activityDates
        .filter((date) => date && date <= latestDay)
        .sort()
        .pop() ?? null,
    earning,
    updates: counted,
    setAside,
  };
};

import { inOrder, latestTrueDay } from "../currency/balances";
import { monthOf, monthsApart } from "../dates/calendar";
import { HORIZON_MONTHS } from "../limits";
import { keptWhileFrozen, ofCurrency } from "../records/lookup";
import { MONTHS_OF_GRACE } from "./grading";
import { monthToActIn, snapshotOf } from "./savedVerdict";

/**
 * A currency's updates as `{ month, highest, hasFlag, entries }`, in order, so that
 * a verdict can pass over a whole month in which nothing covers its price.
 */
const byMonth = keptWhileFrozen((updates) => {
  const months = [];
  for (const { date, balance, isRedemption, enteredAt } of inOrder(updates)) {
    const month = monthOf(date);
    if (months[months.length - 1]?.month !== month)
      months.push({ month, highest: 0, hasFlag: false, entries: [] });
    const group = months[months.length - 1];
    group.highest = Math.max(group.highest, balance);
    group.hasFlag ||= isRedemption;
    group.entries.push({
      date,
      balance,
      isRedemption,
      enteredMs: enteredAt && Date.parse(enteredAt),
    });
  }
  return months;
});

const undecided = (because) => ({ status: "pending", because });

const weighMonths = (verdict, snapshot, months, lastDay) => {
  const savedMs = Date.parse(verdict.createdAt);
  const savedMonth = monthOf(snapshot.today);
  // An imported update may not say when it was entered; then only a later date proves it.
  const counts = ({ date, enteredMs }) =>
    date <= lastDay &&
    (enteredMs
      ? enteredMs > savedMs && date >= snapshot.today
      : date > snapshot.today);

  let soFar = undecided("no_update");
  const stopAt = (because) =>
    soFar.status === "wrong" ? soFar : undecided(because);
  for (const { month, highest, hasFlag, entries } of months) {
    if (month < savedMonth) continue;
    const first = entries.find(counts);
    if (!first) continue;
    const late = monthsApart(verdict.predictedMonth, month);
    const price = snapshot.priceIn(month);
    const decides = ({ isRedemption, balance }) =>
      isRedemption || balance >= price;
    if (!decides(first))
      soFar =
        late > MONTHS_OF_GRACE ? { status: "wrong" } : undecided("still_short");

    const decisive =
      (hasFlag || highest >= price) &&
      entries.find((entry) => decides(entry) && counts(entry));
    if (decisive?.isRedemption) return stopAt("flagged");
    if (decisive) {
      if (late > MONTHS_OF_GRACE && soFar.status !== "wrong")
        return undecided("seen_late");
      return {
        status: Math.abs(late) <= MONTHS_OF_GRACE ? "right" : "wrong",
        actualMonth: month,
      };
    }
    if (soFar.status === "wrong" && late > HORIZON_MONTHS) break;
  }
  return soFar;
};

export const isOverdue = (verdict, today) =>
  verdict.predictedMonth !== null &&
  verdict.predictedMonth < monthOf(today) &&
  monthToActIn(verdict) !== null;

/**
 * Makes a reader of what these balance updates prove about a verdict whose month has ended:
 * `{ status, actualMonth }`, or a pending status `because` of something.
 */
export const evidenceIn = (balanceUpdates, today) => {
  const updates = Object.isFrozen(balanceUpdates)
    ? balanceUpdates
    : Object.freeze([...balanceUpdates]);
  const lastDay = latestTrueDay(today);
  return (verdict) => {
    const snapshot = snapshotOf(verdict);
    if (!snapshot) return undecided("no_snapshot");
    if (snapshot.countsOnOthers) return undecided("counts_on_others");
    const months = byMonth(ofCurrency(updates, snapshot.currencyId));
    return weighMonths(verdict, snapshot, months, lastDay);
  };
};

import { monthOf, monthsApart } from "../dates/calendar";
import { ofCurrency } from "../records/lookup";

const MATCH_WITHIN_MONTHS = 6;
const MATCH_WITHIN_SHARE = 0.25;

/** A currency's arrivals and spends, soonest first: those `coming`, and those `overdue` since their month has passed. */
export const movementsOf = ({ records, currencyId, today }) => {
  const movements = ofCurrency(records.expectedChanges, currencyId)
    .filter(({ kind }) => kind !== "expire")
    .sort((a, b) => (a.month + a.id < b.month + b.id ? -1 : 1));
  const thisMonth = monthOf(today);
  return {
    coming: movements.filter(({ month }) => month >= thisMonth),
    overdue: movements.filter(({ month }) => month < thisMonth),
  };
};

/** The expected change that a one-off most likely is: one due in its month, or one of about its size. */
export const matchingChange = (changes, { date, points }) => {
  const kind = points < 0 ? "spend" : "arrive";
  const sizeGap = (change) => Math.abs(Math.abs(points) / change.points - 1);
  const monthGap = (change) => Math.abs(monthsApart(date, change.month));
  const isLikely = (change) =>
    monthGap(change) === 0 ||
    (monthGap(change) <= MATCH_WITHIN_MONTHS &&
      sizeGap(change) <= MATCH_WITHIN_SHARE);
  return changes
    .filter((change) => points && change.kind === kind && isLikely(change))
    .sort((a, b) => sizeGap(a) - sizeGap(b) || monthGap(a) - monthGap(b))[0];
};

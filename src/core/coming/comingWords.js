import { formatDay, formatMonth } from "../dates/format";
import { formatPoints } from "../numbers/format";
import { entryName } from "../wording/phrases";

/**
 * What is still to come in a plan's currencies and its price, soonest first. Each has a `label`, a
 * `detail`, and a `changeId` with its `currencyId` or a `priceDate`.
 */
export const listComing = ({ account: own, sources, trip, today }) => {
  const ofAccount = (account) =>
    [
      ...(account.changes ?? []),
      ...(account.batches ?? []).filter(({ date }) => date >= today),
    ].map(({ id, kind = "expire", label, points, month, date }) => ({
      key: id,
      changeId: id,
      currencyId: account.id,
      when: date ?? month,
      label: entryName({ kind, label }),
      detail: `${kind === "arrive" ? "+" : "−"}${formatPoints(points)} ${date ? `after ${formatDay(date)}` : `in ${formatMonth(month)}`}${account === own ? "" : ` · ${account.name}`}`,
    }));
  const prices = (trip.priceChanges ?? [])
    .filter(({ date }) => date > today)
    .map(({ date, awardPoints }) => ({
      key: date,
      priceDate: date,
      currencyId: own.id,
      when: date,
      label: "New award price",
      detail: `${formatPoints(awardPoints)} from ${formatDay(date)}`,
    }));
  return [
    ...[own, ...sources.map(({ account }) => account)].flatMap(ofAccount),
    ...prices,
  ].sort((a, b) => (a.when + a.key < b.when + b.key ? -1 : 1));
};

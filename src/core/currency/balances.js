import { byDate, shiftDays } from "../dates/calendar";
import { sortedStably } from "../records/order";

/** By date, then by order of entry, which is their stored order. */
export const inOrder = (updates) => sortedStably(updates, byDate);

/** A flight west can leave a true date one day ahead. Only a wrong clock or an import leaves more. */
export const latestTrueDay = (today) => shiftDays(today, 1);

/** The updates that count, in order, and those set aside for being dated ahead. */
export const splitByClock = (updates, today) => {
  const limit = latestTrueDay(today);
  const ordered = inOrder(updates);
  return {
    counted: ordered.filter(({ date }) => date <= limit),
    setAside: ordered.filter(({ date }) => date > limit),
  };
};

/** The last update that counts. */
export const latestUpdate = (updates, today) =>
  splitByClock(updates, today).counted.pop();

/** The update whose balance the currency keeps a copy of: the last that counts, or else the last of all. */
export const copiedUpdate = (updates, today) =>
  latestUpdate(updates, today) ?? inOrder(updates).pop();

/** The day for a new update, which must come after one dated tomorrow. */
export const entryDay = (updates, today) => {
  const tomorrow = latestTrueDay(today);
  return updates.some(({ date }) => date === tomorrow) ? tomorrow : today;
};

/** The updates with a draft added, or merged into the one with its `id`. */
export const withDraft = (updates, draft) =>
  draft.id
    ? updates.map((old) => (old.id === draft.id ? { ...old, ...draft } : old))
    : [...updates, draft];

/** The draft that a balance typed in Currency Edit stands for: a correction of today's update, or a new one. */
export const draftForTypedBalance = (updates, balance, today) => {
  const date = entryDay(updates, today);
  const [latest, before] = splitByClock(updates, today).counted.reverse();
  if (latest?.date !== date) return { date, balance, isRedemption: false };
  // What was said of a rise is not true of the drop that replaces it.
  const keepsDirection =
    !before || balance < before.balance === latest.balance < before.balance;
  return {
    id: latest.id,
    balance,
    ...(!keepsDirection && { isRedemption: false, oneOffPoints: undefined }),
  };
};

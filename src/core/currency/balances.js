import { shiftDays } from "../dates/calendar";

const byDate = (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date));

/** By date, then by order of entry, which is their stored order. Hermes does not promise a stable sort. */
export const inOrder = (updates) =>
  updates
    .map((update, entry) => ({ update, entry }))
    .sort((a, b) => byDate(a.update, b.update) || a.entry - b.entry)
    .map(({ update }) => update);

/**
 * The updates that count, in order, and those over a day ahead, which only a
 * wrong clock or an import can make.
 */
export const splitByClock = (updates, today) => {
  const tomorrow = shiftDays(today, 1);
  const ordered = inOrder(updates);
  return {
    counted: ordered.filter(({ date }) => date <= tomorrow),
    setAside: ordered.filter(({ date }) => date > tomorrow),
  };
};

export const latestUpdate = (updates) =>
  updates.reduce(
    (latest, update) => (latest?.date > update.date ? latest : update),
    undefined,
  );

export const updatesOf = (updates, currencyId) =>
  updates.filter((update) => update.currencyId === currencyId);

/** The latest update. The currency's own copy stands in when its updates could not be loaded. */
export const currentBalance = (currency, updates) => {
  const latest = latestUpdate(updates);
  return {
    balance: latest?.balance ?? currency.balance,
    balanceDate: latest?.date ?? null,
  };
};

/**
 * The day for a new update. After a flight west the latest one can be dated
 * "tomorrow", and a new balance must still come after it.
 */
export const entryDay = (updates, today) => {
  const latest = latestUpdate(updates)?.date;
  return latest > today && latest <= shiftDays(today, 2) ? latest : today;
};

/** How far an unflagged update, new or corrected, falls below the one before it. */
export const unexplainedDrop = (updates, draft) => {
  if (draft.isRedemption) return 0;
  const isNew = !updates.some(({ id }) => id === draft.id);
  const ordered = inOrder(
    isNew
      ? [...updates, draft]
      : updates.map((old) => (old.id === draft.id ? draft : old)),
  );
  const before = ordered[ordered.indexOf(draft) - 1];
  return Math.max(0, (before?.balance ?? 0) - draft.balance);
};

/** The update that a balance typed in Currency Edit stands for: today's plain one, or a new one. */
export const updateForTypedBalance = (updates, balance, today) => {
  const date = entryDay(updates, today);
  const latest = latestUpdate(updates);
  const corrects = latest?.date === date && !latest.isRedemption;
  return {
    id: corrects ? latest.id : undefined,
    date,
    balance,
    isRedemption: false,
  };
};

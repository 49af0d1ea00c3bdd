import { sortedStably } from "../records/order";

// What the free plan shows. Everything past a limit is kept, and only hidden.
export const FREE_LIMITS = { trips: 1, historyMonths: 3, verdicts: 3 };

export const isProAt = ({ isPro, expiresAt }, now) =>
  isPro && (!expiresAt || Date.parse(expiresAt) > Date.parse(now));

/** The entitlement once billing has no subscription. `expiresAt` stays, as when Pro ended. */
export const withoutPro = (entitlement, now) => ({
  isPro: false,
  plan: "none",
  expiresAt: isProAt(entitlement, now) ? now : entitlement.expiresAt,
  lastCheckedAt: now,
});

export const canAddTrip = (trips, isPro) =>
  isPro || trips.length < FREE_LIMITS.trips;

const withinLimit = (items, limit, isPro) =>
  isPro || items.length <= limit
    ? { shown: items, hidden: 0 }
    : { shown: items.slice(0, limit), hidden: items.length - limit };

const oldestFirst = (records) =>
  sortedStably(
    records.map((record) => ({ record, time: Date.parse(record.createdAt) })),
    (a, b) => a.time - b.time,
  ).map(({ record }) => record);

export const visibleTrips = (trips, isPro) =>
  withinLimit(oldestFirst(trips), FREE_LIMITS.trips, isPro);

export const visibleVerdicts = (verdicts, isPro) =>
  withinLimit(oldestFirst(verdicts).reverse(), FREE_LIMITS.verdicts, isPro);

/** `months` come newest first. */
export const visibleHistory = (months, isPro) =>
  withinLimit(months, FREE_LIMITS.historyMonths, isPro);

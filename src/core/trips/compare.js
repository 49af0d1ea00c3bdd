import { countOf } from "../numbers/format";

/** Each plan spends the whole balance, so trips that share one cannot all happen as shown. */
export const tellSharedPoints = (trip, trips) => {
  const others = trips.filter(
    ({ id, currencyId }) => id !== trip.id && currencyId === trip.currencyId,
  );
  if (!others.length) return null;
  return `Counts on the same points as ${others.length === 1 ? others[0].name : countOf(others.length, "other trip")}.`;
};

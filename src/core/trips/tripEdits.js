import { cachedRateFor } from "../money/exchange";
import { amend, mustFind, without } from "../records/lists";

const NO_OVERRIDES = {
  earnRateOverride: undefined,
  cppOverride: undefined,
  driftOverride: undefined,
};

const rememberRate = (settings, { cashCurrency: base, fxToUsd: rate }, date) =>
  cachedRateFor(settings, base)?.rate === rate
    ? settings
    : {
        ...settings,
        fxCache: [
          ...(settings.fxCache ?? []).filter((old) => old.base !== base),
          { base, date, rate },
        ],
      };

/** Changes the given fields of the trip with this `id`, or adds a trip as `newTripId`. */
export const putTrip = (data, { id, newTripId, ...fields }, { now, today }) => {
  const old = id
    ? mustFind(data.trips, id, "trip")
    : { id: newTripId, createdAt: now };
  // Overrides describe one currency's points, and would misprice another's.
  const keepsCurrency =
    (fields.currencyId ?? old.currencyId) === old.currencyId;
  const trip = {
    ...old,
    ...(id && !keepsCurrency ? NO_OVERRIDES : {}),
    ...fields,
  };
  const hasNewRate =
    trip.fxToUsd &&
    (trip.fxToUsd !== old.fxToUsd || trip.cashCurrency !== old.cashCurrency);
  return {
    trips: id ? amend(data.trips, id, "trip", trip) : [...data.trips, trip],
    ...(hasNewRate && { settings: rememberRate(data.settings, trip, today) }),
  };
};

export const dropTrip = (data, { id }) => ({
  trips: without(data.trips, (trip) => trip.id === id),
});

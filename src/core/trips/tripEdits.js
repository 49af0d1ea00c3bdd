import { readBalanceFacts } from "../currency/balanceFacts";
import { formatDay } from "../dates/format";
import { LIMITS } from "../limits";
import { cachedRateFor } from "../money/exchange";
import { amend, mustFind, without } from "../records/lists";
import { findById } from "../records/lookup";
import { refusal } from "../refusal";
import { countedLinks, orAbsent, rateOf } from "../plan/scenario";
import { tripsBefore } from "./order";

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

const OWN_FIGURES = {
  cppOverride: "cppCents",
  driftOverride: "annualDriftPct",
};

/** An override that equals the currency's own figure is none, so it follows that figure from then on. */
const withoutIdleOverrides = (fields, currency, ownRate) => {
  const kept = { ...fields };
  for (const [override, figure] of Object.entries(OWN_FIGURES))
    if (override in kept && kept[override] === currency[figure])
      kept[override] = undefined;
  if ("earnRateOverride" in kept && kept.earnRateOverride === ownRate())
    kept.earnRateOverride = undefined;
  return kept;
};

const refuseCircle = (trips, trip) => {
  const earliest = tripsBefore(trips, trip)[0] ?? trip;
  if (earliest.afterTripId === trip.id)
    throw refusal(
      `${earliest.name} is already booked after ${trip.name}, so it cannot also come first.`,
    );
};

/** What else must give way when these fields of a stored trip change. */
const consequences = (old, fields, today) => {
  const changes = (name) => name in fields && fields[name] !== old[name];
  return {
    // Overrides and links describe one currency's points, and would misprice another's.
    ...(changes("currencyId") && { ...NO_OVERRIDES, linkIds: undefined }),
    ...(changes("awardInflationPct") && { estimated: undefined }),
    ...("awardPoints" in fields && {
      priceChanges: orAbsent(
        old.priceChanges?.filter(({ date }) => date > today),
      ),
    }),
  };
};

/** Changes the given fields of the trip with this `id`, or adds a trip as `newTripId`. */
export const putTrip = (data, { id, newTripId, ...fields }, { now, today }) => {
  const old = id
    ? mustFind(data.trips, id, "trip")
    : { id: newTripId, createdAt: now };
  const currency = findById(
    data.currencies,
    fields.currencyId ?? old.currencyId,
  );
  const ownRate = () =>
    rateOf(currency, readBalanceFacts({ records: data, currency, today }));
  const trip = {
    ...old,
    ...(id && consequences(old, fields, today)),
    ...(currency ? withoutIdleOverrides(fields, currency, ownRate) : fields),
  };
  if (fields.afterTripId) refuseCircle(data.trips, trip);
  const hasNewRate =
    trip.fxToUsd &&
    (trip.fxToUsd !== old.fxToUsd || trip.cashCurrency !== old.cashCurrency);
  return {
    trips: id ? amend(data.trips, id, "trip", trip) : [...data.trips, trip],
    ...(hasNewRate && { settings: rememberRate(data.settings, trip, today) }),
  };
};

/** Sets a trip's price from `date`, in place of its change dated `oldDate`. With no `date` it only removes that one. */
export const putPriceChange = (
  data,
  { tripId, oldDate, date, awardPoints },
) => {
  const { priceChanges } = mustFind(data.trips, tripId, "trip");
  const others = (priceChanges ?? []).filter(
    (change) => change.date !== oldDate,
  );
  if (others.some((change) => change.date === date))
    throw refusal(
      `This trip already has a new price from ${formatDay(date)}. Edit that one.`,
    );
  if (date && others.length >= LIMITS.priceChangesOnTrip)
    throw refusal(
      `The limit is ${LIMITS.priceChangesOnTrip} price changes on a trip.`,
    );
  return {
    trips: amend(data.trips, tripId, "trip", {
      priceChanges: orAbsent(
        date ? [...others, { date, awardPoints }] : others,
      ),
    }),
  };
};

/** Starts or stops counting links for a trip. A source counts through one link, so each replaces any other of its source. */
export const countLinks = (data, { tripId, linkIds, isCounted }) => {
  const trip = mustFind(data.trips, tripId, "trip");
  const sources = linkIds.map(
    (id) => mustFind(data.transferLinks, id, "transfer link").fromCurrencyId,
  );
  const others = countedLinks(data, trip)
    .filter(
      ({ id, fromCurrencyId }) =>
        !(isCounted ? sources.includes(fromCurrencyId) : linkIds.includes(id)),
    )
    .map(({ id }) => id);
  const counted = isCounted ? [...others, ...linkIds] : others;
  if (counted.length > LIMITS.linksOnTrip)
    throw refusal(`The limit is ${LIMITS.linksOnTrip} links on a trip.`);
  return {
    trips: amend(data.trips, tripId, "trip", { linkIds: orAbsent(counted) }),
  };
};

/** Books each of these trips after the one before it. Trips that came before or after any of them still do. */
export const orderTrips = ({ trips }, { tripIds }) => {
  const isOrdered = (id) => tripIds.includes(id);
  const afterOf = (trip) => {
    const at = tripIds.indexOf(trip.id);
    if (at > 0) return tripIds[at - 1];
    if (at < 0)
      return isOrdered(trip.afterTripId)
        ? tripIds[tripIds.length - 1]
        : trip.afterTripId;
    const before = tripsBefore(trips, trip);
    const firstOrdered = before.findIndex(({ id }) => isOrdered(id));
    return before[(firstOrdered < 0 ? before.length : firstOrdered) - 1]?.id;
  };
  return {
    trips: trips.map((trip) =>
      afterOf(trip) === trip.afterTripId
        ? trip
        : { ...trip, afterTripId: afterOf(trip) },
    ),
  };
};

/** The same list when nothing matches, so that trips that failed to load are left alone. */
const amendWhere = (trips, matches, change) =>
  trips.some(matches)
    ? trips.map((trip) => (matches(trip) ? { ...trip, ...change(trip) } : trip))
    : trips;

/** The trips, with these deleted links no longer counted. */
export const withoutLinks = (trips, deletedIds) =>
  amendWhere(
    trips,
    ({ linkIds }) => linkIds?.some((id) => deletedIds.includes(id)),
    ({ linkIds }) => ({
      linkIds: orAbsent(linkIds.filter((id) => !deletedIds.includes(id))),
    }),
  );

export const dropTrip = (data, { id }) => ({
  trips: amendWhere(
    without(data.trips, (trip) => trip.id === id),
    ({ afterTripId }) => afterTripId === id,
    () => ({ afterTripId: undefined }),
  ),
});

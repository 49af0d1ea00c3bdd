import { readBalanceFacts } from "../currency/balanceFacts";
import { batchesOf } from "../currency/batches";
import { expiryDateOf } from "../currency/expiry";
import { monthsApart } from "../dates/calendar";
import { HORIZON_MONTHS } from "../limits";
import { findById, ofCurrency } from "../records/lookup";
import { tripsBefore } from "../trips/order";

/** An empty list is left out of what is stored. */
export const orAbsent = (list) => (list?.length ? list : undefined);

/** Points a month: the derived rate, else the user's estimate, else null. */
export const rateOf = (currency, { earning }) =>
  earning.rate ?? currency.rateEstimate ?? null;

const isStillToCome = ({ kind, month }, today) => {
  const t = kind === "expire" ? -1 : monthsApart(today, month);
  return t >= 0 && t <= HORIZON_MONTHS;
};

const accountOf = (records, currency, today) => {
  const {
    id,
    name,
    cppCents,
    annualDriftPct,
    expiryType,
    expiryDate,
    inactivityMonths,
  } = currency;
  const facts = readBalanceFacts({ records, currency, today });
  const changes = ofCurrency(records.expectedChanges, id)
    .filter((change) => isStillToCome(change, today))
    .map((change) => ({
      id: change.id,
      kind: change.kind,
      points: change.points,
      month: change.month,
      label: change.label,
    }));
  return {
    id,
    name,
    balance: facts.balance,
    balanceDate: facts.balanceDate,
    rate: rateOf(currency, facts),
    cppCents,
    annualDriftPct,
    expiryDate:
      expiryDateOf({
        expiryType,
        expiryDate,
        inactivityMonths,
        lastActivityDate: facts.lastActivityDate,
      }) ?? undefined,
    inactivityMonths:
      expiryType === "inactivity" ? inactivityMonths : undefined,
    batches: orAbsent(batchesOf({ records, currencyId: id, facts })),
    changes: orAbsent(changes),
  };
};

/** The links that a trip counts and can use: into its currency, from one that exists, one for each source. */
export const countedLinks = (records, trip) =>
  (trip.linkIds ?? [])
    .map((id) => findById(records.transferLinks, id))
    .filter(
      (link) =>
        link?.toCurrencyId === trip.currencyId &&
        findById(records.currencies, link.fromCurrencyId),
    )
    .filter(
      (link, at, links) =>
        links.findIndex(
          ({ fromCurrencyId }) => fromCurrencyId === link.fromCurrencyId,
        ) === at,
    );

const bookingTermsOf = (records, trip) => ({
  name: trip.name,
  currencyId: trip.currencyId,
  awardPoints: trip.awardPoints,
  awardInflationPct: trip.awardInflationPct,
  priceChanges: orAbsent(trip.priceChanges),
  rateOverride: trip.earnRateOverride ?? undefined,
  links: orAbsent(countedLinks(records, trip)),
});

/** The ids of the currencies that these booking terms draw on, the trip's own first. */
export const currenciesUsedBy = ({ currencyId, links = [] }) => [
  currencyId,
  ...links.map((link) => link.fromCurrencyId),
];

/**
 * A scenario: all that a plan is worked out from, as plain JSON. A verdict stores one.
 *
 * - `accounts`: each currency used, the trip's own first. Its `balance` and `rate` (or null);
 *   its rule's `expiryDate`, with `inactivityMonths` unless the date is fixed; its `batches`,
 *   soonest first; and the arrivals and spends still to come, as `changes`.
 * - `trip`: its booking terms (price, `priceChanges`, `rateOverride`, counted `links`), the value
 *   of its points with any override applied, its cash prices and its target.
 * - `earlierTrips`: the booking terms of those booked first, earliest first.
 * - `lapses`: set only for the run that lets expiry rules take their points.
 */
export const scenarioOf = ({ records, trip, currency, today }) => {
  const terms = bookingTermsOf(records, trip);
  const earlierTrips = tripsBefore(records.trips, trip).map((earlier) =>
    bookingTermsOf(records, earlier),
  );
  const used = new Set([terms, ...earlierTrips].flatMap(currenciesUsedBy));
  return {
    today,
    accounts: Array.from(used, (id) => findById(records.currencies, id))
      .filter(Boolean)
      .map((each) => accountOf(records, each, today)),
    trip: Object.assign(terms, {
      cppCents: trip.cppOverride ?? currency.cppCents,
      annualDriftPct: trip.driftOverride ?? currency.annualDriftPct,
      taxesCash: trip.taxesCash,
      cashPrice: trip.cashPrice,
      cashCurrency: trip.cashCurrency,
      fxToUsd: trip.fxToUsd,
      pointsForgone: trip.pointsForgone,
      targetMonth: trip.targetMonth,
    }),
    earlierTrips: orAbsent(earlierTrips),
  };
};

export const accountIn = ({ accounts }, id) =>
  accounts.find((account) => account.id === id);

import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import {
  burnOrder,
  canAddTrip,
  describeFromStanding,
  groupByCurrency,
  isProAt,
  monthlyHistory,
  planFromStanding,
  readBalanceFacts,
  tellSubscription,
  transferPaths,
  visibleHistory,
  visibleTrips,
  visibleVerdicts,
} from "@core";

const NO_UPDATES = [];

export const selectRecords = (state) => state.records;
export const selectToday = (state) => state.clock.today;
export const selectCurrencies = (state) => state.records.currencies;
export const selectLinks = (state) => state.records.transferLinks;
export const selectSettings = (state) => state.records.settings;
export const selectTroubles = (state) => state.records.troubles;
export const selectReminders = (state) => state.reminders;
export const selectDollarSign = (state) =>
  state.records.settings.dollarSign ?? "$";
export const selectIsPro = (state) =>
  isProAt(state.records.entitlement, state.clock.now);
export const selectCanAddTrip = (state) =>
  canAddTrip(state.records.trips, selectIsPro(state));
export const selectSubscriptionText = (state) =>
  tellSubscription(state.records.entitlement, state.clock.now);

const indexById = weakMapMemoize(
  (records) => new Map(records.map((record) => [record.id, record])),
);
const finderIn = (name) => (state, id) =>
  indexById(state.records[name]).get(id);

export const selectCurrency = finderIn("currencies");
export const selectTrip = finderIn("trips");
export const selectLink = finderIn("transferLinks");
export const selectVerdict = finderIn("verdicts");

const groupUpdates = weakMapMemoize(groupByCurrency);
export const selectUpdatesByCurrency = (state) =>
  groupUpdates(state.records.balanceUpdates);
export const selectUpdates = (state, currencyId) =>
  selectUpdatesByCurrency(state).get(currencyId) ?? NO_UPDATES;

// Cached by record, so a row is worked out when it is first shown, and again only when its own data changes.
const standingOf = weakMapMemoize((currency, updates, today) =>
  readBalanceFacts({ currency, updates, today }),
);
const descriptionOf = weakMapMemoize((standing, currency, today, dollarSign) =>
  describeFromStanding({ currency, standing, today, dollarSign }),
);
const planOf = weakMapMemoize((standing, trip, currency, today, dollarSign) =>
  planFromStanding({ currency, standing, trip, today, dollarSign }),
);

const selectStanding = (state, currency) =>
  standingOf(currency, selectUpdates(state, currency.id), selectToday(state));

/** Undefined once the currency is deleted. */
export const selectDescription = (state, currencyId) => {
  const currency = selectCurrency(state, currencyId);
  return (
    currency &&
    descriptionOf(
      selectStanding(state, currency),
      currency,
      selectToday(state),
      selectDollarSign(state),
    )
  );
};

/** Undefined once the trip or its currency is deleted. */
export const selectPlan = (state, tripId) => {
  const trip = selectTrip(state, tripId);
  const currency = trip && selectCurrency(state, trip.currencyId);
  return (
    currency &&
    planOf(
      selectStanding(state, currency),
      trip,
      currency,
      selectToday(state),
      selectDollarSign(state),
    )
  );
};

export const selectVisibleTrips = createSelector(
  [(state) => state.records.trips, selectIsPro],
  visibleTrips,
);

export const selectIsTripHidden = (state, tripId) =>
  !selectIsPro(state) &&
  Boolean(selectTrip(state, tripId)) &&
  !selectVisibleTrips(state).shown.some(({ id }) => id === tripId);

export const selectVisibleVerdicts = createSelector(
  [(state) => state.records.verdicts, selectIsPro],
  visibleVerdicts,
);

export const selectHistory = createSelector(
  [selectCurrencies, selectUpdatesByCurrency, selectToday, selectIsPro],
  (currencies, updatesByCurrency, today, isPro) =>
    visibleHistory(
      monthlyHistory({ currencies, updatesByCurrency, today }),
      isPro,
    ),
);

export const selectBurnOrder = createSelector(
  [selectCurrencies, selectToday],
  burnOrder,
);

export const selectTransferPaths = createSelector(
  [(state) => state.records.trips, selectLinks],
  transferPaths,
);

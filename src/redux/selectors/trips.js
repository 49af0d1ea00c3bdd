import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { planTrip, sharedPoints, suggestLinks } from "@core";
import {
  selectDollarSign,
  selectIsPro,
  selectToday,
  selectTrip,
  selectVisibleTrips,
} from "./basics";

const NO_LINKS = Object.freeze([]);

/**
 * What `planTrip` is handed, but for the trip's id. It stays the same object until one of these
 * changes. The free plan leaves out links and hidden trips, so that neither is counted.
 */
export const selectPlanInput = createSelector(
  [
    (state) => state.records.currencies,
    (state) => state.records.balanceUpdates,
    (state) => state.records.expectedChanges,
    (state) =>
      selectIsPro(state)
        ? state.records.trips
        : selectVisibleTrips(state).shown,
    (state) => (selectIsPro(state) ? state.records.transferLinks : NO_LINKS),
    selectToday,
    selectDollarSign,
  ],
  (
    currencies,
    balanceUpdates,
    expectedChanges,
    trips,
    transferLinks,
    today,
    dollarSign,
  ) => ({
    records: {
      currencies,
      balanceUpdates,
      expectedChanges,
      trips,
      transferLinks,
    },
    today,
    dollarSign,
  }),
);

const makePlan = (input, tripId) => planTrip({ ...input, tripId });
const planOf = weakMapMemoize(makePlan);
const latestPlanOf = lruMemoize(makePlan);

/** Undefined once the trip or its currency is deleted, or the trip is hidden. */
export const selectPlan = (state, tripId) =>
  planOf(selectPlanInput(state), tripId);

/** The same for a trip that is being typed. Keeping each key's plan would busy the garbage collector. */
export const selectTriedPlan = (state, tripId) =>
  latestPlanOf(selectPlanInput(state), tripId);

export const selectLinkSuggestion = createSelector(
  [selectPlanInput, selectPlan, (state, tripId) => tripId],
  (input, plan, tripId) => plan && suggestLinks({ ...input, tripId }, plan),
);

export const selectSharedPoints = createSelector(
  [selectPlanInput],
  sharedPoints,
);

export const selectIsTripHidden = (state, tripId) =>
  !selectIsPro(state) &&
  Boolean(selectTrip(state, tripId)) &&
  !selectVisibleTrips(state).shown.some(({ id }) => id === tripId);

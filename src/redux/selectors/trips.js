import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { canAddTrip, planTrip, visibleTrips } from "@core";
import {
  selectDollarSign,
  selectIsPro,
  selectToday,
  selectTrip,
} from "./basics";

export const selectCanAddTrip = (state) =>
  canAddTrip(state.records.trips, selectIsPro(state));

/** What `planTrip` is handed, but for the trip's id. It stays the same object until one of these changes. */
export const selectPlanInput = createSelector(
  [
    (state) => state.records.currencies,
    (state) => state.records.balanceUpdates,
    (state) => state.records.expectedChanges,
    (state) => state.records.trips,
    (state) => state.records.transferLinks,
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

const planOf = weakMapMemoize((input, tripId) =>
  planTrip({ ...input, tripId }),
);

/** Undefined once the trip or its currency is deleted. */
export const selectPlan = (state, tripId) =>
  planOf(selectPlanInput(state), tripId);

export const selectVisibleTrips = createSelector(
  [(state) => state.records.trips, selectIsPro],
  visibleTrips,
);

export const selectIsTripHidden = (state, tripId) =>
  !selectIsPro(state) &&
  Boolean(selectTrip(state, tripId)) &&
  !selectVisibleTrips(state).shown.some(({ id }) => id === tripId);

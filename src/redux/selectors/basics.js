import { createSelector } from "@reduxjs/toolkit";
import {
  canAddTrip,
  findById,
  isProAt,
  tellSubscription,
  visibleTrips,
} from "@core";

export const selectRecords = (state) => state.records;
export const selectToday = (state) => state.clock.today;
export const selectSettings = (state) => state.records.settings;
export const selectReminders = (state) => state.reminders;
export const selectDollarSign = (state) =>
  state.records.settings.dollarSign ?? "$";
export const selectIsPro = (state) =>
  isProAt(state.records.entitlement, state.clock.now);
export const selectSubscriptionText = (state) =>
  tellSubscription(state.records.entitlement, state.clock.now);

export const selectCanAddTrip = (state) =>
  canAddTrip(state.records.trips, selectIsPro(state));

export const selectVisibleTrips = createSelector(
  [(state) => state.records.trips, selectIsPro],
  visibleTrips,
);

const finderIn = (name) => (state, id) => findById(state.records[name], id);

export const selectCurrency = finderIn("currencies");
export const selectExpectedChange = finderIn("expectedChanges");
export const selectTrip = finderIn("trips");
export const selectLink = finderIn("transferLinks");
export const selectVerdict = finderIn("verdicts");

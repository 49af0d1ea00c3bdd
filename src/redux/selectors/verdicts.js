import { createSelector } from "@reduxjs/toolkit";
import { describeBooking, tellOverdue, visibleVerdicts } from "@core";
import { selectIsPro, selectToday } from "./basics";
import { selectPlan } from "./trips";

export const selectVisibleVerdicts = createSelector(
  [(state) => state.records.verdicts, selectIsPro],
  visibleVerdicts,
);

export const selectOverdueText = (state, verdict) =>
  tellOverdue(verdict, {
    balanceUpdates: state.records.balanceUpdates,
    today: selectToday(state),
    updatesAreMissing: Boolean(state.records.troubles.balanceUpdates),
  });

/** Made afresh on each call. Undefined when the trip has no plan. */
export const selectBooking = (state, tripId) => {
  const plan = selectPlan(state, tripId);
  return plan && describeBooking({ records: state.records, plan, tripId });
};

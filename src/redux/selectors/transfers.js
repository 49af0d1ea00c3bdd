import { createSelector } from "@reduxjs/toolkit";
import { tellPaths, transferPaths } from "@core";
import { selectPlan, selectPlanInput } from "./trips";

export const selectLinks = (state) => state.records.transferLinks;

export const selectTransferPaths = createSelector(
  [(state) => state.records.trips, selectLinks],
  transferPaths,
);

/** Undefined when the trip has no plan. */
export const selectPathsOfTrip = createSelector(
  [selectPlanInput, selectPlan],
  (input, plan) => plan && tellPaths(input, plan),
);

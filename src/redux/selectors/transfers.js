import { createSelector } from "@reduxjs/toolkit";
import { transferPaths } from "@core";

export const selectLinks = (state) => state.records.transferLinks;

export const selectTransferPaths = createSelector(
  [(state) => state.records.trips, selectLinks],
  transferPaths,
);

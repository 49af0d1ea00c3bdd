import { createSelector } from "@reduxjs/toolkit";
import { visibleVerdicts } from "@core";
import { selectIsPro } from "./basics";

export const selectVisibleVerdicts = createSelector(
  [(state) => state.records.verdicts, selectIsPro],
  visibleVerdicts,
);

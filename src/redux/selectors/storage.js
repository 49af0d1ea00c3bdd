import { createSelector } from "@reduxjs/toolkit";
import { suggestBackup, tellLastBackup, USER_COLLECTIONS } from "@core";
import { selectToday } from "./basics";

const selectNotes = (state) => state.storage.notes;

export const selectTroubles = (state) => state.records.troubles;

export const selectLosses = createSelector(
  [selectTroubles, selectNotes],
  (troubles, notes) => ({
    troubles,
    replaced: USER_COLLECTIONS.filter((name) => notes[name]),
  }),
);

export const selectGradingFailure = (state) => state.storage.gradingFailure;

export const selectLastBackup = (state) => tellLastBackup(selectNotes(state));

export const selectBackupSuggestion = createSelector(
  [selectNotes, selectToday],
  suggestBackup,
);

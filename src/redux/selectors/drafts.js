import { createSelector } from "@reduxjs/toolkit";
import { findById } from "@core";
import { putDraft } from "../drafts";

const selectDraftedRecords = createSelector(
  [(state) => state.records, (state) => state.clock, (state, draft) => draft],
  (records, clock, draft) => {
    const applies =
      Object.keys(draft.fields).length > 0 &&
      findById(records[draft.collection], draft.id);
    if (!applies) return records;
    const changes = putDraft(records, draft, clock);
    Object.values(changes).forEach(Object.freeze);
    return { ...records, ...changes };
  },
);

/** The state as it would be with a draft stored, for any other selector to read. */
export const selectWithDraft = (state, draft) => ({
  ...state,
  records: selectDraftedRecords(state, draft),
});

import { createSlice } from "@reduxjs/toolkit";
import { emptyCollections } from "@core";

/** Makes a thunk of a core edit. It rejects when the save does not land. */
export const saving =
  (edit) =>
  (input, options) =>
  (dispatch, getState, { repository, readClock, newId }) =>
    repository.save((data) => edit(data, input, { ...readClock(), newId }), {
      today: readClock().today,
      ...options,
    });

export const reloadRecords =
  () =>
  (dispatch, getState, { repository }) =>
    repository.refresh();

export const takeNewId =
  () =>
  (dispatch, getState, { newId }) =>
    newId();

const recordsSlice = createSlice({
  name: "records",
  initialState: { isLoaded: false, troubles: {}, ...emptyCollections() },
  reducers: {
    // Frozen, so that Immer does not walk every record, and the core can keep its look-ups.
    recordsStored: (state, { payload: { data, troubles } }) => {
      Object.values(data).forEach(Object.freeze);
      return Object.freeze({ isLoaded: true, troubles, ...data });
    },
  },
});

export const { recordsStored } = recordsSlice.actions;
export default recordsSlice.reducer;

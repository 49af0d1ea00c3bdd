import { createSlice } from "@reduxjs/toolkit";
import {
  addVerdict,
  dropCurrency,
  dropLink,
  dropTrip,
  dropUpdate,
  emptyCollections,
  markActivity,
  putCurrency,
  putLink,
  putOutcome,
  putTrip,
  putUpdate,
  regradeVerdicts,
  USER_COLLECTIONS,
} from "@core";

/** Makes a thunk of a core edit. It rejects when the save does not land. */
export const saving =
  (edit) =>
  (input, options) =>
  (dispatch, getState, { repository, readClock, newId }) =>
    repository.save(
      (data) => edit(data, input, { ...readClock(), newId }),
      options,
    );

export const saveCurrency = saving(putCurrency);
export const removeCurrency = saving(dropCurrency);
export const logActivity = saving(markActivity);
export const saveUpdate = saving(putUpdate);
export const removeUpdate = saving(dropUpdate);
export const saveTrip = saving(putTrip);
export const removeTrip = saving(dropTrip);
export const saveLink = saving(putLink);
export const removeLink = saving(dropLink);
export const saveVerdict = saving(addVerdict);
export const recordOutcome = saving(putOutcome);
export const gradeVerdicts = saving(regradeVerdicts);
export const saveSettings = saving((data, change) => ({
  settings: { ...data.settings, ...change },
}));
export const replaceEverything = saving((data, backup) => backup);

export const eraseEverything =
  () =>
  async (dispatch, getState, { repository, files }) => {
    await files.discardExports();
    await repository.erase(USER_COLLECTIONS);
  };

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
    // Frozen at the top, so that Immer does not walk every record on every save.
    recordsStored: (state, { payload }) =>
      Object.freeze({
        isLoaded: true,
        troubles: payload.troubles,
        ...payload.data,
      }),
  },
});

export const { recordsStored } = recordsSlice.actions;
export default recordsSlice.reducer;

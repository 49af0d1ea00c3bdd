import { USER_COLLECTIONS } from "@core";
import { saving } from "../slices/recordsSlice";

export const saveSettings = saving((data, change) => ({
  settings: { ...data.settings, ...change },
}));

const storeBackup = saving((data, backup) => backup);

// What has just come from a backup needs no other.
export const replaceEverything = (
  { exportedAt = "", ...collections },
  options,
) =>
  storeBackup(collections, {
    ...options,
    withNotes: { changedOn: "", lastChangedAt: exportedAt },
  });

export const dismissLosses =
  (damaged) =>
  (dispatch, getState, { repository }) =>
    repository.dismissLosses(damaged);

export const eraseEverything =
  () =>
  async (dispatch, getState, { repository, files }) => {
    await files.discardExports();
    await repository.erase(USER_COLLECTIONS);
  };

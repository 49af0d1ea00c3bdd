import { USER_COLLECTIONS } from "@core";
import { saving } from "../slices/recordsSlice";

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

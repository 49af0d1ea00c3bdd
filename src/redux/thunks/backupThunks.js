import {
  BACKUP_TOO_LARGE,
  LIMITS,
  readBackup,
  refusal,
  writeBackup,
} from "@core";

export const exportBackup =
  () =>
  async (dispatch, getState, { files, readClock }) => {
    const { today, now } = readClock();
    return files.offerFile(
      `travel-points-${today}.json`,
      writeBackup(getState().records, now),
    );
  };

/** Resolves to the chosen backup's collections, or to null when the user cancels. */
export const chooseBackup =
  () =>
  async (dispatch, getState, { files }) => {
    const file = await files.chooseFile(LIMITS.backupBytes);
    if (!file) return null;
    const { data, problem } = file.isTooLarge
      ? { problem: BACKUP_TOO_LARGE }
      : readBackup(file.text);
    if (problem) throw refusal(problem);
    return data;
  };

export const findDamaged =
  () =>
  (dispatch, getState, { repository }) =>
    repository.readDamaged();

export const exportDamaged =
  () =>
  async (dispatch, getState, { files, readClock }) => {
    const damaged = await dispatch(findDamaged());
    return files.offerFile(
      `travel-points-damaged-${readClock().today}.json`,
      JSON.stringify({ damaged }, null, 2),
    );
  };

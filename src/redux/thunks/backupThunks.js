import {
  LIMITS,
  readBackup,
  refusal,
  USER_COLLECTIONS,
  writeBackup,
} from "@core";

/** Resolves to whether the user took the file. One that lacks a collection does not count as the last backup. */
export const exportBackup =
  () =>
  async (dispatch, getState, { files, readClock, repository }) => {
    const { today, now } = readClock();
    const { records } = getState();
    const isTaken = await files.offerFile(
      `travel-points-${today}.json`,
      writeBackup(records, now),
    );
    if (isTaken && !USER_COLLECTIONS.some((name) => records.troubles[name])) {
      // The file is out, even when storage is too full to note the day.
      await repository
        .note({ backedUpOn: today, changedOn: "" })
        .catch(() => {});
    }
    return isTaken;
  };

export const putOffBackup =
  () =>
  (dispatch, getState, { readClock, repository }) =>
    repository.note({ putOffOn: readClock().today });

/** Resolves to the chosen backup's collections, or to null when the user cancels. */
export const chooseBackup =
  () =>
  async (dispatch, getState, { files }) => {
    const text = await files.chooseFile(LIMITS.backupBytes);
    if (text === null) return null;
    const { data, problem } = readBackup(text);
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

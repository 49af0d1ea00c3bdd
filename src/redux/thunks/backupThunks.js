import {
  LIMITS,
  readBackup,
  refusal,
  USER_COLLECTIONS,
  writeBackup,
} from "@core";

const jsonFile = (name, text) => ({
  name: `travel-points-${name}.json`,
  text,
  type: "application/json",
});

export const makeBackupFile =
  () =>
  (dispatch, getState, { readClock }) => {
    const { today, now } = readClock();
    return jsonFile(today, writeBackup(getState().records, now));
  };

/** A file that was made while a collection had `troubles` lacks it, and does not count as the last backup. */
export const noteBackup =
  (troubles) =>
  async (dispatch, getState, { readClock, repository }) => {
    if (USER_COLLECTIONS.some((name) => troubles[name])) return;
    // The file is out, even when storage is too full to note the day.
    await repository
      .note({ backedUpOn: readClock().today, changedOn: "" })
      .catch(() => {});
  };

export const putOffBackup =
  () =>
  (dispatch, getState, { readClock, repository }) =>
    repository.note({ putOffOn: readClock().today });

/** Resolves to the chosen backup's `{ data, exportedAt? }`, or to null when the user cancels. */
export const chooseBackup =
  () =>
  async (dispatch, getState, { files }) => {
    const text = await files.chooseFile(LIMITS.backupBytes);
    if (text === null) return null;
    const { problem, ...backup } = readBackup(text);
    if (problem) throw refusal(problem);
    return backup;
  };

export const findDamaged =
  () =>
  (dispatch, getState, { repository }) =>
    repository.readDamaged();

export const makeDamagedFile =
  () =>
  async (dispatch, getState, { readClock }) =>
    jsonFile(
      `damaged-${readClock().today}`,
      JSON.stringify({ damaged: await dispatch(findDamaged()) }, null, 2),
    );

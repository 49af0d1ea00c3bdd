import { isDay, shiftMonths } from "../dates/calendar";
import { formatDay } from "../dates/format";

const MONTHS_WITHOUT_BACKUP = 3;

export const tellLastBackup = ({ backedUpOn, changedOn }) =>
  isDay(backedUpOn)
    ? `Last backup: ${formatDay(backedUpOn)}${isDay(changedOn) ? ". Changes since then are not in it." : ""}`
    : "No backup on record yet";

/** A suggestion, once a change has gone months without a backup, or else null. Putting it off buys as long again. */
export const suggestBackup = ({ changedOn, putOffOn }, today) => {
  const isLongAgo = (day) => shiftMonths(day, MONTHS_WITHOUT_BACKUP) <= today;
  if (!isDay(changedOn) || !isLongAgo(changedOn)) return null;
  if (isDay(putOffOn) && !isLongAgo(putOffOn)) return null;
  return `What you have entered since ${formatDay(changedOn)} is only on this device. A backup keeps it safe.`;
};

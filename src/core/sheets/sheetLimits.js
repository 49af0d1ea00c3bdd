import { LIMITS } from "../limits";
import { formatPoints } from "../numbers/format";
import { COLLECTIONS } from "../records/collections";

export const SHEET_BYTES = 2e6;

// Room for a heading or a total beside every balance.
export const MOST_ROWS = 2 * LIMITS.records.balanceUpdates;

/** A `{ problem }` when the collection cannot hold so many records. */
export const tooMany = (name, count) =>
  count > LIMITS.records[name]
    ? {
        problem: `The limit is ${formatPoints(LIMITS.records[name])} ${COLLECTIONS[name].title}, and this would make ${formatPoints(count)}.`,
      }
    : undefined;

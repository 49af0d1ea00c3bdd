import { countOf } from "../numbers/format";
import { COLLECTIONS } from "./collections";

const TROUBLES = {
  unreadable: "could not be read",
  damaged: "are damaged",
  newer: "come from a newer version of the app",
};

/** `troubles` maps each collection that failed to load to its kind of failure. */
export const tellTroubles = (troubles) =>
  Object.entries(troubles)
    .map(
      ([name, trouble]) =>
        `Your saved ${COLLECTIONS[name].title} ${TROUBLES[trouble]}.`,
    )
    .join(" ");

export const tellContents = (data) =>
  `${countOf(data.currencies.length, "currency", "currencies")}, ${countOf(data.balanceUpdates.length, "balance update")}, ${countOf(data.trips.length, "trip")}, ${countOf(data.transferLinks.length, "transfer link")} and ${countOf(data.verdicts.length, "verdict")}`;

import { formatMoment } from "../dates/format";
import { countOf } from "../numbers/format";
import { listed, sentences } from "../wording/phrases";
import { COLLECTION_NAMES, COLLECTIONS } from "./collections";

// Losses are `{ troubles, replaced }`. `troubles` maps each collection that fails to
// load to its kind of failure, and `replaced` lists those that a save has since written over.

const TROUBLES = {
  unreadable: "could not be read",
  damaged: "are damaged",
  newer: "come from a newer version of the app",
};

const WAYS_ON = {
  unreadable: "Restarting the app may bring them back.",
  damaged: "In Settings you can import a backup, or export the damaged data.",
  newer: "Update the app to see them.",
};

const NOTHING_READS =
  "The app cannot open its storage, so nothing that you saved is shown. Nothing has been erased. In a browser, allow this site to keep data. On a phone, restart the app.";

export const titlesOf = (names) =>
  listed(names.map((name) => COLLECTIONS[name].title));

const kindsIn = (troubles) => [...new Set(Object.values(troubles))];

export const tellTroubles = (troubles) =>
  kindsIn(troubles)
    .map((kind) => {
      const names = Object.keys(troubles).filter(
        (name) => troubles[name] === kind,
      );
      return `Your saved ${titlesOf(names)} ${TROUBLES[kind]}.`;
    })
    .join(" ");

const tellReplaced = (replaced) =>
  replaced.length
    ? `Your earlier ${titlesOf(replaced)} could not be loaded, so some may be missing.`
    : "";

/** What happened, and what to do about it. Empty while all is well. */
export const tellLosses = ({ troubles, replaced }) => {
  if (COLLECTION_NAMES.every((name) => troubles[name] === "unreadable"))
    return NOTHING_READS;
  const kinds = kindsIn(troubles);
  const lost = [...Object.keys(troubles), ...replaced];
  if (lost.length === 1 && troubles.settings)
    return `${tellTroubles(troubles)} Your points, trips and verdicts are all still here.`;
  return sentences(
    tellTroubles(troubles),
    kinds.length && "They are not shown, and have not been erased.",
    ...kinds.map((kind) => WAYS_ON[kind]),
    tellReplaced(replaced),
    replaced.length && "A backup can bring them back.",
  );
};

/** Why an export would be incomplete. Empty when it would be whole. */
export const tellExportGaps = ({ troubles, replaced }) => {
  const { entitlement, ...exported } = troubles;
  return sentences(tellTroubles(exported), tellReplaced(replaced));
};

/** For a screen with nothing to show: `{ title, text }` when a loss in `names` may be why, or else null. */
export const tellMissing = (names, { troubles, replaced }) => {
  const lost = names.filter(
    (name) => troubles[name] || replaced.includes(name),
  );
  if (!lost.length) return null;
  return {
    title: `Your ${titlesOf(lost)} could not be loaded`,
    text: lost.every((name) => troubles[name])
      ? "They have not been erased. This will fill again once they load, or once you import a backup in Settings."
      : "Importing a backup in Settings can bring them back.",
  };
};

export const tellContents = (data) =>
  listed(
    [
      countOf(data.currencies.length, "currency", "currencies"),
      countOf(data.balanceUpdates.length, "balance update"),
      data.expectedChanges.length &&
        countOf(data.expectedChanges.length, "expected change"),
      countOf(data.trips.length, "trip"),
      countOf(data.transferLinks.length, "transfer link"),
      countOf(data.verdicts.length, "verdict"),
    ].filter(Boolean),
  );

// Data from before changes were noted still shows when its records were made.
const lastChangeTime = ({ currencies, trips, verdicts }, lastChangedAt) =>
  Date.parse(lastChangedAt) ||
  [...currencies, ...trips, ...verdicts].reduce(
    (latest, { createdAt }) => Math.max(latest, Date.parse(createdAt)),
    0,
  );

/** What importing a backup over `records` does, led by a warning when it is older than they are. */
export const tellImport = ({ data, exportedAt }, records, lastChangedAt) => {
  const changedAt = lastChangeTime(records, lastChangedAt);
  const isOlder = changedAt > Date.parse(exportedAt);
  const made = exportedAt
    ? `It was made on ${formatMoment(exportedAt)}.`
    : "It does not say when it was made.";
  return [
    isOlder &&
      `This backup is older than your data. The changes that you have made since, the latest on ${formatMoment(changedAt)}, will be lost.`,
    `The backup has ${tellContents(data)}. ${made}`,
    `It replaces your ${tellContents(records)}, and your settings.`,
  ]
    .filter(Boolean)
    .join("\n\n");
};

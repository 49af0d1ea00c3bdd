import { USER_COLLECTIONS } from "@core";
import { NOTE_PREFIX } from "./storedKeys";

/*
 * Notes are what this device knows about its own data, so no backup holds them.
 * Each is text under a key of its own, and is blank when unset.
 *
 * - `backedUpOn`: the day of the last export.
 * - `changedOn`: the day of the first change since then.
 * - `lastChangedAt`: the moment of the user's latest change. After an import, when that backup was made.
 * - `putOffOn`: the day on which a suggested backup was last declined.
 * - A collection's name: set from when a save replaces what failed to load, until that is dismissed.
 */
const NAMES = [
  "backedUpOn",
  "changedOn",
  "lastChangedAt",
  "putOffOn",
  ...USER_COLLECTIONS,
];

export const notesSetTo = (text, names) =>
  Object.fromEntries(names.map((name) => [name, text]));

export const NO_NOTES = notesSetTo("", NAMES);

export const noteEntries = (notes) =>
  Object.fromEntries(
    Object.entries(notes).map(([name, text]) => [NOTE_PREFIX + name, text]),
  );

export const readNotes = async (storage) => {
  const stored = await storage.getMany(Object.keys(noteEntries(NO_NOTES)));
  return Object.fromEntries(
    NAMES.map((name) => [name, stored[NOTE_PREFIX + name] ?? ""]),
  );
};

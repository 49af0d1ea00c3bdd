import {
  COLLECTION_NAMES,
  COLLECTIONS,
  emptyCollections,
  readDocument,
  refusal,
  writeDocument,
} from "@core";
import { inTurn } from "./inTurn";
import { RECOVERY_PREFIX, REVISION_KEY } from "./storedKeys";

/**
 * The stored collections. Every save starts from what is stored now, and lands
 * as one batch or not at all. Listeners hear of a change only once it has landed.
 */
export const openRepository = ({ storage, windows, newId }) => {
  const next = inTurn();
  const exclusively = (task) => next(() => windows.alone(task));

  let data = emptyCollections();
  // For each collection that did not load: why, and its bytes if they could be read.
  let faults = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, { trouble: "unreadable" }]),
  );
  let revision;
  // The text behind each loaded collection, so that rereading an unchanged one keeps its records.
  const texts = {};
  let listener = () => {};

  const publish = () =>
    listener({
      data,
      troubles: Object.fromEntries(
        Object.entries(faults).map(([name, { trouble }]) => [name, trouble]),
      ),
    });

  const readCollection = async (name) => {
    try {
      const bytes = await storage.getItem(name);
      const isUnchanged = !faults[name] && bytes === texts[name];
      return {
        name,
        bytes,
        ...(isUnchanged ? { value: data[name] } : readDocument(name, bytes)),
      };
    } catch (error) {
      // Records already on screen must not turn into an empty collection.
      if (!faults[name]) throw error;
      return { name, trouble: "unreadable" };
    }
  };

  /** Rereads everything after another window's save, and otherwise only what failed to load. */
  const catchUp = async () => {
    const stored = await storage.getItem(REVISION_KEY).catch(() => undefined);
    const names =
      stored !== undefined && stored === revision
        ? Object.keys(faults)
        : COLLECTION_NAMES;
    if (!names.length) return;
    for (const { name, value, trouble, bytes } of await Promise.all(
      names.map(readCollection),
    )) {
      data = { ...data, [name]: value ?? COLLECTIONS[name].empty };
      texts[name] = bytes;
      if (trouble) faults[name] = { trouble, bytes };
      else delete faults[name];
    }
    revision = stored;
    publish();
  };

  const commit = async (changes, otherEntries) => {
    const values = {};
    const entries = { ...otherEntries, [REVISION_KEY]: newId() };
    for (const [name, change] of Object.entries(changes)) {
      const { value, text, problem } = writeDocument(name, change, data[name]);
      if (problem) throw refusal(problem);
      values[name] = value;
      entries[name] = text;
    }
    await storage.setMany(entries);
    revision = entries[REVISION_KEY];
    data = { ...data, ...values };
    for (const name of Object.keys(values)) texts[name] = entries[name];
    faults = Object.fromEntries(
      Object.entries(faults).filter(([name]) => !values[name]),
    );
    publish();
    windows.announce();
  };

  const recoveryKeys = async () =>
    (await storage.getAllKeys()).filter((key) =>
      key.startsWith(RECOVERY_PREFIX),
    );

  return {
    onChange: (onChange) => {
      listener = onChange;
    },

    onOtherWindowSave: windows.listen,

    refresh: () => exclusively(catchUp),

    /** `edit` takes the stored collections and returns the ones that it acts on. */
    save: (edit, { inBackground = false, overUnreadable = false } = {}) =>
      exclusively(async () => {
        await catchUp();
        const edited = edit(data);
        const changes = Object.entries(edited).filter(
          ([name, value]) => value !== data[name],
        );
        const faulty = changes
          .map(([name]) => name)
          .filter((name) => faults[name]);
        if (inBackground && faulty.length) return;

        // An edit that looked into an unreadable collection and found nothing would be left half done.
        const unreadable = Object.keys(edited).filter(
          (name) => faults[name]?.trouble === "unreadable",
        );
        const canReplace = unreadable.every((name) => faulty.includes(name));
        if (unreadable.length && !(canReplace && overUnreadable)) {
          const titles = unreadable
            .map((name) => COLLECTIONS[name].title)
            .join(" and ");
          throw refusal(
            `Your saved ${titles} still cannot be read.`,
            canReplace ? "unreadable" : "refused",
          );
        }
        if (!changes.length) return;

        const copies = faulty
          .filter((name) => faults[name].bytes)
          .map((name) => [
            `${RECOVERY_PREFIX}${name}.${newId()}`,
            faults[name].bytes,
          ]);
        await commit(Object.fromEntries(changes), Object.fromEntries(copies));
      }),

    // Recovery copies are blanked and not removed, so that they go in the same batch.
    erase: (names) =>
      exclusively(async () => {
        await catchUp();
        const blanks = (await recoveryKeys()).map((key) => [key, ""]);
        await commit(emptyCollections(names), Object.fromEntries(blanks));
      }),

    /** The bytes of every damaged collection, whether still in place or copied aside. */
    readDamaged: () =>
      exclusively(async () => {
        const keys = await recoveryKeys();
        const copies = keys.length
          ? Object.entries(await storage.getMany(keys))
          : [];
        const inPlace = Object.entries(faults).map(([name, { bytes }]) => [
          name,
          bytes,
        ]);
        return [...inPlace, ...copies]
          .filter(([, bytes]) => bytes)
          .map(([key, bytes]) => ({ key, bytes }));
      }),
  };
};

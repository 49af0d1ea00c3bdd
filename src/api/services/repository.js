import {
  COLLECTION_NAMES,
  COLLECTIONS,
  emptyCollections,
  readDocument,
  refusal,
  titlesOf,
  USER_COLLECTIONS,
  writeDocument,
} from "@core";
import { inTurn } from "./inTurn";
import { NO_NOTES, noteEntries, notesSetTo, readNotes } from "./notes";
import { RECOVERY_PREFIX, REVISION_KEY } from "./storedKeys";

const isUsers = (name) => USER_COLLECTIONS.includes(name);
const holdsRecords = (name) => Array.isArray(COLLECTIONS[name].empty);

/**
 * The stored collections. Every save starts from what is stored now, and lands
 * as one batch or not at all. Listeners hear of a change only once it has landed.
 */
export const openRepository = ({ storage, windows, newId, readClock }) => {
  const next = inTurn();
  const exclusively = (task) => next(() => windows.alone(task));

  let data = emptyCollections();
  let notes = NO_NOTES;
  // For each collection that did not load: why, and its bytes if they could be read.
  const faults = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, { trouble: "unreadable" }]),
  );
  // The collections that loaded, and are still stored in an older format.
  const outdated = new Set();
  let revision;
  // The text behind each loaded collection, so that rereading an unchanged one keeps its records.
  const texts = {};
  let listener = () => {};

  const publish = () =>
    listener({
      data,
      notes,
      troubles: Object.fromEntries(
        Object.entries(faults).map(([name, { trouble }]) => [name, trouble]),
      ),
    });

  const readCollection = async (name) => {
    try {
      const bytes = await storage.getItem(name);
      return !faults[name] && bytes === texts[name]
        ? { name, bytes, value: data[name], isOutdated: outdated.has(name) }
        : { name, bytes, ...readDocument(name, bytes) };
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
    const [storedNotes, ...collections] = await Promise.all([
      readNotes(storage).catch(() => null),
      ...names.map(readCollection),
    ]);
    for (const { name, value, trouble, bytes, isOutdated } of collections) {
      data = { ...data, [name]: value ?? COLLECTIONS[name].empty };
      texts[name] = bytes;
      if (trouble) faults[name] = { trouble, bytes };
      else delete faults[name];
      if (isOutdated) outdated.add(name);
      else outdated.delete(name);
    }
    notes = storedNotes ?? notes;
    // Without a revision, notes that could not be read are tried again next time.
    revision = storedNotes ? stored : undefined;
    publish();
  };

  const commit = async (changes, newNotes = {}, otherEntries = {}) => {
    const values = {};
    const entries = {
      ...otherEntries,
      ...noteEntries(newNotes),
      [REVISION_KEY]: newId(),
    };
    for (const [name, change] of Object.entries(changes)) {
      const { value, text, problem } = writeDocument(name, change, data[name]);
      if (problem) throw refusal(problem);
      values[name] = value;
      entries[name] = text;
    }
    await storage.setMany(entries);
    if (revision !== undefined) revision = entries[REVISION_KEY];
    data = { ...data, ...values };
    notes = { ...notes, ...newNotes };
    for (const name of Object.keys(values)) {
      texts[name] = entries[name];
      delete faults[name];
      outdated.delete(name);
    }
    publish();
    windows.announce();
  };

  // Each document carries its own version, so if this fails they all still open, and it is tried again.
  const storeMigrated = () =>
    commit(Object.fromEntries([...outdated].map((name) => [name, data[name]])));

  const recoveryCopies = (names) =>
    Object.fromEntries(
      names
        .filter((name) => faults[name].bytes)
        .map((name) => [
          `${RECOVERY_PREFIX}${name}.${newId()}`,
          faults[name].bytes,
        ]),
    );

  const recoveryKeys = async () =>
    (await storage.getAllKeys()).filter((key) =>
      key.startsWith(RECOVERY_PREFIX),
    );

  // An edit that looked into an unreadable collection and found nothing would be left half done.
  const refuseUnreadable = (touched, changed, overUnreadable) => {
    const unreadable = touched.filter(
      (name) => faults[name]?.trouble === "unreadable",
    );
    const canReplace = unreadable.every((name) => changed.includes(name));
    if (unreadable.length && !(canReplace && overUnreadable)) {
      throw refusal(
        `Your saved ${titlesOf(unreadable)} still cannot be read.`,
        canReplace ? "unreadable" : "refused",
      );
    }
  };

  // Billing holds the true entitlement, so a damaged copy of it is no loss.
  const canHeal = (name) =>
    !isUsers(name) && faults[name].trouble === "damaged";

  return {
    onChange: (onChange) => {
      listener = onChange;
    },

    onOtherWindowSave: windows.listen,

    refresh: () =>
      exclusively(async () => {
        await catchUp();
        if (outdated.size) await storeMigrated();
      }).catch((error) => {
        // A browser that blocks site data refuses even the lock, and the screen must still be told.
        publish();
        throw error;
      }),

    /** `edit` takes the stored collections and returns the ones that it acts on. `withNotes` land with them. */
    save: (edit, { today, withNotes, inBackground, overUnreadable }) =>
      exclusively(async () => {
        await catchUp();
        const edited = edit(data);
        const changes = Object.entries(edited).filter(
          ([name, value]) => value !== data[name],
        );
        const changed = changes.map(([name]) => name);
        const faulty = changed.filter((name) => faults[name] && !canHeal(name));
        if (inBackground && faulty.length) return;
        refuseUnreadable(Object.keys(edited), changed, overUnreadable);
        if (!changed.length) return;

        const isUsersChange = !inBackground && changed.some(holdsRecords);
        await commit(
          Object.fromEntries(changes),
          {
            ...(isUsersChange && {
              changedOn: notes.changedOn || today,
              lastChangedAt: readClock().now,
            }),
            ...notesSetTo("replaced", faulty.filter(isUsers)),
            ...withNotes,
          },
          recoveryCopies(faulty),
        );
      }),

    note: (newNotes) =>
      exclusively(async () => {
        await catchUp();
        await commit({}, newNotes);
      }),

    /** Forgets what was replaced, and sets aside those of `names` that are still damaged. */
    dismissLosses: (names) =>
      exclusively(async () => {
        await catchUp();
        const damaged = names.filter(
          (name) => faults[name]?.trouble === "damaged",
        );
        await commit(
          emptyCollections(damaged),
          notesSetTo("", USER_COLLECTIONS),
          recoveryCopies(damaged),
        );
      }),

    // Recovery copies are blanked and not removed, so that they go in the same batch.
    erase: (names) =>
      exclusively(async () => {
        await catchUp();
        const blanks = (await recoveryKeys()).map((key) => [key, ""]);
        await commit(
          emptyCollections(names),
          NO_NOTES,
          Object.fromEntries(blanks),
        );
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

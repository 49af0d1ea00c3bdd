import { refusal } from "../refusal";

// An edit takes the latest stored data and returns the collections that it acts on.

export const mustFind = (records, id, noun) => {
  const record = records.find((each) => each.id === id);
  if (!record)
    throw refusal(`This ${noun} has been deleted, or could not be loaded.`);
  return record;
};

export const amend = (records, id, noun, change) => {
  const old = mustFind(records, id, noun);
  return records.map((record) =>
    record === old ? { ...old, ...change } : record,
  );
};

/** The same list when nothing matches, so that a collection that failed to load is left alone. */
export const without = (records, matches) =>
  records.some(matches)
    ? records.filter((record) => !matches(record))
    : records;

/**
 * Remembers what `derive` makes of a list or record. Only a frozen one is sure
 * not to change, and the store freezes each collection.
 */
export const keptWhileFrozen = (derive) => {
  const kept = new WeakMap();
  return (source) => {
    if (!Object.isFrozen(source)) return derive(source);
    if (!kept.has(source)) kept.set(source, derive(source));
    return kept.get(source);
  };
};

const NONE = Object.freeze([]);

const indexById = keptWhileFrozen(
  (records) => new Map(records.map((record) => [record.id, record])),
);

export const findById = (records = NONE, id) => indexById(records).get(id);

/** Records by their `currencyId`, in order of entry. */
export const groupByCurrency = keptWhileFrozen((records) => {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record.currencyId);
    if (group) group.push(record);
    else groups.set(record.currencyId, [record]);
  }
  if (Object.isFrozen(records)) groups.forEach(Object.freeze);
  return groups;
});

export const ofCurrency = (records = NONE, currencyId) =>
  groupByCurrency(records).get(currencyId) ?? NONE;

/** Remembers what `derive` makes of a value that never changes, such as a plan. */
export const oncePer = (derive) => {
  const kept = new WeakMap();
  return (source) => {
    if (!kept.has(source)) kept.set(source, derive(source));
    return kept.get(source);
  };
};

/** The same for a list or record. Only a frozen one is sure not to change, and the store freezes each collection. */
export const keptWhileFrozen = (derive) => {
  const deriveOnce = oncePer(derive);
  return (source) => (Object.isFrozen(source) ? deriveOnce : derive)(source);
};

const NONE = Object.freeze([]);

const indexById = keptWhileFrozen(
  (records) => new Map(records.map((record) => [record.id, record])),
);

export const findById = (records = NONE, id) => indexById(records).get(id);

/** Lists of `items` by their key, in order of first appearance. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const holdSameRecords = (list, other) =>
  list.length === other.length &&
  list.every((record, at) => record === other[at]);

const lastGroupFrom = new WeakMap();

/** The list from before a save if it holds the same records, so that what was worked out from it is kept. */
const sameAsBefore = (group) => {
  const last = lastGroupFrom.get(group[0]);
  if (last && holdSameRecords(last, group)) return last;
  lastGroupFrom.set(group[0], group);
  return Object.freeze(group);
};

/** Records by their `currencyId`, in order of entry. */
export const groupByCurrency = keptWhileFrozen((records) => {
  const groups = groupBy(records, ({ currencyId }) => currencyId);
  if (Object.isFrozen(records))
    groups.forEach((group, id) => groups.set(id, sameAsBefore(group)));
  return groups;
});

export const ofCurrency = (records = NONE, currencyId) =>
  groupByCurrency(records).get(currencyId) ?? NONE;

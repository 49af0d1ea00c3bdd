/** A sorted copy in which ties keep their order. Hermes does not promise a stable sort. */
export const sortedStably = (items, compare) =>
  items
    .map((item, place) => ({ item, place }))
    .sort((a, b) => compare(a.item, b.item) || a.place - b.place)
    .map(({ item }) => item);

const PREFIX = "unsavedEdit.";

const keyOf = ({ collection, id, field }) =>
  `${PREFIX}${collection}.${id}.${field}`;

/** A closing page drops its IndexedDB writes, but localStorage is written at once. */
export const unsavedEdits = {
  note: (edit) => localStorage.setItem(keyOf(edit), JSON.stringify(edit)),
  forget: (edit) => {
    // A later edit of the same field may have taken its place.
    if (localStorage.getItem(keyOf(edit)) === JSON.stringify(edit))
      localStorage.removeItem(keyOf(edit));
  },
  list: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => JSON.parse(localStorage.getItem(key))),
};

// A form is `{ defaults, schema }`, and may have:
// - `doubts`: a doubt by field name, raised before a changed value is saved;
// - `together`: lists of values that are saved as one when any of them changes;
// - `sortOut(typed)`: `{ texts }` to move typed text to the fields where it belongs, or the
//   `{ question }` that must be answered first.

/** The values whose text was changed or cleared, so that a save leaves the rest as stored. */
export const changedValues = ({ defaults, together = [] }, typed, values) => {
  const edited = Object.keys(typed).filter(
    (name) => typed[name] !== defaults[name],
  );
  const names = new Set([
    ...edited,
    ...together
      .filter((group) => group.some((name) => edited.includes(name)))
      .flat(),
  ]);
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => names.has(name)),
  );
};

/** The questions about the values that were changed, each as `{ name, question }`. */
export const openDoubts = ({ defaults, doubts = {} }, typed, values) =>
  Object.entries(doubts).flatMap(([name, doubt]) => {
    const text = typed[name];
    const question =
      text !== defaults[name] &&
      values[name] !== undefined &&
      doubt(values[name], { name, text, values });
    return question ? [{ name, question }] : [];
  });

/**
 * A workings row: `id`, `kind`, `section`, `label` and the `result` as printed, with its `unit`.
 * A sum has its `formula` in words and its `arithmetic`, which a calculator can redo. Any may have a `note`.
 *
 * `rows` may nest and have gaps.
 */
export const inSection = (section, rows) =>
  rows
    .flat(Infinity)
    .filter(Boolean)
    .map((row) => ({ ...row, kind: "sum", section }));

/** Keeps apart the ids of rows that are made for several months. */
export const withPrefix = (prefix, rows) =>
  rows
    .flat(Infinity)
    .filter(Boolean)
    .map((row) => ({ ...row, id: prefix + row.id }));

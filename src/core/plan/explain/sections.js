const flatten = (rows, flat = []) => {
  for (const row of rows) {
    if (Array.isArray(row)) flatten(row, flat);
    else if (row) flat.push(row);
  }
  return flat;
};

/**
 * A workings row: `id`, `kind`, `section`, `label` and the `result` as printed, with its `unit`.
 * A sum has its `formula` in words and its `arithmetic`, which a calculator can redo. Any may have a `note`.
 *
 * `rows` are newly made, and may nest and have gaps.
 */
export const inSection = (section, rows) =>
  flatten(rows).map((row) => Object.assign(row, { kind: "sum", section }));

/** Keeps apart the ids of rows that are made for several months. */
export const withPrefix = (prefix, rows) =>
  flatten(rows).map((row) => Object.assign(row, { id: prefix + row.id }));

import { useRef } from "react";
import { shallowEqual } from "react-redux";

/** The same list for as long as only the figure in `typedField` changes, which shows its own text. */
export const useSteadyRows = (rows, typedField) => {
  const kept = useRef(rows);
  const isSame = (row, at) => {
    const old = kept.current[at];
    return shallowEqual(
      old,
      row.edit === typedField
        ? { ...row, value: old.value, result: old.result }
        : row,
    );
  };
  if (
    !typedField ||
    !rows ||
    rows.length !== kept.current?.length ||
    !rows.every(isSame)
  )
    kept.current = rows;
  return kept.current;
};

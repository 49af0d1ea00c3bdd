import { tellMissing } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectLosses } from "@redux/selectors";

/** `{ title, text }` when storage trouble has emptied one of the named collections, or else null. */
export const useMissingData = (...names) =>
  tellMissing(names, useFocusedSelector(selectLosses));

import { useCallback, useMemo, useState } from "react";
import { useStore } from "react-redux";
import { doubtEdit, findById, readField } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectWithDraft } from "@redux/selectors/drafts";
import { storeEdit } from "@redux/thunks/draftThunks";
import { putBackField } from "@redux/thunks/putBackThunks";

/**
 * Edits a trip or a currency in memory. `drafted` is what `selector` gives for it with the
 * draft applied, and `editor` is what an assumption's row needs to change and store it.
 * `typedField` is the field whose new value is being typed.
 */
export const useDraft = (collection, id, selector) => {
  const save = useSave();
  const { getState } = useStore();
  const { ask } = useDialog();
  const [draft, setDraft] = useState({ collection, id, fields: {} });
  const [typedField, setTypedField] = useState(null);
  const drafted = useFocusedSelector((state) =>
    selector(selectWithDraft(state, draft), id),
  );

  const tryOut = useCallback((field, value) => {
    setTypedField(value === undefined ? null : field);
    setDraft((old) => {
      if (old.fields[field] === value) return old;
      const fields = { ...old.fields, [field]: value };
      if (value === undefined) delete fields[field];
      return { ...old, fields };
    });
  }, []);

  const editor = useMemo(() => {
    const store = (field, value) =>
      save(storeEdit, { collection, id, field, value });
    const doubtOf = (field, value) => {
      const { records } = getState();
      const record = findById(records[collection], id);
      return (
        record &&
        doubtEdit(field, value, { record, settings: records.settings })
      );
    };
    return {
      tryOut,
      doubtOf,
      putBack: (field, { value, source }) =>
        save(putBackField, {
          collection,
          id,
          field,
          value,
          wasEstimate: source === "estimate",
        }),
      reset: (field) => store(field, undefined),
      /** Resolves to "stored", "failed", or "declined" when the user takes a doubtful value back. */
      store: async (field, typed) => {
        setTypedField(null);
        const doubt = doubtOf(field, typed);
        const answer = doubt ? await ask(doubt) : {};
        if (!answer) return "declined";
        const value = answer[field]
          ? readField(field, answer[field]).value
          : typed;
        return (await store(field, value)) ? "stored" : "failed";
      },
    };
  }, [ask, save, getState, tryOut, collection, id]);

  return { drafted, typedField, editor };
};

import { findById } from "@core";
import { putDraft } from "../drafts";
import { saving } from "../slices/recordsSlice";

// An edit is `{ collection, id, field, value }`. Its note adds what the field `was`.

const putEdit = (data, { field, value, ...record }, context) =>
  putDraft(data, { ...record, fields: { [field]: value } }, context);

const storedValue = (data, { collection, id, field }) => {
  const record = findById(data[collection], id);
  return record && (record[field] ?? null);
};

/** Stores one field, noting it first where it will outlast a page that is closing. */
export const storeEdit =
  (edit, options) =>
  async (dispatch, getState, { unsavedEdits }) => {
    const note = { ...edit, was: storedValue(getState().records, edit) };
    unsavedEdits.note(note);
    try {
      await dispatch(saving(putEdit)(edit, options));
    } finally {
      unsavedEdits.forget(note);
    }
  };

// Whatever has changed the field since the note is newer, and stays.
const finishEdit = saving((data, { was, ...edit }, context) =>
  was !== undefined && storedValue(data, edit) === was
    ? putEdit(data, edit, context)
    : {},
);

export const finishUnsavedEdits =
  (options) =>
  async (dispatch, getState, { unsavedEdits }) => {
    for (const note of unsavedEdits.list()) {
      await dispatch(finishEdit(note, options)).catch((error) => {
        // Storage may recover, but a refused edit would be refused again.
        if (error.code !== "refused") throw error;
      });
      unsavedEdits.forget(note);
    }
  };

import { findById } from "@core";
import { putDraft } from "../drafts";
import { saving } from "../slices/recordsSlice";

/** Gives a field an earlier value. One that was a starting estimate is marked as one again. */
export const putBackField = saving(
  (data, { collection, id, field, value, wasEstimate }, context) => {
    const marks = findById(data[collection], id)?.estimated ?? [];
    const fields = {
      [field]: value,
      ...(wasEstimate && { estimated: [...new Set([...marks, field])] }),
    };
    return putDraft(data, { collection, id, fields }, context);
  },
);

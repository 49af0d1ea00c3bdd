import {
  dropCurrency,
  dropUpdate,
  markActivity,
  putCurrency,
  putUpdate,
} from "@core";
import { saving } from "../slices/recordsSlice";

export const saveCurrency = saving(putCurrency);
export const removeCurrency = saving(dropCurrency);
export const logActivity = saving(markActivity);
export const saveUpdate = saving(putUpdate);
export const removeUpdate = saving(dropUpdate);

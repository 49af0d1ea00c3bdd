import {
  dropCurrency,
  dropExpectedChange,
  dropUpdate,
  markActivity,
  putCurrency,
  putExpectedChange,
  putUpdate,
  writeOffExpired,
} from "@core";
import { saving } from "../slices/recordsSlice";

export const saveCurrency = saving(putCurrency);
export const removeCurrency = saving(dropCurrency);
export const logActivity = saving(markActivity);
export const confirmExpired = saving(writeOffExpired);
export const saveUpdate = saving(putUpdate);
export const removeUpdate = saving(dropUpdate);
export const saveExpectedChange = saving(putExpectedChange);
export const removeExpectedChange = saving(dropExpectedChange);

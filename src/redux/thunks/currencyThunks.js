import {
  dropCurrency,
  dropExpectedChange,
  dropUpdate,
  markActivity,
  putBalances,
  putCurrency,
  putExpectedChange,
  putUpdate,
  withRegrading,
  writeOffExpired,
} from "@core";
import { saving } from "../slices/recordsSlice";

export const saveCurrency = saving(withRegrading(putCurrency));
export const removeCurrency = saving(dropCurrency);
export const logActivity = saving(markActivity);
export const confirmExpired = saving(writeOffExpired);
export const saveUpdate = saving(withRegrading(putUpdate));
export const saveBalances = saving(putBalances);
export const removeUpdate = saving(withRegrading(dropUpdate));
export const saveExpectedChange = saving(putExpectedChange);
export const removeExpectedChange = saving(dropExpectedChange);

import {
  addVerdict,
  dropOutcome,
  dropVerdict,
  gradePending,
  putBooking,
  putOutcome,
} from "@core";
import { saving } from "../slices/recordsSlice";

export const saveVerdict = saving(addVerdict);
export const removeVerdict = saving(dropVerdict);
export const recordOutcome = saving(putOutcome);
export const clearOutcome = saving(dropOutcome);
export const recordBooking = saving(putBooking);
export const gradeVerdicts = saving(gradePending);

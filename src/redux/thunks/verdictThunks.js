import { addVerdict, putOutcome, regradeVerdicts } from "@core";
import { saving } from "../slices/recordsSlice";

export const saveVerdict = saving(addVerdict);
export const recordOutcome = saving(putOutcome);
export const gradeVerdicts = saving(regradeVerdicts);

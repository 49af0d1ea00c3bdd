import { dropTrip, putTrip } from "@core";
import { saving } from "../slices/recordsSlice";

export const saveTrip = saving(putTrip);
export const removeTrip = saving(dropTrip);

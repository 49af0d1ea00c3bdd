import {
  countLinks,
  dropTrip,
  orderTrips,
  putComing,
  putPriceChange,
  putTrip,
} from "@core";
import { saving } from "../slices/recordsSlice";

export const saveTrip = saving(putTrip);
export const removeTrip = saving(dropTrip);
export const saveComing = saving(putComing);
export const removePriceChange = saving(putPriceChange);
export const saveCountedLinks = saving(countLinks);
export const saveTripOrder = saving(orderTrips);

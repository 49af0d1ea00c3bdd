import { dropLink, putLink } from "@core";
import { saving } from "../slices/recordsSlice";

export const saveLink = saving(putLink);
export const removeLink = saving(dropLink);

export { changedValues, openDoubts } from "./changes";
export { doubtField, numberField, readField, tidyField } from "./numberFields";

export { numberField, readField, tidyField } from "./typedFields";

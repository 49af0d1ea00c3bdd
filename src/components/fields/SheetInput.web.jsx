export { default } from "./PlainInput";

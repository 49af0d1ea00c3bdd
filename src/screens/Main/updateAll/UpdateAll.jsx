export { default } from "../storage/MissingRecordPage";

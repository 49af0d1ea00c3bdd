export { findProgramme, suggestProgrammes } from "./findProgramme";
export { startingFields } from "./startingFields";

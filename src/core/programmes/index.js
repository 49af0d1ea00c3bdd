export { findProgramme, suggestProgrammes } from "./findProgramme";
export { listedRuleFields, tellListedRule } from "./listedRule";
export {
  CONFIRM_THE_RULE,
  PROGRAMME_CREDITS,
  tellProgramme,
} from "./programmeWords";
export { startingFields } from "./startingFields";
export { workedExample } from "./workedExample";

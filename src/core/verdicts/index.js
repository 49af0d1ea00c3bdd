export { outcomeForm } from "./outcomeForm";
export { addVerdict, putOutcome, regradeVerdicts } from "./verdictEdits";
export { tellLoggedVerdict } from "./verdictWords";

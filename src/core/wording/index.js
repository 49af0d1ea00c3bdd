export { CONFIRM_WITH_PROGRAMME, DISCLAIMER } from "./disclaimer";
export { tellCash, tellHalves, tellMonth } from "./planDetail";
export { headlineFigures, summarisePlan, tellVerdict } from "./planHeadline";
export { tellHolding, tellNotes } from "./planNotes";
export { secondOpinion } from "./secondOpinion";

export { planTrip } from "./planTrip";
export { monthWorkings } from "./projection";
export { rateForm } from "./rateForm";
export { solvePlan } from "./solvePlan";
export { whatMovesTheMonth, withBonus } from "./whatIf";

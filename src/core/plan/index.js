export { cautiousPlan } from "./cautiousPlan";
export { explainPlan, monthWorkings } from "./explain/explainPlan";
export { lapseEffect } from "./lapseEffect";
export { planTrip } from "./planTrip";
export { rateForm } from "./rateForm";
export { tracePlan } from "./trace";
export { planWhatIf, whatIfsOf } from "./whatIf";
export { assumptionRows } from "./explain/assumptions";

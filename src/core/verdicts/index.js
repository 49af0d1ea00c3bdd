export { gradePending, withRegrading } from "./automaticGrades";
export { putBooking } from "./bookingEdits";
export {
  bookingForm,
  bookingFromForm,
  describeBooking,
  expectedAs,
  followBalances,
  followRecords,
} from "./bookingForm";
export { tellBalanceBefore, tellBooked, tellBooking } from "./bookingWords";
export { regradeRecorded } from "./grading";
export { outcomeForm } from "./outcomeForm";
export {
  addVerdict,
  canSaveVerdict,
  dropOutcome,
  dropVerdict,
  isVerdictSaved,
  putOutcome,
} from "./verdictEdits";
export { tellLoggedVerdict, tellOverdue } from "./verdictWords";

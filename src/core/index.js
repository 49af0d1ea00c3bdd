export { SOURCES } from "./assumptionRows";
export {
  entryDay,
  groupByCurrency,
  latestUpdate,
  unexplainedDrop,
  updateForTypedBalance,
} from "./currency/balances";
export {
  describeCurrency,
  describeFromStanding,
  readUpdates,
} from "./currency/describeCurrency";
export { describeUse } from "./currency/earningRate";
export { monthlyHistory } from "./currency/history";
export { planReminders, REMINDER_HOUR } from "./currency/reminders";
export { dayOf, localTimeOn, shiftMonths } from "./dates/calendar";
export { formatDay, formatMonth } from "./dates/format";
export { readDay, readMonth, tidyDay, tidyMonth } from "./dates/readDate";
export {
  dropCurrency,
  dropUpdate,
  markActivity,
  putCurrency,
  putUpdate,
} from "./edits/currencyEdits";
export { dropLink, putLink } from "./edits/linkEdits";
export { dropTrip, putTrip } from "./edits/tripEdits";
export { addVerdict, putOutcome, regradeVerdicts } from "./edits/verdictEdits";
export {
  currencyForm,
  startingDriftText,
  updateForm,
} from "./forms/currencyForms";
export {
  cashCode,
  exchangePreview,
  isForeignCode,
  linkForm,
  outcomeForm,
  respellPrice,
  rateForm,
  tripForm,
} from "./forms/tripForms";
export { numberField, readField, tidyField } from "./forms/typedFields";
export { HORIZON_MONTHS, LIMITS } from "./limits";
export { cachedRateFor } from "./money/exchange";
export {
  countOf,
  formatCents,
  formatCompact,
  formatPoints,
  formatUsd,
} from "./numbers/format";
export { flipSign, readNumber, writeNumber } from "./numbers/readNumber";
export { planFromStanding, planTrip } from "./plan/planTrip";
export { monthWorkings } from "./plan/projection";
export { solvePlan } from "./plan/solvePlan";
export { whatMovesTheMonth, withBonus } from "./plan/whatIf";
export {
  canAddTrip,
  FREE_LIMITS,
  isProAt,
  visibleHistory,
  visibleTrips,
  visibleVerdicts,
} from "./pro/access";
export { burnOrder, burnReason } from "./pro/burnOrder";
export { tellSharedPoints } from "./pro/compare";
export {
  pointsToTransfer,
  priceTransfer,
  tellLink,
  transferPaths,
} from "./pro/transfers";
export { BACKUP_TOO_LARGE, readBackup, writeBackup } from "./records/backup";
export {
  COLLECTION_NAMES,
  COLLECTIONS,
  emptyCollections,
  USER_COLLECTIONS,
} from "./records/collections";
export { readDocument, writeDocument } from "./records/documents";
export { DOLLAR_SIGNS } from "./records/schemas";
export { refusal } from "./refusal";
export { tellCurrency } from "./wording/currencyWords";
export { CONFIRM_WITH_PROGRAMME, DISCLAIMER } from "./wording/disclaimer";
export { tellCash, tellHalves, tellMonth } from "./wording/planDetail";
export {
  headlineFigures,
  summarisePlan,
  tellVerdict,
} from "./wording/planHeadline";
export { tellHolding, tellNotes, tellStaleness } from "./wording/planNotes";
export { secondOpinion } from "./wording/secondOpinion";
export { tellContents, tellTroubles } from "./wording/storageWords";
export { tellSubscription } from "./wording/subscriptionWords";
export { tellLoggedVerdict } from "./wording/verdictWords";

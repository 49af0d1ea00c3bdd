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
  readBalanceFacts,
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
} from "./currency/currencyEdits";
export { dropLink, putLink } from "./transfers/linkEdits";
export { dropTrip, putTrip } from "./trips/tripEdits";
export {
  addVerdict,
  putOutcome,
  regradeVerdicts,
} from "./verdicts/verdictEdits";
export {
  currencyForm,
  startingDriftText,
  updateForm,
} from "./currency/currencyForms";
export {
  cashCode,
  exchangePreview,
  isForeignCode,
  linkForm,
  outcomeForm,
  respellPrice,
  rateForm,
  tripForm,
} from "./trips/tripForms";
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
} from "./subscription/access";
export { burnOrder, burnReason } from "./currency/burnOrder";
export { tellSharedPoints } from "./trips/compare";
export {
  pointsToTransfer,
  priceTransfer,
  tellLink,
  transferPaths,
} from "./transfers/transfers";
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
export { tellCurrency } from "./currency/currencyWords";
export { CONFIRM_WITH_PROGRAMME, DISCLAIMER } from "./wording/disclaimer";
export { tellCash, tellHalves, tellMonth } from "./wording/planDetail";
export {
  headlineFigures,
  summarisePlan,
  tellVerdict,
} from "./wording/planHeadline";
export { tellHolding, tellNotes, tellStaleness } from "./wording/planNotes";
export { secondOpinion } from "./wording/secondOpinion";
export { tellContents, tellTroubles } from "./records/storageWords";
export { tellSubscription } from "./subscription/subscriptionWords";
export { tellLoggedVerdict } from "./verdicts/verdictWords";

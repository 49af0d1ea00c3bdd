export {
  openQuestions,
  tellBatchCheck,
  tellExpired,
  tellMatch,
  tellOddChange,
  tellOverdueChange,
  tellSetAside,
} from "./balanceQuestions";
export { draftForTypedBalance, entryDay, withDraft } from "./balances";
export { awaitsBatches, BATCHES_ARE_IN } from "./batches";
export { apartReason, burnOrder, burnReason } from "./burnOrder";
export { tellComing } from "./comingWords";
export {
  dropCurrency,
  markActivity,
  putCurrency,
  writeOffExpired,
} from "./currencyEdits";
export { currencyForm, currencyInput } from "./currencyForm";
export { tellCurrency, tellStaleness } from "./currencyWords";
export { describeCurrency } from "./describeCurrency";
export { describeUse, tellMissingAmounts } from "./earningRate";
export { dropExpectedChange, putExpectedChange } from "./expectedChangeEdits";
export { matchingChange } from "./expectedChanges";
export {
  driftForKind,
  estimateHints,
  programmeTexts,
  readTypedName,
  roughValueTexts,
} from "./formEstimates";
export { monthlyHistory } from "./history";
export { answerTo, newOddChange, newOneOff, withAnswer } from "./oddChanges";
export { withOneOffsInPlace } from "./oneOffPlaces";
export { currencyOverview, tellCurrencyRow } from "./overview";
export { planReminders, REMINDER_HOUR } from "./reminders";
export { dropUpdate, putUpdate } from "./updateEdits";
export { updateForm } from "./updateForm";

export {
  entryDay,
  latestUpdate,
  unexplainedDrop,
  updateForTypedBalance,
} from "./balances";
export { burnOrder, burnReason } from "./burnOrder";
export {
  dropCurrency,
  dropUpdate,
  markActivity,
  putCurrency,
  putUpdate,
} from "./currencyEdits";
export { currencyForm, startingDriftText, updateForm } from "./currencyForms";
export { tellCurrency, tellStaleness } from "./currencyWords";
export { describeCurrency } from "./describeCurrency";
export { describeUse } from "./earningRate";
export { dropExpectedChange, putExpectedChange } from "./expectedChangeEdits";
export { monthlyHistory } from "./history";
export { planReminders, REMINDER_HOUR } from "./reminders";

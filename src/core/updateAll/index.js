export { putBalances } from "./balanceBatch";
export {
  answeredDraft,
  balanceText,
  readEntries,
  readEntry,
  readReplyAmount,
} from "./typedBalances";
export { expiriesToActOn, tellMove } from "./whatMoved";

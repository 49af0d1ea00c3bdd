export { oddAfterImport, previewImport, tellDateQuestion } from "./importWords";
export { addTable } from "./planImport";
export { readBalanceTable, WHAT_TO_SAVE } from "./readBalanceTable";
export { SHEET_BYTES } from "./sheetLimits";
export { writeBalanceTable } from "./writeBalanceTable";

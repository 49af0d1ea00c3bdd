import { addTable, refusal, SHEET_BYTES, writeBalanceTable } from "@core";
import { saving } from "../slices/recordsSlice";

export const importBalances = saving(addTable);

/** Resolves to the chosen file's text, or to null when the user cancels. */
export const chooseSheet =
  () =>
  (dispatch, getState, { files }) =>
    files.chooseFile(SHEET_BYTES);

export const balancesFile =
  () =>
  (dispatch, getState, { readClock }) => {
    const { today } = readClock();
    const { records } = getState();
    if (records.troubles.currencies || records.troubles.balanceUpdates)
      throw refusal(
        "Some of your saved balances could not be loaded, so the file would be incomplete.",
      );
    if (!records.currencies.length)
      throw refusal("There are no balances yet. Add a currency first.");
    return {
      name: `travel-points-balances-${today}.csv`,
      text: writeBalanceTable(records, today),
      type: "text/csv",
    };
  };

import { refusal, writeBalanceTable } from "@core";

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

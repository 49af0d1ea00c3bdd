import { ofCurrency } from "../records/lookup";
import { currentBalance } from "./balances";
import { deriveEarningRate } from "./earningRate";

/** What a currency's updates say: `balance`, `balanceDate`, `lastActivityDate` and `earning`. */
export const readBalanceFacts = ({ records, currency, today }) => {
  const updates = ofCurrency(records.balanceUpdates, currency.id);
  return {
    ...currentBalance(currency, updates),
    lastActivityDate: currency.lastActivityDate ?? null,
    earning: deriveEarningRate(updates, today),
  };
};

import { readBalanceFacts } from "../currency/balanceFacts";
import { expiryDateOf } from "../currency/expiry";
import { joinTable } from "./csv";
import { sheetNames } from "./names";

const HEADINGS = ["Programme", "Date", "Balance", "Expiry date"];

/** Every balance update as CSV, oldest first within its currency. The last row of each has its expiry. */
export const writeBalanceTable = (records, today) => {
  const names = sheetNames(records.currencies);
  const rows = records.currencies.flatMap((currency) => {
    const facts = readBalanceFacts({ records, currency, today });
    const { lastActivityDate } = facts;
    const updates = [...facts.updates, ...facts.setAside];
    const expiry =
      currency.expiryType === "none"
        ? "Never"
        : expiryDateOf({ ...currency, lastActivityDate });
    return (updates.length ? updates : [{ balance: facts.balance }]).map(
      ({ date, balance }, at, all) => [
        names.get(currency.id),
        date,
        balance,
        at === all.length - 1 ? expiry : null,
      ],
    );
  });
  return joinTable([HEADINGS, ...rows]);
};

import { readBalanceFacts } from "./balanceFacts";
import { batchesOf } from "./batches";
import { findDeadlines } from "./expiry";

/** A `currency` with the `facts` of its balance and its `deadlines`. */
export const readHolding = ({ records, currency, today }) => {
  const facts = readBalanceFacts({ records, currency, today });
  const batches = batchesOf({ records, currencyId: currency.id, facts });
  return {
    currency,
    facts,
    deadlines: findDeadlines({ currency, facts, batches, today }),
  };
};

export const readHoldings = ({ records, today }) =>
  records.currencies.map((currency) =>
    readHolding({ records, currency, today }),
  );

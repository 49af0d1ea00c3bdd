import { ofCurrency } from "../records/lookup";
import { inOrder } from "./balances";

/**
 * The batches that are part of the balance, soonest first, as `{ id, date,
 * points, label }`. When they exceed it, the soonest are cut, since spending
 * takes those first. Some may have passed since the balance's date.
 */
export const batchesOf = ({ records, currencyId, facts }) => {
  const batches = inOrder(
    ofCurrency(records.expectedChanges, currencyId).filter(
      ({ kind, date }) => kind === "expire" && !(date < facts.balanceDate),
    ),
  );
  let excess = batches.reduce(
    (sum, { points }) => sum + points,
    -facts.balance,
  );
  return batches.flatMap(({ id, date, points, label }) => {
    const cut = Math.min(points, Math.max(0, excess));
    excess -= cut;
    return cut < points ? [{ id, date, points: points - cut, label }] : [];
  });
};

/** Whether the rule is unknown only because the user has yet to add the batches. */
export const awaitsBatches = (currency) =>
  Boolean(currency.awaitsBatches) && currency.expiryType === "unknown";

/** The change to a currency whose batches are all in: nothing else expires. */
export const BATCHES_ARE_IN = {
  expiryType: "none",
  awaitsBatches: undefined,
  noExpiryConfirmed: true,
};

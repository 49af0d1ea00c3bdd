import { entryDay } from "../currency/balances";
import { newOneOff } from "../currency/oddChanges";
import { mustFind, without } from "../records/lists";
import { groupByCurrency } from "../records/lookup";

/**
 * Adds today's update to each of several currencies, in one pass. A draft has its `currencyId`,
 * its `balance`, any answer to an odd change, and the `closesChangeId` of what it records.
 */
export const putBalances = (data, { drafts }, { newId, now, today }) => {
  const stored = groupByCurrency(data.balanceUpdates);
  const changes = new Map();
  const closed = new Set();
  const added = drafts.map(({ closesChangeId, ...draft }) => {
    const { currencyId, balance, isRedemption } = draft;
    mustFind(data.currencies, currencyId, "currency");
    const updates = stored.get(currencyId) ?? [];
    const update = { ...draft, date: entryDay(updates, today) };
    const isSpend =
      isRedemption &&
      newOneOff({ updates, drafts: [update], today }).points < 0;
    changes.set(currencyId, {
      balance,
      ...(isSpend && { batchesUnchecked: true }),
    });
    if (closesChangeId) closed.add(closesChangeId);
    return { id: newId(), ...update, enteredAt: now };
  });
  return {
    currencies: data.currencies.map((currency) =>
      changes.has(currency.id)
        ? { ...currency, ...changes.get(currency.id) }
        : currency,
    ),
    balanceUpdates: [...data.balanceUpdates, ...added],
    ...(closed.size > 0 && {
      expectedChanges: without(data.expectedChanges, ({ id }) =>
        closed.has(id),
      ),
    }),
  };
};

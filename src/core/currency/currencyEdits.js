import { latestUpdate, updateForTypedBalance, updatesOf } from "./balances";
import { refusal } from "../refusal";
import { amend, mustFind, without } from "../records/lists";

/** Stores new updates, and keeps the currency's own balance equal to its latest one. */
const withUpdates = (data, currencyId, balanceUpdates, change = {}) => {
  const { balance } = latestUpdate(updatesOf(balanceUpdates, currencyId));
  return {
    currencies: amend(data.currencies, currencyId, "currency", {
      balance,
      ...change,
    }),
    balanceUpdates,
  };
};

/** Adds an update, or corrects the one with this `id`. */
export const putUpdate = (
  data,
  { id, currencyId, countsAsActivity, ...fields },
  { newId, now },
) => {
  const { lastActivityDate } = mustFind(
    data.currencies,
    currencyId,
    "currency",
  );
  const update = { currencyId, ...fields, enteredAt: now };
  const updates = id
    ? amend(data.balanceUpdates, id, "update", update)
    : [...data.balanceUpdates, { id: newId(), ...update }];
  const resetsClock = countsAsActivity && !(lastActivityDate > fields.date);
  return withUpdates(
    data,
    currencyId,
    updates,
    resetsClock ? { lastActivityDate: fields.date } : {},
  );
};

export const dropUpdate = (data, { id }) => {
  const { currencyId } = mustFind(data.balanceUpdates, id, "update");
  if (updatesOf(data.balanceUpdates, currencyId).length === 1) {
    throw refusal(
      "A currency's only update can be corrected, but not deleted.",
    );
  }
  return withUpdates(
    data,
    currencyId,
    without(data.balanceUpdates, (update) => update.id === id),
  );
};

/** Adds a currency, or changes the given fields of one. A `balance` is stored as an update. */
export const putCurrency = (
  data,
  { id, balance, isRedemption = false, ...fields },
  context,
) => {
  const currencyId = id ?? context.newId();
  const currencies = id
    ? amend(data.currencies, id, "currency", fields)
    : [
        ...data.currencies,
        { id: currencyId, ...fields, balance, createdAt: context.now },
      ];
  if (balance === undefined) return { currencies };

  const update = updateForTypedBalance(
    updatesOf(data.balanceUpdates, currencyId),
    balance,
    context.today,
  );
  return putUpdate(
    { ...data, currencies },
    {
      ...update,
      id: isRedemption ? undefined : update.id,
      currencyId,
      isRedemption,
    },
    context,
  );
};

export const markActivity = (data, { id }, { today }) => ({
  currencies: amend(data.currencies, id, "currency", {
    lastActivityDate: today,
  }),
});

/** Its trips stay, and read "missing currency". */
export const dropCurrency = (data, { id }) => {
  const isItsOwn = ({ currencyId }) => currencyId === id;
  const touchesIt = (link) =>
    link.fromCurrencyId === id || link.toCurrencyId === id;
  return {
    currencies: without(data.currencies, (currency) => currency.id === id),
    balanceUpdates: without(data.balanceUpdates, isItsOwn),
    expectedChanges: without(data.expectedChanges, isItsOwn),
    transferLinks: without(data.transferLinks, touchesIt),
  };
};

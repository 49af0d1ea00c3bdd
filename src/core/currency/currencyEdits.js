import { shiftDays } from "../dates/calendar";
import { amend, mustFind, without } from "../records/lists";
import { ofCurrency } from "../records/lookup";
import { withoutLinks } from "../trips/tripEdits";
import { draftForTypedBalance } from "./balances";
import { readHolding } from "./holding";
import { putUpdate, storeDrafts } from "./updateEdits";

const amendCurrency = (data, id, fields) => ({
  currencies: amend(data.currencies, id, "currency", fields),
});

/** A field that the user changes is no longer a starting estimate. */
const withoutStaleMarks = (old, fields) => {
  if (!old.estimated || fields.estimated) return fields;
  const isChanged = (name) => name in fields && fields[name] !== old[name];
  const isStale = (name) =>
    isChanged(name) || (name === "expiryType" && isChanged("inactivityMonths"));
  return {
    ...fields,
    estimated: old.estimated.filter((name) => !isStale(name)),
  };
};

/**
 * Adds a currency, or changes the given fields of one. A `balance` is stored as
 * an update, with any `answer` and `closesChangeId` as in `putUpdate`.
 */
export const putCurrency = (
  data,
  { id, balance, answer, closesChangeId, ...fields },
  context,
) => {
  const currencyId = id ?? context.newId();
  const old = id && mustFind(data.currencies, id, "currency");
  const { currencies } = old
    ? amendCurrency(data, id, withoutStaleMarks(old, fields))
    : {
        currencies: [
          ...data.currencies,
          { id: currencyId, ...fields, balance, createdAt: context.now },
        ],
      };
  if (balance === undefined) return { currencies };

  const draft = draftForTypedBalance(
    ofCurrency(data.balanceUpdates, currencyId),
    balance,
    context.today,
  );
  return putUpdate(
    { ...data, currencies },
    { ...draft, currencyId, answer, closesChangeId },
    context,
  );
};

export const markActivity = (data, { id }, { today }) =>
  amendCurrency(data, id, { lastActivityDate: today });

// A date that has taken its points must not also take those earned later.
const SPENT_RULES = {
  fixed: { expiryType: "unknown", expiryDate: undefined },
  inactivity: { lastActivityDate: undefined },
};

// An update that counted as activity would keep the old clock running.
const withoutActivity = (updates, currencyId) =>
  updates.map((update) =>
    update.currencyId === currencyId && update.countsAsActivity
      ? { ...update, countsAsActivity: undefined }
      : update,
  );

/**
 * Records that expired points are gone: the batch with `batchId`, or else the
 * whole balance. The update is flagged, so the earning rate is left as it was.
 */
export const writeOffExpired = (data, { id, batchId }, context) => {
  const currency = mustFind(data.currencies, id, "currency");
  const { facts, deadlines } = readHolding({
    records: data,
    currency,
    today: context.today,
  });
  const lost = batchId
    ? deadlines.passed.find((batch) => batch.id === batchId)
    : deadlines.isExpired && deadlines.rule;
  if (!lost) return {};

  // Another batch may share the day, and would be ignored by a balance dated after it.
  const hasTwin = deadlines.passed.some(
    (batch) => batchId && batch.id !== batchId && batch.date === lost.date,
  );
  const goneOn = hasTwin ? lost.date : shiftDays(lost.date, 1);
  const draft = {
    currencyId: id,
    date: facts.balanceDate > goneOn ? facts.balanceDate : goneOn,
    balance: facts.balance - lost.points,
    isRedemption: true,
  };
  const balanceUpdates =
    lost.kind === "inactivity"
      ? withoutActivity(data.balanceUpdates, id)
      : data.balanceUpdates;
  return {
    ...storeDrafts(
      { ...data, balanceUpdates },
      { currencyId: id, drafts: [draft], change: SPENT_RULES[lost.kind] },
      context,
    ),
    expectedChanges: without(data.expectedChanges, (change) =>
      batchId
        ? change.id === batchId
        : change.currencyId === id && change.kind === "expire",
    ),
  };
};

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
    trips: withoutLinks(
      data.trips,
      data.transferLinks.filter(touchesIt).map((link) => link.id),
    ),
  };
};

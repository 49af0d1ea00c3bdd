import { copiedUpdate } from "../currency/balances";
import { withOneOffsInPlace } from "../currency/oneOffPlaces";
import { readHolding } from "../currency/holding";
import { findProgramme, startingFields } from "../programmes/index";
import { programmeOf } from "../programmes/listedRule";
import { groupBy, ofCurrency } from "../records/lookup";
import { refusal } from "../refusal";
import { matchCurrencies } from "./matchCurrencies";
import { foldName } from "./names";
import { sortRows } from "./newBalances";
import { fillExpiry, latestExpiry, withExpiry } from "./sheetExpiry";
import { tooMany } from "./sheetLimits";

// There a sheet's date is the next batch's, and would wrongly take the whole balance.
const expiresInBatches = (programme) => programme?.expiry === "batches";

const planNew = (rows, neverExpiring, today) => {
  const [{ name }] = rows;
  const programme = findProgramme(name);
  const starting = startingFields(programme);
  const expiryDate = latestExpiry(rows);
  const inBatches = expiresInBatches(programme);
  const hasExpiry = !inBatches && (expiryDate || neverExpiring.includes(name));
  return {
    programme,
    unusedExpiry: inBatches && expiryDate && { expiryDate, inBatches },
    fields: {
      ...starting,
      ...(hasExpiry && withExpiry(starting, expiryDate, today)),
      name,
    },
    sorted: sortRows(rows, { stored: [], today }),
  };
};

const planMatched = (rows, currency, records, today) => {
  const { facts, deadlines } = readHolding({ records, currency, today });
  const stored = ofCurrency(records.balanceUpdates, currency.id);
  const expiryDate = latestExpiry(rows);
  const { batches, rule } = deadlines;
  const inBatches = !rule && expiresInBatches(programmeOf(currency));
  const fields =
    expiryDate &&
    !inBatches &&
    fillExpiry({ currency, facts, batches }, expiryDate, today);
  const isKnown = [rule, ...batches].some((each) => each?.date === expiryDate);
  const isUnused = expiryDate && !fields && !isKnown && facts.balance > 0;
  return {
    currency,
    fields,
    unusedExpiry: isUnused && { expiryDate, inBatches },
    sorted: sortRows(rows, { stored, balance: facts.balance, today }),
  };
};

/**
 * What importing a read table would do to `records`, as `{ parts }` or a `{ problem }`. There is a
 * part for each `name` in the sheet, with its `sorted` rows (see `sortRows`) and their `drafts`.
 * A matched part has its `currency` and any `fields` that it gains. Any other has the `fields` of a
 * new currency, and its `programme` if that is listed. An `unusedExpiry` is `{ expiryDate, inBatches }`.
 */
export const planImport = (records, { rows, neverExpiring }, today) => {
  const groups = [...groupBy(rows, ({ name }) => foldName(name)).values()];
  const overfull = tooMany("currencies", groups.length);
  if (overfull) return overfull;

  const names = groups.map(([{ name }]) => name);
  const matches = matchCurrencies(names, records.currencies);
  const parts = groups.map((own, at) => {
    const currency = matches.get(names[at]);
    const part = currency
      ? planMatched(own, currency, records, today)
      : planNew(own, neverExpiring, today);
    const drafts = part.sorted.flatMap(({ draft }) => draft ?? []);
    return { ...part, name: names[at], drafts };
  });

  const totalOf = (name, count) =>
    parts.reduce((sum, part) => sum + count(part), records[name].length);
  return (
    tooMany(
      "currencies",
      totalOf("currencies", ({ currency }) => (currency ? 0 : 1)),
    ) ??
    tooMany(
      "balanceUpdates",
      totalOf("balanceUpdates", ({ drafts }) => drafts.length),
    ) ?? { parts }
  );
};

export const changesAnything = ({ drafts, fields }) =>
  drafts.length > 0 || Boolean(fields);

/** Adds a read table's currencies and balances. It is planned again, in case the records have changed. */
export const addTable = (data, table, { today, now, newId }) => {
  const { parts, problem } = planImport(data, table, today);
  if (problem) throw refusal(problem);

  const currencies = new Map(data.currencies.map((each) => [each.id, each]));
  let balanceUpdates = data.balanceUpdates;
  const changing = parts.filter(changesAnything);
  for (const { currency, fields, drafts } of changing) {
    const base = currency ?? { id: newId(), createdAt: now };
    // No `enteredAt`: the sheet does not say at what moment a balance was true.
    const added = drafts.map((draft) => ({
      id: newId(),
      currencyId: base.id,
      ...draft,
      isRedemption: false,
    }));
    const own = [...ofCurrency(data.balanceUpdates, base.id), ...added];
    const { balance } = copiedUpdate(own, today) ?? base;
    currencies.set(base.id, { ...base, ...fields, balance });
    if (added.length) balanceUpdates = balanceUpdates.concat(added);
  }
  return {
    currencies: changing.length ? [...currencies.values()] : data.currencies,
    balanceUpdates:
      balanceUpdates === data.balanceUpdates
        ? balanceUpdates
        : withOneOffsInPlace(data.balanceUpdates, balanceUpdates),
  };
};

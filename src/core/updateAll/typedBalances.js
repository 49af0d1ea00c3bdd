import { entryDay } from "../currency/balances";
import { matchingChange, movementsOf } from "../currency/expectedChanges";
import { answerTo, newOddChange, newOneOff } from "../currency/oddChanges";
import { tellBalanceAge } from "../currency/overview";
import { readField } from "../forms/numberFields";
import { formatPoints } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";

export const balanceText = ({ balance }) => writeNumber(balance, "points");

const isSkipped = (text) => !text?.trim();

/** One row, whose `text` is undefined until it is touched: its `status`, and its `balance` or `problem`. */
export const readEntry = ({ facts, text, today }) => {
  if (isSkipped(text))
    return { status: tellBalanceAge({ ...facts, today }) || "Skipped" };
  const { value, problem } = readField(
    "balance",
    text,
    undefined,
    facts.balance,
  );
  if (problem) return { problem, status: `was ${formatPoints(facts.balance)}` };
  const change = value - facts.balance;
  return {
    balance: value,
    isSame: change === 0,
    status: change
      ? `${change > 0 ? "up" : "down"} ${formatPoints(Math.abs(change))}`
      : "confirmed",
  };
};

/**
 * What the rows' `texts`, by currency id, come to: the ids of those `refused`, and the `entries`
 * to save, each `{ holding, draft, odd }`. Confirming a balance of today again adds nothing.
 */
export const readEntries = ({ holdings, texts, today }) => {
  const refused = [];
  const entries = [];
  for (const holding of holdings) {
    const { currency, facts } = holding;
    const text = texts[currency.id];
    if (isSkipped(text)) continue;
    const { balance, isSame, problem } = readEntry({ facts, text, today });
    const { updates } = facts;
    const date = entryDay(updates, today);
    if (problem) refused.push(currency.id);
    else if (!isSame || facts.balanceDate !== date) {
      const draft = {
        currencyId: currency.id,
        date,
        balance,
        isRedemption: false,
      };
      const odd = newOddChange({ updates, after: [...updates, draft], today });
      // An earlier change that only now looks odd is asked about on its currency.
      entries.push({
        holding,
        draft,
        odd: odd?.update === draft ? odd : undefined,
      });
    }
  }
  return { refused, entries };
};

/** The `value` or `problem` of the amount in a reply to an odd change, which is `{ choice, amount }` as typed. */
export const readReplyAmount = ({ choice, amount }) =>
  choice === "oneOff" && !isSkipped(amount)
    ? readField("oneOffPoints", amount)
    : {};

/** An entry's `draft` with the `reply` to its odd change, and the expected change that it may `match`. */
export const answeredDraft = ({ entry, reply, records, today }) => {
  const { holding, odd } = entry;
  if (!odd || !reply?.choice) return { draft: entry.draft };
  const amount = readReplyAmount(reply).value;
  const draft = {
    ...entry.draft,
    ...answerTo(odd, amount ? "amount" : reply.choice, amount),
  };
  delete draft.id;
  const { currencyId } = draft;
  const { updates } = holding.facts;
  const oneOff = newOneOff({ updates, drafts: [draft], today });
  const { overdue, coming } = movementsOf({ records, currencyId, today });
  return {
    draft,
    match: oneOff && matchingChange([...overdue, ...coming], oneOff),
  };
};

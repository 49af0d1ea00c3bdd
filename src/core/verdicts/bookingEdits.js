import { readBalanceFacts } from "../currency/balanceFacts";
import { entryDay } from "../currency/balances";
import { putUpdate } from "../currency/updateEdits";
import { formatPoints } from "../numbers/format";
import { mustFind } from "../records/lists";
import { ofCurrency } from "../records/lookup";
import { refusal } from "../refusal";
import { dropTrip } from "../trips/tripEdits";
import { isOpen } from "./savedVerdict";
import { recordOn } from "./verdictEdits";

export const openVerdictsOf = (verdicts, tripId) =>
  verdicts.filter((verdict) => verdict.tripId === tripId && isOpen(verdict));

const balanceAfter = (records, { currencyId, oneOffPoints }, today) => {
  const currency = mustFind(records.currencies, currencyId, "currency");
  const { balance } = readBalanceFacts({ records, currency, today });
  if (balance + oneOffPoints < 0)
    throw refusal(
      `Your ${currency.name} balance is now ${formatPoints(balance)}, too few for this booking. Type what is left.`,
    );
  return balance + oneOffPoints;
};

/**
 * "I booked this", as one batch: the outcome on the trip's open verdicts, each of `updates`
 * (`{ currencyId, balance, oneOffPoints, … }`) as a one-off of known size, and the trip's removal.
 * An update with no `balance` starts from the stored one.
 */
export const putBooking = (
  data,
  { tripId, updates, removesTrip, ...outcome },
  context,
) => {
  const open = openVerdictsOf(data.verdicts, tripId);
  let changes = {
    verdicts: open.length
      ? recordOn(data.verdicts, open, outcome, context.now)
      : data.verdicts,
  };
  const apply = (edit, input) => {
    changes = { ...changes, ...edit({ ...data, ...changes }, input, context) };
  };
  for (const update of updates) {
    const date = entryDay(
      ofCurrency(data.balanceUpdates, update.currencyId),
      context.today,
    );
    const balance = update.balance ?? balanceAfter(data, update, context.today);
    apply(putUpdate, { ...update, balance, date, isRedemption: true });
  }
  if (removesTrip) apply(dropTrip, { id: tripId });
  return changes;
};

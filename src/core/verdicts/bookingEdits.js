import { entryDay } from "../currency/balances";
import { putUpdate } from "../currency/updateEdits";
import { ofCurrency } from "../records/lookup";
import { dropTrip } from "../trips/tripEdits";
import { isOpen } from "./savedVerdict";
import { recordOn } from "./verdictEdits";

export const openVerdictsOf = (verdicts, tripId) =>
  verdicts.filter((verdict) => verdict.tripId === tripId && isOpen(verdict));

/**
 * "I booked this", as one batch: the outcome on the trip's open verdicts, each of `updates`
 * (`{ currencyId, balance, oneOffPoints, … }`) as a one-off of known size, and the trip's removal.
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
    apply(putUpdate, { ...update, date, isRedemption: true });
  }
  if (removesTrip) apply(dropTrip, { id: tripId });
  return changes;
};

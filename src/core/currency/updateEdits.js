import { amend, mustFind, without } from "../records/lists";
import { ofCurrency } from "../records/lookup";
import { refusal } from "../refusal";
import { copiedUpdate } from "./balances";
import { dropExpectedChange } from "./expectedChangeEdits";
import { newOneOff, withAnswer } from "./oddChanges";
import { withOneOffsInPlace } from "./oneOffPlaces";

/** Stores new updates, and keeps the currency's own balance equal to its latest one. */
const withUpdates = (data, currencyId, balanceUpdates, today, change) => {
  const own = ofCurrency(balanceUpdates, currencyId);
  const { balance } = copiedUpdate(own, today);
  return {
    currencies: amend(data.currencies, currencyId, "currency", {
      balance,
      ...change,
    }),
    balanceUpdates,
  };
};

// A correction keeps `enteredAt`, by which grading tells what came after a verdict.
const storeDraft = (updates, { id, ...fields }, { newId, now }) =>
  id
    ? amend(updates, id, "update", fields)
    : [...updates, { id: newId(), ...fields, enteredAt: now }];

/** Stores a draft and the answers that follow it, with a `change` to the currency itself. */
export const storeDrafts = (
  data,
  { currencyId, drafts: [draft, ...answers], change },
  context,
) =>
  withUpdates(
    data,
    currencyId,
    answers.reduce(
      (updates, answer) => storeDraft(updates, answer, context),
      withOneOffsInPlace(
        data.balanceUpdates,
        storeDraft(data.balanceUpdates, draft, context),
      ),
    ),
    context.today,
    change,
  );

/**
 * Adds an update, or changes the given fields of the one with this `id`. An
 * `answer` to an odd change, and the end of the expected change that it
 * records, are saved with it.
 */
export const putUpdate = (
  data,
  { answer, closesChangeId, ...draft },
  context,
) => {
  const { currencyId } = draft;
  const drafts = withAnswer(draft, answer);
  const oneOff = newOneOff({
    updates: ofCurrency(data.balanceUpdates, currencyId),
    drafts,
    today: context.today,
  });
  // Marked with or without batches, since they may have failed to load. Adding one clears the mark.
  const change = oneOff?.points < 0 && { batchesUnchecked: true };
  return {
    ...storeDrafts(data, { currencyId, drafts, change }, context),
    ...(closesChangeId && dropExpectedChange(data, { id: closesChangeId })),
  };
};

export const dropUpdate = (data, { id }, { today }) => {
  const { currencyId } = mustFind(data.balanceUpdates, id, "update");
  if (ofCurrency(data.balanceUpdates, currencyId).length === 1) {
    throw refusal(
      "A currency's only update can be corrected, but not deleted.",
    );
  }
  return withUpdates(
    data,
    currencyId,
    withOneOffsInPlace(
      data.balanceUpdates,
      without(data.balanceUpdates, (update) => update.id === id),
    ),
    today,
  );
};

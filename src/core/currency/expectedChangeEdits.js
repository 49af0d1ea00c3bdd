import { amend, mustFind, without } from "../records/lists";

/** Adds an expected change, or changes the given fields of the one with this `id`. */
export const putExpectedChange = (data, { id, ...fields }, { newId }) => {
  const old = id ? mustFind(data.expectedChanges, id, "change") : {};
  const change = { ...old, ...fields };
  const currency = mustFind(data.currencies, change.currencyId, "currency");
  // A batch has a day, and the other kinds a month.
  change[change.kind === "expire" ? "month" : "date"] = undefined;
  const checksBatches = change.kind === "expire" && currency.batchesUnchecked;
  return {
    ...(checksBatches && {
      currencies: amend(data.currencies, currency.id, "currency", {
        batchesUnchecked: undefined,
      }),
    }),
    expectedChanges: id
      ? amend(data.expectedChanges, id, "change", change)
      : [...data.expectedChanges, { id: newId(), ...change }],
  };
};

export const dropExpectedChange = (data, { id }) => ({
  expectedChanges: without(data.expectedChanges, (change) => change.id === id),
});

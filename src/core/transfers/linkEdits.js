import { amend, mustFind, without } from "../records/lists";
import { withoutLinks } from "../trips/tripEdits";

/** Changes the given fields of the link with this `id`, or adds a link. */
export const putLink = (data, { id, ...fields }, { newId }) => {
  const old = id && mustFind(data.transferLinks, id, "link");
  const link = { ...old, ...fields };
  mustFind(data.currencies, link.fromCurrencyId, "currency");
  mustFind(data.currencies, link.toCurrencyId, "currency");
  return {
    transferLinks: id
      ? amend(data.transferLinks, id, "link", fields)
      : [...data.transferLinks, { id: newId(), ...fields }],
    // Trips that counted the link are priced in the currency that it led to.
    ...(old &&
      old.toCurrencyId !== link.toCurrencyId && {
        trips: withoutLinks(data.trips, [id]),
      }),
  };
};

export const dropLink = (data, { id }) => ({
  transferLinks: without(data.transferLinks, (link) => link.id === id),
  trips: withoutLinks(data.trips, [id]),
});

import { amend, mustFind, without } from "../records/lists";
import { findById } from "../records/lookup";
import { countLinks, withoutLinks } from "../trips/tripEdits";

/** Changes the given fields of the link with this `id`, or adds a link, which the trip `tripId` then counts. */
export const putLink = (data, { id, tripId, ...fields }, { newId }) => {
  const old = id && mustFind(data.transferLinks, id, "link");
  const link = { id: id ?? newId(), ...old, ...fields };
  mustFind(data.currencies, link.fromCurrencyId, "currency");
  mustFind(data.currencies, link.toCurrencyId, "currency");
  const transferLinks = id
    ? amend(data.transferLinks, id, "link", fields)
    : [...data.transferLinks, link];
  const isForTrip =
    findById(data.trips, tripId)?.currencyId === link.toCurrencyId;
  return {
    transferLinks,
    ...(isForTrip &&
      countLinks(
        { ...data, transferLinks },
        { tripId, linkIds: [link.id], isCounted: true },
      )),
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

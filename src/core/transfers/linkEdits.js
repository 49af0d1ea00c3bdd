import { amend, mustFind, without } from "../records/lists";

/** Changes the given fields of the link with this `id`, or adds a link. */
export const putLink = (data, { id, ...fields }, { newId }) => {
  const link = {
    ...(id && mustFind(data.transferLinks, id, "link")),
    ...fields,
  };
  mustFind(data.currencies, link.fromCurrencyId, "currency");
  mustFind(data.currencies, link.toCurrencyId, "currency");
  return {
    transferLinks: id
      ? amend(data.transferLinks, id, "link", fields)
      : [...data.transferLinks, { id: newId(), ...fields }],
  };
};

export const dropLink = (data, { id }) => ({
  transferLinks: without(data.transferLinks, (link) => link.id === id),
});

import { amend, mustFind, without } from "../records/lists";

export const putLink = (data, { id, ...fields }, { newId }) => {
  mustFind(data.currencies, fields.fromCurrencyId, "currency");
  mustFind(data.currencies, fields.toCurrencyId, "currency");
  return {
    transferLinks: id
      ? amend(data.transferLinks, id, "link", fields)
      : [...data.transferLinks, { id: newId(), ...fields }],
  };
};

export const dropLink = (data, { id }) => ({
  transferLinks: without(data.transferLinks, (link) => link.id === id),
});

import { tidyName } from "../records/fields";

export const LONGEST_NAME = 40;

/** The same for names that differ only in case, accents, apostrophes or spacing. */
export const foldName = (name) =>
  tidyName(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036f\u200b\u2060]/g, "")
    .replace(/[’‘]/g, "'")
    .toLowerCase();

// "Total Rewards" is a programme.
const TOTAL =
  /^(?:(?:grand|sub)[ -]?)?totals?(?: (?:of |all )?(?:points|miles|balances?|airlines?|hotels?|banks?|cards?))?:?$|\b(?:sub)?totals?:?$|^(?:sum|summe|gesamt):?$/i;

export const isTotal = (name) => TOTAL.test(name);

const clip = (text, most) => Array.from(text).slice(0, most).join("").trim();

/** "United (Sam)", cut to the length of a name. */
export const withLabel = (name, label) => {
  const ending = ` (${clip(label, LONGEST_NAME / 2)})`;
  return clip(name, LONGEST_NAME - ending.length) + ending;
};

/**
 * What each currency is called in a sheet, by id. A sheet has no ids, so a second "United" is
 * "United (2)". One that would be read as the sheet's total is numbered too.
 */
export const sheetNames = (currencies) => {
  const own = new Set(currencies.map(({ name }) => foldName(name)));
  const given = new Set();
  return new Map(
    currencies.map(({ id, name }) => {
      let unique = tidyName(name);
      let isTaken = given.has(foldName(unique)) || isTotal(unique);
      for (let count = 2; isTaken; count += 1) {
        unique = withLabel(tidyName(name), String(count));
        isTaken = given.has(foldName(unique)) || own.has(foldName(unique));
      }
      given.add(foldName(unique));
      return [id, unique];
    }),
  );
};

import { findProgramme } from "../programmes/index";
import { programmeOf } from "../programmes/listedRule";
import { groupBy } from "../records/lookup";
import { foldName, sheetNames } from "./names";

/** The listed programme, with any label: "United (Sam)" is not "United (Alex)". Empty when it is not listed. */
const accountOf = (name, programme = findProgramme(name)) => {
  const [, label = ""] = /\(([^()]*)\)\s*$/.exec(name) ?? [];
  const owner = findProgramme(label) ? "" : foldName(label);
  return programme ? `${programme.name} ${owner}` : "";
};

/**
 * The currency that each of a sheet's `names` stands for: the one so called, or else the one in the
 * same listed programme. That needs one of each, since two of them are two people's accounts.
 */
export const matchCurrencies = (names, currencies) => {
  const called = sheetNames(currencies);
  const byName = new Map(
    currencies.map((currency) => [foldName(called.get(currency.id)), currency]),
  );
  const matches = new Map(
    names.map((name) => [name, byName.get(foldName(name))]),
  );

  const taken = new Set(matches.values());
  const spare = groupBy(
    currencies.filter((currency) => !taken.has(currency)),
    (currency) => accountOf(currency.name, programmeOf(currency)),
  );
  const unmatched = groupBy(
    names.filter((name) => !matches.get(name)),
    (name) => accountOf(name),
  );
  for (const [account, [name, rival]] of unmatched) {
    const [currency, other] = spare.get(account) ?? [];
    if (account && !rival && !other) matches.set(name, currency);
  }
  return matches;
};

import { findProgramme } from "./findProgramme";
import { CONFIRM_THE_RULE, tellProgramme } from "./programmeWords";
import { startingFields } from "./startingFields";

/** The listed programme that a currency started from, or else the one that it is named after. */
export const programmeOf = ({ programme, name }) =>
  findProgramme(programme || name);

export const doesExpire = (programme) =>
  programme?.expiry === "inactivity" || programme?.expiry === "batches";

/** The programme whose listed rule goes against a stored "no expiry" that the user has not confirmed. */
export const programmeAgainstNoExpiry = ({ currency, balance, deadlines }) => {
  if (currency.expiryType !== "none" || currency.noExpiryConfirmed || !balance)
    return undefined;
  const programme = programmeOf(currency);
  const hasItsBatches =
    programme?.expiry === "batches" && deadlines.batches.length > 0;
  return doesExpire(programme) && !hasItsBatches ? programme : undefined;
};

export const tellListedRule = (programme, name) => {
  const { month, rule } = tellProgramme(programme);
  return {
    title: "Do these points expire?",
    text: `${name} is saved with no expiry, but our list of ${month} says otherwise for ${programme.name}. ${rule} ${CONFIRM_THE_RULE}`,
  };
};

/** The change to a currency that takes on its programme's listed rule. */
export const listedRuleFields = (programme, currency) => {
  const { expiryType, inactivityMonths, awaitsBatches } =
    startingFields(programme);
  const others = (currency.estimated ?? []).filter(
    (name) => name !== "expiryType",
  );
  return {
    expiryType,
    inactivityMonths,
    awaitsBatches,
    estimated: awaitsBatches ? others : [...others, "expiryType"],
  };
};

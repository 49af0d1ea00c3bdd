import { formatMonth } from "../dates/format";
import { STARTING_DRIFT_PCT } from "../limits";
import { writeNumber } from "../numbers/readNumber";
import { findProgramme, suggestProgrammes } from "../programmes/findProgramme";
import { CONFIRM_THE_RULE, tellProgramme } from "../programmes/programmeWords";
import { startingFields } from "../programmes/startingFields";

// The starting estimates in Currency Edit. `typed` is the form's texts, and what is returned
// for the form is texts to fill in. A flag stays on until the user changes its field.

export const ESTIMATE_FLAGS = {
  cppCents: "cppIsEstimate",
  annualDriftPct: "driftIsEstimate",
  expiryType: "ruleIsEstimate",
};

const decimal = (value) => writeNumber(value, "decimal");

export const startingDrift = (kind) => decimal(STARTING_DRIFT_PCT[kind]);

/** A new currency's drift follows its kind, until the user types one. */
export const driftForKind = ({ driftIsEstimate }, kind) =>
  driftIsEstimate ? { annualDriftPct: startingDrift(kind) } : {};

const valueTexts = ({ cppCents }) => ({
  cppCents: decimal(cppCents),
  cppIsEstimate: true,
});

export const roughValueTexts = () => valueTexts(startingFields());

const hasOwnValue = (typed) =>
  !typed.cppIsEstimate && typed.cppCents.trim() !== "";

/** A programme's estimates, in the fields that the user has not filled. */
export const programmeTexts = (typed, programme) => {
  const start = startingFields(programme);
  const hasOwnRule = !typed.ruleIsEstimate && typed.expiryType !== "unknown";
  return {
    programme: programme.name,
    kind: start.kind,
    ...driftForKind(typed, start.kind),
    ...(!hasOwnValue(typed) && valueTexts(start)),
    ...(!hasOwnRule && {
      expiryType: start.expiryType,
      inactivityMonths: decimal(start.inactivityMonths),
      ruleIsEstimate: start.estimated.includes("expiryType"),
    }),
  };
};

/** A programme's name typed in full is as good as choosing it. */
export const sortOutName = (typed) => {
  const programme = findProgramme(typed.name);
  return programme && programme.name !== typed.programme && !hasOwnValue(typed)
    ? { texts: programmeTexts(typed, programme) }
    : {};
};

/** The `chosen` programme, the `suggestions` for the name, and whether it `isUnlisted`. */
export const readTypedName = ({ name, programme }) => {
  const chosen = findProgramme(programme);
  const named = findProgramme(name);
  const suggestions = chosen && named === chosen ? [] : suggestProgrammes(name);
  return {
    chosen,
    suggestions,
    isUnlisted: !chosen && !named && name.length > 1 && !suggestions.length,
  };
};

/** What to say under the value and the rule. `currency` is the stored one, if any. */
export const estimateHints = (typed, currency) => {
  const programme = findProgramme(typed.programme);
  const listed = programme && tellProgramme(programme);
  const isEstimate = currency
    ? currency.estimated?.includes("cppCents") &&
      typed.cppCents === decimal(currency.cppCents)
    : typed.cppIsEstimate;
  const month = currency
    ? currency.estimatesMonth && formatMonth(currency.estimatesMonth)
    : listed?.month;
  const origin = month
    ? `A starting estimate from ${month}.`
    : "A rough starting estimate.";
  return {
    value: [
      isEstimate ? origin : "What one point is worth to you.",
      listed?.range ?? "Most are worth between 0.5¢ and 2¢.",
    ].join(" "),
    rule:
      listed &&
      `From our list of ${listed.month}: ${listed.rule} ${CONFIRM_THE_RULE}`,
  };
};

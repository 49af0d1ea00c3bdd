import { sourceOf } from "../assumptionRows";
import { oddChangeInRate } from "../currency/balanceQuestions";
import { formatCents, formatPercent, formatPoints } from "../numbers/format";
import { rateOf } from "./scenario";

const rateSource = (currency, facts) => {
  if (facts.earning.rate !== null) return "derived";
  return rateOf(currency, facts) === null ? "unknown" : "guess";
};

/**
 * Origins: what a stored trip knows beyond its scenario.
 *
 * `fields` gives each assumption's `source` and the trip's field that would `edit` it. An override
 * also has the currency's own figure as `resetTo`. `earning` is the derived rate and its rows,
 * and `oddChange` an unanswered question that it depends on.
 */
export const traceOrigins = ({ trip, currency, facts, today }) => {
  const own = (record, edit) => ({ source: sourceOf(record, edit), edit });
  const overridable = (edit, source, resetTo) =>
    (trip[edit] ?? null) === null
      ? { source, edit }
      : { source: "override", edit, resetTo };
  const ownRate = rateOf(currency, facts);
  return {
    earning: facts.earning,
    oddChange: oddChangeInRate(facts.updates, today),
    rateEstimate: currency.rateEstimate ?? null,
    expiryType: currency.expiryType,
    fields: {
      balance: { source: "typed" },
      earningRate: overridable(
        "earnRateOverride",
        rateSource(currency, facts),
        ownRate === null ? "no rate" : formatPoints(ownRate),
      ),
      cppCents: overridable(
        "cppOverride",
        sourceOf(currency, "cppCents"),
        formatCents(currency.cppCents),
      ),
      annualDriftPct: overridable(
        "driftOverride",
        sourceOf(currency, "annualDriftPct"),
        formatPercent(currency.annualDriftPct),
      ),
      awardInflationPct: own(trip, "awardInflationPct"),
      awardPoints: own(trip, "awardPoints"),
      cashPrice: own(trip, "cashPrice"),
      taxesCash: own(trip, "taxesCash"),
      pointsForgone: own(trip, "pointsForgone"),
      fxToUsd: own(trip, "fxToUsd"),
    },
  };
};

import { formatDay } from "./dates/format";
import { STARTING_DRIFT_PCT } from "./limits";
import { formatCents, formatPercent, formatPoints } from "./numbers/format";

// The assumptions that a currency's workings and a trip's have in common.
// `edit` says which stored field a row changes; a row without one is read-only.

export const SOURCES = {
  typed: "Typed",
  derived: "Derived",
  estimate: "Starting estimate",
  override: "Override",
};

export const assumption = (row) => ({
  kind: row.edit ? "input" : "sum",
  section: "Assumptions",
  ...row,
});

export const driftSource = ({ annualDriftPct, kind }) =>
  annualDriftPct === STARTING_DRIFT_PCT[kind] ? "estimate" : "typed";

export const balanceRow = ({ balance, balanceDate }, origin) =>
  assumption({
    id: "balance",
    kind: origin ? "balance" : "sum",
    label: "Balance",
    result: formatPoints(balance),
    unit: "points",
    note: balanceDate
      ? `As of ${formatDay(balanceDate)}. It is never extrapolated.`
      : undefined,
    ...origin,
  });

export const cppRow = ({ cppCents }, origin) =>
  assumption({
    id: "cppCents",
    label: "Cents per point",
    value: cppCents,
    result: formatCents(cppCents),
    inputUnit: "¢",
    ...origin,
  });

export const driftRow = ({ annualDriftPct }, origin) =>
  assumption({
    id: "annualDriftPct",
    label: "Annual drift",
    value: annualDriftPct,
    result: formatPercent(annualDriftPct),
    unit: "a year",
    inputUnit: "% a year",
    note: "The value that a point loses. Negative means that it gains.",
    ...origin,
  });

import { formatDay } from "./dates/format";
import { formatCents, formatPercent, formatPoints } from "./numbers/format";

// The assumptions that a currency's workings and a trip's have in common.
// `edit` says which stored field a row changes; a row without one is read-only.

export const SOURCES = {
  typed: "Typed",
  derived: "Derived",
  estimate: "Starting estimate",
  guess: "Your estimate",
  unknown: "Unknown",
  override: "Override",
};

export const assumption = (row) => ({
  kind: row.edit ? "input" : "sum",
  section: "Assumptions",
  ...row,
});

/** Whether a record's field still holds a starting estimate, or was typed. */
export const sourceOf = ({ estimated }, field) =>
  estimated?.includes(field) ? "estimate" : "typed";

export const balanceRow = ({ balance, balanceDate }, origin) =>
  assumption({
    id: "balance",
    kind: origin ? "balance" : "sum",
    label: "Balance",
    result: formatPoints(balance),
    unit: "points",
    note: balanceDate
      ? `As of ${formatDay(balanceDate)}. Points earned since then count once you update it.`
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

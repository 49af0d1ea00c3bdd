import {
  assumption,
  balanceRow,
  cppRow,
  driftRow,
  driftSource,
} from "../assumptionRows";
import { STARTING_INFLATION_PCT } from "../limits";
import { formatForeign } from "../money/cashCurrencies";
import {
  formatCents,
  formatDecimal,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";

/** Where each of a stored trip's assumptions comes from, and which field of the trip changes it. */
export const traceOrigins = ({ trip, currency, earning }) => {
  const typed = (edit) => ({ source: "typed", edit });
  const overridable = (edit, source, resetTo) =>
    (trip[edit] ?? null) === null
      ? { source, edit }
      : { source: "override", edit, resetTo };
  const derivedRate =
    earning.rate === null ? "unknown" : formatPoints(earning.rate);
  return {
    balance: { source: "typed" },
    earningRate: overridable("earnRateOverride", "derived", derivedRate),
    cppCents: overridable(
      "cppOverride",
      "typed",
      formatCents(currency.cppCents),
    ),
    annualDriftPct: overridable(
      "driftOverride",
      driftSource(currency),
      formatPercent(currency.annualDriftPct),
    ),
    awardInflationPct: {
      source:
        trip.awardInflationPct === STARTING_INFLATION_PCT
          ? "estimate"
          : "typed",
      edit: "awardInflationPct",
    },
    awardPoints: typed("awardPoints"),
    cashPrice: typed("cashPrice"),
    taxesCash: typed("taxesCash"),
    fxToUsd: typed("fxToUsd"),
  };
};

export const assumptionRows = (inputs, { origins = {}, dollarSign }) => {
  const { earningRate, awardPoints, awardInflationPct, cashCurrency, fxToUsd } =
    inputs;
  const isForeign = cashCurrency !== "USD";
  const row = (id, label, details) =>
    assumption({ id, label, value: inputs[id], ...details, ...origins[id] });
  const cashRow = (id, label) =>
    row(id, label, {
      result: isForeign
        ? formatForeign(inputs[id], cashCurrency)
        : formatUsd(inputs[id], dollarSign),
      inputUnit: cashCurrency,
      cashCurrency,
    });

  return [
    balanceRow(inputs, origins.balance),
    row("earningRate", "Earning rate", {
      result: earningRate === null ? "Unknown" : formatPoints(earningRate),
      unit: earningRate === null ? undefined : "points a month",
      inputUnit: "a month",
    }),
    row("awardPoints", "Award price", {
      result: formatPoints(awardPoints),
      unit: "points",
      inputUnit: "points",
    }),
    row("awardInflationPct", "Award inflation", {
      result: formatPercent(awardInflationPct),
      unit: "a year",
      inputUnit: "% a year",
    }),
    cppRow(inputs, origins.cppCents),
    driftRow(inputs, origins.annualDriftPct),
    cashRow("cashPrice", "Cash price"),
    cashRow("taxesCash", "Taxes and fees"),
    ...(isForeign
      ? [
          row("fxToUsd", `US dollars per 1 ${cashCurrency}`, {
            result: formatDecimal(fxToUsd),
          }),
        ]
      : []),
  ];
};

import { assumption, balanceRow, cppRow, driftRow } from "../../assumptionRows";
import { formatForeign } from "../../money/cashCurrencies";
import {
  formatDecimal,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../../numbers/format";

export const assumptionRows = ({
  trip,
  account,
  rate,
  months,
  origins,
  dollarSign,
}) => {
  const { awardInflationPct, cashCurrency, fxToUsd, pointsForgone } = trip;
  const fields = origins?.fields ?? {};
  const isForeign = cashCurrency !== "USD";
  const row = (id, label, value, details) =>
    assumption({ id, label, value, ...details, ...fields[id] });
  const pointsRow = (id, label, value) =>
    row(id, label, value, {
      result: formatPoints(value),
      unit: "points",
      inputUnit: "points",
    });
  const cashRow = (id, label) =>
    row(id, label, trip[id], {
      result: isForeign
        ? formatForeign(trip[id], cashCurrency)
        : formatUsd(trip[id], dollarSign),
      inputUnit: cashCurrency,
      cashCurrency,
    });

  return [
    balanceRow(account, fields.balance),
    row("earningRate", "Earning rate", rate, {
      result: rate === null ? "Unknown" : formatPoints(rate),
      unit: rate === null ? undefined : "points a month",
      inputUnit: "a month",
    }),
    pointsRow("awardPoints", "Award price", months[0].price),
    row("awardInflationPct", "Award inflation", awardInflationPct, {
      result: formatPercent(awardInflationPct),
      unit: "a year",
      inputUnit: "% a year",
    }),
    cppRow(trip, fields.cppCents),
    driftRow(trip, fields.annualDriftPct),
    cashRow("cashPrice", "Cash price"),
    cashRow("taxesCash", "Taxes and fees"),
    isForeign &&
      row("fxToUsd", `US dollars per 1 ${cashCurrency}`, fxToUsd, {
        result: formatDecimal(fxToUsd),
      }),
    Number.isInteger(pointsForgone) &&
      pointsRow(
        "pointsForgone",
        "Points that paying would earn",
        pointsForgone,
      ),
  ].filter(Boolean);
};

import { monthFromNumber, monthNumber } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import {
  formatCents,
  formatPercent,
  formatPoints,
  formatUsd,
  signedTerm,
} from "../numbers/format";
import { addDollars, roundUp, worthInDollars } from "../numbers/rounding";

// The figures of one month, and the rows that explain them.

export const awardPriceAt = ({ awardPoints, awardInflationPct }, t) =>
  roundUp(awardPoints * (1 + awardInflationPct / 100) ** (t / 12));

const pointValueAt = ({ cppCents, annualDriftPct }, t) =>
  cppCents * (1 - annualDriftPct / 100) ** (t / 12);

/** Months 0 to 60. Without a rate, `held` and `gap` are null after today. */
export const projectMonths = (inputs) => {
  const { balance, earningRate, awardPoints, cppCents } = inputs;
  const thisMonth = monthNumber(inputs.today);
  const months = [];
  for (let t = 0; t <= HORIZON_MONTHS; t += 1) {
    const held =
      earningRate === null && t > 0 ? null : balance + (earningRate ?? 0) * t;
    const price = awardPriceAt(inputs, t);
    const pointValue = pointValueAt(inputs, t);
    const inflationCostUsd = worthInDollars(price - awardPoints, pointValue);
    const devaluationCostUsd = worthInDollars(
      awardPoints,
      cppCents - pointValue,
    );
    months.push({
      t,
      month: monthFromNumber(thisMonth + t),
      held,
      price,
      gap: held === null ? null : held - price,
      pointValue,
      inflationCostUsd,
      devaluationCostUsd,
      waitingCostUsd: addDollars(inflationCostUsd, devaluationCostUsd),
    });
  }
  return months;
};

export const isBookable = ({ gap }) => gap !== null && gap >= 0;

export const priceRow = (inputs, { t, month, price }, { id, section }) => ({
  id: `${id}Price`,
  section,
  label: `Award price in ${formatMonth(month)}`,
  formula: "today's price × (1 + inflation) ^ (months ÷ 12), rounded up",
  arithmetic: `${formatPoints(inputs.awardPoints)} × (1${signedTerm(inputs.awardInflationPct, formatPercent)}) ^ (${t} ÷ 12)`,
  result: formatPoints(price),
  unit: "points",
});

export const gapRow = ({ month, held, price, gap }, { id, section, note }) => ({
  id: `${id}Gap`,
  section,
  label: `${gap < 0 ? "Short" : "To spare"} in ${formatMonth(month)}`,
  formula: gap < 0 ? "award price − points held" : "points held − award price",
  arithmetic: `${formatPoints(Math.max(held, price))} − ${formatPoints(Math.min(held, price))}`,
  result: formatPoints(Math.abs(gap)),
  unit: "points",
  note,
});

/** Points held, the award price and the gap between them. */
export const heldAndPriceRows = (inputs, point, place) => {
  if (point.held === null) return [priceRow(inputs, point, place)];
  const heldRow = {
    id: `${place.id}Held`,
    section: place.section,
    label: `Points held in ${formatMonth(point.month)}`,
    formula: "balance + earning rate × months",
    arithmetic: `${formatPoints(inputs.balance)} + ${formatPoints(inputs.earningRate ?? 0)} × ${point.t}`,
    result: formatPoints(point.held),
    unit: "points",
  };
  return [heldRow, priceRow(inputs, point, place), gapRow(point, place)];
};

const gainNote = (cost) =>
  cost < 0 ? "A negative cost is a gain." : undefined;

/** Both halves of waiting until `point`, and their total. */
export const costRows = (inputs, point, { id, section, dollarSign }) => {
  const { awardPoints, cppCents, annualDriftPct } = inputs;
  const { t, price, inflationCostUsd, devaluationCostUsd, waitingCostUsd } =
    point;
  const usd = (dollars) => formatUsd(dollars, dollarSign);
  // One decimal for each digit of the price keeps the printed sums right to half a cent.
  const value = formatCents(
    point.pointValue,
    Math.max(4, String(Math.max(price, awardPoints)).length),
  );
  return [
    {
      id: `${id}PointValue`,
      section,
      label: `A point's value in ${formatMonth(point.month)}`,
      formula: "cents per point × (1 − drift) ^ (months ÷ 12)",
      arithmetic: `${formatCents(cppCents)} × (1${signedTerm(-annualDriftPct, formatPercent)}) ^ (${t} ÷ 12)`,
      result: value,
    },
    {
      id: `${id}Inflation`,
      section,
      label: "Award inflation",
      formula: "the extra points needed × a point's value then ÷ 100",
      arithmetic: `(${formatPoints(price)} − ${formatPoints(awardPoints)}) × ${value} ÷ 100`,
      result: usd(inflationCostUsd),
      note: gainNote(inflationCostUsd),
    },
    {
      id: `${id}Devaluation`,
      section,
      label: "Devaluation",
      formula: "today's price in points × the value that each loses ÷ 100",
      arithmetic: `${formatPoints(awardPoints)} × (${formatCents(cppCents)} − ${value}) ÷ 100`,
      result: usd(devaluationCostUsd),
      note: gainNote(devaluationCostUsd),
    },
    {
      id: `${id}Total`,
      section,
      label: "Cost of waiting",
      formula: "award inflation + devaluation",
      arithmetic: usd(inflationCostUsd) + signedTerm(devaluationCostUsd, usd),
      result: usd(waitingCostUsd),
      note: "This is not the change in the trip's dollar price. The two estimates can describe the same loss, since higher award prices are one way in which points lose value.",
    },
  ];
};

/** The workings of any month that the chart or the table shows. */
export const monthWorkings = ({ inputs, months, dollarSign }, t) => {
  const place = {
    id: "month",
    section: `Waiting until ${formatMonth(months[t].month)}`,
    dollarSign,
  };
  return [
    ...heldAndPriceRows(inputs, months[t], place),
    ...costRows(inputs, months[t], place),
  ];
};

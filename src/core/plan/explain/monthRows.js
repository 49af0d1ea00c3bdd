import { formatDay } from "../../dates/format";
import {
  formatCents,
  formatPercent,
  formatPoints,
  formatUsd,
  signedTerm,
} from "../../numbers/format";
import { receivedRow } from "../../transfers/linkRows";
import { mostSendable } from "../../transfers/linkTerms";
import { monthName } from "../../wording/phrases";
import { linkInMonth } from "../funding";
import { priceStepAt } from "../price";
import { isHeldKnown } from "../projection";
import { heldRow } from "./ledgerRows";
import { withPrefix } from "./sections";

// The rows of one month of an outcome.

export const priceRow = (outcome, t) => {
  const { from, date, awardPoints } = priceStepAt(outcome.steps, t);
  return {
    id: "Price",
    label: `Award price in ${monthName(outcome, t)}`,
    formula: from
      ? `the price from ${formatDay(date)} × (1 + inflation) ^ (months since ÷ 12), rounded up`
      : "today's price × (1 + inflation) ^ (months ÷ 12), rounded up",
    arithmetic: `${formatPoints(awardPoints)} × (1${signedTerm(outcome.trip.awardInflationPct, formatPercent)}) ^ (${t - from} ÷ 12)`,
    result: formatPoints(outcome.months[t].price),
    unit: "points",
  };
};

export const gapRow = (outcome, t, note) => {
  const { held, price, gap } = outcome.months[t];
  return {
    id: "Gap",
    label: `${gap < 0 ? "Short" : "To spare"} in ${monthName(outcome, t)}`,
    formula:
      gap < 0 ? "award price − points held" : "points held − award price",
    arithmetic: `${formatPoints(Math.max(held, price))} − ${formatPoints(Math.min(held, price))}`,
    result: formatPoints(Math.abs(gap)),
    unit: "points",
    note,
  };
};

const sourceRows = (outcome, source, t) => {
  const { account, link, ledger } = source;
  return withPrefix(link.id, [
    heldRow(outcome, { ...source, rate: account.rate }, t, account.name),
    receivedRow(linkInMonth(source, t), mostSendable(link, ledger[t].closing), {
      id: "Reach",
      label: `What ${account.name} could bring`,
      note: link.blockPoints
        ? `Sent in blocks of ${formatPoints(link.blockPoints)}.`
        : undefined,
    }),
  ]);
};

const heldRows = (outcome, t) => {
  const { sources, months } = outcome;
  if (!sources.length) return heldRow(outcome, outcome, t, "Points held");
  return [
    { ...heldRow(outcome, outcome, t, "Own points"), id: "Own" },
    sources.map((source) => sourceRows(outcome, source, t)),
    {
      id: "Held",
      label: `Points held in ${monthName(outcome, t)}`,
      formula: "own points + what each link could bring",
      arithmetic: [months[t].own, ...sources.map(({ brings }) => brings[t])]
        .map(formatPoints)
        .join(" + "),
      result: formatPoints(months[t].held),
      unit: "points",
    },
  ];
};

/** Points held, the award price and the gap between them. */
export const heldAndPriceRows = (outcome, t, note) =>
  isHeldKnown(outcome, t)
    ? [heldRows(outcome, t), priceRow(outcome, t), gapRow(outcome, t, note)]
    : [priceRow(outcome, t)];

const gainNote = (cost) =>
  cost < 0 ? "A negative cost is a gain." : undefined;

/** Both halves of a `wait` from `costOfWaiting`, and their total. */
export const costRows = (outcome, wait, dollarSign) => {
  const { cppCents, annualDriftPct } = outcome.trip;
  const { t, inflationCostUsd, devaluationCostUsd, waitingCostUsd } = wait;
  const [today, then] = [0, t].map((at) => outcome.months[at].price);
  const usd = (dollars) => formatUsd(dollars, dollarSign);
  // One decimal for each digit of the price keeps the printed sums right to half a cent.
  const value = formatCents(
    wait.pointValue,
    Math.max(4, String(Math.max(then, today)).length),
  );
  return [
    {
      id: "PointValue",
      label: `A point's value in ${monthName(outcome, t)}`,
      formula: "cents per point × (1 − drift) ^ (months ÷ 12)",
      arithmetic: `${formatCents(cppCents)} × (1${signedTerm(-annualDriftPct, formatPercent)}) ^ (${t} ÷ 12)`,
      result: value,
    },
    {
      id: "Inflation",
      label: "Award inflation",
      formula: "the extra points needed × a point's value then ÷ 100",
      arithmetic: `(${formatPoints(then)} − ${formatPoints(today)}) × ${value} ÷ 100`,
      result: usd(inflationCostUsd),
      note: gainNote(inflationCostUsd),
    },
    {
      id: "Devaluation",
      label: "Devaluation",
      formula: "today's price in points × the value that each loses ÷ 100",
      arithmetic: `${formatPoints(today)} × (${formatCents(cppCents)} − ${value}) ÷ 100`,
      result: usd(devaluationCostUsd),
      note: gainNote(devaluationCostUsd),
    },
    {
      id: "Total",
      label: "Cost of waiting",
      formula: "award inflation + devaluation",
      arithmetic: usd(inflationCostUsd) + signedTerm(devaluationCostUsd, usd),
      result: usd(waitingCostUsd),
      note: "An estimate of the value that you lose by booking then and not today. It is no bill, and not the change in the trip's dollar price. The halves can overlap, since a higher award price is one way in which points lose value.",
    },
  ];
};

/** The sum behind a rate from `neededRate`. */
export const neededRateRow = (outcome, { rate, t, unearned }, row) => {
  const isPlain = unearned === outcome.account.balance;
  return {
    formula: `(award price then − ${isPlain ? "balance" : "what you hold then, apart from this earning"}) ÷ months, rounded up`,
    arithmetic: rate
      ? `(${formatPoints(outcome.months[t].price)} ${unearned < 0 ? "+" : "−"} ${formatPoints(Math.abs(unearned))}) ÷ ${t}`
      : undefined,
    result: formatPoints(rate),
    unit: "points a month",
    ...row,
  };
};

export const worthRow = (points, cents, result, row) => ({
  formula: "points × cents per point ÷ 100",
  arithmetic: `${formatPoints(points)} × ${formatCents(cents)} ÷ 100`,
  result,
  ...row,
});

import {
  assumption,
  balanceRow,
  cppRow,
  driftRow,
  sourceOf,
} from "../assumptionRows";
import {
  formatCents,
  formatPercent,
  formatPoints,
  formatUsd,
  signedTerm,
} from "../numbers/format";
import { worthInDollars } from "../numbers/rounding";
import { findById, ofCurrency } from "../records/lookup";
import { movementsOf } from "./expectedChanges";
import { explainExpiry } from "./expiry";
import { readHolding } from "./holding";

export const keepsItsValue = ({ annualDriftPct }) => annualDriftPct <= 0;

export const monthlyLossOf = ({ cppCents, annualDriftPct }, balance) => {
  const shareLost = 1 - (1 - annualDriftPct / 100) ** (1 / 12);
  return worthInDollars(balance, cppCents * shareLost);
};

const findMonthlyLoss = (currency, balance, dollarSign) => {
  const { cppCents, annualDriftPct } = currency;
  const value = monthlyLossOf(currency, balance);
  return {
    value,
    row: {
      id: "monthlyLoss",
      section: "Value",
      label: "Monthly loss",
      formula:
        "balance × cents per point × the share of value lost in a month ÷ 100",
      arithmetic: `${formatPoints(balance)} × ${formatCents(cppCents)} × (1 − (1${signedTerm(-annualDriftPct, formatPercent)}) ^ (1 ÷ 12)) ÷ 100`,
      result: formatUsd(value, dollarSign),
      note: value < 0 ? "A negative loss is a gain." : undefined,
    },
  };
};

const EXPIRED_LOSS_ROW = {
  id: "monthlyLoss",
  section: "Value",
  label: "Monthly loss",
  result: "None",
  note: "These points have expired, so they have no value left to lose.",
};

const estimateRow = (rate) =>
  assumption({
    id: "rateEstimate",
    label: "Estimated earning rate",
    value: rate,
    result: formatPoints(rate),
    unit: "points a month",
    inputUnit: "a month",
    note: "It is used until your updates show a rate.",
    source: "typed",
    edit: "rateEstimate",
  });

/** A currency's earning rate, monthly loss and expiry. Undefined when there is no such currency. */
export const describeCurrency = ({
  records,
  currencyId,
  today,
  dollarSign = "$",
}) => {
  const currency = findById(records.currencies, currencyId);
  if (!currency) return undefined;
  const { facts, deadlines } = readHolding({ records, currency, today });
  const { balance, earning } = facts;
  const loss = findMonthlyLoss(currency, balance, dollarSign);
  const expiry = explainExpiry(deadlines, { currency, facts, dollarSign });
  const estimate =
    earning.rate === null ? (currency.rateEstimate ?? null) : null;
  const origin = (name) => ({
    source: sourceOf(currency, name),
    edit: name,
  });
  const assumptions = [
    balanceRow(facts, { source: "typed" }),
    cppRow(currency, origin("cppCents")),
    driftRow(currency, origin("annualDriftPct")),
    ...(estimate === null ? [] : [estimateRow(estimate)]),
  ];
  return {
    answer: {
      earningRate: earning.rate,
      monthlyLossUsd: loss.value,
      ...expiry.answer,
    },
    assumptions,
    workings: [
      ...assumptions,
      deadlines.isExpired ? EXPIRED_LOSS_ROW : loss.row,
      ...earning.rows,
      ...expiry.rows,
    ],
    ...facts,
    currency,
    today,
    estimate,
    deadlines,
    changes: ofCurrency(records.expectedChanges, currencyId),
    movements: movementsOf({ records, currencyId, today }),
    worthHolding:
      keepsItsValue(currency) && balance > 0 && !deadlines.isExpired,
    dollarSign,
  };
};

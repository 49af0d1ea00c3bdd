import { balanceRow, cppRow, driftRow, driftSource } from "../assumptionRows";
import {
  formatCents,
  formatPercent,
  formatPoints,
  formatUsd,
  signedTerm,
} from "../numbers/format";
import { worthInDollars } from "../numbers/rounding";
import { findById } from "../records/lookup";
import { readBalanceFacts } from "./balanceFacts";
import { batchesOf } from "./batches";
import { explainExpiry, findDeadlines } from "./expiry";

export const keepsItsValue = ({ annualDriftPct }) => annualDriftPct <= 0;

const findMonthlyLoss = ({ cppCents, annualDriftPct }, balance, dollarSign) => {
  const shareLost = 1 - (1 - annualDriftPct / 100) ** (1 / 12);
  const value = worthInDollars(balance, cppCents * shareLost);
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

/** A currency's earning rate, monthly loss and expiry. Undefined when there is no such currency. */
export const describeCurrency = ({
  records,
  currencyId,
  today,
  dollarSign = "$",
}) => {
  const currency = findById(records.currencies, currencyId);
  if (!currency) return undefined;
  const facts = readBalanceFacts({ records, currency, today });
  const { balance, earning } = facts;
  const loss = findMonthlyLoss(currency, balance, dollarSign);
  const batches = batchesOf({ records, currencyId, facts });
  const deadlines = findDeadlines({ currency, facts, batches, today });
  const expiry = explainExpiry(deadlines, {
    currency,
    facts,
    dollarSign,
  });
  return {
    answer: {
      earningRate: earning.rate,
      monthlyLossUsd: loss.value,
      ...expiry.answer,
    },
    workings: [
      balanceRow(facts, { source: "typed" }),
      cppRow(currency, { source: "typed", edit: "cppCents" }),
      driftRow(currency, {
        source: driftSource(currency),
        edit: "annualDriftPct",
      }),
      loss.row,
      ...earning.rows,
      ...expiry.rows,
    ],
    ...facts,
    currency,
    today,
    deadlines,
    daysLeft: deadlines.next?.daysLeft ?? null,
    daysToReset: deadlines.next?.daysToAct ?? null,
    worthHolding: keepsItsValue(currency),
    dollarSign,
  };
};

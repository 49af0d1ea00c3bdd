import { balanceRow, cppRow, driftRow, driftSource } from "../assumptionRows";
import {
  formatCents,
  formatPercent,
  formatPoints,
  formatUsd,
  signedTerm,
} from "../numbers/format";
import { worthInDollars } from "../numbers/rounding";
import { currentBalance } from "./balances";
import { deriveEarningRate } from "./earningRate";
import { findExpiry } from "./expiry";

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

/** What a currency's updates say. Screens keep it between edits, since only it grows with the data. */
export const readBalanceFacts = ({ currency, updates, today }) => ({
  ...currentBalance(currency, updates),
  earning: deriveEarningRate(updates, today),
});

export const describeFromStanding = ({
  currency,
  standing,
  today,
  dollarSign = "$",
}) => {
  const { balance, earning } = standing;
  const loss = findMonthlyLoss(currency, balance, dollarSign);
  const expiry = findExpiry({ currency, balance, today, dollarSign });
  return {
    answer: {
      earningRate: earning.rate,
      monthlyLossUsd: loss.value,
      ...expiry.answer,
    },
    workings: [
      balanceRow(standing, { source: "typed" }),
      cppRow(currency, { source: "typed", edit: "cppCents" }),
      driftRow(currency, {
        source: driftSource(currency),
        edit: "annualDriftPct",
      }),
      loss.row,
      ...earning.rows,
      ...expiry.rows,
    ],
    ...standing,
    currency,
    today,
    daysLeft: expiry.daysLeft ?? null,
    daysToReset: expiry.daysToReset ?? null,
    worthHolding: keepsItsValue(currency),
    dollarSign,
  };
};

/** A currency's earning rate, monthly loss and expiry. `updates` are its own, in order of entry. */
export const describeCurrency = (input) =>
  describeFromStanding({ ...input, standing: readBalanceFacts(input) });

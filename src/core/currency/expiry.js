import { daysBetween, shiftDays, shiftMonths } from "../dates/calendar";
import { formatDay } from "../dates/format";
import {
  countOf,
  formatCents,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { worthInDollars } from "../numbers/rounding";

const SECTION = "Expiry";
const SAFETY_DAYS = 14;

/** Null when there is no rule, or when the rule lacks a date. */
export const expiryDateOf = ({
  expiryType,
  expiryDate,
  lastActivityDate,
  inactivityMonths,
}) => {
  if (expiryType === "fixed") return expiryDate ?? null;
  return expiryType === "inactivity" && lastActivityDate && inactivityMonths
    ? shiftMonths(lastActivityDate, inactivityMonths)
    : null;
};

export const lastSafeDateBefore = (expiryDate) =>
  shiftDays(expiryDate, -SAFETY_DAYS);

const badgeFor = (daysLeft) => {
  if (daysLeft < 0) return "expired";
  if (daysLeft < 30) return "red";
  return daysLeft < 90 ? "amber" : "clear";
};

export const expiryDateRows = (expiryDate, rule, section = SECTION) => [
  {
    id: "expiryDate",
    section,
    label: "Expiry date",
    formula: rule,
    result: formatDay(expiryDate),
    note: "Points are usable through this day.",
  },
  {
    id: "lastSafeDate",
    section,
    label: "Last safe reset date",
    formula: `${SAFETY_DAYS} days before ${formatDay(expiryDate)}, so that activity has time to post`,
    result: formatDay(lastSafeDateBefore(expiryDate)),
  },
];

export const findExpiry = ({ currency, balance, today, dollarSign }) => {
  const expiryDate = expiryDateOf(currency);
  if (!expiryDate) {
    const badge = currency.expiryType === "none" ? "none" : "unset";
    return {
      answer: {
        expiryDate,
        lastSafeDate: null,
        overdue: false,
        badge,
        expiryCostUsd: null,
      },
      rows: [],
    };
  }

  const lastSafeDate = lastSafeDateBefore(expiryDate);
  const daysLeft = daysBetween(today, expiryDate);
  const expiryCostUsd = worthInDollars(balance, currency.cppCents);
  const rule =
    currency.expiryType === "fixed"
      ? "The fixed date that you typed"
      : `${countOf(currency.inactivityMonths, "month")} after your last activity, on ${formatDay(currency.lastActivityDate)}`;
  return {
    answer: {
      expiryDate,
      lastSafeDate,
      overdue: lastSafeDate < today,
      badge: badgeFor(daysLeft),
      expiryCostUsd,
    },
    daysLeft,
    daysToReset: daysLeft - SAFETY_DAYS,
    rows: [
      ...expiryDateRows(expiryDate, rule),
      {
        id: "expiryCost",
        section: SECTION,
        label: "Cost at expiry",
        formula: "balance × cents per point ÷ 100",
        arithmetic: `${formatPoints(balance)} × ${formatCents(currency.cppCents)} ÷ 100`,
        result: formatUsd(expiryCostUsd, dollarSign),
      },
    ],
  };
};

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

/** One day on which points go: the rule's, which takes the whole balance, or a batch's. */
const deadlineOn = (date, points, { currency, today }) => {
  const daysLeft = daysBetween(today, date);
  return {
    date,
    points,
    lastSafeDate: lastSafeDateBefore(date),
    daysLeft,
    daysToAct: daysLeft - SAFETY_DAYS,
    badge: badgeFor(daysLeft),
    costUsd: worthInDollars(points, currency.cppCents),
  };
};

const reasonFor = ({ kind }, { currency, facts }) =>
  ({
    fixed: () => "The fixed date that you typed",
    batch: () => "The date of your next batch",
    inactivity: () =>
      `${countOf(currency.inactivityMonths, "month")} after your last activity, on ${formatDay(facts.lastActivityDate)}`,
  })[kind]();

const deadlineRows = (next, context) => [
  ...expiryDateRows(next.date, reasonFor(next, context)),
  {
    id: "expiryCost",
    section: SECTION,
    label: "Cost at expiry",
    formula: `${next.kind === "batch" ? "the batch's points" : "balance"} × cents per point ÷ 100`,
    arithmetic: `${formatPoints(next.points)} × ${formatCents(context.currency.cppCents)} ÷ 100`,
    result: formatUsd(next.costUsd, context.dollarSign),
  },
];

/**
 * A currency's deadlines, each with a `kind` of "fixed", "inactivity" or
 * "batch": its `rule`'s, its `batches` still to come, those `passed`, and the
 * `next` of them. `isUnset` when the rule may take points on an unknown day.
 */
export const findDeadlines = ({ currency, facts, batches, today }) => {
  const { balance, lastActivityDate } = facts;
  const context = { currency, today };
  const ruleDate = expiryDateOf({ ...currency, lastActivityDate });
  const rule =
    ruleDate && balance > 0
      ? {
          kind: currency.expiryType,
          ...deadlineOn(ruleDate, balance, context),
        }
      : null;
  const dated = batches.map((batch) => ({
    ...batch,
    kind: "batch",
    ...deadlineOn(batch.date, batch.points, context),
  }));
  const coming = dated.filter(({ date }) => date >= today);
  const [batch = null] = coming;
  return {
    rule,
    batches: coming,
    passed: dated.filter(({ date }) => date < today),
    next: rule && !(batch?.date < rule.date) ? rule : batch,
    isUnset: balance > 0 && !ruleDate && currency.expiryType !== "none",
  };
};

export const explainExpiry = ({ next, isUnset }, context) => {
  const looksSafe = !next || next.badge === "clear";
  return {
    answer: {
      expiryDate: next?.date ?? null,
      lastSafeDate: next?.lastSafeDate ?? null,
      overdue: next?.daysToAct < 0,
      badge: isUnset && looksSafe ? "unset" : (next?.badge ?? "none"),
      expiryCostUsd: next?.costUsd ?? null,
    },
    rows: next ? deadlineRows(next, context) : [],
  };
};

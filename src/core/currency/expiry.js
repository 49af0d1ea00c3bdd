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

/** What the last safe date is called, by the kind of deadline. */
export const SAFE_DATE_LABELS = {
  inactivity: "Last safe reset date",
  fixed: "Use or extend by",
  batch: "Use by",
};

export const expiryDateRows = (
  expiryDate,
  rule,
  section = SECTION,
  kind = "inactivity",
) => [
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
    label: SAFE_DATE_LABELS[kind],
    formula: `${SAFETY_DAYS} days before ${formatDay(expiryDate)}, so that ${kind === "inactivity" ? "activity has time to post" : "there is time to act"}`,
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

const costRow = ({ points, costUsd }, { currency, dollarSign }) => ({
  section: SECTION,
  arithmetic: `${formatPoints(points)} × ${formatCents(currency.cppCents)} ÷ 100`,
  result: formatUsd(costUsd, dollarSign),
});

const ruleRows = (rule, context) => {
  const reason =
    rule.kind === "fixed"
      ? "The fixed date that you typed"
      : `${countOf(context.currency.inactivityMonths, "month")} after your last activity, on ${formatDay(context.facts.lastActivityDate)}`;
  return [
    ...expiryDateRows(rule.date, reason, SECTION, rule.kind),
    {
      id: "expiryCost",
      label: "Cost at expiry",
      formula: "balance × cents per point ÷ 100",
      ...costRow(rule, context),
    },
  ];
};

const batchRow = (batch, context) => ({
  id: `batch-${batch.id}`,
  label: `Batch expiring ${formatDay(batch.date)}`,
  formula: "its points × cents per point ÷ 100",
  ...costRow(batch, context),
  note: `Use it by ${formatDay(batch.lastSafeDate)}, ${SAFETY_DAYS} days before.`,
});

/**
 * A currency's deadlines, each with a `kind` of "fixed", "inactivity" or
 * "batch": its `rule`'s, its `batches` still to come, those `passed`, and the
 * `next` of them. `isUnset` when the rule may take points on an unknown day,
 * and `isExpired` when its day has passed.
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
    isExpired: rule?.daysLeft < 0,
    isUnset: balance > 0 && !ruleDate && currency.expiryType !== "none",
  };
};

export const explainExpiry = ({ rule, batches, next, isUnset }, context) => {
  const looksSafe = !next || next.badge === "clear";
  return {
    answer: {
      expiryDate: next?.date ?? null,
      lastSafeDate: next?.lastSafeDate ?? null,
      overdue: next?.daysToAct < 0,
      badge: isUnset && looksSafe ? "unset" : (next?.badge ?? "none"),
      expiryCostUsd: next?.costUsd ?? null,
    },
    rows: [
      ...(rule ? ruleRows(rule, context) : []),
      ...batches.map((batch) => batchRow(batch, context)),
    ],
  };
};

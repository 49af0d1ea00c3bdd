import { daysBetween } from "../dates/calendar";
import { formatDay } from "../dates/format";
import {
  countOf,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { awaitsBatches } from "./batches";
import { SAFE_DATE_LABELS } from "./expiry";

export const STALE_AFTER_DAYS = 60;

export const valueTrend = (driftPct) =>
  driftPct === 0
    ? "Your points keep their value: drift is 0% a year."
    : `Your points gain ${formatPercent(-driftPct)} in value a year.`;

export const expiryFact = (expiryDate, today) =>
  `These points ${expiryDate < today ? "expired" : "expire"} on ${formatDay(expiryDate)}.`;

export const UNKNOWN_EXPIRY =
  "These points can expire, and the date is not set.";

export const tellStaleness = ({ balanceDate, today }) => {
  const age = balanceDate ? daysBetween(balanceDate, today) : 0;
  return age > STALE_AFTER_DAYS
    ? `This uses your balance of ${formatDay(balanceDate)}, which is ${countOf(age, "day")} old.`
    : null;
};

const daysAway = (daysLeft) =>
  daysLeft === 0 ? "today" : `in ${countOf(daysLeft, "day")}`;

export const expiresIn = (daysLeft) =>
  daysLeft < 0
    ? `Expired ${countOf(-daysLeft, "day")} ago`
    : `Expires ${daysAway(daysLeft)}`;

const whenDue = ({ badge, date, daysLeft }) =>
  badge === "clear" ? formatDay(date) : daysAway(daysLeft);

export const batchFact = (batch) =>
  `A batch of ${formatPoints(batch.points)} expires ${whenDue(batch)}`;

const ruleFact = ({ rule, batches, isExpired }) =>
  isExpired
    ? expiresIn(rule.daysLeft)
    : `${batches.length ? "Everything expires" : "Expires"} ${whenDue(rule)}`;

const ruleBadge = ({ currency, balance, lastActivityDate, deadlines }) => {
  const { rule, isUnset, batches } = deadlines;
  if (rule) return { badge: rule.badge, text: ruleFact(deadlines) };
  if (isUnset) {
    const lacksActivity =
      currency.expiryType === "inactivity" && !lastActivityDate;
    const ofRule = awaitsBatches(currency)
      ? "Add expiry batches"
      : "Set expiry rule";
    return {
      badge: "unset",
      text: lacksActivity ? "Set last activity" : ofRule,
    };
  }
  const ofRest = batches.length ? "No other expiry" : "No expiry";
  return { badge: "none", text: balance ? ofRest : "Nothing to expire" };
};

/** The next batch and the rule each have their own, so that a small batch never hides the rule. */
const badgesOf = (description) => {
  const { batches, next, isExpired } = description.deadlines;
  const [batch] = batches;
  const ofRule = ruleBadge(description);
  if (!batch || isExpired) return [ofRule];
  const ofBatch = { badge: batch.badge, text: batchFact(batch) };
  return next === batch ? [ofBatch, ofRule] : [ofRule, ofBatch];
};

const dueText = (days) => {
  if (days < 0) return `Overdue by ${countOf(-days, "day")}`;
  return days === 0 ? "Due today" : `Due in ${countOf(days, "day")}`;
};

const tellSafeDate = ({ kind, lastSafeDate, daysToAct }) => ({
  label: SAFE_DATE_LABELS[kind],
  value: formatDay(lastSafeDate),
  caption: dueText(daysToAct),
  pill: `${kind === "fixed" ? "Use or extend" : "Earn or spend"}: ${dueText(daysToAct)}`,
});

const tellRate = ({ answer: { earningRate }, estimate, earning }) => {
  const rate = earningRate ?? estimate;
  const isEstimate = estimate !== null;
  const advice = isEstimate
    ? "Your estimate is used until then, and gives way by itself."
    : "Tap Update balance and date it from an old statement, or add an estimate.";
  return {
    rate: rate === null ? "Unknown" : formatPoints(rate),
    rateCaption: isEstimate ? "a month, by your estimate" : "points a month",
    rateNote: earning.unknownBecause && `${earning.unknownBecause} ${advice}`,
  };
};

const EXPIRED_LOSS = {
  line: "Left out of your totals",
  value: "None",
  caption: "the points have expired",
};

const NO_POINTS_LOSS = {
  line: "No points",
  value: "None",
  caption: "no points are held",
};

const tellLoss = ({ answer, balance, deadlines, dollarSign }) => {
  if (deadlines.isExpired) return EXPIRED_LOSS;
  if (balance === 0) return NO_POINTS_LOSS;
  const lossUsd = answer.monthlyLossUsd;
  const amount = formatUsd(Math.abs(lossUsd), dollarSign);
  if (lossUsd === 0)
    return { line: "Steady", value: "Steady", caption: "keeps its value" };
  return lossUsd < 0
    ? {
        line: `Gaining ${amount} a month`,
        value: "Gaining",
        caption: `${amount} a month`,
      }
    : {
        line: `Loses ${amount} a month`,
        value: amount,
        caption: "of value a month",
      };
};

const factAgainstHolding = ({ deadlines, today }) =>
  [
    deadlines.isUnset && UNKNOWN_EXPIRY,
    deadlines.rule && expiryFact(deadlines.rule.date, today),
    deadlines.batches[0] && `${batchFact(deadlines.batches[0])}.`,
  ]
    .filter(Boolean)
    .join(" ");

export const tellCurrency = (description) => {
  const { currency, balance, balanceDate, deadlines, worthHolding } =
    description;
  const { rule, isExpired } = deadlines;
  const unit = isExpired ? "expired points" : "points";
  return {
    balance: formatPoints(balance),
    asOf: balanceDate ? `${unit}, as of ${formatDay(balanceDate)}` : unit,
    ...tellRate(description),
    loss: tellLoss(description),
    badges: badgesOf(description),
    safeDate: rule && !isExpired ? tellSafeDate(rule) : null,
    holding: worthHolding
      ? {
          reason: `${valueTrend(currency.annualDriftPct)} Waiting takes nothing from what they are worth.`,
          against: factAgainstHolding(description),
        }
      : null,
  };
};

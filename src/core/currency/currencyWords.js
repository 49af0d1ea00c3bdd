import { daysBetween } from "../dates/calendar";
import { formatDay } from "../dates/format";
import {
  countOf,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";

const STALE_AFTER_DAYS = 60;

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

export const expiresIn = (daysLeft) => {
  if (daysLeft < 0) return `Expired ${countOf(-daysLeft, "day")} ago`;
  return daysLeft === 0
    ? "Expires today"
    : `Expires in ${countOf(daysLeft, "day")}`;
};

const badgeText = ({ answer, daysLeft, currency }) => {
  if (answer.badge === "none") return "No expiry";
  if (answer.badge === "unset") {
    const lacksActivity =
      currency.expiryType === "inactivity" && !currency.lastActivityDate;
    return lacksActivity ? "Set last activity" : "Set expiry rule";
  }
  return answer.badge === "clear"
    ? `Expires ${formatDay(answer.expiryDate)}`
    : expiresIn(daysLeft);
};

const resetText = (days) => {
  if (days < 0) return `Overdue by ${countOf(-days, "day")}`;
  return days === 0 ? "Due today" : `Due in ${countOf(days, "day")}`;
};

const tellLoss = (lossUsd, dollarSign) => {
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

export const tellCurrency = (description) => {
  const {
    answer,
    currency,
    balance,
    balanceDate,
    daysToReset,
    worthHolding,
    today,
    dollarSign,
  } = description;
  const expiry = answer.expiryDate ? expiryFact(answer.expiryDate, today) : "";
  return {
    balance: formatPoints(balance),
    asOf: balanceDate ? `points, as of ${formatDay(balanceDate)}` : "points",
    rate:
      answer.earningRate === null
        ? "Unknown"
        : formatPoints(answer.earningRate),
    loss: tellLoss(answer.monthlyLossUsd, dollarSign),
    badge: badgeText(description),
    reset: daysToReset === null ? null : resetText(daysToReset),
    holding: worthHolding
      ? {
          reason: valueTrend(currency.annualDriftPct),
          against: answer.badge === "unset" ? UNKNOWN_EXPIRY : expiry,
        }
      : null,
  };
};

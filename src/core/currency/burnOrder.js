import { formatDay } from "../dates/format";
import { formatCents, formatPercent, formatUsd } from "../numbers/format";
import { sortedStably } from "../records/order";
import { batchFact, expiresIn } from "./currencyWords";
import { readHoldings } from "./holding";

export const SOON_DAYS = 90;

const isSoon = (deadline) => deadline?.daysLeft <= SOON_DAYS;

export const urgency = ({ deadlines: { next } }) =>
  isSoon(next) ? next.daysLeft : SOON_DAYS + 1;

// Lower goes first. A later rule only breaks a tie in the ones before it.
const RULES = [
  urgency,
  ({ currency }) => -currency.annualDriftPct,
  ({ currency }) => currency.cppCents,
];
const [EXPIRY, DRIFT, VALUE, LEVEL] = [0, 1, 2, 3];

const decidingRule = (a, b) => {
  const rule = RULES.findIndex((rank) => rank(a) !== rank(b));
  return rule < 0 ? LEVEL : rule;
};

const driftFact = ({
  currency: { annualDriftPct: drift },
  answer,
  dollarSign,
}) => {
  if (drift === 0) return "Keeps its value.";
  const amount = formatUsd(Math.abs(answer.monthlyLossUsd), dollarSign);
  return `${drift > 0 ? "Loses" : "Gains"} ${formatPercent(Math.abs(drift))} a year (${amount} a month).`;
};

const comparison = (item, other, isAhead) => {
  const place = `${isAhead ? "Ahead of" : "Behind"} ${other.currency.name}`;
  const [mine, theirs] = [item, other].map(({ currency }) => currency);
  const later =
    urgency(other) > SOON_DAYS
      ? `is not known to expire within ${SOON_DAYS} days`
      : "expires later";
  return {
    [EXPIRY]: `${place}, which ${isAhead ? later : "expires sooner"}.`,
    [DRIFT]: `${place}, whose drift is ${isAhead ? "lower" : "higher"} (${formatPercent(theirs.annualDriftPct)}).`,
    [VALUE]: `${place}: the drift is the same, and a point here is worth ${isAhead ? "less" : "more"} (${formatCents(mine.cppCents)} against ${formatCents(theirs.cppCents)}).`,
    [LEVEL]: `Level with ${theirs.name}, so they are in the order you added them.`,
  }[decidingRule(item, other)];
};

/**
 * `ranked` by expiry within 90 days, then by higher drift, then by lower value.
 * Expired and empty currencies have nothing to spend, and stand `apart`.
 */
export const burnOrder = ({ records, today }) => {
  const holdings = readHoldings({ records, today });
  const hasPoints = ({ facts, deadlines }) =>
    facts.balance > 0 && !deadlines.isExpired;
  return {
    ranked: sortedStably(holdings.filter(hasPoints), (a, b) => {
      const rank = RULES[decidingRule(a, b)];
      return rank ? rank(a) - rank(b) : 0;
    }),
    apart: holdings.filter((holding) => !hasPoints(holding)),
  };
};

const expiryFacts = ({ rule, batches: [batch] }) => {
  const ruleFact = isSoon(rule) ? `${expiresIn(rule.daysLeft)}.` : "";
  if (!isSoon(batch) || rule?.date <= batch.date) return ruleFact;
  const rest = ruleFact && `, and the rest on ${formatDay(rule.date)}`;
  return `${batchFact(batch)}${rest}.`;
};

/** The reason for a place: the described currency's own fact, and the rule that parts it from its neighbour. */
export const burnReason = (ranked, place, item) => {
  const neighbour = ranked[place + 1] ?? ranked[place - 1];
  return [
    expiryFacts(item.deadlines) || driftFact(item),
    neighbour && comparison(item, neighbour, place + 1 < ranked.length),
    item.worthHolding && "It is worth holding, since it is not losing value.",
    item.deadlines.isUnset &&
      place > 0 &&
      "Its expiry date is not set, so it may belong higher.",
  ]
    .filter(Boolean)
    .join(" ");
};

export const apartReason = ({ deadlines: { isExpired, rule } }) =>
  isExpired
    ? `Expired on ${formatDay(rule.date)}. If the points were kept, open it to say so.`
    : "Its balance is 0.";

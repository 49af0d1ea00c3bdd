import { daysBetween, monthSpan } from "../dates/calendar";
import { countOf, formatPoints, formatUsd } from "../numbers/format";
import { addDollars, worthInDollars } from "../numbers/rounding";
import { programmeAgainstNoExpiry } from "../programmes/listedRule";
import { sortedStably } from "../records/order";
import { SOON_DAYS, urgency } from "./burnOrder";
import { STALE_AFTER_DAYS, tellCurrency } from "./currencyWords";
import { monthlyLossOf } from "./describeCurrency";
import { readHoldings } from "./holding";

const pointsIn = (batches) =>
  batches.reduce((sum, { points }) => sum + points, 0);

const livePoints = ({ facts, deadlines }) =>
  deadlines.isExpired ? 0 : facts.balance - pointsIn(deadlines.passed);

const place = (holding) =>
  holding.deadlines.isExpired ? SOON_DAYS + 2 : urgency(holding);

const tellTotalLoss = (lossUsd, dollarSign) =>
  lossUsd === 0
    ? "Steady in value"
    : `${lossUsd < 0 ? "Gaining" : "Losing"} ${formatUsd(Math.abs(lossUsd), dollarSign)} a month in all`;

/**
 * Every holding, with those that expire soon first and the expired last, and
 * the totals of the points that have not expired.
 */
export const currencyOverview = ({ records, today, dollarSign }) => {
  const holdings = readHoldings({ records, today });
  const total = (dollarsOf) =>
    holdings.reduce(
      (sum, holding) =>
        addDollars(sum, dollarsOf(holding.currency, livePoints(holding))),
      0,
    );
  const valueUsd = total(({ cppCents }, points) =>
    worthInDollars(points, cppCents),
  );
  return {
    holdings: sortedStably(holdings, (a, b) => place(a) - place(b)),
    value: `Worth ${formatUsd(valueUsd, dollarSign)}`,
    loss: tellTotalLoss(total(monthlyLossOf), dollarSign),
  };
};

export const tellBalanceAge = ({ balanceDate, today }) => {
  if (!balanceDate) return "";
  const days = daysBetween(balanceDate, today);
  if (days <= 0) return "today";
  return days > STALE_AFTER_DAYS && monthSpan(balanceDate, today).whole > 1
    ? `${countOf(monthSpan(balanceDate, today).whole, "month")} old`
    : `${countOf(days, "day")} old`;
};

/** A described currency in a list. It has badges only where something may expire. */
export const tellCurrencyRow = (description) => {
  const { balance, loss, badges, holding } = tellCurrency(description);
  const { isExpired, passed } = description.deadlines;
  const lost = isExpired ? 0 : pointsIn(passed);
  return {
    balance,
    age: tellBalanceAge(description),
    loss: loss.line,
    badges: [
      ...(lost
        ? [
            {
              badge: "expired",
              text: `${formatPoints(lost)} expired, not in totals`,
            },
          ]
        : []),
      ...badges.filter(({ badge }) => badge !== "none"),
      ...(programmeAgainstNoExpiry(description)
        ? [{ badge: "unset", text: "Check expiry rule" }]
        : []),
    ],
    isWorthHolding: Boolean(holding),
  };
};

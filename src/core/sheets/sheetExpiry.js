import { expiryDateOf } from "../currency/expiry";
import { shiftMonths } from "../dates/calendar";
import { oldestFirst } from "./newBalances";

/** The last expiry that a programme's rows give, unless the points outlived it. */
export const latestExpiry = (rows) => {
  const dated = oldestFirst(rows.filter(({ date }) => date));
  if (!dated.length) return rows[0].expiryDate;
  const latest = dated[dated.length - 1];
  return (
    latest.expiryDate ??
    dated.filter(({ expiryDate }) => expiryDate >= latest.date).pop()
      ?.expiryDate
  );
};

// A date under an inactivity rule moves with the next activity, so the rule is kept and dated.
const activityBehind = (currency, expiryDate, today) => {
  if (currency.expiryType !== "inactivity") return undefined;
  const change = {
    lastActivityDate: shiftMonths(expiryDate, -currency.inactivityMonths),
  };
  return change.lastActivityDate <= today &&
    expiryDateOf({ ...currency, ...change }) === expiryDate
    ? change
    : undefined;
};

const ownRule = ({ estimated }, rule) => ({
  ...rule,
  estimated: estimated?.filter((name) => name !== "expiryType"),
});

/** The fields that give a currency the sheet's expiry: a day, or none for "never". */
export const withExpiry = (currency, expiryDate, today) =>
  expiryDate
    ? (activityBehind(currency, expiryDate, today) ??
      ownRule(currency, { expiryType: "fixed", expiryDate }))
    : ownRule(currency, { expiryType: "none" });

/** The same for a stored currency, but only where it has nothing that this would replace. */
export const fillExpiry = ({ currency, facts, batches }, expiryDate, today) => {
  const { lastActivityDate } = facts;
  const isSet = expiryDateOf({ ...currency, lastActivityDate });
  if (isSet || batches.length || expiryDate < today) return undefined;
  return currency.expiryType === "unknown"
    ? withExpiry(currency, expiryDate, today)
    : activityBehind(currency, expiryDate, today);
};

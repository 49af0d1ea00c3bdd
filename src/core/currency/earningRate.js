import { daysBetween, monthSpan, shiftMonths } from "../dates/calendar";
import { formatDay } from "../dates/format";
import {
  countOf,
  formatDecimal,
  formatPoints,
  signedTerm,
} from "../numbers/format";
import { roundNearest } from "../numbers/rounding";
import { oneOffPart } from "./oddChanges";

const SECTION = "Earning rate";
export const LEAST_DAYS = 28;

/** Earlier updates play no part in the rate. */
export const rateStartsOn = (today) => shiftMonths(today, -12);

const hasAmount = ({ oneOffPoints }) => typeof oneOffPoints === "number";

const USES = {
  old: () => "Left out: over 12 months old",
  first: () => "First update used",
  last: (oneOff) =>
    `Last update used${oneOff ? `. ${USES.flagged(oneOff)}` : ""}`,
  between: () => "Ordinary earning",
  waiting: () => "Too few updates yet for a rate",
  outside: () => "A one-off, outside the dates that the rate is measured over",
  flagged: (oneOff) =>
    oneOff < 0
      ? `One-off: ${formatPoints(-oneOff)} spent, which does not lower your rate`
      : `One-off: ${formatPoints(oneOff)} received, which does not raise your rate`,
};

export const describeUse = ({ use, oneOff }) => USES[use](oneOff);

/** The newest one-off inside the rate that has no amount, as its `update`, and `text` on what that costs. */
export const tellMissingAmounts = ({ entries }) => {
  const lacking = entries.filter(
    ({ use, update }) => use === "flagged" && !hasAmount(update),
  );
  if (!lacking.length) return null;
  const [{ update }] = lacking;
  const subject =
    lacking.length === 1
      ? `The one-off of ${formatDay(update.date)} has no amount, so what you earned alongside it`
      : `${countOf(lacking.length, "one-off")} have no amount, so what you earned alongside them`;
  return {
    update,
    text: `Your earning rate may be too low. ${subject} is left out too.`,
  };
};

const whyUnknown = (first, last, hasOthers) => {
  if (first === last) {
    const kind = hasOthers
      ? "unflagged update from the last 12 months"
      : "balance update";
    return `There is ${first ? "only one" : "no"} ${kind}. A rate needs two, at least ${LEAST_DAYS} days apart.`;
  }
  const days = daysBetween(first.date, last.date);
  return days < LEAST_DAYS
    ? `${hasOthers ? "The unflagged updates of the last 12 months" : "Your updates"} span ${countOf(days, "day")}. A rate needs at least ${LEAST_DAYS}.`
    : null;
};

const measureRate = (first, last, entries) => {
  const { whole, days, outOf } = monthSpan(first.date, last.date);
  const months = whole + days / outOf;
  const monthsSum = days ? `${whole} + ${days} ÷ ${outOf}` : null;
  const flagged = entries.reduce(
    (sum, { use, oneOff }) =>
      use === "flagged" || use === "last" ? sum + oneOff : sum,
    0,
  );
  const perMonth = roundNearest(
    (last.balance - first.balance - flagged) / months,
  );
  const gained = `${formatPoints(last.balance)} − ${formatPoints(first.balance)}${flagged ? signedTerm(-flagged, formatPoints) : ""}`;
  return {
    rate: Math.max(0, perMonth),
    rows: [
      {
        id: "rateSpan",
        section: SECTION,
        label: "Months between the updates",
        formula: `From ${formatDay(first.date)} to ${formatDay(last.date)}: whole months, plus leftover days as a share of the next month`,
        arithmetic: monthsSum ?? undefined,
        result: formatDecimal(months, 4),
        unit: months === 1 ? "month" : "months",
      },
      {
        id: "derivedRate",
        section: SECTION,
        label: "Rate from your updates",
        formula: "(last balance − first balance − flagged changes) ÷ months",
        arithmetic: `(${gained}) ÷ ${monthsSum ? `(${monthsSum})` : whole}`,
        result: formatPoints(perMonth),
        unit: "points a month",
        note:
          perMonth < 0
            ? "A falling balance counts as a rate of 0."
            : tellMissingAmounts({ entries })?.text,
        updates: entries,
      },
    ],
  };
};

/** The monthly rate that updates in order show, or why it is unknown, with the part each update played. */
export const deriveEarningRate = (ordered, today) => {
  const since = rateStartsOn(today);
  const plain = ordered.filter(
    (update) =>
      update.date >= since && (!update.isRedemption || hasAmount(update)),
  );
  const first = plain[0];
  const last = plain[plain.length - 1];
  const unknownBecause = whyUnknown(first, last, ordered.length > plain.length);

  const firstAt = ordered.indexOf(first);
  const lastAt = ordered.indexOf(last);
  const partPlayed = (update, at) => {
    if (update.date < since) return "old";
    if (!first || at < firstAt || at > lastAt) return "outside";
    if (unknownBecause) return "waiting";
    if (at === firstAt) return "first";
    if (at === lastAt) return "last";
    return update.isRedemption ? "flagged" : "between";
  };
  const entries = ordered
    .map((update, at) => {
      const change = at ? update.balance - ordered[at - 1].balance : 0;
      return {
        update,
        use: partPlayed(update, at),
        oneOff: oneOffPart(update, change),
      };
    })
    .reverse();

  if (!unknownBecause)
    return { ...measureRate(first, last, entries), entries, unknownBecause };
  const row = {
    id: "derivedRate",
    section: SECTION,
    label: "Rate from your updates",
    result: "Unknown",
    note: unknownBecause,
    updates: entries,
  };
  return { rate: null, rows: [row], entries, unknownBecause };
};

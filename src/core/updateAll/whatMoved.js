import { monthsApart } from "../dates/calendar";
import { formatDay } from "../dates/format";
import { SOON_DAYS } from "../currency/burnOrder";
import { SAFE_DATE_LABELS } from "../currency/expiry";
import { countOf } from "../numbers/format";
import { planTrip } from "../plan/planTrip";
import { planTotals, summarisePlan } from "../wording/summary";

const tellShift = (before, after) => {
  const [was, now] = [before, after].map(({ answer }) => answer.earliestMonth);
  if (was && now) {
    const months = monthsApart(was, now);
    if (months === 0) return { text: "Same month", tone: "plain" };
    return {
      text: `${countOf(Math.abs(months), "month")} ${months < 0 ? "sooner" : "later"}`,
      tone: months < 0 ? "good" : "warning",
    };
  }
  if (now) return { text: "Now has a month", tone: "good" };
  return was
    ? { text: "No longer has a month", tone: "warning" }
    : { text: "Still no month", tone: "plain" };
};

const tellFigure = (now, was) => {
  if (was.label !== now.label)
    return `${now.label}: ${now.value}. Before, ${was.label.toLowerCase()}: ${was.value}`;
  return was.value === now.value
    ? `${now.label}: still ${now.value}`
    : `${now.label}: was ${was.value}, now ${now.value}`;
};

/**
 * How a trip's month and cost of waiting moved. `before` and `after` are what
 * `planTrip` takes. Undefined for a trip that has no plan.
 */
export const tellMove = ({ before, after, tripId }) => {
  const plans = [before, after].map((input) => planTrip({ ...input, tripId }));
  if (!plans.every(Boolean)) return undefined;
  const [was, now] = [planTotals(plans[0]), summarisePlan(plans[1])];
  return {
    shift: tellShift(...plans),
    figures: now.totals.map((total, at) => tellFigure(total, was[at])),
    conditions: now.conditions,
  };
};

const tellDeadline = ({ kind, points, date, lastSafeDate, daysLeft }) => {
  const what = countOf(points, "point");
  return daysLeft < 0
    ? `${what} expired on ${formatDay(date)}. Say whether they are gone.`
    : `${what} will expire on ${formatDay(date)}. ${SAFE_DATE_LABELS[kind]}: ${formatDay(lastSafeDate)}.`;
};

/** The holdings with points that expire soon or have expired, each as `{ currency, badge, text }`. */
export const expiriesToActOn = (holdings) =>
  holdings.flatMap(({ currency, deadlines: { rule, batches, passed } }) => {
    const due = [rule, passed[0], batches[0]]
      .filter((deadline) => deadline?.daysLeft < SOON_DAYS)
      .sort((a, b) => a.daysLeft - b.daysLeft);
    return due.length
      ? [
          {
            currency,
            badge: due[0].badge,
            text: due.map(tellDeadline).join(" "),
          },
        ]
      : [];
  });

import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import { countOf, formatPoints, formatUsd } from "../numbers/format";
import { worthInDollars } from "../numbers/rounding";
import { monthAt } from "../plan/timeline";

export const NOT_REACHABLE = `Not reachable within ${HORIZON_MONTHS} months`;

export const monthName = ({ today }, t) => formatMonth(monthAt(today, t));

export const sentences = (...parts) => parts.filter(Boolean).join(" ");

/** "A", "A and B", "A, B and C". */
export const listed = (items) =>
  items.length < 2
    ? items.join("")
    : `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;

/** The trips' names, or only their number when they are many. */
export const tripNames = (trips) =>
  trips.length > 3
    ? `${trips.length} trips`
    : listed(trips.map(({ name }) => name));

/** An outcome's month, or why it has none. */
export const earliestText = (outcome) =>
  ({
    reachable: outcome.booking && monthName(outcome, outcome.booking.t),
    unreachable: NOT_REACHABLE,
    needs_rate: "Needs an earning rate",
    waits_on_trip: `Waits on ${outcome.schedule.blockedBy}`,
  })[outcome.reach];

/** "40,000 points", naming the programme when it is not the trip's own. */
export const pointsOf = ({ trip }, account, points) =>
  account.id === trip.currencyId
    ? countOf(points, "point")
    : `${formatPoints(points)} ${account.name} points`;

/** The points of an entry as it was planned, whether or not the balance covered it. */
export const plannedSize = ({ points, short = 0 }) => Math.abs(points) + short;

export const worthText = ({ dollarSign }, points, cents) =>
  formatUsd(worthInDollars(points, cents), dollarSign);

export const effectText = ({ dollarSign }, cost) =>
  `${cost < 0 ? "gains" : "costs"} ${formatUsd(Math.abs(cost), dollarSign)}`;

/** The points that a batch or a lapse takes, with their value. */
export const atStake = (plan, { account, points }) =>
  `${pointsOf(plan, account, -points)} (${worthText(plan, -points, account.cppCents)})`;

export const keptCondition = (hasExpired) =>
  hasExpired ? "the expired points are restored" : "the points are kept alive";

const ENTRY_NAMES = {
  arrive: (label) => label ?? "Points arrive",
  spend: (label) => label ?? "Planned spend",
  expire: (label) => (label ? `${label} expires` : "A batch expires"),
  lapse: () => "Points lapse",
  book: (label) => `${label} is booked`,
  send: (label) => `Sent for ${label}`,
  receive: (label) => `Received for ${label}`,
};

export const entryName = ({ kind, label }) => ENTRY_NAMES[kind](label);

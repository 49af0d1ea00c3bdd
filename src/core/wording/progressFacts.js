import { formatDay, formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import { countOf, formatCentsBeside, formatPoints } from "../numbers/format";
import { rateForAYear } from "../plan/horizons";
import { closingJump, jumpsOf } from "../plan/jumps";
import { lapseEffect } from "../plan/lapseEffect";
import {
  effectText,
  keptCondition,
  listed,
  monthName,
  plannedSize,
  tripNames,
} from "./phrases";

export const sourceNames = (sources) =>
  listed(sources.map(({ account }) => account.name));

const enoughText = (plan) => {
  const { booking, schedule } = plan;
  const price = `the ${formatPoints(booking.price)}-point price`;
  const after = schedule.booked.length
    ? `, after ${tripNames(schedule.booked)}`
    : "";
  return booking.transfers.length
    ? `With a transfer from ${sourceNames(booking.transfers)}, you have enough for ${price} today${after}.`
    : `You hold enough for ${price} today${after}.`;
};

const shortText = (plan) => {
  const { months, rate, booking, sources, schedule } = plan;
  const earlier = schedule.booked[schedule.booked.length - 1];
  if (earlier)
    return `${earlier.name} takes ${countOf(earlier.price, "point")} in ${monthName(plan, earlier.t)}, and this trip counts from then.`;

  const jumps = jumpsOf(plan).filter(({ t }) => t > 0 && t <= booking?.t);
  const total = (kind, tell) => {
    const ofKind = jumps.filter((jump) => jump.kind === kind);
    const points = ofKind.reduce((sum, jump) => sum + plannedSize(jump), 0);
    const { month, date } = ofKind[ofKind.length - 1] ?? {};
    return (
      points &&
      tell(formatPoints(points), date ? formatDay(date) : formatMonth(month))
    );
  };
  const earned = sources.reduce(
    (sum, { account }) => sum + (account.rate ?? 0),
    rate ?? 0,
  );
  const parts = [
    `are ${countOf(-months[0].gap, "point")} short today`,
    rate !== null &&
      `earn ${formatPoints(earned)} a month${earned === rate ? "" : " across your programmes"}`,
    total("arrive", (points, when) => `expect ${points} more by ${when}`),
    total("spend", (points, when) => `plan to use ${points} by ${when}`),
    total("expire", (points, when) => `have ${points} expiring by ${when}`),
  ];
  const counted = [
    lapseEffect(plan).hasExpired && "the expired points",
    sources.length && "transfers",
  ].filter(Boolean);
  return `${counted.length ? `Counting ${listed(counted)}, you` : "You"} ${listed(parts.filter(Boolean))}.`;
};

/** Where the user stands today. */
export const todayFact = (plan) => {
  const { booking, schedule } = plan;
  const fact = { id: "today", rowId: "todayGap" };
  if (schedule.blockedBy)
    return {
      ...fact,
      rowId: "earliestMonth",
      text: `${schedule.blockedBy} is booked first, and has no booking month, so neither has this trip.`,
    };
  return {
    ...fact,
    text: booking?.t === 0 ? enoughText(plan) : shortText(plan),
  };
};

export const cashFact = (plan) => {
  const { redemptionCents, pointCents } = plan.cash;
  const cost = plan.booking?.transfers.length
    ? "it costs you with transfers"
    : "you value it at";
  const condition = lapseEffect(plan).lapses.length
    ? ", as long as the points do not lapse"
    : "";
  return {
    id: "cash",
    rowId: "verdict",
    text: `A point buys ${formatCentsBeside(redemptionCents, pointCents)} here, less than the ${formatCentsBeside(pointCents, redemptionCents)} ${cost}${condition}.`,
  };
};

export const yearRateFact = (plan) => {
  const needed = rateForAYear(plan);
  return (
    needed && {
      id: "yearRate",
      rowId: "rateForAYear",
      text: `Earning ${formatPoints(needed.rate)} a month ${plan.sources.length ? `in ${plan.account.name} ` : ""}would book it within a year${ifAlive(plan, needed.t)}.`,
    }
  );
};

const ifAlive = (plan, t) => {
  const { lapses, hasExpired } = lapseEffect(plan);
  if (!lapses.some((lapse) => lapse.t <= t)) return "";
  return `, if ${keptCondition(hasExpired)}`;
};

const OUTSIDE = {
  past: () => "It has passed, so there is no shortfall to show.",
  far: () =>
    `It is over ${HORIZON_MONTHS} months away, so there is no shortfall to show.`,
  early: ({ schedule }) =>
    schedule.blockedBy
      ? "There is no shortfall to show until the earlier trip has a month."
      : "It comes before the trip that is booked first.",
};

/** The last day of the window that ends in month t, when a change closes it. */
const lastDayOf = (plan, t) =>
  plan.rate !== null && plan.months[t + 1]?.isBookable === false
    ? closingJump(jumpsOf(plan), plan.months[t])?.lastDay
    : undefined;

const targetText = (plan) => {
  const { target, windows, booking } = plan;
  const { t, outside, shortfall, needed, waitingCostUsd } = target;
  if (outside) return OUTSIDE[outside](plan);
  const condition = lapseEffect(plan).movesTarget ? ifAlive(plan, t) : "";
  const waiting =
    t && booking?.t
      ? ` Waiting until then ${effectText(plan, waitingCostUsd)}.`
      : "";
  const isInTarget = (day) => day?.startsWith(plan.trip.targetMonth);
  if (shortfall === 0) {
    const day = lastDayOf(plan, t);
    return `You would hold enough points then${isInTarget(day) ? `, but only until ${formatDay(day)}` : ""}${condition}.${waiting}`;
  }

  const earlier = plan.rate !== null && windows.find(({ to }) => to < t);
  if (earlier) {
    const day = lastDayOf(plan, earlier.to);
    return `You meet it by booking by ${day ? formatDay(day) : monthName(plan, earlier.to)}. ${isInTarget(day) ? "Later that month" : "In the month itself"} you would be ${countOf(shortfall, "point")} short${condition}.`;
  }
  const closing = needed
    ? `Earning ${formatPoints(needed.rate)} a month would reach it${condition || ifAlive(plan, t)}.`
    : "No month is left to earn them in.";
  return shortfall === null
    ? closing
    : `You would be ${countOf(shortfall, "point")} short. ${closing}`;
};

export const targetFact = (plan) =>
  plan.target && {
    id: "target",
    rowId: "target",
    title: `Target month: book by ${formatMonth(plan.trip.targetMonth)}`,
    text: targetText(plan),
  };

export const idleSourceFacts = ({ sources }) =>
  sources
    .filter(({ account }) => account.rate === null)
    .map(({ account }) => ({
      id: `idle-${account.id}`,
      currencyId: account.id,
      text: `${account.name} has no earning rate yet, so it is counted as earning nothing.`,
    }));

export const unansweredFact = ({ origins, account, booking }) => {
  if (
    !origins?.oddChange ||
    origins.fields.earningRate.source !== "derived" ||
    booking?.t === 0
  )
    return null;
  const { points, update } = origins.oddChange;
  return {
    id: "unanswered",
    currencyId: account.id,
    isWarning: true,
    text: `This answer may be wrong until you say why your balance ${points < 0 ? "fell" : "rose"} by ${formatPoints(Math.abs(points))} on ${formatDay(update.date)}.`,
    short: "A question about its balance is still open.",
  };
};

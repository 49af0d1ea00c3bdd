import { formatDay } from "../dates/format";
import { countOf, formatPoints } from "../numbers/format";
import {
  closingOf,
  jumpsOf,
  largestAndFirst,
  risesToBeat,
} from "../plan/jumps";
import { monthName, plannedSize, pointsOf, worthText } from "./phrases";

const closingReason = (plan, jump) => {
  const points = () => pointsOf(plan, jump.account, plannedSize(jump));
  return (
    {
      price: () => `the price rises to ${formatPoints(jump.awardPoints)}`,
      bonusEnd: () => `the transfer bonus from ${jump.account.name} ends`,
      expire: () => `a batch of ${points()} expires`,
      spend: () => `your planned spend of ${points()} leaves too few`,
    }[jump.kind]?.() ?? `${jump.label} takes ${points()}`
  );
};

const spanText = (plan, day) => {
  const from = plan.booking.t && monthName(plan, plan.booking.t);
  // A deadline is a fact; for points worth holding, or a trip cheaper in cash, it is no instruction.
  if (plan.worthHolding || plan.cash.cashIsCheaper)
    return `Bookable ${from ? `from ${from} ` : ""}until ${day}`;
  if (!from) return `Book by ${day}`;
  return day.endsWith(from)
    ? `Book in ${from}, by ${day}`
    : `Book from ${from}, and by ${day}`;
};

const closingFact = (plan, closing, rise) => {
  const { t, jump } = closing;
  const fact = { id: "closing", rowId: "lastBookable", isWarning: true };
  if (!jump) {
    const span = `Bookable from ${plan.booking.t ? monthName(plan, plan.booking.t) : "now"} to ${monthName(plan, t)}`;
    return {
      ...fact,
      text: `${span}; after that the price outruns your points.`,
      short: `${span}.`,
    };
  }
  const day = formatDay(jump.lastDay);
  const isTheRise = jump === rise;
  return {
    ...fact,
    text: `${spanText(plan, day)}${isTheRise ? "" : `, before ${closingReason(plan, jump)}`}.`,
    short: `Bookable until ${day}.`,
    deadline: jump.lastDay,
    isTheRise,
  };
};

const riseFact = (plan, rise, closing) => {
  const price = formatPoints(rise.awardPoints);
  const saving = `${countOf(rise.size, "point")} (${worthText(plan, rise.size, plan.trip.cppCents)})`;
  const day = formatDay(rise.lastDay);
  return {
    id: `rise${rise.date}`,
    rowId: `rise${rise.date}Points`,
    text: closing?.isTheRise
      ? `The price rises to ${price} the next day, so that saves ${saving}.`
      : `Booking by ${day}, before the price rises to ${price}, saves ${saving}.`,
    short: closing?.isTheRise ? undefined : `The price rises after ${day}.`,
    deadline: rise.lastDay,
  };
};

/** An announced rise that comes before the points do. */
const missedRiseFact = (plan) => {
  const { booking, months, rate, reach } = plan;
  const [rise] = largestAndFirst(
    jumpsOf(plan).filter(
      ({ kind, size, t }) => kind === "price" && size > 0 && !(t > booking?.t),
    ),
  );
  if (!rise || rate === null || reach === "waits_on_trip") return null;
  const short = -months[rise.t - 1].gap;
  return {
    id: "missedRise",
    month: rise.t - 1,
    text: `The price rises to ${formatPoints(rise.awardPoints)} on ${formatDay(rise.date)}${short > 0 ? `, when you are still ${countOf(short, "point")} short of the old one` : ""}.`,
  };
};

const reopeningFact = (plan) => {
  const next = plan.windows[1];
  return (
    next && {
      id: "reopening",
      month: next.from,
      text: `If you miss that window, the next opens in ${monthName(plan, next.from)}.`,
      short: `Bookable again from ${monthName(plan, next.from)}.`,
    }
  );
};

/**
 * Facts about the bookable window: its `deadlines`, the `overtaking` of a window that
 * inflation alone closes, a `missedRise`, `otherRises` and a `reopening`.
 */
export const windowFacts = (plan) => {
  const rises = risesToBeat(plan);
  const closed = closingOf(plan);
  const rise = rises.includes(closed?.jump)
    ? closed.jump
    : largestAndFirst(rises)[0];
  const closing = closed && closingFact(plan, closed, rise);
  // When a lapse closes the window sooner, or earning is unknown, these would mislead.
  const isSettled =
    !plan.assumesNoEarning && !plan.answer.lastBookableMonthIfLapsed;
  return {
    deadlines: [closed?.jump && closing, rise && riseFact(plan, rise, closing)],
    otherRises: rises
      .filter((other) => other !== rise)
      .map((other) => riseFact(plan, other)),
    overtaking: isSettled && !closed?.jump && closing,
    missedRise: missedRiseFact(plan),
    reopening: isSettled && reopeningFact(plan),
  };
};

import { keepsItsValue } from "../currency/describeCurrency";
import { monthsApart } from "../dates/calendar";
import { HORIZON_MONTHS } from "../limits";
import { addDollars } from "../numbers/rounding";
import { backdropOf } from "./backdrop";
import { fundBooking } from "./funding";
import { neededRate } from "./neededRate";
import { compareWithCash } from "./pointsAgainstCash";
import { project } from "./projection";
import { costOfWaiting } from "./waitingCost";

/** Each unbroken run of bookable months, as `{ from, to }`. */
const windowsOf = (months) => {
  const windows = [];
  for (const { t, isBookable } of months) {
    if (!isBookable) continue;
    if (months[t - 1]?.isBookable) windows[windows.length - 1].to = t;
    else windows.push({ from: t, to: t });
  }
  return windows;
};

const bookingIn = (run, t) => {
  const transfers = fundBooking(run.sources, run.months[t]);
  return Object.assign(costOfWaiting(run, t), run.months[t], {
    transfers,
    feesUsd: transfers.reduce((sum, { feeUsd }) => addDollars(sum, feeUsd), 0),
  });
};

const reachOf = ({ rate, schedule }, booking) => {
  if (booking) return "reachable";
  if (schedule.blockedBy) return "waits_on_trip";
  return rate === null ? "needs_rate" : "unreachable";
};

/** The month to book by. `outside` says why it has no figures: "past", "far" or "early". */
const targetOf = (run) => {
  const { today, trip, months, rate, firstMonth } = run;
  if (!trip.targetMonth) return null;
  const t = monthsApart(today, trip.targetMonth);
  if (t < 0) return { t, outside: "past" };
  if (t > HORIZON_MONTHS) return { t, outside: "far" };
  if (t < firstMonth) return { t, outside: "early" };
  const short = Math.max(0, -months[t].gap);
  return {
    ...costOfWaiting(run, t),
    shortfall: rate === null && short && t ? null : short,
    needed: short ? neededRate(run, t, t) : null,
  };
};

export const priceNeverRises = ({ trip, months }) =>
  trip.awardInflationPct <= 0 &&
  months.every(({ price }) => price <= months[0].price);

const recommend = ({ cash, worthHolding, booking, reach }) => {
  if (cash.cashIsCheaper) return "pay_cash";
  if (worthHolding) return "hold";
  if (booking?.t === 0) return "book_points";
  return reach === "needs_rate" ? null : "wait";
};

/**
 * An outcome: a scenario's projection and all that follows from it, in numbers only.
 *
 * `booking` is the earliest bookable month with its costs and `transfers`, or null. `lastBookable`
 * is the month t that ends its window, or null. `toReach` is the rate that an unreachable trip needs.
 */
export const outcomeOf = (scenario) => {
  const { today, trip } = scenario;
  const { schedule, sources } = backdropOf(scenario);
  const run = Object.assign(project(trip, scenario, schedule, sources), {
    today,
    trip,
    schedule,
  });
  const windows = windowsOf(run.months);
  const [first] = windows;
  const booking = first ? bookingIn(run, first.from) : null;
  const reach = reachOf(run, booking);
  const cash = compareWithCash(trip, run.steps, booking);
  const worthHolding = keepsItsValue(trip) || priceNeverRises(run);
  return Object.assign(run, {
    windows,
    booking,
    reach,
    lastBookable:
      run.rate !== null && first?.to < HORIZON_MONTHS ? first.to : null,
    toReach: reach === "unreachable" ? neededRate(run) : null,
    target: targetOf(run),
    cash,
    worthHolding,
    recommendation: recommend({ cash, worthHolding, booking, reach }),
  });
};

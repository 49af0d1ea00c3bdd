import { byDate } from "../dates/calendar";
import { explainPlan } from "./explain/explainPlan";
import { closingOf } from "./jumps";
import { outcomeOf } from "./outcome";
import { lapsesIn } from "./projection";
import { monthAt } from "./timeline";

const lapsedOutcome = (scenario) => {
  if (
    !scenario.accounts.some(
      (account) => account.expiryDate || account.inactivityMonths,
    )
  )
    return null;
  const outcome = outcomeOf({ ...scenario, lapses: true });
  const lapses = [...lapsesIn(outcome), ...outcome.schedule.lapses].sort(
    byDate,
  );
  return lapses.length ? Object.assign(outcome, { lapses }) : null;
};

const answerOf = (outcome, lapsed) => {
  const { booking, lastBookable, cash, target, today } = outcome;
  const monthOrNull = (t = null) => (t === null ? null : monthAt(today, t));
  const lapsesFirst = lapsed !== null && lapsed.booking?.t !== booking?.t;
  const closesSooner =
    lapsed !== null && !lapsesFirst && lapsed.lastBookable !== lastBookable;
  return {
    reach: outcome.reach,
    earningRate: outcome.rate,
    earliestMonth: monthOrNull(booking?.t),
    monthsToWait: booking?.t ?? null,
    awardPointsThen: booking?.price ?? null,
    inflationCostUsd: booking?.inflationCostUsd ?? null,
    devaluationCostUsd: booking?.devaluationCostUsd ?? null,
    waitingCostUsd: booking?.waitingCostUsd ?? null,
    redemptionCents: cash.redemptionCents,
    breakEvenCashUsd: cash.breakEvenCashUsd,
    worthHolding: outcome.worthHolding,
    recommendation: outcome.recommendation,
    lastBookableMonth: monthOrNull(lastBookable),
    lapsesFirst,
    earliestMonthIfLapsed: lapsesFirst ? monthOrNull(lapsed.booking?.t) : null,
    lastBookableMonthIfLapsed: closesSooner
      ? monthOrNull(lapsed.lastBookable)
      : null,
    rateToReach: outcome.toReach?.rate ?? null,
    targetShortfall: target?.shortfall ?? null,
    rateForTarget: target?.needed?.rate ?? null,
    targetCostUsd: target?.waitingCostUsd ?? null,
    transfers: (booking?.transfers ?? []).map(({ link, sent, received }) => ({
      linkId: link.id,
      sent,
      received,
    })),
    transferFeesUsd: booking?.feesUsd ?? 0,
  };
};

const rerunEarningNothing = (scenario, dollarSign) => {
  const idle = solvePlan(
    { ...scenario, trip: { ...scenario.trip, rateOverride: 0 } },
    { dollarSign },
  );
  const hasDeadline = [idle, idle.lapsed].some(
    (outcome) => outcome && closingOf(outcome)?.jump,
  );
  return hasDeadline ? Object.assign(idle, { assumesNoEarning: true }) : null;
};

// One getter for every plan: a closure each would give each plan a hidden class of its own.
const WORKINGS = {
  enumerable: true,
  get() {
    return (this.explained ??= explainPlan(this));
  },
};

/**
 * A plan: the outcome of a scenario with its expiry rules kept alive, and its `answer`.
 *
 * `lapsed` is the outcome if they lapse, with its `lapses`, or null when no rule takes a point.
 * With no rate only one month is tried, which would hide an expiry or a rise just after it:
 * `earningNothing` is then the plan at a rate of 0.
 * `workings` are made when first read. `origins` says where a stored trip's assumptions come from.
 * The result, the chart, the workings, what-ifs and saved verdicts all read this one value.
 */
export const solvePlan = (scenario, { dollarSign = "$", origins } = {}) => {
  const outcome = outcomeOf(scenario);
  const lapsed = lapsedOutcome(scenario);
  const plan = Object.assign(outcome, {
    answer: answerOf(outcome, lapsed),
    currencyId: scenario.trip.currencyId,
    scenario,
    lapsed,
    earningNothing:
      outcome.rate === null && outcome.booking
        ? rerunEarningNothing(scenario, dollarSign)
        : null,
    origins,
    dollarSign,
    explained: null,
  });
  return Object.defineProperty(plan, "workings", WORKINGS);
};

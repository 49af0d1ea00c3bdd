import { dayOf, monthOf } from "../dates/calendar";
import { readSnapshot, takeSnapshot } from "../plan/snapshot";
import { oncePer } from "../records/lookup";

/** Paying cash, and holding points that could book already, name no month to act in. */
const leavesMonthOpen = (recommendation, bookableMonth, day) =>
  recommendation === "pay_cash" ||
  (recommendation === "hold" && bookableMonth === monthOf(day));

export const verdictFromPlan = (plan, { id, tripId, createdAt }) => {
  const { answer } = plan;
  const { recommendation, earliestMonth } = answer;
  return {
    id,
    tripId,
    createdAt,
    predictedMonth: leavesMonthOpen(recommendation, earliestMonth, plan.today)
      ? null
      : earliestMonth,
    predictedAwardPoints: answer.awardPointsThen,
    inflationCostUsd: answer.inflationCostUsd,
    devaluationCostUsd: answer.devaluationCostUsd,
    recommendation,
    inputsSnapshot: takeSnapshot(plan),
    status: "pending",
  };
};

// A stored snapshot never changes, and checking one costs more than grading it.
const readOnce = oncePer(readSnapshot);

export const snapshotOf = ({ inputsSnapshot }) => readOnce(inputsSnapshot);

export const verdictDay = (verdict) =>
  snapshotOf(verdict)?.today ?? dayOf(new Date(verdict.createdAt));

/** The month in which points could book, whether or not the verdict said to. Null when there was none. */
export const bookableMonth = (verdict) =>
  verdict.predictedMonth ??
  (verdict.recommendation === "wait"
    ? null
    : (snapshotOf(verdict)?.replan().answer.earliestMonth ?? null));

/** Older verdicts of these kinds were saved with a month, which does not count either. */
export const takesCashTestAlone = (verdict) =>
  leavesMonthOpen(
    verdict.recommendation,
    bookableMonth(verdict),
    verdictDay(verdict),
  );

/** The month that the verdict said to act in, or null. */
export const monthToActIn = (verdict) =>
  verdict.predictedMonth && !takesCashTestAlone(verdict)
    ? verdict.predictedMonth
    : null;

/** Whether the user has yet to say what happened. An automatic grade gives way when they do. */
export const isOpen = ({ status, gradedAutomatically }) =>
  status === "pending" || Boolean(gradedAutomatically);

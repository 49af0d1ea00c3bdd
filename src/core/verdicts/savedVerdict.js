import { dayOf } from "../dates/calendar";
import { readSnapshot, takeSnapshot } from "../plan/snapshot";

export const verdictFromPlan = (plan, { id, tripId, createdAt }) => ({
  id,
  tripId,
  createdAt,
  predictedMonth: plan.answer.earliestMonth,
  predictedAwardPoints: plan.answer.awardPointsThen,
  inflationCostUsd: plan.answer.inflationCostUsd,
  devaluationCostUsd: plan.answer.devaluationCostUsd,
  recommendation: plan.answer.recommendation,
  inputsSnapshot: takeSnapshot(plan),
  status: "pending",
});

export const snapshotOf = (verdict) => readSnapshot(verdict.inputsSnapshot);

export const verdictDay = (verdict) =>
  snapshotOf(verdict)?.today ?? dayOf(new Date(verdict.createdAt));

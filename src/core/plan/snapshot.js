import * as v from "valibot";
import { dayOf } from "../dates/calendar";
import { snapshotSchema } from "../records/schemas";

export const verdictFromPlan = (
  { answer, inputs },
  { id, tripId, createdAt },
) => ({
  id,
  tripId,
  createdAt,
  predictedMonth: answer.earliestMonth,
  predictedAwardPoints: answer.awardPointsThen,
  inflationCostUsd: answer.inflationCostUsd,
  devaluationCostUsd: answer.devaluationCostUsd,
  recommendation: answer.recommendation,
  inputsSnapshot: Object.fromEntries(
    Object.entries(inputs).filter(([, value]) => value !== undefined),
  ),
  status: "pending",
});

/** The inputs that a verdict was worked out from, or null when an imported one lacks some. */
export const snapshotOf = ({ inputsSnapshot }) => {
  const { success, output } = v.safeParse(snapshotSchema, inputsSnapshot);
  return success ? output : null;
};

export const verdictDay = (verdict) =>
  snapshotOf(verdict)?.today ?? dayOf(new Date(verdict.createdAt));

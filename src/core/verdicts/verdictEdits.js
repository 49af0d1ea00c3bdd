import { groupByCurrency } from "../records/lookup";
import { refusal } from "../refusal";
import { withAutomaticGrade, withOutcome } from "./grading";
import { verdictFromPlan } from "./savedVerdict";
import { amend, mustFind } from "../records/lists";

export const addVerdict = (data, { plan, tripId }, { newId, now }) => {
  if (plan.answer.reach === "needs_rate")
    throw refusal("A verdict needs an earning rate first.");
  return {
    verdicts: [
      ...data.verdicts,
      verdictFromPlan(plan, { id: newId(), tripId, createdAt: now }),
    ],
  };
};

export const putOutcome = (data, { id, ...outcome }, { now }) => ({
  verdicts: amend(
    data.verdicts,
    id,
    "verdict",
    withOutcome(mustFind(data.verdicts, id, "verdict"), outcome, now),
  ),
});

export const regradeVerdicts = (data, _, { today, now }) => {
  const updatesByCurrency = groupByCurrency(data.balanceUpdates);
  const verdicts = data.verdicts.map((verdict) =>
    withAutomaticGrade(verdict, { updatesByCurrency, today, now }),
  );
  return verdicts.some((verdict, at) => verdict !== data.verdicts[at])
    ? { verdicts }
    : {};
};

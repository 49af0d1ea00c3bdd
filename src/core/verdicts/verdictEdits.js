import { takeSnapshot } from "../plan/snapshot";
import { mustFind, without } from "../records/lists";
import { refusal } from "../refusal";
import { outcomeMonthProblem, withOutcome, withoutGrade } from "./grading";
import { isOpen, verdictFromPlan } from "./savedVerdict";

const NO_VERDICT = {
  needs_rate: "A verdict needs an earning rate first.",
  waits_on_trip: "There is no verdict until the earlier trip can be booked.",
};

export const canSaveVerdict = (plan) => !NO_VERDICT[plan.answer.reach];

/** Whether this plan is in the log already. A snapshot holds its day, so only today's can match. */
export const isVerdictSaved = (verdicts, { plan, tripId }) => {
  const snapshot = JSON.stringify(takeSnapshot(plan));
  return verdicts.some(
    (verdict) =>
      verdict.tripId === tripId &&
      JSON.stringify(verdict.inputsSnapshot) === snapshot,
  );
};

export const addVerdict = ({ verdicts }, { plan, tripId }, { newId, now }) => {
  if (!canSaveVerdict(plan)) throw refusal(NO_VERDICT[plan.answer.reach]);
  if (isVerdictSaved(verdicts, { plan, tripId })) return { verdicts };
  return {
    verdicts: [
      ...verdicts,
      verdictFromPlan(plan, { id: newId(), tripId, createdAt: now }),
    ],
  };
};

export const dropVerdict = ({ verdicts }, { id }) => {
  if (mustFind(verdicts, id, "verdict").status !== "pending")
    throw refusal("This verdict has been graded, so it stays in the log.");
  return { verdicts: without(verdicts, (verdict) => verdict.id === id) };
};

/** The list with one outcome recorded on each of the `chosen` verdicts. */
export const recordOn = (verdicts, chosen, outcome, now) => {
  const problem = outcomeMonthProblem(chosen, outcome.actualMonth);
  if (problem) throw refusal(problem);
  const isChosen = new Set(chosen);
  return verdicts.map((verdict) =>
    isChosen.has(verdict) ? withOutcome(verdict, outcome, now) : verdict,
  );
};

export const putOutcome = ({ verdicts }, { id, ...outcome }, { now }) => ({
  verdicts: recordOn(
    verdicts,
    [mustFind(verdicts, id, "verdict")],
    outcome,
    now,
  ),
});

export const dropOutcome = ({ verdicts }, { id }) => {
  const old = mustFind(verdicts, id, "verdict");
  return {
    verdicts: isOpen(old)
      ? verdicts
      : verdicts.map((verdict) =>
          verdict === old ? withoutGrade(old) : verdict,
        ),
  };
};

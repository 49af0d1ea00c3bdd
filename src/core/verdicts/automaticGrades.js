import { evidenceIn, isOverdue } from "./evidence";
import { withoutGrade } from "./grading";
import { snapshotOf } from "./savedVerdict";

const isGradeOf = (verdict, { status, actualMonth }) =>
  status === verdict.status &&
  actualMonth === (verdict.actualMonth ?? undefined);

const withGrade = (verdict, { status, actualMonth }, gradedAt) =>
  status === "pending"
    ? withoutGrade(verdict)
    : { ...verdict, status, actualMonth, gradedAt, gradedAutomatically: true };

const changedVerdicts = (old, change) => {
  const verdicts = old.map(change);
  return verdicts.some((verdict, at) => verdict !== old[at])
    ? { verdicts }
    : {};
};

/** Grades the pending verdicts that the updates can. A grade once given is not touched here. */
export const gradePending = (data, _, { today, now }) => {
  const weigh = evidenceIn(data.balanceUpdates, today);
  return changedVerdicts(data.verdicts, (verdict) => {
    if (verdict.status !== "pending" || !isOverdue(verdict, today))
      return verdict;
    const grade = weigh(verdict);
    return grade.status === "pending"
      ? verdict
      : withGrade(verdict, grade, now);
  });
};

const currenciesCorrected = (before, after) => {
  const kept = new Set(after);
  return new Set(
    before
      .filter((update) => !kept.has(update))
      .map(({ currencyId }) => currencyId),
  );
};

/** Wraps an edit that may correct or delete an update, so that automatic grades follow in the same batch. */
export const withRegrading = (edit) => (data, input, context) => {
  const changes = edit(data, input, context);
  if (!changes.balanceUpdates) return changes;
  const corrected = currenciesCorrected(
    data.balanceUpdates,
    changes.balanceUpdates,
  );
  const weighBefore = evidenceIn(data.balanceUpdates, context.today);
  const weighAfter = evidenceIn(changes.balanceUpdates, context.today);
  const regrade = (verdict) => {
    const follows =
      verdict.gradedAutomatically &&
      verdict.predictedMonth &&
      corrected.has(snapshotOf(verdict)?.currencyId);
    if (!follows) return verdict;
    // A grade that the updates did not bear out before the edit rests on ones that were lost.
    if (weighBefore(verdict).status !== verdict.status) return verdict;
    const grade = weighAfter(verdict);
    return isGradeOf(verdict, grade)
      ? verdict
      : withGrade(verdict, grade, context.now);
  };
  return {
    ...changes,
    ...changedVerdicts(changes.verdicts ?? data.verdicts, regrade),
  };
};

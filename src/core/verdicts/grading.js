import { inOrder } from "../currency/balances";
import { monthOf, monthsApart } from "../dates/calendar";
import { HORIZON_MONTHS } from "../limits";
import { snapshotOf, verdictDay } from "./savedVerdict";

const MONTHS_OF_GRACE = 1;

const monthTest = (verdict, { actualMonth, paidCash }) => {
  if (verdict.predictedMonth) {
    return (
      Math.abs(monthsApart(verdict.predictedMonth, actualMonth)) <=
      MONTHS_OF_GRACE
    );
  }
  return paidCash
    ? null
    : monthsApart(verdictDay(verdict), actualMonth) > HORIZON_MONTHS;
};

/** Whether a recorded outcome passes each test. `month` is null where that test does not apply. */
export const testOutcome = (verdict, outcome) => ({
  month: monthTest(verdict, outcome),
  cash: outcome.paidCash === (verdict.recommendation === "pay_cash"),
});

export const withOutcome = (
  verdict,
  { actualMonth, actualAwardPoints, paidCash },
  gradedAt,
) => {
  const { month, cash } = testOutcome(verdict, { actualMonth, paidCash });
  return {
    ...verdict,
    status: cash && month !== false ? "right" : "wrong",
    actualMonth,
    actualAwardPoints,
    paidCash,
    gradedAt,
    gradedAutomatically: undefined,
  };
};

// An imported update may not say when it was entered; then only a later date proves it.
const cameAfter = ({ date, enteredAt }, verdict, day) =>
  enteredAt
    ? date >= day && Date.parse(enteredAt) > Date.parse(verdict.createdAt)
    : date > day;

const PENDING = { status: "pending" };

/** What later updates prove about a verdict. Without proof it stays pending. */
const gradeFromUpdates = (verdict, inputs, updates) => {
  let proven = PENDING;
  for (const update of inOrder(
    updates.filter((each) => cameAfter(each, verdict, inputs.today)),
  )) {
    if (update.isRedemption) break;
    const late = monthsApart(verdict.predictedMonth, update.date);
    if (update.balance >= inputs.priceIn(update.date)) {
      if (late > MONTHS_OF_GRACE && proven === PENDING) break;
      return {
        status: Math.abs(late) <= MONTHS_OF_GRACE ? "right" : "wrong",
        actualMonth: monthOf(update.date),
      };
    }
    if (late > MONTHS_OF_GRACE) proven = { status: "wrong" };
  }
  return proven;
};

const isOpenToGrading = (verdict, today) =>
  (verdict.status === "pending" || verdict.gradedAutomatically) &&
  verdict.recommendation !== "pay_cash" &&
  verdict.predictedMonth !== null &&
  verdict.predictedMonth < monthOf(today);

/**
 * The verdict with its automatic grade up to date, or the same object when nothing changes.
 * A grade follows a corrected update, and stays once its currency's updates are deleted.
 */
export const withAutomaticGrade = (
  verdict,
  { updatesByCurrency, today, now },
) => {
  const inputs = isOpenToGrading(verdict, today) && snapshotOf(verdict);
  const updates = inputs && updatesByCurrency.get(inputs.currencyId);
  if (!updates) return verdict;
  const { status, actualMonth } = gradeFromUpdates(verdict, inputs, updates);
  if (
    status === verdict.status &&
    actualMonth === (verdict.actualMonth ?? undefined)
  )
    return verdict;
  const isGraded = status !== "pending";
  return {
    ...verdict,
    status,
    actualMonth,
    gradedAt: isGraded ? now : undefined,
    gradedAutomatically: isGraded || undefined,
  };
};

import { monthOf, monthsApart } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import {
  isOpen,
  monthToActIn,
  takesCashTestAlone,
  verdictDay,
} from "./savedVerdict";

export const MONTHS_OF_GRACE = 1;

/** Whether a recorded outcome passes each test. `month` is null where that test does not apply. */
export const testOutcome = (verdict, { actualMonth, paidCash }) => {
  const { recommendation, predictedMonth } = verdict;
  if (recommendation === "pay_cash") return { month: null, cash: paidCash };
  // Paying cash leaves the points held, which is all that these verdicts ask.
  const allowsCash = recommendation === "hold" || !predictedMonth;
  if ((paidCash && allowsCash) || takesCashTestAlone(verdict))
    return { month: null, cash: true };
  return {
    month: predictedMonth
      ? Math.abs(monthsApart(predictedMonth, actualMonth)) <= MONTHS_OF_GRACE
      : monthsApart(verdictDay(verdict), actualMonth) > HORIZON_MONTHS,
    cash: !paidCash,
  };
};

const statusAfter = (verdict, outcome) => {
  const { month, cash } = testOutcome(verdict, outcome);
  return cash && month !== false ? "right" : "wrong";
};

const GRADE_FIELDS = [
  "actualMonth",
  "actualAwardPoints",
  "paidCash",
  "gradedAt",
  "gradedAutomatically",
];

export const withoutGrade = (verdict) => {
  const pending = { ...verdict, status: "pending" };
  for (const name of GRADE_FIELDS) delete pending[name];
  return pending;
};

export const withOutcome = (
  verdict,
  { actualMonth, actualAwardPoints, paidCash },
  gradedAt,
) => ({
  ...withoutGrade(verdict),
  status: statusAfter(verdict, { actualMonth, paidCash }),
  actualMonth,
  actualAwardPoints,
  paidCash,
  gradedAt,
});

/** Why `month` cannot be the outcome of these verdicts, if it cannot. */
export const outcomeMonthProblem = (verdicts, month) => {
  const saved = verdicts
    .map((verdict) => monthOf(verdictDay(verdict)))
    .reduce((latest, each) => (each > latest ? each : latest), month);
  return saved > month
    ? `The verdict was saved in ${formatMonth(saved)}, so its outcome cannot be earlier.`
    : undefined;
};

/**
 * A verdict that an older release graded, by today's rules. Its figures stay, and
 * the record never grows, so a collection that was at its limit still fits.
 */
export const regradeRecorded = (verdict) => {
  if (verdict.gradedAutomatically)
    return monthToActIn(verdict) ? verdict : withoutGrade(verdict);
  const { actualMonth, paidCash } = verdict;
  if (isOpen(verdict) || !actualMonth || typeof paidCash !== "boolean")
    return verdict;
  const status = statusAfter(verdict, verdict);
  return status === verdict.status ? verdict : { ...verdict, status };
};

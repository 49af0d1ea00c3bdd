import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatUsd } from "../numbers/format";
import { addDollars } from "../numbers/rounding";
import { summarisePlan } from "../wording/index";
import { NOT_REACHABLE } from "../wording/phrases";
import { recommendationLabel } from "../wording/verdictLabel";
import { evidenceIn, isOverdue } from "./evidence";
import { testOutcome } from "./grading";
import {
  bookableMonth,
  isOpen,
  snapshotOf,
  takesCashTestAlone,
  verdictDay,
} from "./savedVerdict";

const STATUS_LABELS = { pending: "Pending", right: "Right", wrong: "Wrong" };

const UNDECIDED = {
  no_update: "there has been no balance update since this verdict",
  still_short: "your last balance update was short, and too early to tell",
  seen_late: "your balance updates do not show when you first had enough",
  flagged:
    "a redemption, transfer or bonus came first, so your balance cannot grade it",
  counts_on_others:
    "this plan counted transfers or an earlier trip, so your balance cannot grade it",
  no_snapshot: "this verdict lacks the figures that would grade it",
};

const outcomeWord = (passed) => (passed ? "passed" : "failed");

const prediction = (verdict, dollarSign) => {
  const {
    recommendation,
    predictedAwardPoints,
    inflationCostUsd,
    devaluationCostUsd,
  } = verdict;
  const month = bookableMonth(verdict);
  if (!month) return `${NOT_REACHABLE}.`;
  const price =
    predictedAwardPoints === null
      ? ""
      : ` at ${countOf(predictedAwardPoints, "point")}`;
  if (recommendation === "hold" && takesCashTestAlone(verdict))
    return `You had enough to book${price}.`;
  const hasCost = inflationCostUsd !== null && devaluationCostUsd !== null;
  const cost = hasCost
    ? ` Cost of waiting: ${formatUsd(addDollars(inflationCostUsd, devaluationCostUsd), dollarSign)}.`
    : "";
  const lead =
    recommendation === "pay_cash" ? "Points could book it in" : "Predicted";
  return `${lead} ${formatMonth(month)}${price}.${cost}`;
};

const monthLine = (verdict, passed, actual) => {
  if (passed === null) {
    const why = takesCashTestAlone(verdict)
      ? "this verdict named no month"
      : "your points stayed held";
    return `No month test, since ${why}. Booked in ${formatMonth(verdict.actualMonth)}.`;
  }
  const predicted = verdict.predictedMonth
    ? formatMonth(verdict.predictedMonth)
    : "out of reach";
  return `Month test ${outcomeWord(passed)}: predicted ${predicted}, ${actual}.`;
};

const cashAdvice = ({ recommendation, predictedMonth }) => {
  if (recommendation === "pay_cash") return "said to pay cash";
  if (recommendation === "hold") return "said to hold";
  return predictedMonth ? "said to use points" : "found the trip out of reach";
};

const testLines = (verdict) => {
  const { status, actualMonth, actualAwardPoints, paidCash } = verdict;
  if (status === "pending") return [];
  const actual = actualMonth && `actual ${formatMonth(actualMonth)}`;
  if (verdict.gradedAutomatically) {
    return [
      monthLine(
        verdict,
        status === "right",
        actual ?? "still short over a month later",
      ),
      "Graded automatically from your balance updates.",
    ];
  }
  if (!actual) return [];
  const tests = testOutcome(verdict, {
    actualMonth,
    paidCash: Boolean(paidCash),
  });
  const advice =
    tests.cash && !paidCash ? "did not say to pay cash" : cashAdvice(verdict);
  return [
    monthLine(verdict, tests.month, actual),
    `Cash test ${outcomeWord(tests.cash)}: it ${advice}, and you ${paidCash ? "paid cash" : "used points"}.`,
    ...(actualAwardPoints
      ? [`Actual award price: ${countOf(actualAwardPoints, "point")}.`]
      : []),
  ];
};

export const tellLoggedVerdict = (verdict, dollarSign) => {
  const inputs = snapshotOf(verdict);
  const plan = inputs && inputs.replan(dollarSign);
  const summary = plan && summarisePlan(plan);
  const agrees = summary?.recommendation === verdict.recommendation;
  const saved = `Saved ${formatDay(verdictDay(verdict))}`;
  return {
    plan,
    title: inputs?.tripName ?? "A trip",
    saved: inputs ? `${saved} · ${inputs.currencyName}` : saved,
    status: STATUS_LABELS[verdict.status],
    prediction: `${agrees ? summary.verdict : recommendationLabel(verdict.recommendation)}. ${prediction(verdict, dollarSign)}`,
    conditions: summary?.conditions ?? [],
    tests: testLines(verdict),
    hasOutcome: !isOpen(verdict),
  };
};

/** Why a verdict is still pending after its month, and the question that would grade it. Otherwise null. */
export const tellOverdue = (
  verdict,
  { balanceUpdates, today, updatesAreMissing },
) => {
  if (verdict.status !== "pending" || !isOverdue(verdict, today)) return null;
  const why = updatesAreMissing
    ? "your balance updates could not be loaded"
    : UNDECIDED[evidenceIn(balanceUpdates, today)(verdict).because];
  return `${formatMonth(verdict.predictedMonth)} has passed${why ? `, but ${why}` : ""}. Did you book? Record the outcome to grade it.`;
};

import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatUsd } from "../numbers/format";
import { addDollars } from "../numbers/rounding";
import { NOT_REACHABLE } from "../plan/reach";
import { verdictLabel } from "../plan/recommendation";
import { testOutcome } from "./grading";
import { snapshotOf, verdictDay } from "./savedVerdict";

const STATUS_LABELS = { pending: "Pending", right: "Right", wrong: "Wrong" };

const outcomeWord = (passed) =>
  passed === null ? "not applied" : passed ? "passed" : "failed";

const prediction = (verdict, dollarSign) => {
  const {
    predictedMonth,
    predictedAwardPoints,
    inflationCostUsd,
    devaluationCostUsd,
  } = verdict;
  if (!predictedMonth) return `${NOT_REACHABLE}.`;
  const price =
    predictedAwardPoints === null
      ? ""
      : ` at ${countOf(predictedAwardPoints, "point")}`;
  const hasCost = inflationCostUsd !== null && devaluationCostUsd !== null;
  const cost = hasCost
    ? ` Cost of waiting: ${formatUsd(addDollars(inflationCostUsd, devaluationCostUsd), dollarSign)}.`
    : "";
  return `Predicted ${formatMonth(predictedMonth)}${price}.${cost}`;
};

const testLines = (verdict) => {
  const { status, predictedMonth, actualMonth, actualAwardPoints, paidCash } =
    verdict;
  if (status === "pending") return [];
  const predicted = `predicted ${predictedMonth ? formatMonth(predictedMonth) : "no month"}`;
  const actual = actualMonth && `actual ${formatMonth(actualMonth)}`;
  if (verdict.gradedAutomatically) {
    return [
      `Month test ${outcomeWord(status === "right")}: ${predicted}, ${actual ?? "still short over a month later"}.`,
      "Graded automatically from your balance updates.",
    ];
  }
  if (!actual) return [];
  const tests = testOutcome(verdict, {
    actualMonth,
    paidCash: Boolean(paidCash),
  });
  const said =
    verdict.recommendation === "pay_cash"
      ? "said to pay cash"
      : "did not say to pay cash";
  return [
    `Month test ${outcomeWord(tests.month)}: ${predicted}, ${actual}.`,
    `Cash test ${outcomeWord(tests.cash)}: it ${said}, and you ${paidCash ? "paid cash" : "used points"}.`,
    ...(actualAwardPoints
      ? [`Actual award price: ${countOf(actualAwardPoints, "point")}.`]
      : []),
  ];
};

export const tellLoggedVerdict = (verdict, dollarSign) => {
  const inputs = snapshotOf(verdict);
  const saved = `Saved ${formatDay(verdictDay(verdict))}`;
  return {
    inputs,
    title: inputs?.tripName ?? "A trip",
    saved: inputs ? `${saved} · ${inputs.currencyName}` : saved,
    status: STATUS_LABELS[verdict.status],
    prediction: `${verdictLabel(verdict.recommendation, inputs?.replan().inputs ?? {})}. ${prediction(verdict, dollarSign)}`,
    tests: testLines(verdict),
  };
};

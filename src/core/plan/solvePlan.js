import { findLapse, firstMonthAfterExpiry } from "./lapse";
import { compareWithCash } from "./pointsAgainstCash";
import { costRows, projectMonths } from "./projection";
import { findReach } from "./reach";
import { recommend } from "./recommendation";
import { findTarget } from "./target";
import { assumptionRows } from "./tripAssumptions";

/**
 * The one plan that the result, the chart, the workings and saved verdicts all read.
 * It needs scalar inputs only, so a verdict's snapshot or a what-if runs through it too.
 */
export const solvePlan = (
  inputs,
  { dollarSign = "$", origins, rateRows = [] } = {},
) => {
  const months = projectMonths(inputs);
  const {
    reach,
    booking = null,
    lastBookable = null,
    easiest,
    rateToReach = null,
    rows,
  } = findReach(inputs, months);
  const goneFrom = firstMonthAfterExpiry(inputs);
  const lapsesFirst = booking !== null && booking.t >= goneFrom;
  const lapse = lapsesFirst
    ? findLapse(inputs, months, { goneFrom, dollarSign })
    : null;
  const target = findTarget(inputs, months);
  const cash = compareWithCash(inputs, dollarSign);
  const verdict = recommend(inputs, { cash, reach, booking });

  return {
    answer: {
      reach,
      earningRate: inputs.earningRate,
      earliestMonth: booking?.month ?? null,
      monthsToWait: booking?.t ?? null,
      awardPointsThen: booking?.price ?? null,
      inflationCostUsd: booking?.inflationCostUsd ?? null,
      devaluationCostUsd: booking?.devaluationCostUsd ?? null,
      waitingCostUsd: booking?.waitingCostUsd ?? null,
      redemptionCents: cash.redemptionCents,
      breakEvenCashUsd: cash.breakEvenCashUsd,
      worthHolding: verdict.worthHolding,
      recommendation: verdict.recommendation,
      lastBookableMonth: lastBookable?.month ?? null,
      lapsesFirst,
      earliestMonthIfLapsed: lapse?.booking?.month ?? null,
      rateToReach,
      targetShortfall: target?.shortfall ?? null,
      rateForTarget: target?.rate ?? null,
    },
    workings: [
      ...assumptionRows(inputs, { origins, dollarSign }),
      ...rateRows,
      ...rows,
      ...(booking
        ? costRows(inputs, booking, {
            id: "waiting",
            section: "Cost of waiting",
            dollarSign,
          })
        : []),
      ...(lapse?.rows ?? []),
      ...(target?.rows ?? []),
      ...cash.rows,
      ...verdict.rows,
    ],
    inputs,
    months,
    booking,
    lastBookable,
    easiest,
    goneFrom,
    // With nothing to lose, both answers are the same and screens show one.
    lapse: inputs.balance > 0 ? lapse : null,
    target,
    cash,
    dollarSign,
  };
};

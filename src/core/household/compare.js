import { formatUsd } from "../numbers/format";
import { lapseEffect } from "../plan/lapseEffect";
import { cashVerdictOf } from "../wording/cashWords";
import { earliestText, monthName } from "../wording/phrases";

/** A trip's row of Compare: its cash verdict, and its month and cost, twice when a lapse moves them. */
export const compareRow = (plan) => {
  const answerOf = (outcome, condition) => ({
    condition,
    month: earliestText(outcome),
    cost: outcome.booking
      ? formatUsd(outcome.booking.waitingCostUsd, plan.dollarSign)
      : "–",
  });
  const [alive, lapsed] = lapseEffect(plan).hasExpired
    ? ["If restored", "If gone"]
    : ["If kept alive", "If they lapse"];
  return {
    cashVerdict: cashVerdictOf(plan.cash),
    answers: plan.answer.lapsesFirst
      ? [answerOf(plan, alive), answerOf(plan.lapsed, lapsed)]
      : [answerOf(plan)],
  };
};

/** The first bookable window in words, for the timeline. */
export const tellWindow = (plan) => {
  const { booking, lastBookable, answer, rate } = plan;
  if (!booking) return earliestText(plan);
  const from = booking.t ? monthName(plan, booking.t) : "now";
  const last = answer.lastBookableMonthIfLapsed
    ? plan.lapsed.lastBookable
    : lastBookable;
  const open =
    rate === null
      ? `Bookable ${booking.t ? "in " : ""}${from}`
      : `From ${from}`;
  const span =
    last === null ? open : `From ${from} to ${monthName(plan, last)}`;
  if (answer.lapsesFirst) return `${span}, if kept alive`;
  return answer.lastBookableMonthIfLapsed
    ? `${span}; longer if kept alive`
    : span;
};

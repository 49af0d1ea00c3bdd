import { formatUsd } from "../numbers/format";
import { lapseEffect } from "../plan/lapseEffect";
import { planTrip } from "../plan/planTrip";
import { orderTrips } from "../trips/tripEdits";
import { cashVerdictOf } from "../wording/cashWords";
import { earliestText, monthName } from "../wording/phrases";

const MOST_TOLD = 3;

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

/** The `answers` of `compareRow` as two table cells: the month, and the cost. */
export const answerCells = ([answer, ifLapsed]) => [
  {
    text: answer.month,
    detail: ifLapsed && `${ifLapsed.condition}: ${ifLapsed.month}`,
  },
  { text: answer.cost, detail: ifLapsed && `or ${ifLapsed.cost}` },
];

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
  const closed = () =>
    last === booking.t
      ? `${monthName(plan, last)} only`
      : `From ${from} to ${monthName(plan, last)}`;
  const again = !answer.lastBookableMonthIfLapsed && plan.windows[1];
  const span =
    last === null
      ? open
      : `${closed()}${again ? `, then from ${monthName(plan, again.from)}` : ""}`;
  if (answer.lapsesFirst) return `${span}, if kept alive`;
  return answer.lastBookableMonthIfLapsed
    ? `${span}; longer if kept alive`
    : span;
};

/** What booking these trips in this order comes to. `input` is what `planTrip` is handed. */
export const tellOrder = (input, tripIds) => {
  const records = {
    ...input.records,
    ...orderTrips(input.records, { tripIds }),
  };
  return tripIds
    .slice(0, MOST_TOLD)
    .map((tripId) => planTrip({ ...input, records, tripId }))
    .filter(Boolean)
    .map(
      (plan) =>
        `${plan.trip.name} ${plan.booking ? `in ${earliestText(plan)}` : "with no month"}`,
    )
    .join(", then ");
};

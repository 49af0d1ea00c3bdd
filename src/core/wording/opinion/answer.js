import { formatDay } from "../../dates/format";
import { HORIZON_MONTHS } from "../../limits";
import { formatUsd } from "../../numbers/format";
import { lapseEffect } from "../../plan/lapseEffect";
import { effectText, monthName, sentences } from "../phrases";
import { sourceNames } from "../progressFacts";
import { factsOf } from "../resultFacts";
import { closesWindow, NOT_WITHIN, whenText } from "./clauses";

const deadlineText = (plan) => {
  const closing = factsOf(plan).find(closesWindow);
  return (
    closing?.deadline &&
    `The last day for that is ${formatDay(closing.deadline)}${closing.id === "untilLapse" ? ", unless the points are kept alive" : ""}.`
  );
};

const monthAnswer = (plan) => {
  const { trip, booking, reach, schedule, answer, lapsed } = plan;
  if (reach === "waits_on_trip")
    return `There is no month for ${trip.name} yet, because ${schedule.blockedBy} comes first and has none.`;
  if (reach === "needs_rate")
    return `There is no month for ${trip.name} yet, because the app does not know how many points you earn.`;
  const { hasExpired } = lapseEffect(plan);
  if (!booking)
    return `${trip.name} is out of reach on points for the next ${HORIZON_MONTHS} months${hasExpired ? ", even if your expired points are restored" : ""}.`;
  const can = `You can book ${trip.name} with points ${whenText(plan)}${booking.transfers.length ? `, by transferring from ${sourceNames(booking.transfers)}` : ""}`;
  if (!answer.lapsesFirst) return sentences(`${can}.`, deadlineText(plan));
  const without = lapsed.booking
    ? `it is ${monthName(plan, lapsed.booking.t)}, and the wait ${effectText(plan, lapsed.booking.waitingCostUsd)}`
    : lapsed.reach === "needs_rate"
      ? "the month depends on how many you earn"
      : `it is ${NOT_WITHIN}`;
  return sentences(
    `${can}, but only if the points are ${hasExpired ? "restored" : "kept alive"}.`,
    deadlineText(plan),
    `${hasExpired ? "If they are gone" : "If they lapse"}, ${without}.`,
  );
};

export const theAnswer = (plan) =>
  sentences(
    plan.cash.cashIsCheaper &&
      `Cash is the cheaper way to pay for ${plan.trip.name}, by ${formatUsd(plan.cash.cashSavesUsd, plan.dollarSign)}.`,
    monthAnswer(plan),
    plan.recommendation === "hold" && "Your points are worth holding.",
  );

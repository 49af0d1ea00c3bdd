import { tellStaleness } from "../currency/currencyWords";
import { formatDay, formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import {
  countOf,
  formatCents,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { whatMovesTheMonth } from "../plan/whatIf";
import { CONFIRM_WITH_PROGRAMME } from "./disclaimer";
import { tellHalves } from "./planDetail";
import { tellVerdict } from "./planHeadline";
import { tellHolding, tellNotes } from "./planNotes";

const sentences = (...parts) => parts.filter(Boolean).join(" ");

const timing = ({
  answer,
  booking,
  easiest,
  lapse,
  inputs,
  rateUnknownBecause,
}) => {
  if (answer.reach === "needs_rate") {
    return sentences(
      "There is no booking month yet, because your earning rate is unknown.",
      rateUnknownBecause,
    );
  }
  const earning = `At ${countOf(inputs.earningRate ?? 0, "point")} a month`;
  if (!booking) {
    return `${earning}, it is not reachable within ${HORIZON_MONTHS} months. The lowest rate that gets there is ${formatPoints(answer.rateToReach)} a month, in ${formatMonth(easiest.month)}.`;
  }
  const condition = lapse
    ? `, but only if the points are ${lapse.hasExpired ? "restored" : "kept alive"}`
    : "";
  return booking.t
    ? `${earning}, the earliest month is ${formatMonth(booking.month)}, ${countOf(booking.t, "month")} from now${condition}.`
    : `That is enough today, with no cost of waiting${condition}.`;
};

const ifLapsed = ({ lapse, inputs }) => {
  const without = lapse.booking
    ? `the earliest month is ${lapse.monthText}`
    : inputs.earningRate === null
      ? "the month depends on an earning rate, which is unknown"
      : `the trip is not reachable within ${HORIZON_MONTHS} months`;
  return `They ${lapse.hasExpired ? "expired" : "expire"} on ${formatDay(inputs.expiryDate)}, and the last safe date ${lapse.lastSafeDate < inputs.today ? "was" : "is"} ${formatDay(lapse.lastSafeDate)}. Without them, ${without}.`;
};

const waiting = (plan) => {
  const halves = tellHalves(plan);
  if (!halves.length) return null;
  const usd = (dollars) => formatUsd(Math.abs(dollars), plan.dollarSign);
  const effect = (cost) =>
    cost < 0 ? `is a gain of ${usd(cost)}` : `costs ${usd(cost)}`;
  const { waitingCostUsd, inflationCostUsd, devaluationCostUsd } = plan.booking;
  return sentences(
    `Waiting until ${formatMonth(plan.booking.month)} ${effect(waitingCostUsd)}.`,
    halves[0].text,
    inflationCostUsd && `That half ${effect(inflationCostUsd)}.`,
    halves[1].text,
    devaluationCostUsd && `That half ${effect(devaluationCostUsd)}.`,
  );
};

const againstCash = ({ cash, inputs, dollarSign }) => {
  const side = cash.cashIsCheaper
    ? "less than"
    : cash.isTie
      ? "the same as"
      : "more than";
  return `Against the cash price of ${formatUsd(cash.cashUsd, dollarSign)}, each point buys ${cash.redemptionText} after taxes and fees. That is ${side} the ${formatCents(inputs.cppCents)} you value it at. Cash is the cheaper way at any price under ${formatUsd(cash.breakEvenCashUsd, dollarSign)}.`;
};

const firmness = (plan) => {
  if (!plan.booking) return null;
  const bookings = whatMovesTheMonth(plan).map(
    (scenario) => scenario.plan.booking,
  );
  const months = [plan.booking, ...bookings]
    .filter(Boolean)
    .map(({ month }) => month)
    .sort();
  const [soonest, latest] = [months[0], months[months.length - 1]].map(
    formatMonth,
  );
  const lead = "Across the changes under “What moves the month”,";
  if (bookings.includes(null))
    return `${lead} the soonest is ${soonest}, and at least one leaves no month in sight.`;
  return soonest === latest
    ? `${lead} the month stays the same.`
    : `${lead} the month runs from ${soonest} to ${latest}.`;
};

/** Plain paragraphs from the plan's own figures and the same wording as Trip Result. */
export const secondOpinion = (plan) => {
  const { inputs, lapse } = plan;
  const holding = tellHolding(plan);
  const verdict = tellVerdict(plan);
  return [
    sentences(
      `${inputs.tripName} costs ${countOf(inputs.awardPoints, "point")} today, and your ${inputs.currencyName} balance is ${formatPoints(inputs.balance)}.`,
      timing(plan),
      lapse && ifLapsed(plan),
      tellStaleness(inputs),
    ),
    waiting(plan),
    againstCash(plan),
    holding &&
      sentences(
        "These points are worth holding.",
        holding.reason,
        holding.against && `Something pulls the other way. ${holding.against}`,
      ),
    sentences(
      ...tellNotes(plan).map(({ title, text, rowId }) =>
        rowId ? `${title}. ${text}` : text,
      ),
      firmness(plan),
    ),
    sentences(
      verdict.recommendation &&
        `On these numbers the verdict is “${verdict.label}”.`,
      CONFIRM_WITH_PROGRAMME,
    ),
  ].filter(Boolean);
};

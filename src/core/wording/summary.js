import { formatDay } from "../dates/format";
import { formatPoints, formatUsd } from "../numbers/format";
import { lapseEffect } from "../plan/lapseEffect";
import { cashVerdictOf } from "./cashWords";
import { costLabel, pointsFigures } from "./headline";
import { earliestText, keptCondition, listed, tripNames } from "./phrases";
import { sourceNames } from "./progressFacts";
import { factsOf } from "./resultFacts";
import { labelVerdict } from "./verdictLabel";

/** The month and the cost of waiting for it. With no month, the second figure is what is missing. */
export const planTotals = (plan) => {
  const { booking, answer, dollarSign } = plan;
  const month = {
    label: "Earliest month",
    value: earliestText(plan),
    caption: answer.lapsesFirst
      ? `if ${keptCondition(lapseEffect(plan).hasExpired)}`
      : null,
  };
  if (!booking) return [month, pointsFigures(plan)[1]];
  return [
    month,
    {
      label: costLabel(booking.waitingCostUsd),
      value: formatUsd(booking.waitingCostUsd, dollarSign),
      caption: booking.t ? null : "if booked now",
    },
  ];
};

/** Read from the scenario, so that a saved verdict says it too. */
const overridesText = ({ trip, account }) => {
  const overridden = [
    trip.rateOverride !== undefined && "earning rate",
    trip.cppCents !== account.cppCents && "point value",
    trip.annualDriftPct !== (account.annualDriftPct ?? trip.annualDriftPct) &&
      "drift",
  ].filter(Boolean);
  return overridden.length > 0 && `Uses this trip's own ${listed(overridden)}.`;
};

/** A plan in a few words, for lists and the log, with the same `conditions` as its result. */
export const summarisePlan = (plan) => {
  const { booking, schedule, months, cash, dollarSign } = plan;
  const facts = factsOf(plan);
  const { label, kind } = labelVerdict(plan);
  const [deadline] = facts.flatMap((fact) => fact.deadline ?? []).sort();
  // After an earlier trip, what counts is what that trip leaves.
  const { held, price } = months[plan.firstMonth] ?? months[0];
  return {
    totals: planTotals(plan),
    recommendation: plan.recommendation,
    verdict: label,
    verdictKind: kind,
    cashVerdict: cashVerdictOf(cash),
    conditions: [
      cash.cashIsCheaper &&
        `Cash saves ${formatUsd(cash.cashSavesUsd, dollarSign)}.`,
      booking?.transfers.length > 0 &&
        `With transfers from ${sourceNames(booking.transfers)}.`,
      schedule.booked.length > 0 &&
        `Booked after ${tripNames(schedule.booked)}.`,
      ...new Set(facts.map((fact) => fact.short)),
      overridesText(plan),
    ].filter(Boolean),
    nextDate: deadline && `Next date to watch: ${formatDay(deadline)}`,
    progress: {
      share: Math.min(1, held / price),
      text: `${formatPoints(held)} of ${formatPoints(price)} points${schedule.booked.length && !schedule.blockedBy ? " left by then" : ""}`,
    },
  };
};

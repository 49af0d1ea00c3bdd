import { formatDay, formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import {
  countOf,
  formatCents,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { NOT_REACHABLE } from "../plan/reach";
import { verdictLabel } from "../plan/recommendation";

// Every piece of wording that holds a figure carries the `rowId` of its workings.

const waitText = (t) => (t ? `in ${countOf(t, "month")}` : "Enough points now");

const costLabel = (cost) =>
  cost < 0 ? "Cost of waiting: a gain" : "Cost of waiting";

/** A plan in a few words, for lists, tables and the strip above the workings. */
export const summarisePlan = ({
  answer,
  booking,
  lapse,
  cash,
  inputs,
  dollarSign,
}) => {
  const noMonth =
    answer.reach === "needs_rate" ? "Needs a rate" : NOT_REACHABLE;
  const condition = lapse?.hasExpired
    ? "if the expired points are restored"
    : "if the points are kept alive";
  return {
    totals: [
      {
        label: "Earliest month",
        value: booking ? formatMonth(booking.month) : noMonth,
        caption: lapse ? condition : null,
      },
      {
        label: costLabel(booking?.waitingCostUsd),
        value: booking
          ? formatUsd(booking.waitingCostUsd, dollarSign)
          : "No figure",
      },
    ],
    verdict: verdictLabel(answer.recommendation, inputs),
    recommendation: answer.recommendation,
    cashVerdict: cash.cashIsCheaper
      ? "Pay cash"
      : cash.isTie
        ? "Points and cash tie"
        : "Points beat cash",
  };
};

const costFigure = (point, id, dollarSign) => ({
  rowId: `${id}Total`,
  label: costLabel(point.waitingCostUsd),
  value: formatUsd(point.waitingCostUsd, dollarSign),
});

const twoAnswers = ({ booking, lapse, inputs, dollarSign }) => {
  const safeBy = `${lapse.lastSafeDate < inputs.today ? "Reset overdue since" : "Last safe date:"}\n${formatDay(lapse.lastSafeDate)}`;
  return [
    {
      rowId: "earliestMonth",
      label: lapse.hasExpired ? "If they are restored" : "If kept alive",
      value: formatMonth(booking.month),
      caption: safeBy,
      cost: costFigure(booking, "waiting", dollarSign),
    },
    {
      rowId: "lapsedMonth",
      label: lapse.hasExpired ? "If they are gone" : "If they lapse",
      value: lapse.monthText,
      isWords: !lapse.booking,
      caption: `${countOf(inputs.balance, "point")} ${lapse.hasExpired ? "expired" : "expire"}\n${formatDay(inputs.expiryDate)}`,
      cost: lapse.booking && costFigure(lapse.booking, "lapsed", dollarSign),
    },
  ];
};

/** The two figures at the top of a result. When they are two answers, each carries its own `cost`. */
export const headlineFigures = (plan) => {
  const { answer, booking, lapse, easiest, months, dollarSign } = plan;
  if (lapse) return twoAnswers(plan);
  const month = { rowId: "earliestMonth", label: "Earliest month" };
  if (booking) {
    return [
      {
        ...month,
        value: formatMonth(booking.month),
        caption: waitText(booking.t),
      },
      {
        ...costFigure(booking, "waiting", dollarSign),
        caption: booking.t ? "until then" : "No wait, so no cost",
      },
    ];
  }
  if (answer.reach === "needs_rate") {
    return [
      { ...month, value: "Needs an earning rate", isWords: true },
      {
        rowId: "todayGap",
        label: "Short today",
        value: formatPoints(-months[0].gap),
        caption: "points",
      },
    ];
  }
  return [
    { ...month, value: NOT_REACHABLE, isWords: true },
    {
      rowId: "rateToReach",
      label: "Rate that reaches it",
      value: formatPoints(answer.rateToReach),
      caption: `a month, by ${formatMonth(easiest.month)}`,
    },
  ];
};

const standingToday = ({ answer, months, inputs, lapse }) => {
  if (lapse?.hasExpired) {
    return `By your expiry rule these points expired on ${formatDay(inputs.expiryDate)}. Ask the programme whether you still hold them.`;
  }
  if (months[0].gap >= 0)
    return `You hold enough for the ${formatPoints(inputs.awardPoints)}-point price today.`;
  const short = `You are ${countOf(-months[0].gap, "point")} short today`;
  if (answer.reach === "needs_rate") return `${short}.`;
  const earning = `earn ${formatPoints(inputs.earningRate)} a month`;
  return answer.reach === "unreachable"
    ? `${short} and ${earning}, which does not close the gap in ${HORIZON_MONTHS} months.`
    : `${short} and ${earning}.`;
};

export const tellVerdict = (plan) => {
  const { answer, cash, inputs } = plan;
  const { recommendation } = answer;
  const reasons = {
    pay_cash: `A point buys ${cash.redemptionText} here, less than the ${formatCents(inputs.cppCents)} you value it at.`,
    hold: `These points are worth holding. ${standingToday(plan)}`,
  };
  return {
    rowId: reasons[recommendation] ? "verdict" : "todayGap",
    recommendation,
    label: verdictLabel(recommendation, inputs),
    text: reasons[recommendation] ?? standingToday(plan),
  };
};

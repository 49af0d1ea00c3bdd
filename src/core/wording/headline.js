import { countOf, formatPoints, formatUsd } from "../numbers/format";
import { pricedWait } from "../plan/horizons";
import { lapseEffect } from "../plan/lapseEffect";
import { waitRowId } from "./halves";
import { earliestText, effectText, monthName } from "./phrases";

// A figure is `{ rowId, label, value, caption }`, with `isWords` when its value is no number or month.

export const costLabel = (cost) =>
  cost < 0 ? "Cost of waiting: a gain" : "Cost of waiting";

const monthFigure = (outcome, figure) => ({
  rowId: "earliestMonth",
  label: "Earliest month",
  value: earliestText(outcome),
  isWords: !outcome.booking,
  caption:
    outcome.booking &&
    (outcome.booking.t
      ? `in ${countOf(outcome.booking.t, "month")}`
      : "Enough points now"),
  ...figure,
});

const waitFigure = (plan) => {
  const wait = pricedWait(plan);
  const until = monthName(plan, wait.t);
  const label = costLabel(wait.waitingCostUsd);
  return {
    rowId: waitRowId(wait, "Total"),
    value: formatUsd(wait.waitingCostUsd, plan.dollarSign),
    ...{
      booking: { label, caption: "until then" },
      target: { label, caption: `until your target, ${until}` },
      year: {
        label:
          wait.waitingCostUsd < 0
            ? "A year's wait: a gain"
            : "Cost of waiting a year",
        caption: "None if booked now",
      },
    }[wait.kind],
  };
};

const twoAnswers = (plan) => {
  const { hasExpired } = lapseEffect(plan);
  const answer = (outcome, figure) =>
    monthFigure(outcome, {
      ...figure,
      ...(outcome.booking?.t && {
        caption: `Waiting ${effectText(plan, outcome.booking.waitingCostUsd)}`,
      }),
    });
  return [
    answer(plan, {
      label: hasExpired ? "If they are restored" : "If kept alive",
    }),
    answer(plan.lapsed, {
      rowId: "lapsedMonth",
      label: hasExpired ? "If they are gone" : "If they lapse",
    }),
  ];
};

/** The answer on points: the month and its cost, both months when a lapse moves it, or what is missing. */
export const pointsFigures = (plan) => {
  const { answer, reach, toReach, months } = plan;
  if (answer.lapsesFirst) return twoAnswers(plan);
  if (reach === "reachable") return [monthFigure(plan), waitFigure(plan)];
  if (toReach) {
    const { movesRate, hasExpired } = lapseEffect(plan);
    const condition = movesRate
      ? `, if ${hasExpired ? "restored" : "kept alive"}`
      : "";
    return [
      monthFigure(plan),
      {
        rowId: "rateToReach",
        label: "Earning needed",
        value: formatPoints(toReach.rate),
        caption: `a month, to book in ${monthName(plan, toReach.t)}${condition}`,
      },
    ];
  }
  const { gap } = months[0];
  return [
    monthFigure(plan),
    {
      rowId: "todayGap",
      label: gap < 0 ? "Short today" : "To spare today",
      value: formatPoints(Math.abs(gap)),
      caption: "points",
    },
  ];
};

/** What leads the result when cash is cheaper. Null when it is not. */
export const cashFigures = ({ cash, dollarSign }) =>
  cash.cashIsCheaper
    ? [
        {
          rowId: "verdict",
          label: "Verdict",
          value: "Pay cash",
          caption: `It costs ${formatUsd(cash.cashUsd, dollarSign)}`,
        },
        {
          rowId: "cashSaves",
          label: "Cash saves",
          value: formatUsd(cash.cashSavesUsd, dollarSign),
          caption: "against using points",
        },
      ]
    : null;

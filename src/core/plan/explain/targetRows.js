import { formatMonth } from "../../dates/format";
import { HORIZON_MONTHS } from "../../limits";
import { costRows, heldAndPriceRows, neededRateRow } from "./monthRows";
import { withPrefix } from "./sections";

const OUTSIDE = {
  past: "It has passed.",
  far: `It is over ${HORIZON_MONTHS} months away.`,
  early: "It comes before the trip that is booked first.",
};

export const targetFigureRows = (outcome) => {
  const { target } = outcome;
  return [
    heldAndPriceRows(outcome, target.t),
    target.needed &&
      neededRateRow(outcome, target.needed, {
        id: "Rate",
        label: "Rate that meets the target",
      }),
  ];
};

export const targetRows = (plan) => {
  const { target, trip, dollarSign } = plan;
  if (!target) return [];
  return withPrefix("target", [
    {
      id: "",
      label: "Target month",
      result: formatMonth(trip.targetMonth),
      note: OUTSIDE[target.outside],
    },
    !target.outside && [
      targetFigureRows(plan),
      costRows(plan, target, dollarSign),
    ],
  ]);
};

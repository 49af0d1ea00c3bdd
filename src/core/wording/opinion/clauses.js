import { HORIZON_MONTHS } from "../../limits";
import { monthName } from "../phrases";

export const NOT_WITHIN = `not within ${HORIZON_MONTHS} months`;

export const whenText = (outcome) => {
  if (!outcome.booking) return NOT_WITHIN;
  return outcome.booking.t
    ? `in ${monthName(outcome, outcome.booking.t)}`
    : "today";
};

export const closesWindow = ({ id }) => id === "closing" || id === "untilLapse";

import { countOf, formatPoints } from "../numbers/format";

export const tellBooking = ({ tripName, verdicts: { length } }) =>
  length
    ? `This grades your ${length === 1 ? "saved verdict" : countOf(length, "saved verdict")} on ${tripName} in the Decision Log.`
    : `Record what ${tripName} took, so that your balance stays right.`;

/** The toast after a booking, or nothing when there was nothing to record. */
export const tellBooked = ({ verdicts }, { updates, removesTrip }) => {
  if (verdicts.length || updates.length) return "Booking recorded";
  return removesTrip ? "Trip removed" : undefined;
};

export const tellBalanceBefore = ({ balance }) =>
  `What is left now. Your last balance was ${formatPoints(balance)}.`;

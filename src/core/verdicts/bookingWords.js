import { countOf, formatPoints } from "../numbers/format";

export const tellBooking = ({ tripName, verdicts: { length } }) =>
  length
    ? `This grades your ${length === 1 ? "saved verdict" : countOf(length, "saved verdict")} on ${tripName} in the Decision Log.`
    : `${tripName} has no open verdict, so nothing is graded. Record what it took, so that your balance stays right.`;

/** The toast after a booking: all that the save did. */
export const tellBooked = ({ verdicts }, { updates, removesTrip }) => {
  const done = (list, noun, verb) =>
    list.length > 0 && `${noun}${list.length > 1 ? "s" : ""} ${verb}`;
  const recorded = [
    done(updates, "balance", "updated"),
    done(verdicts, "verdict", "graded"),
  ].filter(Boolean);
  if (!recorded.length)
    return removesTrip
      ? "Trip removed"
      : "Nothing to record, so nothing changed";
  return `Booking recorded: ${[...recorded, removesTrip ? "trip removed" : "trip kept"].join(", ")}`;
};

export const tellBalanceBefore = ({ balance }) =>
  `What is left now. Your last balance was ${formatPoints(balance)}.`;

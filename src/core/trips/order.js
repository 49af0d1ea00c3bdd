import { findById } from "../records/lookup";

/** The trips that are booked before this one, earliest first. A circle, which only an import can make, is cut. */
export const tripsBefore = (trips, trip) => {
  const chain = [];
  const seen = new Set([trip.id]);
  let { afterTripId } = trip;
  while (afterTripId && !seen.has(afterTripId)) {
    const earlier = findById(trips, afterTripId);
    if (!earlier) break;
    seen.add(afterTripId);
    chain.push(earlier);
    ({ afterTripId } = earlier);
  }
  return chain.reverse();
};

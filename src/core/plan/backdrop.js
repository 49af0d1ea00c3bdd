import { sourcesOf } from "./funding";
import { scheduleEarlierTrips } from "./schedule";

const makeBackdrop = (scenario) => {
  const schedule = scheduleEarlierTrips(scenario);
  return {
    schedule,
    sources: sourcesOf(scenario.trip, scenario, schedule.entries),
  };
};

// The last one with expiry rules kept alive, and the last with them lapsing.
const latest = [];

/**
 * A backdrop: the `schedule` of earlier trips, and the trip's `sources`. It is most of a household's
 * arithmetic and does not depend on the trip's own figures, so an edit of those reuses it.
 * Its accounts and links are copies: tell them apart by `id`.
 */
export const backdropOf = (scenario) => {
  const { today, accounts, earlierTrips, lapses = false, trip } = scenario;
  if (!earlierTrips && !trip.links) return makeBackdrop(scenario);
  const key = JSON.stringify({
    today,
    accounts,
    earlierTrips,
    lapses,
    trip: { links: trip.links },
  });
  const slot = Number(lapses);
  if (latest[slot]?.key !== key)
    latest[slot] = { key, backdrop: makeBackdrop(JSON.parse(key)) };
  return latest[slot].backdrop;
};

import { fundBooking, sourcesOf } from "./funding";
import { lapsesIn, project } from "./projection";
import { accountIn } from "./scenario";

/** Ledger `entries` by currency, with those of one more booking and its transfers. */
export const withBooking = (
  entries,
  { name, currencyId },
  { t, price, transfers },
) => {
  const booked = new Map(entries);
  const enter = (id, kind, points) =>
    booked.set(id, [
      ...(booked.get(id) ?? []),
      { t, kind, points, label: name },
    ]);
  for (const { account, sent, received } of transfers) {
    enter(account.id, "send", -sent);
    enter(currencyId, "receive", received);
  }
  enter(currencyId, "book", -price);
  return booked;
};

/**
 * Books the earlier trips in turn, each in its own earliest month by its own terms.
 *
 * `entries` holds their ledger entries by currency, `booked` each one's `{ name, t, price }`,
 * and `firstMonth` the last of those months. It is Infinity when `blockedBy` names one with no month.
 * `lapses` are the points that expiry rules took on the way.
 */
export const scheduleEarlierTrips = (scenario) => {
  const schedule = {
    entries: new Map(),
    booked: [],
    lapses: [],
    firstMonth: 0,
    blockedBy: null,
  };
  for (const terms of scenario.earlierTrips ?? []) {
    const projection =
      accountIn(scenario, terms.currencyId) &&
      project(
        terms,
        scenario,
        schedule,
        sourcesOf(terms, scenario, schedule.entries),
      );
    const month = projection?.months.find(({ isBookable }) => isBookable);
    if (projection && scenario.lapses)
      schedule.lapses.push(...lapsesIn(projection, month?.t));
    if (!month)
      return { ...schedule, firstMonth: Infinity, blockedBy: terms.name };

    const { t, price } = month;
    const transfers = fundBooking(projection.sources, month);
    schedule.entries = withBooking(schedule.entries, terms, {
      t,
      price,
      transfers,
    });
    schedule.booked.push({ name: terms.name, t, price });
    schedule.firstMonth = t;
  }
  return schedule;
};

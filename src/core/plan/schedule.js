import { fundBooking } from "./funding";
import { lapsesIn, project } from "./projection";
import { accountIn } from "./scenario";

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
      project(terms, scenario, schedule);
    const month = projection?.months.find(({ isBookable }) => isBookable);
    if (projection && scenario.lapses)
      schedule.lapses.push(...lapsesIn(projection, month?.t));
    if (!month)
      return { ...schedule, firstMonth: Infinity, blockedBy: terms.name };

    const { t, price } = month;
    const enter = (currencyId, kind, points) =>
      schedule.entries.set(currencyId, [
        ...(schedule.entries.get(currencyId) ?? []),
        { t, kind, points, label: terms.name },
      ]);
    for (const { account, sent, received } of fundBooking(
      projection.sources,
      month,
    )) {
      enter(account.id, "send", -sent);
      enter(terms.currencyId, "receive", received);
    }
    enter(terms.currencyId, "book", -price);
    schedule.booked.push({ name: terms.name, t, price });
    schedule.firstMonth = t;
  }
  return schedule;
};

import { readBalanceFacts } from "../currency/balanceFacts";
import { formatPoints } from "../numbers/format";
import { countedLinks } from "../plan/scenario";
import { findById } from "../records/lookup";
import {
  linkOn,
  mostSendable,
  pointsReceived,
  pointsToTransfer,
} from "../transfers/linkTerms";
import { priceToday } from "../plan/price";
import { tripsBefore } from "../trips/order";
import { tripNames } from "../wording/phrases";

/** Whether some chain of "booked after" puts all of these trips in one order. */
const areOrdered = (group, trips) => {
  // Only a trip that none of the others waits for can end the chain.
  const awaited = new Set();
  for (const trip of group) {
    let id = trip.afterTripId;
    while (id && !awaited.has(id)) {
      awaited.add(id);
      id = findById(trips, id)?.afterTripId;
    }
  }
  const last = group.find(({ id }) => !awaited.has(id)) ?? group[0];
  const before = new Set(tripsBefore(trips, last));
  return group.every((trip) => trip === last || before.has(trip));
};

const groupsOf = (records) => {
  const groups = new Map();
  for (const trip of records.trips) {
    const sources = countedLinks(records, trip).map(
      (link) => link.fromCurrencyId,
    );
    for (const id of [trip.currencyId, ...sources]) {
      if (!groups.has(id)) groups.set(id, []);
      groups.get(id).push(trip);
    }
  }
  return Array.from(groups).filter(
    ([id, group]) => group.length > 1 && findById(records.currencies, id),
  );
};

/** The combined `need` of trips in one currency's points, and what is `held` for them, both today. */
const tally = (records, today, currencyId, group) => {
  const balanceOf = (id) => {
    const currency = findById(records.currencies, id);
    return currency
      ? readBalanceFacts({ records, currency, today }).balance
      : 0;
  };
  const linksOf = (trip) =>
    countedLinks(records, trip).map((link) => linkOn(link, today));
  const reachOf = (link) =>
    pointsReceived(link, mostSendable(link, balanceOf(link.fromCurrencyId)));
  const reachOfAll = (links) =>
    Array.from(
      new Map(links.map((link) => [link.fromCurrencyId, link])).values(),
    ).reduce((sum, link) => sum + reachOf(link), 0);

  // Trips priced in the same points are paid together, by those points and by their other links.
  let need = 0;
  let held = balanceOf(currencyId);
  for (const pricedIn of new Set(group.map((trip) => trip.currencyId))) {
    const trips = group.filter((trip) => trip.currencyId === pricedIn);
    const price = trips.reduce((sum, trip) => sum + priceToday(trip, today), 0);
    const links = trips.flatMap(linksOf);
    const others = reachOfAll(
      links.filter((link) => link.fromCurrencyId !== currencyId),
    );
    if (pricedIn === currencyId) {
      need += price;
      held += others;
    } else {
      const link = links.find(
        ({ fromCurrencyId }) => fromCurrencyId === currencyId,
      );
      need += pointsToTransfer(
        Math.max(0, price - balanceOf(pricedIn) - others),
        link,
      );
    }
  }
  return { need, held, countsTransfers: held > balanceOf(currencyId) };
};

/**
 * Trips that count the same points and are in no order, each plan spending them all:
 * `{ currencyId, trips, isShort, text }` for each such currency, with the combined need.
 */
export const sharedPoints = ({ records, today }) => {
  const groups = groupsOf(records).filter(
    ([, group]) => !areOrdered(group, records.trips),
  );
  // Trips priced in one currency are told of once, there, and not again at each source that they share.
  const isToldElsewhere = (id, group) =>
    group.every(({ currencyId }) => currencyId === group[0].currencyId) &&
    group[0].currencyId !== id;
  return groups
    .filter(([id, group]) => !isToldElsewhere(id, group))
    .map(([currencyId, trips]) => {
      const { need, held, countsTransfers } = tally(
        records,
        today,
        currencyId,
        trips,
      );
      const have = `${formatPoints(held)}${countsTransfers ? " with transfers" : ""}`;
      return {
        currencyId,
        trips,
        isShort: need > held,
        text: `${tripNames(trips)} count the same ${findById(records.currencies, currencyId).name} points. Together they need ${formatPoints(need)} today, ${need > held ? `and you have ${have}, so you are ${formatPoints(need - held)} short` : `which your ${have} cover`}.`,
      };
    });
};

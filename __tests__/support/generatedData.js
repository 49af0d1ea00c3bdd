import { planTrip } from "../../src/core/plan/planTrip";
import { verdictFromPlan } from "../../src/core/verdicts/savedVerdict";
import { aChange, aLink, NOW, TODAY } from "./records";

export const USUAL = {
  currencies: 12,
  updates: 300,
  trips: 3,
  verdicts: 30,
  links: 4,
};
export const AT_THE_LIMITS = {
  currencies: 200,
  updates: 10000,
  trips: 500,
  verdicts: 2000,
  links: 500,
};

export const times = (factor, counts) =>
  Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, count * factor]),
  );

// As long as the app's own ids.
const idOf = (kind, at) => kind + String(at).padStart(15, "0");

const daysAgo = (days) =>
  new Date(Date.parse(TODAY) - days * 864e5).toISOString().slice(0, 10);

/** Plausible collections of the given sizes. A seed gives the same first records at every size. */
export const generateData = (counts, seed = 1) => {
  let state;
  const random = (least, most) => {
    state = (state * 48271) % 2147483647;
    return least + (state % (most - least + 1));
  };
  const make = (kind, count, build) =>
    Array.from({ length: count }, (_, at) => {
      state =
        1 +
        ((seed * 7919 + at * 104729 + kind.charCodeAt(0) * 1299709) %
          2147483646);
      return { id: idOf(kind, at), ...build(at) };
    });

  const each = counts.updates / counts.currencies;
  const balanceUpdates = [];
  const currencies = make("c", counts.currencies, (at) => {
    const currencyId = idOf("c", at);
    const pace = random(500, 3000);
    let balance = random(0, 20000);
    for (let step = each - 1; step >= 0; step -= 1) {
      const isRedemption = random(0, 7) === 0;
      balance = isRedemption
        ? Math.floor(balance / 2)
        : balance + pace + random(0, 400);
      const date = daysAgo(step * 30 + 1);
      const id = idOf("u", balanceUpdates.length);
      balanceUpdates.push({
        id,
        currencyId,
        date,
        balance,
        isRedemption,
        enteredAt: `${date}T09:30:00.000Z`,
      });
    }
    const rule = [
      { expiryType: "none" },
      {
        expiryType: "inactivity",
        inactivityMonths: 24,
        lastActivityDate: daysAgo(random(0, 700)),
      },
      { expiryType: "fixed", expiryDate: daysAgo(-random(5, 1500)) },
    ][at % 3];
    return {
      name: `Programme ${at + 1}`,
      kind: "airline",
      balance,
      cppCents: random(50, 220) / 100,
      annualDriftPct: random(-1, 9),
      ...rule,
      createdAt: NOW,
    };
  });

  const trips = make("t", counts.trips, (at) => {
    const currency = currencies[at % currencies.length];
    return {
      name: `Journey ${at + 1}`,
      currencyId: currency.id,
      awardPoints: currency.balance + random(8000, 25000),
      taxesCash: random(500, 20000) / 100,
      cashPrice: random(400, 3000),
      cashCurrency: "USD",
      awardInflationPct: random(2, 9),
      createdAt: NOW,
    };
  });

  const verdicts = make("v", counts.verdicts, (at) => {
    const trip = {
      ...trips[at % trips.length],
      earnRateOverride: random(800, 4000),
    };
    const currency = currencies[(at % trips.length) % currencies.length];
    const today = daysAgo(random(1, 700));
    const plan = planTrip({
      records: { currencies: [currency], trips: [trip] },
      tripId: trip.id,
      today,
    });
    return verdictFromPlan(plan, {
      id: idOf("v", at),
      tripId: trip.id,
      createdAt: `${today}T12:00:00.000Z`,
    });
  });

  const transferLinks = make("l", counts.links, (at) => ({
    fromCurrencyId: currencies[(at + 1) % currencies.length].id,
    toCurrencyId: currencies[at % currencies.length].id,
    ratio: 1 / random(1, 3),
    bonusPct: random(0, 3) * 10,
  }));

  return {
    currencies,
    balanceUpdates,
    expectedChanges: [],
    trips,
    transferLinks,
    verdicts,
    settings: { disclaimerAccepted: true },
  };
};

const monthAhead = (months) => {
  const date = new Date(TODAY);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
};

/** The same data, with three links, ten dated changes and an earlier trip in the first trip's plan. */
export const asHousehold = (data) => {
  const [own, ...others] = data.currencies;
  const [trip, earlier, ...rest] = data.trips;
  const sources = others.slice(0, 3);
  const transferLinks = sources.map(({ id }, at) =>
    aLink({ id: `l${at}`, fromCurrencyId: id, toCurrencyId: own.id }),
  );
  const expectedChanges = Array.from({ length: 10 }, (_, at) =>
    aChange(at % 3 === 2 ? "spend" : "arrive", 3000, monthAhead(at + 1), {
      currencyId: [own, ...sources][at % 4].id,
    }),
  );
  const transferable = sources.reduce((sum, { balance }) => sum + balance, 0);
  return {
    ...data,
    transferLinks,
    expectedChanges,
    trips: [
      {
        ...trip,
        // Enough that it needs every source, and a wait as well.
        awardPoints: 30000 + Math.round(transferable / 3),
        linkIds: transferLinks.map(({ id }) => id),
        afterTripId: earlier.id,
      },
      { ...earlier, currencyId: own.id, awardPoints: own.balance + 2000 },
      ...rest,
    ],
  };
};

/** Usual data with one collection at its limit, all of it on the first currency. `share` scales that down. */
export const lopsidedShapes = (seed, share = 1) => {
  const usual = generateData(USUAL, seed);
  const currencyId = usual.currencies[0].id;
  const many = (count, build) =>
    Array.from({ length: count * share }, (_, at) => build(at));
  const trips = many(500, (at) => ({
    ...usual.trips[0],
    id: idOf("t", at),
    name: `Journey ${at + 1}`,
  }));
  const updateCount = 9990 * share;
  return {
    "updates and verdicts": {
      ...usual,
      balanceUpdates: many(9990, (at) => {
        const date = daysAgo(
          1 + Math.floor(((updateCount - at - 1) * 720) / updateCount),
        );
        return {
          id: idOf("u", at),
          currencyId,
          date,
          balance: Math.round(
            (usual.currencies[0].balance * (at + 1)) / updateCount,
          ),
          isRedemption: false,
          enteredAt: `${date}T09:30:00.000Z`,
        };
      }),
      verdicts: generateData(
        { ...USUAL, trips: 1, verdicts: 1990 * share },
        seed,
      ).verdicts,
    },
    "expected changes": {
      ...usual,
      expectedChanges: many(2000, (at) => {
        const kind = ["arrive", "spend", "expire"][at % 3];
        const when =
          kind === "expire" ? daysAgo(-30 - at) : monthAhead(1 + (at % 59));
        return aChange(kind, 5, when, { id: idOf("e", at), currencyId });
      }),
    },
    "trips on a currency": { ...usual, trips },
    "trips in a chain": {
      ...usual,
      trips: trips.map((trip, at) => ({
        ...trip,
        awardPoints: 100,
        afterTripId: trips[at + 1]?.id,
      })),
    },
    "links into a currency": {
      ...usual,
      transferLinks: many(500, (at) =>
        aLink({
          id: idOf("l", at),
          fromCurrencyId: usual.currencies[1 + (at % 11)].id,
          toCurrencyId: currencyId,
          bonusPct: at % 200,
        }),
      ),
    },
  };
};

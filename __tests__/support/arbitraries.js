import fc from "fast-check";
import { aCurrency, aLink, anUpdate, aTrip, TODAY } from "./records";

const integer = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) =>
  integer(min * 100, max * 100).map((value) => value / 100);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

/** Mostly everyday sizes, and sometimes anything up to the limit. */
const sized = (min, usual, most) =>
  fc.oneof({ weight: 4, arbitrary: integer(min, usual) }, integer(min, most));

const dayFromToday = (from, to) =>
  integer(from, to).map((days) =>
    new Date(Date.parse(TODAY) + days * 864e5).toISOString().slice(0, 10),
  );

const expiryRule = fc.oneof(
  fc.constant({}),
  fc.record({
    expiryType: fc.constant("fixed"),
    expiryDate: dayFromToday(-60, 2000),
  }),
  fc.record({
    expiryType: fc.constant("inactivity"),
    inactivityMonths: integer(1, 60),
    lastActivityDate: maybe(dayFromToday(-900, 0)),
  }),
);

const currency = fc
  .tuple(
    fc.record({
      cppCents: hundredths(0.01, 10),
      annualDriftPct: fc.oneof(hundredths(-50, 50), integer(-2, 10)),
    }),
    expiryRule,
  )
  .map(([values, rule]) => aCurrency({ ...values, ...rule }));

const updates = fc
  .array(fc.tuple(dayFromToday(-500, 0), sized(0, 90000, 1e9), integer(0, 3)), {
    minLength: 1,
    maxLength: 8,
  })
  .map((rows) =>
    rows.map(([date, balance, flag], at) =>
      anUpdate(date, balance, { id: `u${at}`, isRedemption: flag === 0 }),
    ),
  );

const pricing = fc.oneof(
  fc.constant({}),
  fc.record({
    cashCurrency: fc.constantFrom("EUR", "JPY", "KWD"),
    fxToUsd: fc.constantFrom(1.085, 0.0067, 0.000061, 3.25, 2e-7),
  }),
);

const trip = fc
  .tuple(
    fc.record({
      awardPoints: sized(1, 150000, 1e9),
      cashPrice: sized(1, 500000, 1e13).map((cents) => cents / 100),
      taxesCash: hundredths(0, 600),
      awardInflationPct: fc.oneof(hundredths(-20, 100), integer(-2, 12)),
      earnRateOverride: maybe(sized(0, 6000, 1e9)),
      cppOverride: maybe(hundredths(0.01, 10)),
      targetMonth: maybe(dayFromToday(-90, 2000).map((day) => day.slice(0, 7))),
    }),
    pricing,
  )
  .map(([values, prices]) => aTrip({ ...values, ...prices }));

/** One currency and one trip, with nothing dated. */
export const plainInput = fc
  .record({ currency, updates, trip })
  .map((parts) => ({
    records: {
      currencies: [parts.currency],
      balanceUpdates: parts.updates,
      expectedChanges: [],
      trips: [parts.trip],
      transferLinks: [],
    },
    tripId: "t1",
    currencyId: "c1",
    today: TODAY,
  }));

export const monthFromToday = (from, to) =>
  dayFromToday(from, to).map((day) => day.slice(0, 7));

export const expectedChange = (
  kind,
  currencyId = fc.constantFrom("c1", "c1", "c2"),
) =>
  fc.record({
    kind: fc.constant(kind),
    currencyId,
    points: integer(1, 70000),
    ...(kind === "expire"
      ? { date: dayFromToday(-20, 900) }
      : { month: monthFromToday(-40, 900) }),
  });

export const priceChange = fc.record({
  date: dayFromToday(-20, 900),
  awardPoints: integer(1000, 200000),
});

const source = (id) =>
  fc
    .tuple(
      fc.record({
        balance: integer(0, 200000),
        cppCents: hundredths(0.3, 2.5),
        rateEstimate: maybe(integer(0, 3000)),
      }),
      expiryRule,
    )
    .map(([values, rule]) =>
      aCurrency({ id, name: `Bank ${id}`, ...values, ...rule }),
    );

const link = (id, fromCurrencyId) =>
  fc
    .tuple(
      fc.record({
        ratio: fc.constantFrom(1, 1 / 3, 1.6, 0.75),
        bonusPct: fc.constantFrom(0, 0, 15, 30),
        bonusUntil: maybe(dayFromToday(-10, 400)),
        blockPoints: maybe(fc.constantFrom(1000, 3000)),
        feeCents: maybe(fc.constant(0.06)),
        feeCapUsd: maybe(fc.constant(29)),
      }),
      maybe(fc.constant({ extraPoints: 5000, extraEvery: 60000 })),
    )
    .map(([terms, extra]) => aLink({ id, fromCurrencyId, ...terms, ...extra }));

const linkIds = fc.subarray(["l2", "l3"]);

/** A plain input with dated changes, two linked banks and perhaps a trip that is booked first. */
export const householdInput = fc
  .record({
    input: plainInput,
    sources: fc.tuple(source("c2"), source("c3")),
    transferLinks: fc.tuple(link("l2", "c2"), link("l3", "c3")),
    changes: fc.array(
      fc.oneof(
        ...["arrive", "spend", "expire"].map((kind) => expectedChange(kind)),
      ),
      { maxLength: 6 },
    ),
    own: fc.record({
      linkIds,
      priceChanges: fc.uniqueArray(priceChange, {
        maxLength: 2,
        selector: ({ date }) => date,
      }),
      afterTripId: fc.constantFrom(undefined, undefined, "t2"),
      pointsForgone: maybe(integer(0, 9000)),
    }),
    earlier: fc.record({ linkIds, awardPoints: integer(1000, 150000) }),
  })
  .map(({ input, sources, transferLinks, changes, own, earlier }) => ({
    ...input,
    records: {
      ...input.records,
      currencies: [...input.records.currencies, ...sources],
      expectedChanges: changes.map((change, at) => ({
        id: `e${at}`,
        ...change,
      })),
      trips: [
        { ...input.records.trips[0], ...own },
        aTrip({ id: "t2", name: "Lisbon", ...earlier }),
      ],
      transferLinks,
    },
  }));

/** Any input to `planTrip`. */
export const planInput = fc.oneof(plainInput, householdInput);

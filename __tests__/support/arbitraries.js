import fc from "fast-check";
import { aCurrency, anUpdate, aTrip, TODAY } from "./records";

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

/** Any input to `planTrip`. */
export const planInput = fc
  .record({ currency, updates, trip })
  .map((parts) => ({
    records: {
      currencies: [parts.currency],
      balanceUpdates: parts.updates,
      trips: [parts.trip],
    },
    tripId: "t1",
    currencyId: "c1",
    today: TODAY,
  }));

import fc from "fast-check";
import * as v from "valibot";
import {
  bookingForm,
  bookingFromForm,
  describeBooking,
  doubtEdit,
  openDoubts,
  planTrip,
  putBooking,
  tripForm,
} from "@core";
import { anUpdate, aTrip, example, NOW, TODAY } from "../support/records";

const labelsOf = (question) => question?.choices.map(({ label }) => label);

const rateChoices = (cashCurrency, rate, remembered) =>
  labelsOf(
    doubtEdit("fxToUsd", rate, {
      record: aTrip({ cashCurrency }),
      settings: {
        fxCache: remembered && [{ base: cashCurrency, rate: remembered }],
      },
    }),
  );

test.each([
  ["JPY", 150, undefined, ["Use 0.006667", "Use 0.015", "Keep 150"]],
  ["JPY", 150, 0.0067, ["Use 0.006667", "Keep 150"]],
  ["JPY", 0.067, undefined, ["Use 0.0067", "Keep 0.067"]],
  ["GBP", 0.79, undefined, ["Use 1.266", "Keep 0.79"]],
  ["GBP", 127, undefined, ["Use 1.27", "Keep 127"]],
  ["GBP", 3, undefined, ["Keep 3"]],
  ["EUR", 0.92, 1.085, ["Use 1.087", "Keep 0.92"]],
  ["TRY", 35, 0.028, ["Use 0.02857", "Use 0.035", "Keep 35"]],
  ["EUR", 1.2, 1.085, undefined],
  ["EUR", 0.98, 1.02, undefined],
  ["TRY", 35, undefined, undefined],
  ["JPY", 0.0067, 150, undefined],
])("%s at %d, after %d, offers %j", (code, rate, remembered, labels) =>
  expect(rateChoices(code, rate, remembered)).toEqual(labels),
);

test("a believable rate passes, and its inverse or a hundred times it never does", () => {
  const usual = { GBP: 1.3, JPY: 0.007, AUD: 0.66, MXN: 0.055, KRW: 0.0007 };
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(usual)),
      fc.integer({ min: 85, max: 125 }),
      (code, percent) => {
        const rate = (usual[code] * percent) / 100;
        expect(rateChoices(code, rate)).toBeUndefined();
        expect(rateChoices(code, 1 / rate)[0]).toMatch(/^Use /);
        expect(rateChoices(code, rate * 100)[0]).toMatch(/^Use /);
      },
    ),
    { seed: 10, numRuns: 60 },
  );
});

const IN_POUNDS = { cashCurrency: "GBP", cashPrice: 1000, fxToUsd: 1.25 };

test.each([
  [{ cashPrice: "1300" }, ["Convert to $62.50", "Keep $50.00"]],
  [{ taxesCash: "60" }, ["Convert to $1,250.00", "Keep $1,000.00"]],
  [{}, ["Convert to $1,250.00 and $62.50", "Keep $1,000.00 and $50.00"]],
  [{ cashPrice: "1300", taxesCash: "60" }, undefined],
  [{ cashPrice: "1300", taxesCash: "" }, undefined],
])("pounds changed to dollars with %j offers %j", (texts, labels) => {
  const form = tripForm({
    trip: aTrip(IN_POUNDS),
    records: example(),
    today: TODAY,
  });
  const typed = { ...form.defaults, cashCurrency: "USD", ...texts };
  const [doubt] = openDoubts(form, typed, v.parse(form.schema, typed));
  expect(labelsOf(doubt?.question)).toEqual(labels);
});

describe("a booking of 50,000 that was opened at 52,000", () => {
  const holding = (balance) =>
    example({
      trip: { awardPoints: 50000 },
      balanceUpdates: [anUpdate(TODAY, balance)],
    });
  const balanceSavedAt = (stored, texts) => {
    const records = holding(52000);
    const plan = planTrip({ records, tripId: "t1", today: TODAY });
    const booking = describeBooking({ records, plan, tripId: "t1" });
    const { schema, defaults } = bookingForm(booking);
    const values = v.parse(schema, { ...defaults, ...texts });
    return putBooking(holding(stored), bookingFromForm(booking, values), {
      today: TODAY,
      now: NOW,
      newId: () => "new",
    }).currencies[0].balance;
  };

  test("starts from the balance that is stored at the save", () =>
    expect(balanceSavedAt(58000)).toBe(8000));

  test("keeps a new balance that was typed", () =>
    expect(balanceSavedAt(58000, { newBalance: "2,500" })).toBe(2500));

  test("is refused when the stored balance no longer covers it", () =>
    expect(() => balanceSavedAt(49000)).toThrow("balance is now 49,000"));
});

import fc from "fast-check";
import { answerTo, dropUpdate, openQuestions, putUpdate } from "@core";
import { shiftMonths } from "../../src/core/dates/calendar";
import { descriptionOf } from "../support/plans";
import { anUpdate, example, NOW, TODAY } from "../support/records";

let ids = 0;
const CONTEXT = { today: TODAY, now: NOW, newId: () => `new${(ids += 1)}` };
const edited = (records, edit, input) => ({
  ...records,
  ...edit(records, { currencyId: "c1", ...input }, CONTEXT),
});

const MONTHS = 8;
const dateOf = (month) => shiftMonths(TODAY, month + 1 - MONTHS);
const rateOf = (records) => descriptionOf(records).answer.earningRate;

/** Enters statements that earn 2,000 a month, and answers every question from `oneOffs`, by month. */
const enter = (order, oneOffs, knowsAmounts) => {
  const oneOffsBetween = (from, to) =>
    Object.entries(oneOffs).reduce(
      (sum, [month, points]) =>
        sum + (dateOf(+month) > from && dateOf(+month) <= to ? points : 0),
      0,
    );
  let records = example({ balanceUpdates: [] });
  for (const month of order) {
    const date = dateOf(month);
    const balance = 90000 + 2000 * month + oneOffsBetween("", date);
    records = edited(records, putUpdate, {
      date,
      balance,
      isRedemption: false,
    });
    for (let asked = 0; asked < MONTHS; asked += 1) {
      const { odd } = openQuestions(descriptionOf(records), {});
      if (!odd) break;
      const points = oneOffsBetween(odd.before.date, odd.update.date);
      records = edited(records, putUpdate, {
        ...answerTo(odd, points ? "oneOff" : "ordinary"),
        ...(knowsAmounts && points && { oneOffPoints: points }),
      });
    }
  }
  return records;
};

test("any order of entry, truthfully answered, gives the same rate", () => {
  const months = Array.from({ length: MONTHS }, (_, month) => month);
  const anyOrder = fc.shuffledSubarray(months, { minLength: MONTHS });
  const twoMonths = fc.shuffledSubarray([1, 2, 3, 4, 5, 6], {
    minLength: 2,
    maxLength: 2,
  });
  const stories = fc.constantFrom(
    [-25000, 33000],
    [-25000, -40000],
    [60000, 33000],
    [-60000, 33000],
  );
  fc.assert(
    fc.property(
      anyOrder,
      twoMonths,
      stories,
      (order, [first, second], [a, b]) => {
        const oneOffs = { [first]: a, [second]: b };
        expect(rateOf(enter(order, oneOffs, true))).toBe(2000);
        // With no amounts, two of the seven months' earning is left out: 10,000 ÷ 7.
        expect(rateOf(enter(order, oneOffs, false))).toBe(1429);
      },
    ),
    { seed: 13, numRuns: 150, endOnFailure: true },
  );
});

const SPENT = { isRedemption: true, oneOffPoints: -25000 };

test("an amount that is given again on the earlier statement counts once", () => {
  const records = example({
    balanceUpdates: [
      anUpdate("2026-08-06", 34000),
      anUpdate("2026-10-06", 13000, SPENT),
      anUpdate(TODAY, 19000),
    ],
  });
  expect(
    rateOf(
      edited(records, putUpdate, {
        date: "2026-09-06",
        balance: 11000,
        ...SPENT,
      }),
    ),
  ).toBe(2000);
});

test("a drop that was only a typo before it loses its flag", () => {
  const typo = anUpdate("2026-12-06", 83000, { confirmedChange: 47000 });
  const records = example({
    balanceUpdates: [
      anUpdate("2026-11-06", 36000),
      typo,
      anUpdate(TODAY, 40000, { isRedemption: true }),
    ],
  });
  expect(
    rateOf(edited(records, putUpdate, { id: typo.id, balance: 38000 })),
  ).toBe(2000);
  expect(rateOf(edited(records, dropUpdate, { id: typo.id }))).toBe(2000);
});

test("a correction that brings the drop forward brings its amount", () => {
  const september = anUpdate("2026-09-06", 36000);
  const records = example({
    balanceUpdates: [
      anUpdate("2026-08-06", 34000),
      september,
      anUpdate("2026-10-06", 13000, SPENT),
    ],
  });
  const { balanceUpdates } = edited(records, putUpdate, {
    id: september.id,
    balance: 11000,
  });
  expect(balanceUpdates.map(({ oneOffPoints }) => oneOffPoints)).toEqual([
    undefined,
    -25000,
    undefined,
  ]);
});

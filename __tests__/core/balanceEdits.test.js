import fc from "fast-check";
import * as v from "valibot";
import {
  answerTo,
  changedValues,
  currencyForm,
  currencyInput,
  dropCurrency,
  matchingChange,
  openQuestions,
  putExpectedChange,
  putUpdate,
  updateForm,
  writeOffExpired,
} from "@core";
import { shiftMonths } from "../../src/core/dates/calendar";
import { descriptionOf } from "../support/plans";
import {
  aChange,
  aCurrency,
  anUpdate,
  aTrip,
  example,
  fullExample,
  NOW,
  TODAY,
} from "../support/records";

let ids = 0;
const CONTEXT = { today: TODAY, now: NOW, newId: () => `new${(ids += 1)}` };
const edited = (records, edit, input) => ({
  ...records,
  ...edit(records, input, CONTEXT),
});

/** Monthly balances that end today. One in a list comes with its other fields. */
const monthly = (...balances) =>
  balances.map((each, at) =>
    anUpdate(shiftMonths(TODAY, at + 1 - balances.length), ...[each].flat()),
  );

const firstOdd = (records, forResult = false) =>
  openQuestions(descriptionOf(records), { forResult }).odd;

const spent = (oneOffPoints) => ({ isRedemption: true, oneOffPoints });

test.each([
  ["steady earning", [1000, 3000, 5000], undefined],
  ["a drop of one point", [1000, 999], -1],
  ["a rise just under 15,000", [0, 100, 15099], undefined],
  ["a rise of 15,000", [0, 100, 15100], 15000],
  ["three times the pace", [0, 6000, 24000], undefined],
  ["over three times the pace", [0, 6000, 24001], 18001],
  ["a large rise with no pace yet", [0, 15001], 15001],
  ["a high earner", [0, 20000, 40000, 61000], undefined],
  ["two bonuses", [0, 3000, 66000, 126000], 60000],
  ["a flagged drop", [9000, [1000, spent()]], undefined],
  ["a drop that its amount covers", [9000, [1000, spent(-9000)]], undefined],
  ["a drop beyond its amount", [9000, [1000, spent(-5000)]], -3000],
  ["a confirmed drop", [9000, [8000, { confirmedChange: -1000 }]], undefined],
  [
    "a drop that changed since",
    [9000, [800, { confirmedChange: -1000 }]],
    -8200,
  ],
])("the odd change in %s", (name, balances, points) => {
  const records = example({ balanceUpdates: monthly(...balances) });
  expect(firstOdd(records)?.points).toBe(points);
});

test("a large rise over many months is not odd", () => {
  const balanceUpdates = [anUpdate("2026-07-06", 0), anUpdate(TODAY, 60000)];
  expect(firstOdd(example({ balanceUpdates }))).toBeUndefined();
});

test("a drop too old to touch the rate is not asked on a result", () => {
  const records = example({
    balanceUpdates: [anUpdate("2025-06-01", 50000), ...monthly(1000, 2000)],
  });
  expect(firstOdd(records).points).toBe(-49000);
  expect(firstOdd(records, true)).toBeUndefined();
});

test("the order of entry changes no question, and answering them all leaves none", () => {
  const series = fc.array(fc.nat(200000), { minLength: 2, maxLength: 10 });
  const choices = fc.infiniteStream(fc.constantFrom("oneOff", "ordinary"));
  fc.assert(
    fc.property(series, choices, (balances, choice) => {
      const updates = monthly(...balances);
      let records = example({ balanceUpdates: [...updates].reverse() });
      expect(firstOdd(records)).toEqual(
        firstOdd(example({ balanceUpdates: updates })),
      );

      const asked = [];
      for (let odd; (odd = firstOdd(records));) {
        expect(asked).not.toContain(odd.update.id);
        asked.push(odd.update.id);
        records = edited(records, putUpdate, {
          ...answerTo(odd, choice.next().value),
          currencyId: "c1",
        });
      }
      const drops = updates.filter(
        (update, at) => update.balance < balances[at - 1],
      );
      expect(asked).toEqual(expect.arrayContaining(drops.map(({ id }) => id)));
    }),
    { seed: 10, numRuns: 60 },
  );
});

const submit = (definition, texts) => {
  const typed = { ...definition.defaults, ...texts };
  const values = v.parse(definition.schema, typed);
  return { values, changes: changedValues(definition, typed, values) };
};

test("Currency Edit saves only what was changed in it", () => {
  const currency = aCurrency({ expiryType: "fixed", expiryDate: "2028-01-01" });
  const inputFor = (texts) =>
    currencyInput({
      id: "c1",
      shownBalance: 40000,
      ...submit(
        currencyForm({ currency, balance: 40000, today: TODAY }),
        texts,
      ),
    });
  expect(inputFor({ name: "New", balance: "40k" })).toStrictEqual({
    id: "c1",
    name: "New",
  });
  expect(inputFor({ expiryType: "none", expiryDate: "soon" })).toStrictEqual({
    id: "c1",
    expiryType: "none",
  });
});

test("the balance sheet saves only what was changed in it, and signs the amount", () => {
  const description = descriptionOf(example());
  const correction = updateForm({
    description,
    update: description.updates[1],
  });
  expect(submit(correction, { balance: "37000" }).changes).toStrictEqual({
    balance: 37000,
  });

  const amountFor = (texts) =>
    submit(updateForm({ description }), {
      isRedemption: true,
      oneOffPoints: "1,000",
      ...texts,
    }).values.oneOffPoints;
  expect(amountFor({ balance: "39000" })).toBe(-1000);
  expect(amountFor({ balance: "39000", date: "20 Dec 2026" })).toBe(1000);
  expect(amountFor({ balance: "41000", direction: "spend" })).toBe(-1000);
});

test("a correction keeps the time of entry", () => {
  const enteredAt = "2026-12-06T12:00:00.000Z";
  const update = anUpdate("2026-12-06", 1, { enteredAt });
  const { balanceUpdates } = edited(
    example({ balanceUpdates: [update] }),
    putUpdate,
    { id: update.id, currencyId: "c1", balance: 2 },
  );
  expect(balanceUpdates).toEqual([{ ...update, balance: 2 }]);
});

test.each([
  [21000, "2027-01-06", "e-arrive-2027-03"],
  [500, "2027-03-20", "e-arrive-2027-03"],
  [500, "2027-01-06", undefined],
  [20000, "2026-01-06", undefined],
  [-20000, "2027-01-06", "e-spend-2027-05"],
])("a one-off of %d on %s matches %s", (points, date, id) => {
  const changes = [
    aChange("arrive", 20000, "2027-03"),
    aChange("spend", 18000, "2027-05"),
  ];
  expect(matchingChange(changes, { points, date })?.id).toBe(id);
});

test("two batches that passed on one day are each asked about", () => {
  let records = example({
    balanceUpdates: [anUpdate("2026-12-06", 38000)],
    expectedChanges: [
      aChange("expire", 5000, "2026-12-31", { id: "a" }),
      aChange("expire", 1000, "2026-12-31", { id: "b" }),
    ],
  });
  for (const batchId of ["a", "b"])
    records = edited(records, writeOffExpired, { id: "c1", batchId });
  expect(descriptionOf(records).balance).toBe(32000);
});

test("a change of kind swaps the month for the date", () => {
  const change = aChange("arrive", 5000, "2027-03");
  const { expectedChanges } = edited(
    example({ expectedChanges: [change] }),
    putExpectedChange,
    { id: change.id, kind: "expire", date: "2027-03-31" },
  );
  expect(expectedChanges).toEqual([
    aChange("expire", 5000, "2027-03-31", { id: change.id }),
  ]);
});

test("a deleted currency takes its expected changes and links with it", () => {
  const kept = aChange("arrive", 1, "2027-03");
  const records = fullExample({
    trips: [aTrip({ linkIds: ["l1", "other"] })],
    expectedChanges: [
      kept,
      aChange("spend", 1, "2027-03", { currencyId: "c2" }),
    ],
  });
  const after = edited(records, dropCurrency, { id: "c2" });
  expect(after.expectedChanges).toEqual([kept]);
  expect(after.transferLinks).toEqual([]);
  expect(after.trips[0].linkIds).toEqual(["other"]);
});

test("a batch added after a spend needs no check", () => {
  const spend = {
    currencyId: "c1",
    date: TODAY,
    balance: 30000,
    isRedemption: true,
  };
  const batch = aChange("expire", 5000, "2027-03-31", { id: undefined });
  const asks = (records) =>
    openQuestions(descriptionOf(records), {}).checksBatches;
  const afterSpend = edited(example(), putUpdate, spend);
  expect(asks(afterSpend)).toBe(false);
  expect(asks(edited(afterSpend, putExpectedChange, batch))).toBe(false);
  expect(
    asks(edited(edited(example(), putExpectedChange, batch), putUpdate, spend)),
  ).toBe(true);
});

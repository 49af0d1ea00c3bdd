import {
  planWhatIf,
  tellCash,
  tellHolding,
  tellResult,
  whatIfsOf,
} from "@core";
import { monthSpan } from "@core/dates/calendar";
import { roundToCents } from "@core/numbers/rounding";
import { planOf } from "../support/plans";
import { example, MONTHLY_UPDATES } from "../support/records";

const plan = (trip, currency, updates = MONTHLY_UPDATES) =>
  planOf(example({ trip, currency, balanceUpdates: updates }));

const expiringOn = (expiryDate) => ({ expiryType: "fixed", expiryDate });

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [2.675, 2.68],
  [-0.004, 0],
  [999999999999.99, 999999999999.99],
])("%d dollars round to %d", (dollars, cents) =>
  expect(roundToCents(dollars)).toBe(cents),
);

test.each([
  ["2027-01-31", "2027-02-28", { whole: 1, days: 0, outOf: 1 }],
  ["2026-11-30", "2026-12-31", { whole: 1, days: 0, outOf: 1 }],
  ["2026-11-20", "2027-01-06", { whole: 1, days: 17, outOf: 31 }],
  ["2028-01-15", "2028-03-01", { whole: 1, days: 15, outOf: 29 }],
])("the months from %s to %s", (from, to, span) =>
  expect(monthSpan(from, to)).toEqual(span),
);

test("points are usable through their expiry date", () => {
  expect(plan({}, expiringOn("2028-01-06")).answer.lapsesFirst).toBe(false);
  expect(plan({}, expiringOn("2028-01-05")).answer.lapsesFirst).toBe(true);
});

test("the workings show the last month that falls short and the first that does not", () => {
  const results = Object.fromEntries(
    plan().workings.map(({ label, result }) => [label, result]),
  );
  // 60,000 × 1.05^(11/12) is 62,744.4.
  expect(results).toMatchObject({
    "Short in Dec 2027": "745",
    "To spare in Jan 2028": "1,000",
  });
});

test("each what-if changes one input", () => {
  // Months found by hand, as the first t with 40,000 + r·t at or over the price.
  expect(
    whatIfsOf(plan()).map((each) => [
      each.detail,
      planWhatIf(plan(), each).answer.monthsToWait,
    ]),
  ).toEqual([
    ["1,500 a month", 17],
    ["2,500 a month", 9],
    ["0% a year", 10],
    ["10% a year", 14],
    ["72,000 points; the cost leaves out the jump itself", 19],
  ]);
});

test("a redemption a hair under the point's value does not print as level with it", () => {
  const { label, figures } = tellCash(plan({ cashPrice: 949.99 }));
  expect([label, ...figures.map(({ value }) => value)]).toEqual([
    "Pay cash",
    "1.49998¢",
    "1.5¢",
  ]);
});

test.each([
  [
    "2027-01",
    "You would be 20,000 points short. No month is left to earn them in.",
  ],
  [
    "2028-01",
    "You would hold enough points then. Waiting until then costs $130.50.",
  ],
  ["2032-02", "It is over 60 months away, so there is no shortfall to show."],
])("a target of %s leaves the month alone", (targetMonth, text) => {
  const targeted = plan({ targetMonth });
  expect(targeted.answer.earliestMonth).toBe("2028-01");
  expect(tellResult(targeted).notes[0].text).toBe(text);
});

test("the holding note gives its reason and everything that pulls the other way", () => {
  expect(
    tellHolding(plan({ awardInflationPct: -4 }, expiringOn("2029-05-01"))),
  ).toMatchObject({
    reason: "The award price falls 4% a year.",
    against:
      "Your points still lose 10% of their value a year, which costs $75.65 by Nov 2027. These points expire on 1 May 2029.",
  });
});

import {
  labelVerdict,
  secondOpinion,
  summarisePlan,
  tellCurrencyRow,
  tellResult,
  tellWaitCondition,
} from "@core";
import { descriptionOf, planOf } from "../support/plans";
import { aChange, aCurrency, aLink, example } from "../support/records";

// 40,000 points at 1.5¢ on 6 Jan 2027, earning 2,000 a month, against a flat 38,000.
const planWith = (prices, expectedChanges = [], trip = {}) =>
  planOf(
    example({
      expectedChanges,
      trip: {
        awardPoints: 38000,
        awardInflationPct: 0,
        priceChanges: Object.entries(prices).map(([date, awardPoints]) => ({
          date,
          awardPoints,
        })),
        ...trip,
      },
    }),
  );
const texts = (facts) => facts.map(({ text }) => text);
const leadOf = (plan) => texts(tellResult(plan).lead);
const notesOf = (plan) => texts(tellResult(plan).notes);

test("of two rises between one month and the next, the first that is too much sets the day", () => {
  expect(
    leadOf(planWith({ "2027-01-10": 90000, "2027-02-01": 120000 })),
  ).toEqual([
    "Book by 9 Jan 2027.",
    "The price rises to 90,000 the next day, so that saves 52,000 points ($780.00).",
  ]);
  const plan = planWith({ "2027-01-10": 39000, "2027-02-01": 120000 });
  expect(leadOf(plan)).toEqual([
    "Book by 31 Jan 2027.",
    "The price rises to 120,000 the next day, so that saves 81,000 points ($1,215.00).",
  ]);
  expect(notesOf(plan)).toContain(
    "Booking by 9 Jan 2027, before the price rises to 39,000, saves 1,000 points ($15.00).",
  );
});

test("a batch that the spare points cover does not close the window", () => {
  const dayWith = (points) =>
    leadOf(
      planWith({ "2027-02-05": 90000 }, [
        aChange("expire", points, "2027-01-08"),
      ]),
    )[0];
  expect(dayWith(2000)).toBe("Book by 4 Feb 2027.");
  expect(dayWith(2001)).toBe(
    "Book by 8 Jan 2027, before a batch of 2,001 points expires.",
  );
});

test("a small batch does not hide a large one", () => {
  const plan = planWith(
    {},
    [
      aChange("expire", 500, "2027-02-10"),
      aChange("expire", 20000, "2027-03-01"),
    ],
    { awardPoints: 10000, awardInflationPct: 5 },
  );
  expect(leadOf(plan)).toEqual([
    "A batch of 20,000 points ($300.00) expires after 1 Mar 2027, and a booking by then can use them.",
    "A batch of 500 points ($7.50) expires after 10 Feb 2027, and a booking by then takes those first.",
  ]);
});

test("a price cut after the booking month is told beside the verdict", () => {
  expect(leadOf(planWith({ "2027-02-01": 30000 }))[0]).toBe(
    "The price falls to 30,000 on 1 Feb 2027, which is 8,000 points ($120.00) less than today.",
  );
});

test("a spend is quoted as it was planned, though the balance stops at zero", () => {
  const plan = planWith({}, [aChange("spend", 55000, "2027-03")], {
    awardInflationPct: 5,
  });
  expect(leadOf(plan)[0]).toBe(
    "Book by 28 Feb 2027, before your planned spend of 55,000 points leaves too few.",
  );
});

test("a target month gives the day on which its window shuts", () => {
  const noteFor = (date) =>
    notesOf(planWith({ [date]: 90000 }, [], { targetMonth: "2027-03" })).join();
  expect(noteFor("2027-03-08")).toContain(
    "You would hold enough points then, but only until 7 Mar 2027.",
  );
  expect(noteFor("2027-03-03")).toContain(
    "You meet it by booking by 2 Mar 2027. Later that month you would be 46,000 points short.",
  );
});

test("a year's wait says when the points would no longer be enough", () => {
  expect(tellWaitCondition(planWith({ "2027-06-01": 90000 }))).toBe(
    "By Jan 2028 you would also be 26,000 points short",
  );
  expect(tellWaitCondition(planWith({}))).toBeNull();
});

test("a window that inflation closes counts as a deadline", () => {
  const plan = planWith({}, [], { awardInflationPct: 20, earnRateOverride: 0 });
  const opinion = JSON.stringify(secondOpinion(plan));
  expect(opinion).toContain("Bookable from now to Apr 2027");
  expect(opinion).not.toContain("sets a deadline");
});

test("expired points qualify the verdict only when the booking sends them, and hide no other expiry", () => {
  const planAt = (awardPoints) =>
    planOf(
      example({
        currencies: [
          aCurrency({ expiryType: "fixed", expiryDate: "2027-01-20" }),
          aCurrency({
            id: "c2",
            name: "Bank",
            balance: 90000,
            expiryType: "fixed",
            expiryDate: "2026-12-31",
          }),
        ],
        transferLinks: [aLink({ ratio: 1 })],
        trip: { awardPoints, linkIds: ["l1"], cashPrice: 3000 },
      }),
    );
  expect(labelVerdict(planAt(30000)).label).toBe("Book with points");
  expect(summarisePlan(planAt(30000)).nextDate).toBe(
    "Next date to watch: 20 Jan 2027",
  );
  expect(labelVerdict(planAt(60000)).label).toBe(
    "Book only if the points are still there",
  );
});

test("a currency's row says that a passed batch is out of the totals", () => {
  const records = example({
    expectedChanges: [aChange("expire", 8000, "2027-03-31")],
  });
  expect(
    tellCurrencyRow(descriptionOf(records, "c1", "2027-04-10")).badges,
  ).toEqual([{ badge: "expired", text: "8,000 expired, not in totals" }]);
});

import fc from "fast-check";
import {
  monthTeller,
  orderTrips,
  planWhatIf,
  secondOpinion,
  summarisePlan,
  tellOldBalance,
  tellResult,
  tellWindow,
  tracePlan,
  whatIfsOf,
} from "@core";
import { planOf } from "../support/plans";
import {
  aChange,
  aCurrency,
  aLink,
  anUpdate,
  aTrip,
  example,
} from "../support/records";

const leadOf = (plan) => tellResult(plan).lead.map(({ text }) => text);
const notesOf = (plan) => tellResult(plan).notes.map(({ text }) => text);

const withBank = (link, trip) =>
  planOf(
    example({
      currencies: [
        aCurrency(),
        aCurrency({
          id: "c2",
          name: "Bank",
          balance: 20000,
          rateEstimate: 1000,
        }),
      ],
      transferLinks: [aLink({ ratio: 1, ...link })],
      trip: { linkIds: ["l1"], ...trip },
    }),
  );

test("a batch that a booking could use is a deadline, even when the window stays open", () => {
  const plan = planOf(
    example({
      trip: { awardPoints: 30000 },
      expectedChanges: [aChange("expire", 8000, "2027-03-31")],
    }),
  );
  expect(leadOf(plan)[0]).toBe(
    "A batch of 8,000 points ($120.00) expires after 31 Mar 2027, and a booking by then takes those first.",
  );
  expect(JSON.stringify(secondOpinion(plan))).not.toContain("sets a deadline");
});

test("a booking that would take a planned spend's points says so", () => {
  // 40,000 − 38,000 + 4 × 2,000 leaves 10,000 for it.
  const plan = planOf(
    example({
      trip: { awardPoints: 38000 },
      expectedChanges: [aChange("spend", 15000, "2027-05", { label: "Hotel" })],
    }),
  );
  expect(leadOf(plan)).toEqual([
    "Book by 30 Apr 2027, before your planned spend of 15,000 points leaves too few.",
    "Booking now leaves Hotel in May 2027 5,000 points short.",
  ]);
  expect(tellWindow(plan)).toBe("From now to Apr 2027, then from Sep 2027");
});

test("a transfer bonus is a deadline when the booking counts on it, and is named when it ends too soon", () => {
  const bonus = { bonusPct: 30, bonusUntil: "2027-06-30" };
  expect(leadOf(withBank(bonus))[0]).toBe(
    "The transfer counts on the 30% bonus from Bank, which ends on 30 Jun 2027.",
  );
  // 30% of the 26,000 held in July.
  expect(
    notesOf(withBank(bonus, { awardPoints: 120000, cashPrice: 9000 }))[0],
  ).toMatch(/too soon to count.*up to 7,800 points/);
});

test("earning is told, and tried, across the programmes that a trip counts", () => {
  const plan = withBank({}, { awardPoints: 90000, cashPrice: 9000 });
  expect(leadOf(plan)[0]).toBe(
    "Counting transfers, you are 30,000 points short today and earn 3,000 a month across your programmes.",
  );
  const [slower] = whatIfsOf(plan);
  // 60,000 + 2,250 × 17 first passes the price, 96,441; at 16 it is 96,000 against 96,050.
  expect([slower.detail, planWhatIf(plan, slower).answer.monthsToWait]).toEqual(
    ["2,250 a month in all", 17],
  );
});

test("this month's spend is told by its own month", () => {
  const plan = planOf(
    example({ expectedChanges: [aChange("spend", 1000, "2027-01")] }),
  );
  expect(leadOf(plan)[0]).toContain("plan to use 1,000 by Jan 2027");
});

test("paying cash carries its condition when the points would lapse", () => {
  const plan = planOf(
    example({
      currency: { expiryType: "fixed", expiryDate: "2027-02-20" },
      trip: { awardPoints: 40000, cashPrice: 450 },
    }),
  );
  expect(leadOf(plan)[0]).toBe(
    "A point buys 1¢ here, less than the 1.5¢ you value it at, as long as the points do not lapse.",
  );
});

test("a balance of a month ago is said to leave out what was earned since", () => {
  const ageOn = (today) => tellOldBalance(planOf(example(), "t1", today));
  expect(ageOn("2027-02-02")).toBeNull();
  expect(ageOn("2027-02-20")).toContain("balance of 6 Jan 2027");
});

test("lists and the log name a trip's overrides", () => {
  const plan = planOf(
    example({ trip: { earnRateOverride: 5000, driftOverride: 3 } }),
  );
  expect(summarisePlan(plan).conditions).toEqual([
    "Uses this trip's own earning rate and drift.",
  ]);
});

test("ordering any trips, again and again, never makes a circle", () => {
  const ids = ["a", "b", "c", "d", "e"];
  fc.assert(
    fc.property(
      fc.array(fc.shuffledSubarray(ids, { minLength: 2 }), { maxLength: 5 }),
      (orders) => {
        const { trips } = orders.reduce(
          (data, tripIds) => orderTrips(data, { tripIds }),
          { trips: ids.map((id) => aTrip({ id })) },
        );
        const afterOf = (id) =>
          trips.find((trip) => trip.id === id)?.afterTripId;
        expect(ids.map((id) => ids.reduce(afterOf, id))).toEqual(
          ids.map(() => undefined),
        );
      },
    ),
  );
});

test("an answer that rests on an unexplained drop says so first, and in lists", () => {
  const balanceUpdates = [
    anUpdate("2026-11-06", 56100),
    anUpdate("2026-12-06", 31100),
    anUpdate("2027-01-06", 32000),
  ];
  const plan = planOf(example({ balanceUpdates }));
  expect(leadOf(plan)[0]).toBe(
    "This answer may be wrong until you say why your balance fell by 25,000 on 6 Dec 2026.",
  );
  expect(summarisePlan(plan).conditions).toEqual([
    "A question about its balance is still open.",
  ]);
});

test("a list gives the next window beside the deadline", () => {
  // 56,000 after April's spend, and 62,000 against 61,482 in July.
  const expectedChanges = [
    aChange("arrive", 20000, "2027-02"),
    aChange("spend", 10000, "2027-04"),
  ];
  expect(
    summarisePlan(planOf(example({ expectedChanges }))).conditions,
  ).toEqual(["Bookable until 31 Mar 2027.", "Bookable again from Jul 2027."]);
});

test("the readout says why spare points cannot book before an earlier trip", () => {
  // Lisbon's 50,000 are there in month 5.
  const trips = [
    aTrip({ awardPoints: 30000, afterTripId: "t2" }),
    aTrip({
      id: "t2",
      name: "Lisbon",
      awardPoints: 50000,
      awardInflationPct: 0,
    }),
  ];
  const tellMonth = monthTeller(planOf(example({ trips })));
  expect(tellMonth(4).remarks).toEqual(["Not bookable: Lisbon comes first"]);
  expect(tellMonth(30).remarks).toEqual([]);
});

test("the line takes in a month's arrival before the spend that it pays for", () => {
  const expectedChanges = [
    aChange("arrive", 30000, "2027-04"),
    aChange("spend", 60000, "2027-04"),
  ];
  const { points } = tracePlan(planOf(example({ expectedChanges }))).lines.held;
  // March's 44,000 + 30,000 − 60,000, and part of April's 2,000.
  const lowest = Math.min(...points.map(([, held]) => held));
  expect(lowest).toBeGreaterThan(14000);
  expect(lowest).toBeLessThan(16000);
});

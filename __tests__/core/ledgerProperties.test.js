import fc from "fast-check";
import { planTrip } from "@core";
import {
  expectedChange,
  householdInput,
  plainInput,
  planInput,
  priceChange,
} from "../support/arbitraries";
import { Exact } from "../support/calculator";

const forAny = (input, check, ...more) =>
  fc.assert(
    fc.property(input, ...more, (each, ...rest) => {
      check(planTrip(each), each, ...rest);
    }),
  );

const waitOf = ({ booking }) => booking?.t ?? Infinity;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const replan = (input, collections) =>
  planTrip({ ...input, records: { ...input.records, ...collections } });

const withTrip = (input, fields) => {
  const [trip, ...others] = input.records.trips;
  return replan(input, { trips: [{ ...trip, ...fields }, ...others] });
};

const withChange = (input, change) =>
  replan(input, {
    expectedChanges: [
      ...input.records.expectedChanges,
      { id: "added", ...change },
    ],
  });

// An earlier trip moves with every change too, and may then take a higher price: these hold for a trip on its own.
const singleTrip = householdInput.map((input) => ({
  ...input,
  records: { ...input.records, trips: input.records.trips.slice(0, 1) },
}));

test("each month's opening plus its entries is its closing, which opens the next and is never negative", () =>
  forAny(planInput, (plan) => {
    const outcomes = [plan, plan.lapsed].filter(Boolean);
    for (const { ledger, account } of outcomes.flatMap((outcome) => [
      outcome,
      ...outcome.sources,
    ])) {
      const faulty = ledger.filter(
        ({ opening, entries, closing }, t) =>
          opening !== (t ? ledger[t - 1].closing : account.balance) ||
          opening + sum(entries.map(({ points }) => points)) !== closing ||
          closing < 0,
      );
      expect(faulty).toEqual([]);
    }
  }));

test("with nothing dated, the earliest month is the spec's, in exact decimals", () =>
  forAny(plainInput, ({ answer, account, trip }) => {
    if (answer.reach === "needs_rate") return;
    const growth = new Exact(trip.awardInflationPct).dividedBy(100).plus(1);
    const isBookable = (t) => {
      const held = account.balance + (answer.earningRate ?? 0) * t;
      // Exact powers are slow, so months that are plainly short are passed over.
      return (
        held > 0.99 * trip.awardPoints * growth.toNumber() ** (t / 12) &&
        growth
          .pow(new Exact(t).dividedBy(12))
          .times(trip.awardPoints)
          .toSignificantDigits(12)
          .lessThanOrEqualTo(held)
      );
    };
    expect(answer.monthsToWait).toBe(
      Array.from({ length: 61 }, (_, t) => t).find(isBookable) ?? null,
    );
  }));

test("an arrival never delays the month", () =>
  forAny(
    singleTrip,
    (plan, input, arrival) =>
      expect(waitOf(withChange(input, arrival))).toBeLessThanOrEqual(
        waitOf(plan),
      ),
    expectedChange("arrive"),
  ));

test.each(["spend", "expire"])(
  "a change of kind %s never brings the month forward",
  (kind) =>
    forAny(
      singleTrip,
      (plan, input, change) =>
        expect(waitOf(withChange(input, change))).toBeGreaterThanOrEqual(
          waitOf(plan),
        ),
      expectedChange(kind),
    ),
);

test("a rise never brings the month forward", () =>
  forAny(
    singleTrip,
    (_, input, { date }, rise) => {
      const plan = withTrip(input, { priceChanges: [] });
      const awardPoints =
        Math.max(...plan.months.map(({ price }) => price)) * (1 + rise);
      // From the highest price of all, even a falling price stays above the old line.
      const risen = withTrip(input, { priceChanges: [{ date, awardPoints }] });
      expect(waitOf(risen)).toBeGreaterThanOrEqual(waitOf(plan));
    },
    priceChange,
    fc.nat(2),
  ));

test("lapsing is never sooner", () =>
  forAny(singleTrip, (plan) =>
    expect(waitOf(plan.lapsed ?? plan)).toBeGreaterThanOrEqual(waitOf(plan)),
  ));

test("faster earning never delays the month", () =>
  forAny(
    planInput,
    (plan, input, more) =>
      expect(
        waitOf(withTrip(input, { earnRateOverride: (plan.rate ?? 0) + more })),
      ).toBeLessThanOrEqual(waitOf(plan)),
    fc.nat(50000),
  ));

test("counting a link never delays the month", () =>
  forAny(householdInput, (plan, input) =>
    expect(
      waitOf(withTrip(input, { linkIds: ["l2", "l3"] })),
    ).toBeLessThanOrEqual(waitOf(plan)),
  ));

test("the order of entry changes nothing", () =>
  forAny(householdInput, (plan, input) => {
    const { expectedChanges, trips, currencies, transferLinks } = input.records;
    const reversed = (list) => [...(list ?? [])].reverse();
    const reordered = replan(input, {
      currencies: reversed(currencies),
      transferLinks: reversed(transferLinks),
      expectedChanges: reversed(expectedChanges),
      trips: reversed(trips).map((trip) => ({
        ...trip,
        priceChanges: reversed(trip.priceChanges),
      })),
    });
    expect([reordered.answer, reordered.months]).toEqual([
      plan.answer,
      plan.months,
    ]);
  }));

test("no point is spent twice: both trips and their transfers come out of what there is", () =>
  forAny(householdInput, (_, input) => {
    // With no earning and nothing dated, the balances are all that there is.
    const currencies = input.records.currencies.map((currency) => ({
      ...currency,
      rateEstimate: 0,
    }));
    const [trip, earlier] = input.records.trips;
    const records = {
      ...input.records,
      currencies,
      balanceUpdates: [],
      expectedChanges: [],
      trips: [
        { ...trip, afterTripId: "t2", earnRateOverride: undefined },
        earlier,
      ],
    };
    const answers = ["t2", "t1"]
      .map((tripId) => planTrip({ ...input, records, tripId }).answer)
      .filter(({ reach }) => reach === "reachable");
    const transfers = answers.flatMap((answer) => answer.transfers);
    const [own, ...sources] = currencies;
    for (const { id, balance } of sources) {
      const sent = transfers.filter(
        ({ linkId }) => linkId === id.replace("c", "l"),
      );
      expect(sum(sent.map((transfer) => transfer.sent))).toBeLessThanOrEqual(
        balance,
      );
    }
    expect(
      sum(answers.map((answer) => answer.awardPointsThen)),
    ).toBeLessThanOrEqual(
      own.balance + sum(transfers.map(({ received }) => received)),
    );
  }));

test("the rate that reaches an unreachable trip is the lowest that does", () =>
  forAny(planInput, ({ answer }, input) => {
    if (answer.reach !== "unreachable") return;
    const reachAt = (earnRateOverride) =>
      withTrip(input, { earnRateOverride }).reach;
    expect([
      reachAt(answer.rateToReach - 1),
      reachAt(answer.rateToReach),
    ]).toEqual(["unreachable", "reachable"]);
  }));

test("a plan is the same whichever plan was made before it", () =>
  forAny(
    householdInput,
    (first, input, other, name) => {
      const { workings } = first;
      const trips = input.records.trips.map((trip) => ({
        ...trip,
        awardPoints: trip.awardPoints + 1000,
      }));
      const neighbours = {
        trips,
        currencies: input.records.currencies.map((each) => ({
          ...each,
          rateEstimate: 777,
        })),
        transferLinks: other.records.transferLinks,
        expectedChanges: other.records.expectedChanges,
      };
      planTrip(other);
      replan(input, { [name]: neighbours[name] });
      expect(planTrip(input).workings).toEqual(workings);
    },
    householdInput,
    fc.constantFrom("trips", "currencies", "transferLinks", "expectedChanges"),
  ));

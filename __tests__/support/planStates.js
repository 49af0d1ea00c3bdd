import { anUpdate, example, TODAY } from "./records";

const holding = (balance, { trip, currency } = {}) =>
  example({
    trip,
    currency: { balance, ...currency },
    balanceUpdates: [anUpdate(TODAY, balance)],
  });

const expiring = (expiryDate) => ({ expiryType: "fixed", expiryDate });

/** Each designed state of Trip Result: its data, and what it must say. */
export const PLAN_STATES = {
  waiting: {
    data: example(),
    says: ["Bookable Jan 2028", "Points held", "Trip cost", "$130.50"],
  },
  "bookable-now": {
    data: example({ trip: { awardPoints: 32000 } }),
    says: [
      "Enough points now",
      "Book with points",
      "No wait, so no cost",
      "Bookable now",
    ],
  },
  "bookable-no-rate": {
    data: holding(75000),
    says: [
      "Enough points now",
      "Points held today",
      "Your earning rate is unknown",
    ],
  },
  unreachable: {
    data: holding(5000, { trip: { earnRateOverride: 300 } }),
    says: ["Not reachable within 60 months", "1,193", "Trip cost"],
  },
  "needs-rate": {
    data: holding(40000),
    says: ["Needs an earning rate", "Points you earn a month", "2.25¢"],
  },
  "parting-again": {
    data: holding(59000, {
      trip: { earnRateOverride: 850, awardInflationPct: 15 },
    }),
    says: ["Bookable Oct 2027", "Last bookable month: Jan 2029", "$160.29"],
  },
  target: {
    data: example({ trip: { targetMonth: "2027-07" } }),
    says: [
      "You would be 9,482 points short. Earning 3,581 a month would reach it.",
      "Target: Jul 2027",
    ],
  },
  "target-past": {
    data: example({ trip: { targetMonth: "2026-12" } }),
    says: ["It has passed"],
  },
  stale: {
    data: example({
      balanceUpdates: [
        anUpdate("2026-09-06", 38000),
        anUpdate("2026-10-06", 40000),
      ],
    }),
    says: ["92 days old", "Update balance"],
  },
  "expires-first": {
    data: example({ currency: expiring("2027-06-30") }),
    says: [
      "If kept alive",
      "Last safe date: 16 Jun 2027",
      "Lapsed: Dec 2029",
      "Kept alive: Jan 2028",
    ],
  },
  expired: {
    data: holding(75000, {
      currency: expiring("2026-12-31"),
      trip: { earnRateOverride: 1500 },
    }),
    says: [
      "Book only if the points are still there",
      "If they are gone",
      "Feb 2031",
    ],
  },
  holding: {
    data: example({ currency: { annualDriftPct: -3 } }),
    says: ["Worth holding", "Pulling the other way", "$19.35"],
  },
  tiny: {
    data: holding(120, {
      trip: { awardPoints: 500, earnRateOverride: 40, cashPrice: 60 },
    }),
    says: ["Bookable Dec 2027"],
  },
  huge: {
    data: holding(1200000, {
      currency: {
        name: "An Extremely Long Loyalty Programme Name",
        ...expiring("2028-02-29"),
      },
      trip: {
        awardPoints: 5000000,
        earnRateOverride: 200000,
        cashPrice: 125000,
        targetMonth: "2028-06",
      },
    }),
    says: ["Kept alive: Nov 2028"],
  },
};

import {
  aChange,
  aCurrency,
  aLink,
  anUpdate,
  aTrip,
  example,
  TODAY,
} from "./records";

const holding = (balance, { trip, currency, ...collections } = {}) =>
  example({
    trip,
    currency: { balance, ...currency },
    balanceUpdates: [anUpdate(TODAY, balance)],
    ...collections,
  });

const expiring = (expiryDate) => ({ expiryType: "fixed", expiryDate });
const inactiveSince = (lastActivityDate) => ({
  expiryType: "inactivity",
  inactivityMonths: 24,
  lastActivityDate,
});
const rise = (date, awardPoints) => ({ priceChanges: [{ date, awardPoints }] });

const withBank = (trips) =>
  example({
    currencies: [
      aCurrency(),
      aCurrency({
        id: "c2",
        name: "Bank Rewards",
        kind: "bank",
        balance: 30000,
        cppCents: 1.8,
        rateEstimate: 1500,
      }),
    ],
    transferLinks: [aLink({ ratio: 1, blockPoints: 1000, feeCents: 0.06 })],
    trips,
  });

/** Each designed state of Trip Result: its data, and what it must say. The figures are worked out by hand. */
export const PLAN_STATES = {
  waiting: {
    data: example(),
    says: [
      "With Sky Miles Club points",
      "Bookable Jan 2028",
      "Points held",
      "Trip cost",
      "$130.50",
      "You are 20,000 points short today and earn 2,000 a month.",
    ],
  },
  // 1,600 × 1.35¢ and 32,000 × 0.15¢.
  "bookable-now": {
    data: example({ trip: { awardPoints: 32000 } }),
    says: [
      "Enough points now",
      "Book with points",
      "Cost of waiting a year",
      "$21.60",
      "$48.00",
      "$69.60",
      "Bookable now",
    ],
  },
  // 3,280 × 1.215¢ and 32,000 × 0.285¢.
  "now-for-next-year": {
    data: example({ trip: { awardPoints: 32000, targetMonth: "2029-01" } }),
    says: ["until your target, Jan 2029", "$39.85", "$91.20", "$131.05"],
  },
  "bookable-no-rate": {
    data: holding(75000),
    says: [
      "Enough points now",
      "Points held today",
      "Your earning rate is unknown",
    ],
  },
  // (63,000 − 5,000) ÷ 12.
  unreachable: {
    data: holding(5000, { currency: { rateEstimate: 300 } }),
    says: [
      "Not reachable within 60 months",
      "Out of reach",
      "1,193",
      "Earning 4,834 a month would book it within a year.",
    ],
  },
  // (63,000 − 40,000) ÷ 12.
  "years-away": {
    data: holding(40000, { currency: { rateEstimate: 800 } }),
    says: ["Mar 2030", "Earning 1,917 a month would book it within a year."],
  },
  "unreachable-expired": {
    data: holding(5000, {
      currency: { rateEstimate: 300, ...expiring("2026-12-31") },
    }),
    says: [
      "Out of reach",
      "Counting the expired points",
      "if restored",
      "Without the expired points, it takes 1,277 a month.",
    ],
  },
  "needs-rate": {
    data: holding(40000),
    says: ["Needs an earning rate", "Points you earn a month", "2.25¢"],
  },
  "parting-again": {
    data: holding(59000, {
      currency: { rateEstimate: 850 },
      trip: { awardInflationPct: 15 },
    }),
    says: [
      "Bookable Oct 2027",
      "Bookable from Oct 2027 to Jan 2029",
      "$160.29",
    ],
  },
  "pay-cash": {
    data: example({ trip: { cashPrice: 600 } }),
    says: ["Pay cash", "Cash saves", "$350.00", "A point buys 0.917¢ here"],
  },
  foreign: {
    data: example({
      trip: {
        cashCurrency: "JPY",
        cashPrice: 210000,
        taxesCash: 8000,
        fxToUsd: 0.0067,
        pointsForgone: 5000,
      },
    }),
    says: [
      "¥210,000 ($1,407.00)",
      "¥153,522 ($1,028.60)",
      "3.11 JPY",
      "5,000 points that paying would earn",
    ],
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
      "extended by 16 Jun 2027, or lose 40,000 points ($600.00)",
      "Lapsed: Dec 2029",
      "Kept alive: Jan 2028",
    ],
  },
  "idle-clock": {
    data: example({ currency: inactiveSince("2025-01-31") }),
    says: [
      "Earn or spend some by 17 Jan 2027, or lose 40,000 points ($600.00)",
      "Log activity",
    ],
  },
  "earning-keeps-alive": {
    data: example({ currency: inactiveSince("2025-06-30") }),
    says: [
      "Bookable Jan 2028",
      "If it stops today, they expire after 30 Jun 2027.",
    ],
  },
  "expiring-in-ten-days": {
    data: holding(75000, {
      currency: { annualDriftPct: 0, ...expiring("2027-01-16") },
    }),
    says: [
      "Hold, but they expire",
      "The wait if the points are kept, and you book later",
      "Bookable only until 16 Jan 2027",
      "75,000 points ($1,125.00)",
      "If they lapse",
    ],
  },
  expired: {
    data: holding(75000, {
      currency: { rateEstimate: 1500, ...expiring("2026-12-31") },
    }),
    says: [
      "Book only if the points are still there",
      "If they are gone",
      "Feb 2031",
    ],
  },
  // 38,000 × 1.05^(4/12) is 38,624, so 57,000 is 18,376 more.
  rise: {
    data: example({
      trip: { awardPoints: 38000, ...rise("2027-06-01", 57000) },
    }),
    says: [
      "Book by 31 May 2027.",
      "saves 18,376 points ($275.64)",
      "the next opens in Oct 2027",
    ],
  },
  "rise-missed": {
    data: example({ trip: rise("2027-06-01", 72000) }),
    says: ["The price rises to 72,000 on 1 Jun 2027", "12,984 points short"],
  },
  "six-changes": {
    data: example({
      currency: expiring("2028-03-31"),
      trip: {
        targetMonth: "2027-11",
        priceChanges: [
          { date: "2027-09-01", awardPoints: 72000 },
          { date: "2028-05-15", awardPoints: 90000 },
        ],
      },
      expectedChanges: [
        aChange("expire", 12000, "2027-03-15"),
        aChange("arrive", 30000, "2027-06", { label: "Card bonus" }),
        aChange("spend", 15000, "2027-10", { label: "Hotel nights" }),
        aChange("arrive", 25000, "2027-12"),
      ],
    }),
    says: [
      "Book from Jun 2027, and by 30 Sep 2027, before your planned spend of 15,000 points leaves too few.",
      "Card bonus: +30,000",
      "Target: Nov 2027",
    ],
  },
  holding: {
    data: example({ currency: { annualDriftPct: -3 } }),
    says: [
      "Worth holding",
      "Pulling the other way",
      "$19.35",
      "Devaluation: a gain",
    ],
  },
  transfer: {
    data: withBank([
      aTrip({ awardPoints: 90000, cashPrice: 2400, linkIds: ["l1"] }),
    ]),
    pro: true,
    says: [
      "Bookable Aug 2027",
      "With transfers",
      "Own points",
      "39,000 from Bank Rewards",
      "fee of $23.40",
      "cannot usually be undone",
    ],
  },
  "after-another": {
    data: withBank([
      aTrip({ afterTripId: "t2" }),
      aTrip({ id: "t2", name: "Lisbon", awardPoints: 45000 }),
    ]),
    pro: true,
    says: [
      "Lisbon takes 45,553 points in Apr 2027",
      "Apr 2027: booking Lisbon",
      "With a transfer from Bank Rewards",
    ],
  },
  "waits-on-trip": {
    data: withBank([
      aTrip({ afterTripId: "t2" }),
      aTrip({
        id: "t2",
        name: "Lisbon",
        awardPoints: 900000,
        cashPrice: 90000,
      }),
    ]),
    pro: true,
    says: [
      "Waits on Lisbon",
      "Lisbon is booked first, and has no booking month",
    ],
  },
  tiny: {
    data: holding(120, {
      currency: { rateEstimate: 40 },
      trip: { awardPoints: 500, cashPrice: 60 },
    }),
    says: ["Bookable Dec 2027"],
  },
  huge: {
    data: holding(1200000, {
      currency: {
        name: "An Extremely Long Loyalty Programme Name",
        rateEstimate: 200000,
        ...expiring("2028-02-29"),
      },
      trip: { awardPoints: 5000000, cashPrice: 125000, targetMonth: "2028-06" },
    }),
    says: ["Kept alive: Nov 2028"],
  },
};

import { shiftMonths } from "../dates/calendar";
import { planTrip } from "../plan/planTrip";

const CURRENCY = {
  id: "example",
  name: "Example Air",
  kind: "airline",
  balance: 40000,
  cppCents: 1.5,
  annualDriftPct: 10,
  expiryType: "none",
};

const TRIP = {
  id: "example",
  name: "Tokyo",
  currencyId: CURRENCY.id,
  awardPoints: 60000,
  taxesCash: 50,
  cashPrice: 1400,
  cashCurrency: "USD",
  awardInflationPct: 5,
};

const STORY =
  "Someone holds 40,000 points and earns 2,000 a month. A flight to Tokyo costs 60,000 and rises 5% a year, while a point loses 10% of its value a year.";

/** A made-up trip's `plan`, worked out like any other, and its `story`. */
export const workedExample = ({ today, dollarSign }) => {
  const createdAt = `${today}T00:00:00Z`;
  const records = {
    currencies: [{ ...CURRENCY, createdAt }],
    balanceUpdates: [36000, 38000, 40000].map((balance, at) => ({
      id: `example-${at}`,
      currencyId: CURRENCY.id,
      date: shiftMonths(today, at - 2),
      balance,
      isRedemption: false,
    })),
    expectedChanges: [],
    trips: [{ ...TRIP, createdAt }],
    transferLinks: [],
  };
  return {
    story: STORY,
    plan: planTrip({ records, tripId: TRIP.id, today, dollarSign }),
  };
};

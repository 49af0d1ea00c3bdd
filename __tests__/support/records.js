// Records for tests. The defaults are the worked example: month 12, $40.50 + $90.00.

export const TODAY = "2027-01-06";
export const NOW = "2027-01-06T12:00:00.000Z";

export const aCurrency = (fields) => ({
  id: "c1",
  name: "Sky Miles Club",
  kind: "airline",
  balance: 40000,
  cppCents: 1.5,
  annualDriftPct: 10,
  expiryType: "none",
  createdAt: "2026-11-06T12:00:00.000Z",
  ...fields,
});

export const anUpdate = (date, balance, fields) => ({
  id: `u-${fields?.currencyId ?? "c1"}-${date}`,
  currencyId: "c1",
  date,
  balance,
  isRedemption: false,
  ...fields,
});

export const MONTHLY_UPDATES = [
  anUpdate("2026-11-06", 36000),
  anUpdate("2026-12-06", 38000),
  anUpdate(TODAY, 40000),
];

export const aTrip = (fields) => ({
  id: "t1",
  name: "Tokyo",
  currencyId: "c1",
  awardPoints: 60000,
  taxesCash: 50,
  cashPrice: 1400,
  cashCurrency: "USD",
  awardInflationPct: 5,
  createdAt: "2027-01-05T12:00:00.000Z",
  ...fields,
});

export const aChange = (kind, points, when, fields) => ({
  id: `e-${kind}-${when}`,
  currencyId: "c1",
  kind,
  points,
  [kind === "expire" ? "date" : "month"]: when,
  ...fields,
});

export const aLink = (fields) => ({
  id: "l1",
  fromCurrencyId: "c2",
  toCurrencyId: "c1",
  ratio: 1 / 3,
  bonusPct: 0,
  ...fields,
});

/** A flat 44,000-point price, reached from 40,000 in March 2027. */
export const aVerdict = (fields, snapshot) => ({
  id: "v1",
  tripId: "t1",
  createdAt: NOW,
  predictedMonth: "2027-03",
  predictedAwardPoints: 44000,
  inflationCostUsd: 0,
  devaluationCostUsd: 11.49,
  recommendation: "hold",
  status: "pending",
  inputsSnapshot: {
    today: TODAY,
    tripName: "Tokyo",
    currencyId: "c1",
    currencyName: "Sky Miles Club",
    balance: 40000,
    balanceDate: TODAY,
    earningRate: 2000,
    cppCents: 1.5,
    annualDriftPct: 10,
    expiryDate: null,
    awardPoints: 44000,
    taxesCash: 50,
    cashPrice: 1400,
    cashCurrency: "USD",
    awardInflationPct: 0,
    ...snapshot,
  },
  ...fields,
});

export const NOTHING = {
  currencies: [],
  balanceUpdates: [],
  expectedChanges: [],
  trips: [],
  transferLinks: [],
  verdicts: [],
  settings: { disclaimerAccepted: true },
};

export const example = ({ currency, trip, ...collections } = {}) => ({
  ...NOTHING,
  currencies: [aCurrency(currency)],
  balanceUpdates: MONTHLY_UPDATES,
  trips: [aTrip(trip)],
  ...collections,
});

/** The example with a hotel currency, a second trip, a link and a verdict. */
export const fullExample = (collections) =>
  example({
    currencies: [
      aCurrency(),
      aCurrency({
        id: "c2",
        name: "Hôtel Étoile",
        kind: "hotel",
        balance: 118500,
        cppCents: 0.6,
        annualDriftPct: 0,
        expiryType: "inactivity",
        inactivityMonths: 24,
        lastActivityDate: "2025-03-01",
      }),
    ],
    balanceUpdates: [
      ...MONTHLY_UPDATES,
      anUpdate("2026-07-15", 118500, { currencyId: "c2" }),
    ],
    trips: [
      aTrip(),
      aTrip({
        id: "t2",
        name: "Lisbon",
        awardPoints: 20000,
        cashPrice: 250,
        createdAt: NOW,
      }),
    ],
    transferLinks: [aLink()],
    verdicts: [aVerdict()],
    ...collections,
  });

export const asDocument = (data) => JSON.stringify({ version: 2, data });

const PRO = {
  isPro: true,
  plan: "yearly",
  expiresAt: "2028-01-01T12:00:00.000Z",
  lastCheckedAt: NOW,
};

/** What storage holds for these collections, as text by key. */
export const asStored = ({ data = {}, pro = false, raw = {} } = {}) => {
  const documents = {
    ...data,
    ...(pro && { entitlement: PRO, sandboxBilling: PRO }),
  };
  return {
    ...Object.fromEntries(
      Object.entries(documents).map(([key, value]) => [key, asDocument(value)]),
    ),
    ...raw,
  };
};

export const asBackup = (data) =>
  JSON.stringify({
    app: "travel-points-tracker",
    version: 2,
    exportedAt: NOW,
    ...data,
  });

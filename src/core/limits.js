export const LIMITS = {
  points: 1e9,
  cash: 1e12,
  // Android cannot be trusted to read back a value of over about 2 MB.
  documentBytes: 1.9e6,
  backupBytes: 8e6,
  priceChangesOnTrip: 12,
  linksOnTrip: 10,
  records: {
    currencies: 200,
    balanceUpdates: 10000,
    expectedChanges: 2000,
    trips: 500,
    transferLinks: 500,
    verdicts: 2000,
  },
};

export const HORIZON_MONTHS = 60;

export const STARTING_INFLATION_PCT = 5;
export const STARTING_DRIFT_PCT = { airline: 2, hotel: 2, bank: 0.5 };

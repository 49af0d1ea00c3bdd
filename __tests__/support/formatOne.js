import backup from "../fixtures/backup-format-1.json";
import { asStored } from "./records";

export const asFormatOne = (data) => JSON.stringify({ version: 1, data });

/** What format 1 would have stored for these collections, as text by key. */
export const storedAsFormatOne = (stored) =>
  Object.fromEntries(
    Object.entries(asStored(stored))
      .filter(([key]) => key !== "expectedChanges")
      .map(([key, text]) => [
        key,
        text.replace(/^{"version":2/, '{"version":1'),
      ]),
  );

/** The same driver, on a device that the first release left behind. */
export const fromFormatOne = (app) => ({
  ...app,
  start: ({ data, pro, raw, ...options } = {}) =>
    app.start({ ...options, raw: storedAsFormatOne({ data, pro, raw }) }),
});

/** What the format 1 backup holds once it is imported. */
export const FORMAT_ONE_BACKUP = {
  currencies: [
    backup.currencies[0],
    { ...backup.currencies[1], estimated: ["annualDriftPct"] },
  ],
  balanceUpdates: backup.balanceUpdates,
  expectedChanges: [],
  trips: backup.trips.map((trip) => ({
    ...trip,
    estimated: ["awardInflationPct"],
  })),
  transferLinks: backup.transferLinks,
  verdicts: [],
  settings: backup.settings,
};

import {
  aChange,
  aCurrency,
  anUpdate,
  aTrip,
  example,
  TODAY,
} from "../support/records";
import { pressAll, seeAll, typeAll } from "./steps";

/** Programme 1 holds 10,000 points, Programme 2 holds 20,000, and so on, as of a month ago. */
export const manyBalances = (count) => {
  const currencies = Array.from({ length: count }, (_, at) =>
    aCurrency({
      id: `c${at + 1}`,
      name: `Programme ${at + 1}`,
      balance: (at + 1) * 10000,
    }),
  );
  return example({
    currencies,
    balanceUpdates: currencies.map(({ id, balance }) =>
      anUpdate("2026-12-06", balance, { currencyId: id }),
    ),
  });
};

export const THREE = example({
  currencies: [
    aCurrency({ balance: 38000 }),
    aCurrency({
      id: "c2",
      name: "Inn Club",
      balance: 9000,
      expiryType: "fixed",
      expiryDate: "2027-02-01",
    }),
    aCurrency({
      id: "c3",
      name: "Bank Points",
      balance: 70000,
      annualDriftPct: 0,
    }),
  ],
  balanceUpdates: [
    anUpdate("2026-11-06", 36000),
    anUpdate("2026-12-06", 38000),
    anUpdate("2026-12-06", 9000, { currencyId: "c2" }),
    anUpdate("2026-09-06", 70000, { currencyId: "c3" }),
  ],
  trips: [
    aTrip(),
    aTrip({ id: "t2", name: "Lisbon", createdAt: "2027-01-06T08:00:00Z" }),
  ],
});

const open = async (app, options) => {
  await app.start({ data: THREE, ...options });
  await app.press("Update all");
};

const savedToday = async (app) =>
  (await app.stored("balanceUpdates")).filter(({ date }) => date === TODAY);

export const journeys = {
  "twelve balances take twelve entries and three taps": async (app) => {
    await open(app, { data: manyBalances(12) });
    const balances = Array.from(
      { length: 12 },
      (_, at) => (at + 1) * 10000 + 500,
    );
    for (const [at, balance] of balances.entries())
      await app.paste(`Programme ${at + 1}`, String(balance));
    await app.press("Save");
    await app.see("12 balances saved.");
    await app.press("Done");
    await app.see("10,500");
    app
      .expect((await savedToday(app)).map(({ balance }) => balance))
      .toEqual(balances);
  },

  "a row is changed, confirmed or skipped, and what moved is shown": async (
    app,
  ) => {
    await open(app);
    await app.seeValue("Bank Points", "70,000");
    await app.type("Sky Miles Club", "+8000");
    await pressAll(app, "Same for Inn Club", "Save");
    // 38,000 at 2,000 a month meets 63,257 in month 13. 46,000 at 5,000 meets 60,737 in month 3.
    await seeAll(
      app,
      "was Feb 2028, now Apr 2027",
      "10 months sooner",
      /Cost of waiting: was \$\d+\.\d\d, now \$\d+\.\d\d/,
      "9,000 points will expire on 1 Feb 2027. Use or extend by: 18 Jan 2027.",
    );
    await app.seeNo("Lisbon");
    app.expect(await savedToday(app)).toMatchObject([
      { currencyId: "c2", balance: 9000 },
      { currencyId: "c1", balance: 46000 },
    ]);
  },

  "odd changes are asked about together, before anything is saved": async (
    app,
  ) => {
    await open(app, {
      pro: true,
      data: {
        ...THREE,
        expectedChanges: [
          aChange("arrive", 60000, "2027-01", { currencyId: "c3" }),
        ],
      },
    });
    await typeAll(app, { "Sky Miles Club": "15000", "Bank Points": "140000" });
    await app.press("Save");
    await seeAll(app, "23,000 points lower", "70,000 points higher");
    app.expect(await savedToday(app)).toEqual([]);
    await pressAll(
      app,
      "Yes, I spent or moved them",
      "Yes, a bonus or transfer",
    );
    await app.type("Amount for Sky Miles Club, if you know it", "25,000");
    await pressAll(app, "Save", "Yes, this is it");
    await seeAll(app, "2 balances saved.", "Lisbon");
    app.expect(await savedToday(app)).toMatchObject([
      { balance: 15000, isRedemption: true, oneOffPoints: -25000 },
      { balance: 140000, isRedemption: true },
    ]);
    app.expect(await app.stored("expectedChanges")).toEqual([]);
  },

  "a bad row stops the save, and nothing typed is lost": async (app) => {
    await open(app);
    await app.press("Save");
    await app.see("Nothing to save yet");
    await app.press("OK");
    await typeAll(app, { "Inn Club": "9.5", "Sky Miles Club": "39,000" });
    await app.press("Save");
    await app.see("Points are whole numbers");
    await pressAll(app, "Back", "Keep editing");
    await app.seeValue("Sky Miles Club", "39,000");
    app.expect(await savedToday(app)).toEqual([]);
  },

  "Currencies totals the points, and says how old each balance is": async (
    app,
  ) => {
    await app.start({ data: THREE });
    // 117,000 points at 1.5¢. The two that drift lose $4.98 and $1.18.
    await seeAll(
      app,
      "Worth $1,755.00",
      "Losing $6.16 a month in all",
      "31 days old",
      "4 months old",
    );
    await app.seeNo("No expiry");
  },
};

import { aCurrency, aTrip, example, NOW } from "../support/records";
import { openTrip, pressAll, seeAll, typeAll } from "./steps";

const openWorkings = async (app, data = example()) => {
  await openTrip(app, { data });
  await app.press("How this was worked out");
};

export const journeys = {
  "the figures follow each key, and the value is stored on leaving the field":
    async (app) => {
      await openWorkings(app);
      await app.type("Award inflation", "0");
      await seeAll(app, /^Nov 2027$/, /^\$75\.65$/);
      app.expect(await app.stored("trips")).toEqual([aTrip()]);
      await app.leave("Award inflation");
      await app.seeStored("trips", [{ awardInflationPct: 0 }]);
      await app.see(/^\$75\.65$/);
    },

  "an award price that is backspaced away gives the earlier one back": async (
    app,
  ) => {
    await openWorkings(app);
    await app.backspace("Award price");
    await seeAll(app, "Still using 60,000.", /^\$130\.50$/);
    await app.press("Back");
    await seeAll(app, /^Jan 2028$/, /^\$130\.50$/);
    await app.seeNo("Book with points");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "15 cents a point is refused, and the 1 on the way is not kept": async (
    app,
  ) => {
    await openWorkings(app);
    await app.type("Cents per point", "15");
    await app.see("Still using 1.5¢.");
    await app.leave("Cents per point");
    await app.seeValue("Cents per point", "1.5");
    await app.see("Kept 1.5¢.");
    await app.type("Cents per point", "15");
    await app.press("Back");
    await app.see(/^\$130\.50$/);
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "a half-typed exchange rate is never remembered, and a finished one is":
    async (app) => {
      const settings = {
        disclaimerAccepted: true,
        fxCache: [{ base: "EUR", date: "2027-01-05", rate: 1.085 }],
      };
      await openWorkings(
        app,
        example({ trip: { cashCurrency: "EUR", fxToUsd: 1.085 }, settings }),
      );
      await app.backspace("US dollars per 1 EUR");
      await app.press("Back");
      await app.press("How this was worked out");
      await app.seeValue("US dollars per 1 EUR", "1.085");
      app.expect(await app.stored("settings")).toEqual(settings);
      await app.type("US dollars per 1 EUR", "1.12");
      await app.press("Back");
      await app.seeStored("settings", { fxCache: [{ rate: 1.12 }] });
    },

  "entering a field, or typing its own value, stores nothing": async (app) => {
    await openWorkings(app);
    await app.type("Earning rate", "2000");
    await app.type("Award inflation", "5");
    await app.leave("Award inflation");
    await app.seeValue("Earning rate", "2,000");
    await app.seeNo(/^Override$/);
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "leaving the app stores a valid value, and no other": async (app) => {
    await openWorkings(app);
    await app.type("Award price", "50000");
    await app.leaveApp();
    await app.seeStored("trips", [{ awardPoints: 50000 }]);
    await app.returnToForeground(NOW);
    await app.backspace("Award price");
    await app.restart();
    await pressAll(app, "Trips", "Tokyo", "How this was worked out");
    await app.seeValue("Award price", "50,000");
  },

  "a doubtful value is asked about before it is stored": async (app) => {
    await openWorkings(app);
    await app.type("Cents per point", "0.018");
    await app.leave("Cents per point");
    await app.press("Go back");
    await app.seeValue("Cents per point", "1.5");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
    await app.type("Cents per point", "0.018");
    await app.leave("Cents per point");
    await app.press("Use 1.8¢");
    await app.seeValue("Cents per point", "1.8");
    await app.seeStored("trips", [{ cppOverride: 1.8 }]);
  },

  "the sign key stores its change without the field being entered": async (
    app,
  ) => {
    await openWorkings(app);
    await app.press("Change the sign of Award inflation");
    await app.seeStored("trips", [{ awardInflationPct: -5 }]);
  },

  "an override is labelled, survives leaving at once, and can be reset": async (
    app,
  ) => {
    await openWorkings(
      app,
      example({ trip: { estimated: ["awardInflationPct"] } }),
    );
    await seeAll(
      app,
      /^Derived$/,
      /^Starting estimate$/,
      /^Typed$/,
      "6 Nov 2026 · 36,000 · First update used",
      "The last month that falls short.",
    );
    await app.type("Earning rate", "1 500");
    await app.press("Back");
    await seeAll(app, /^Jun 2028$/, /^\$180\.27$/);
    await app.press("How this was worked out");
    await app.see(/^Override$/);
    await app.press("Reset Earning rate to 2,000");
    await app.see(/^\$130\.50$/);
    await app.seeValue("Earning rate", "2,000");
  },

  "each edited row can be put back to what it was when the screen opened":
    async (app) => {
      const trip = { estimated: ["awardInflationPct"], cppOverride: 2 };
      await openWorkings(app, example({ trip }));
      await app.see("Edits here change your real trip.");
      await app.seeNo("Put back");
      await typeAll(app, {
        "Award price": "45000",
        "Cash price": "900",
        "Award inflation": "9",
      });
      await app.type("Award price", "30000");
      await app.leave("Award price");
      await app.press("Reset Cents per point to 1.5¢");
      await app.seeStored("trips", [{ awardPoints: 30000, cashPrice: 900 }]);
      await pressAll(
        app,
        "Put back 60,000 as Award price",
        "Put back $1,400.00 as Cash price",
        "Put back 5% as Award inflation",
        "Put back 2¢ as Cents per point",
      );
      await app.seeStored("trips", [aTrip(trip)]);
      await app.seeValue("Award price", "60,000");
      await app.seeNo("Put back");
    },

  "a value that is still being typed can be put back, in a currency too":
    async (app) => {
      await app.start({ data: example() });
      await pressAll(app, "Sky Miles Club", "Monthly loss");
      await app.see("Edits here change your real currency.");
      await app.type("Annual drift", "4");
      await app.press("Put back 10% as Annual drift");
      await app.seeValue("Annual drift", "10");
      await app.press("Back");
      await app.seeStored("currencies", [aCurrency()]);
    },

  "an exchange rate that has lost its point is asked about": async (app) => {
    const trip = { cashCurrency: "GBP", cashPrice: 1150, fxToUsd: 1.25 };
    await openWorkings(app, example({ trip }));
    await app.type("US dollars per 1 GBP", "127");
    await app.leaveApp();
    app.expect(await app.stored("trips")).toEqual([aTrip(trip)]);
    await app.returnToForeground(NOW);
    await app.leave("US dollars per 1 GBP");
    await app.see("£1,150.00 = $146,050.00");
    await app.press("Use 1.27");
    await app.seeStored("trips", [{ fxToUsd: 1.27 }]);
  },

  "a currency's own workings change the currency": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Sky Miles Club", "Monthly loss");
    await app.see("40,000 × 1.5¢ × (1 − (1 − 10%) ^ (1 ÷ 12)) ÷ 100");
    await app.type("Annual drift", "−3");
    await app.see("= −$1.48");
    app.expect(await app.stored("currencies")).toEqual([aCurrency()]);
    await app.press("Back");
    await app.seeStored("currencies", [{ annualDriftPct: -3 }]);
  },
};

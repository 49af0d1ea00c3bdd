import { aCurrency, aTrip, example } from "../support/records";
import { openTrip, pressAll, seeAll } from "./steps";

const openWorkings = async (app, data = example()) => {
  await openTrip(app, { data });
  await app.press("How this was worked out");
};

export const journeys = {
  "invalid text in Workings keeps the last good figures and is never stored":
    async (app) => {
      await openWorkings(app);
      await app.type("Award inflation", "-");
      await seeAll(
        app,
        "The number has no digits yet. Still using 5%.",
        /^\$130\.50$/,
      );
      await app.type("Award price", "6");
      await app.see(/^Jan 2027$/);
      await app.type("Award price", "");
      await app.press("Put back 60,000");
      await app.see(/^\$130\.50$/);
      app.expect(await app.stored("trips")).toEqual([aTrip()]);
    },

  "an override is labelled, survives leaving at once, and can be reset": async (
    app,
  ) => {
    await openWorkings(app);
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

  "a currency's own workings change the currency": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Sky Miles Club", "Monthly loss");
    await app.see("40,000 × 1.5¢ × (1 − (1 − 10%) ^ (1 ÷ 12)) ÷ 100");
    await app.type("Annual drift", "−3");
    await app.see("= −$1.48");
    app
      .expect(await app.stored("currencies"))
      .toEqual([aCurrency({ annualDriftPct: -3 })]);
  },
};

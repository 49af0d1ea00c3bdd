import { anUpdate, aTrip, example, TODAY } from "../support/records";
import { addUpdate, openTrip, pressAll, seeAll, typeAll } from "./steps";

export const journeys = {
  "an unknown activity date never looks safe": async (app) => {
    await app.start({
      data: example({
        currency: { expiryType: "inactivity", inactivityMonths: 24 },
      }),
    });
    await app.see("Set last activity");
    await pressAll(app, "Trips", "Tokyo");
    await app.see("These points can expire, and the date is not set.");
  },

  "a guessed rate gives way to the one that the updates show, and the result says so":
    async (app) => {
      await openTrip(app, {
        data: example({ balanceUpdates: [anUpdate(TODAY, 40000)] }),
      });
      await app.type("Points you earn a month", "2000");
      await app.press("Use this rate");
      await seeAll(app, /^Jan 2028$/, "2,000 a month is your estimate.");
      await pressAll(app, "Back", "Currencies", "Sky Miles Club");
      await addUpdate(app, "38500", "6 Oct 2026");
      await app.see("38,500 on 6 Oct 2026");
      await pressAll(app, "Back", "Trips", "Tokyo");
      await seeAll(
        app,
        /^Out of reach$/,
        "Your updates show 500 a month, which has taken over from your estimate of 2,000.",
      );
    },

  "an override is named beside the figure that it replaces, and one tap drops it":
    async (app) => {
      await openTrip(app, {
        data: example({ trip: { earnRateOverride: 0, cppOverride: 1.2 } }),
      });
      await seeAll(
        app,
        "This trip uses 0 points a month, in place of the 2,000 from your updates.",
        "This trip values a point at 1.2¢, in place of 1.5¢.",
      );
      await pressAll(app, "Use 2,000", "Use 1.5¢");
      await app.see(/^\$130\.50$/);
      await app.seeNo("in place of");
      await app.press("How this was worked out");
      await app.type("Earning rate", "3000");
      await app.leave("Earning rate");
      await app.type("Earning rate", "2000");
      await app.press("Back");
      await app.see("in 12 months");
      await app.seeNo("in place of");
      app.expect(await app.stored("trips")).toEqual([aTrip()]);
    },

  "activity is logged from the result, which then has one answer": async (
    app,
  ) => {
    const currency = {
      expiryType: "inactivity",
      inactivityMonths: 24,
      lastActivityDate: "2025-01-31",
    };
    await app.start({ data: example({ currency }) });
    await app.press("Trips");
    await app.see("If the points lapse after 31 Jan 2027: Dec 2029.");
    await pressAll(
      app,
      "Tokyo",
      "Save verdict",
      "Log activity",
      "Reset the clock",
    );
    await app.see("If it stops today, they expire after 6 Jan 2029.");
    await app.seeNo("If they lapse");
    await pressAll(app, "Back", "Log");
    await app.see("If the points lapse after 31 Jan 2027: Dec 2029.");
  },

  "what-ifs move the month, and store nothing": async (app) => {
    await openTrip(app, { data: example() });
    await app.press("What moves the month");
    await seeAll(
      app,
      /^Jun 2028$/,
      /^\$180\.27$/,
      /^Nov 2027$/,
      /^\$75\.65$/,
      "72,000 points",
    );
    await app.press("Earning 25% lower");
    await seeAll(app, "Not your real trip.", "40,000 + 1,500 × 17");
    await pressAll(app, "Back", "Month by month", "Jul 2027");
    await seeAll(app, "= 61,482 points", "= 9,482 points");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "a trip is edited and deleted, and its verdict keeps its own workings":
    async (app) => {
      await openTrip(app, { data: example() });
      await pressAll(app, "Save verdict", "Edit trip");
      await typeAll(app, {
        "Award price": "50,000",
        "Target month to book by": "3/2027",
      });
      await app.press("Save");
      await app.see("Target month: book by Mar 2027");
      await pressAll(app, "Edit trip", "Delete trip", "Delete");
      await app.see("Name a trip to see when you can book it.");
      await pressAll(app, "Log", "How this was worked out");
      await seeAll(app, "$40.50 + $90.00", "60,000 points");
    },

  "a new month is noticed on return to the foreground": async (app) => {
    await openTrip(app, {
      data: example({ trip: { earnRateOverride: 2000 } }),
    });
    await app.see(/^Jan 2028$/);
    await app.returnToForeground("2027-03-10T12:00:00Z");
    await seeAll(
      app,
      /^Mar 2028$/,
      "This uses your balance of 6 Jan 2027, which is 63 days old.",
    );
    await app.press("Update balance");
    await app.seeValue("Date", "10 Mar 2027");
  },
};

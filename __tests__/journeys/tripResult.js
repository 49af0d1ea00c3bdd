import { aTrip, example } from "../support/records";
import { openTrip, pressAll, seeAll, typeAll } from "./steps";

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

  "what-ifs and a bonus move the month, and store nothing": async (app) => {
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
    await app.see("40,000 + 1,500 × 17");
    await pressAll(app, "Back", "Try a one-off bonus");
    await app.type("Bonus points", "20k");
    await seeAll(app, "With 20,000 more", /^\$0\.00$/);
    await pressAll(app, "Month by month", "Jul 2027");
    await seeAll(app, "= 61,482 points", "= 9,482 points");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "a trip is edited and deleted, and its verdict keeps its own workings":
    async (app) => {
      await openTrip(app, { data: example() });
      await pressAll(app, "Save verdict", "Edit trip");
      await typeAll(app, { "Award price": "50,000", "Target month": "3/2027" });
      await app.press("Save");
      await app.see("Target month: Mar 2027");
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

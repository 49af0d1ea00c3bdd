import {
  aCurrency,
  anUpdate,
  aTrip,
  example,
  fullExample,
  NOTHING,
  TODAY,
} from "../support/records";
import {
  addCurrency,
  addUpdate,
  openTrip,
  pressAll,
  seeAll,
  typeAll,
} from "./steps";

const openWorkings = async (app, data = example()) => {
  await openTrip(app, { data });
  await app.press("How this was worked out");
};

export const editing = {
  "bad input is named at its field, and nothing typed is lost": async (app) => {
    await app.start({ data: NOTHING });
    await addCurrency(app, {
      Name: "   ",
      "Current balance": "40.5",
      "Cents per point": "$0.015",
      "Annual drift": "75",
    });
    await app.press("Fixed date");
    await app.type("Expiry date", "03/04/2027");
    await app.press("Save");
    await seeAll(
      app,
      "Enter a name.",
      "Points are whole numbers",
      "Type this in cents",
      "Must be from −50 to 50.",
      "That could be 3 Apr 2027 or 4 Mar 2027.",
    );
    await pressAll(app, "Back", "Keep editing");
    await app.seeValue("Current balance", "40.5");
    await pressAll(app, "Back", "Discard");
    await app.see("Add the points you hold.");
  },

  "a field shows what it understood, and a name stays text": async (app) => {
    const name = "<b>Été</b> 全日空 ✈️ $& {0}";
    await app.start({ data: NOTHING });
    await addCurrency(app, { Name: name, "Current balance": "62,5K" });
    await app.leave("Current balance");
    await app.seeValue("Current balance", "62,500");
    await app.press("Bank");
    await app.seeValue("Annual drift", "0.5");
    await pressAll(
      app,
      "Fixed date",
      "Calendar for Expiry date",
      "Next month",
      "14 Feb 2027",
    );
    await app.seeValue("Expiry date", "14 Feb 2027");
    await app.press("Save");
    await seeAll(app, name, "Expires in 39 days");
  },

  "a price keeps its amount when its currency changes to one of three decimals":
    async (app) => {
      await openTrip(app, { data: example() });
      await app.press("Edit trip");
      await app.seeValue("Cash price", "1,400");
      await typeAll(app, {
        "Cash currency": "KWD",
        "US dollars per 1 KWD": "3.25",
      });
      await app.see("= $4,550.00");
      await app.type("Cash price", "120,500");
      await app.press("Save");
      await app.see("This trip's is $391.63.");
    },

  "an unflagged drop asks, and spending is added back": async (app) => {
    await app.start({ data: example() });
    await app.press("Sky Miles Club");
    await addUpdate(app, "10000", "7 Jan 2027");
    await app.see("This cannot be in the future.");
    await app.type("Date", "6 Jan 2027");
    await app.press("Save");
    await app.see("30,000 points lower");
    await app.press("Yes, I spent or moved them");
    await seeAll(app, /^10,000$/, /^2,000$/);
    app
      .expect((await app.stored("balanceUpdates"))[3])
      .toMatchObject({ balance: 10000, isRedemption: true });
  },

  "an update is corrected or deleted, except the only one": async (app) => {
    await app.start({
      data: example({
        balanceUpdates: [anUpdate("2026-12-06", 38000), anUpdate(TODAY, 40000)],
      }),
    });
    await pressAll(app, "Sky Miles Club", "38,000 on 6 Dec 2026");
    await app.type("New balance", "37000");
    await app.press("Save");
    await app.see(/^3,000$/);
    await pressAll(app, "40,000 on 6 Jan 2027", "Delete update", "Delete");
    await app.see("points, as of 6 Dec 2026");
    app.expect((await app.stored("currencies"))[0].balance).toBe(37000);
    await app.press("37,000 on 6 Dec 2026");
    await app.see("Correct this update");
    await app.seeNo("Delete update");
  },

  "a balance typed in Currency Edit corrects today's update": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Sky Miles Club", "Edit currency");
    await app.type("Current balance", "39000");
    await app.press("Save");
    await app.see(/^1,500$/);
    app.expect(await app.stored("balanceUpdates")).toHaveLength(3);
  },

  "an update resets the inactivity clock only when the user says so": async (
    app,
  ) => {
    await app.start({ data: fullExample() });
    await app.press("Hôtel Étoile");
    await addUpdate(app, "119000", "1 Dec 2026");
    await seeAll(app, "119,000 on 1 Dec 2026", /^1 Mar 2027$/);
    await pressAll(
      app,
      "Update balance",
      "Counts as activity, and resets the expiry clock",
    );
    await app.type("New balance", "120000");
    await app.press("Save");
    await app.see(/^6 Jan 2029$/);
  },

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

  "transfer links are added, refused to themselves, edited and deleted": async (
    app,
  ) => {
    await app.start({ data: fullExample({ transferLinks: [] }), pro: true });
    await pressAll(
      app,
      "Transfer Paths",
      "Add link",
      "From: none chosen",
      "Hôtel Étoile",
      "To: none chosen",
    );
    await app.press("Hôtel Étoile", "radio");
    await app.type("Points sent", "3");
    await app.press("Save");
    await app.see("A currency cannot transfer to itself.");
    await pressAll(app, "To: Hôtel Étoile", "Sky Miles Club", "Save");
    await seeAll(
      app,
      "20,000 ÷ (1 ÷ 3 × (1 + 0%))",
      "= 60,000",
      "= $360.00",
      "= $300.00",
      "Your 118,500 cover it.",
      "are 61,500 points short",
    );
    await app.press("Hôtel Étoile to Sky Miles Club");
    await app.seeValue("Points sent", "3");
    await app.type("Bonus", "25");
    await app.press("Save");
    await app.see("= 48,000");
    await pressAll(
      app,
      "Hôtel Étoile to Sky Miles Club",
      "Delete link",
      "Delete",
    );
    await app.see("No transfer links yet.");
  },
};

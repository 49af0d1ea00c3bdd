import {
  aCurrency,
  aTrip,
  aVerdict,
  example,
  NOTHING,
  NOW,
} from "../support/records";
import {
  acceptDisclaimer,
  addCurrency,
  addTrip,
  addUpdate,
  openTrip,
  pressAll,
  seeAll,
  typeAll,
} from "./steps";

const inactiveSince = async (app, lastActivity) => {
  await app.start({ data: NOTHING });
  await addCurrency(app);
  await app.press("Inactivity");
  await typeAll(app, {
    "Months of inactivity": "24",
    "Last activity date": lastActivity,
  });
  await app.press("Save");
};

// Each journey runs twice: in Jest on the phone code path, and in the browser.
export const journeys = {
  "1. an empty first run": async (app) => {
    await app.start();
    await pressAll(app, "Next", "Next");
    await app.see("not financial advice");
    await app.press("Accept and start");
    await app.see("Add the points you hold.");
    await app.press("Trips");
    await app.see("Name a trip to see when you can book it.");
    await app.restart();
    await app.see("Add the points you hold.");
  },

  "2. the earliest month and both halves, typed from scratch": async (app) => {
    await app.start();
    await acceptDisclaimer(app);
    await addCurrency(app, { "Annual drift": "10" });
    await app.press("Save");
    await app.see("Loses $5.24 a month");
    await app.press("Sky Miles Club");
    await addUpdate(app, "36000", "6 Nov 2026");
    await app.see("36,000 on 6 Nov 2026");
    await addUpdate(app, "38000", "2026-12-06");
    await seeAll(app, "38,000 on 6 Dec 2026", /^2,000$/);
    await app.press("Back");
    await addTrip(app, { "Taxes and fees": "50" });
    await app.press("Save");
    await seeAll(
      app,
      /^Jan 2028$/,
      "in 12 months",
      /^\$40\.50$/,
      /^\$90\.00$/,
      /^\$130\.50$/,
      /^Wait$/,
    );
    await app.see(
      "Confirm the award price and availability with the programme",
    );
    await app.press("How this was worked out");
    await seeAll(app, "(63,000 − 60,000) × 1.35¢ ÷ 100", "$40.50 + $90.00");
  },

  "3. pay cash": async (app) => {
    await openTrip(app, {
      data: example({ trip: { awardPoints: 40000, cashPrice: 300 } }),
    });
    await seeAll(
      app,
      /^Pay cash$/,
      "A point buys 0.625¢ here, less than the 1.5¢",
      "Cash is the cheaper way below $650.00",
    );
  },

  "4. worth holding, with drift set to −3% on a keypad that has no minus":
    async (app) => {
      await app.start({ data: example() });
      await pressAll(app, "Sky Miles Club", "Edit currency");
      await app.type("Annual drift", "3");
      await pressAll(app, "Change the sign of Annual drift", "Save");
      await seeAll(app, /^Gaining$/, /^Worth holding$/);
      await app.press("Back");
      await seeAll(app, "Gaining $1.48 a month", /^Worth holding$/);
      await app.press("Trips");
      await app.see("Your points gain 3% in value a year.");
      await app.press("Tokyo");
      await seeAll(
        app,
        /^Hold$/,
        "The award price still rises 5% a year, which costs $46.35 by Jan 2028.",
        "Devaluation: a gain",
        /^−\$27\.00$/,
      );
      await app.seeNo(/spend|book now|Book with/i);
    },

  "5. expiry at 23 months and 20 days is overdue": async (app) => {
    await inactiveSince(app, "17 Jan 2025");
    await app.see("Expires in 11 days");
    await app.press("Sky Miles Club");
    await seeAll(
      app,
      /^17 Jan 2027$/,
      /^3 Jan 2027$/,
      "Overdue by 3 days",
      /^\$600\.00$/,
    );
    await pressAll(app, "Log activity", "Reset the clock");
    await app.see("Expires 6 Jan 2029");
  },

  "5. expiry at 23 months and 15 days is due in two": async (app) => {
    await inactiveSince(app, "Jan 22, 2025");
    await app.press("Sky Miles Club");
    await seeAll(
      app,
      "Expires in 16 days",
      "Earn or spend: Due in 2 days",
      /^\$600\.00$/,
    );
  },

  "6. an unknown rate is asked for, and seven fields give the first answer":
    async (app) => {
      await app.start({ data: NOTHING });
      await addCurrency(app);
      await pressAll(app, "Save", "Sky Miles Club");
      await seeAll(app, /^Unknown$/, "There is only one balance update.");
      await app.press("Back");
      await addTrip(app);
      await app.press("Save");
      await seeAll(app, "Your earning rate is unknown", "Points beat cash");
      await app.seeNo("Save verdict");
      await app.type("Points you earn a month", "2000");
      await app.press("Use this rate");
      // At the starting drift of 2%: 3,000 × 1.47¢ + 60,000 × 0.03¢.
      await seeAll(app, /^Jan 2028$/, /^\$62\.10$/);
    },

  "7. workings are edited in place, and the edit survives a restart": async (
    app,
  ) => {
    await openTrip(app, { data: example() });
    await app.press("How this was worked out");
    await app.type("Award inflation", "0");
    await seeAll(app, /^Nov 2027$/, /^\$75\.65$/, "$0.00 + $75.65");
    await app.restart();
    await pressAll(app, "Trips", "Tokyo");
    await seeAll(app, /^Nov 2027$/, /^\$75\.65$/, "The award price is flat");
  },

  "8. a second trip opens the Paywall, and a purchase leads on to it": async (
    app,
  ) => {
    await app.start({ data: example() });
    await pressAll(app, "Trips", "Add trip");
    await seeAll(
      app,
      "Travel Points Pro",
      "You are charged nothing.",
      "7-day free trial",
    );
    await app.press("Choose monthly");
    await app.see("Award price");
  },

  "9. a purchase unlocks Pro and brings hidden entries back": async (app) => {
    const verdicts = ["Oslo", "Lima", "Rome", "Cairo"].map((tripName) =>
      aVerdict({ id: tripName }, { tripName }),
    );
    const trips = [
      aTrip(),
      aTrip({ id: "t2", name: "Lisbon", awardPoints: 900000, createdAt: NOW }),
    ];
    await app.start({ data: example({ verdicts, trips }) });
    await app.press("Log");
    await seeAll(app, "Cairo", "1 earlier verdict hidden");
    await app.seeNo("Oslo");
    await app.press("Trips");
    await app.see("1 trip hidden");
    await pressAll(app, "Compare", "Choose yearly");
    await seeAll(
      app,
      "Not reachable within 60 months",
      "Points beat cash",
      "Together they need 960,000 today, and you have 40,000, so you are 920,000 short.",
    );
    await pressAll(app, "Tokyo", "Second Opinion");
    await app.see("Waiting until Jan 2028 costs $130.50, in two parts.");
    await pressAll(app, "Back", "Back", "Log");
    await app.see("Oslo");
    await pressAll(app, "Currencies", "Burn Order");
    await app.see("Loses 10% a year ($5.24 a month).");
    await pressAll(app, "Back", "Transfer Paths");
    await app.see("No transfer links yet.");
  },

  "10. a verdict for March, booked in May, is wrong": async (app) => {
    await openTrip(app, { data: example({ trip: { awardPoints: 43000 } }) });
    await pressAll(app, "Save verdict", "Back", "Log");
    await seeAll(app, /^Pending$/, "Predicted Mar 2027");
    await app.press("Record outcome");
    await typeAll(app, {
      "Actual booking month": "May 2027",
      "Actual award price": "45,000",
    });
    await pressAll(app, "Save", "Record it");
    await seeAll(
      app,
      /^Wrong$/,
      "Month test failed: predicted Mar 2027, actual May 2027.",
      "Cash test passed",
    );
  },

  "11. a price in euros needs a manual rate, which is then cached for euros only":
    async (app) => {
      await app.start({ data: example({ trips: [] }), pro: true });
      await addTrip(app, { "Cash currency": "eur", "Cash price": "620" });
      await app.press("Save");
      await app.see("Enter the rate by hand");
      await app.type("US dollars per 1 EUR", "1,085");
      await app.see("€620.00 = $672.70");
      await app.press("Save");
      await app.see("The cash price is €620.00 ($672.70).");
      await app.press("Back");
      await addTrip(app, { "Cash currency": "EUR" });
      await app.seeValue("US dollars per 1 EUR", "1.085");
      await app.see("The rate that you saved on 6 Jan 2027.");
      await app.type("Cash currency", "JPY");
      await app.seeValue("US dollars per 1 JPY", "");
      await typeAll(app, {
        "Cash price": "130000",
        "US dollars per 1 JPY": "0.0067",
      });
      await app.see("¥130,000 = $871.00");
      await typeAll(app, {
        "Cash currency": "IDR",
        "Cash price": "5.000.000",
        "US dollars per 1 IDR": "0.000061",
      });
      await app.see("= $305.00");
    },

  "12. a deleted currency leaves its trip asking for another": async (app) => {
    const currencies = [
      aCurrency(),
      aCurrency({ id: "c2", name: "Bank Rewards", balance: 70000 }),
    ];
    await app.start({
      data: example({ currencies, trip: { cppOverride: 9 } }),
    });
    await pressAll(
      app,
      "Sky Miles Club",
      "Edit currency",
      "Delete currency",
      "Delete",
      "Trips",
    );
    await app.see(/missing currency/i);
    app.expect(await app.stored("balanceUpdates")).toEqual([]);
    await pressAll(app, "Tokyo", "Pick a currency", "Save");
    await app.see("Choose a currency.");
    await pressAll(app, "Pay with: none chosen", "Bank Rewards", "Save");
    await seeAll(app, "Enough points now", "Book with points");
  },
};

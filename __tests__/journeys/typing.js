import { aLink, example, fullExample, NOTHING } from "../support/records";
import {
  addCurrency,
  addTrip,
  openTrip,
  pressAll,
  seeAll,
  typeAll,
} from "./steps";

const openTripForm = async (app, trip) => {
  await openTrip(app, { data: example({ trip }) });
  await app.press("Edit trip");
};

const expectStored = async (app, collection, fields) =>
  app.expect((await app.stored(collection))[0]).toMatchObject(fields);

export const journeys = {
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
      "Next year",
      "Next year",
      "Previous year",
      "Next month",
      "14 Feb 2028",
    );
    await app.seeValue("Expiry date", "14 Feb 2028");
    await app.press("Save");
    await app.see(name);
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
      await pressAll(app, "Save", "Keep KWD\u00a050.000");
      await app.see("Save verdict");
      await expectStored(app, "trips", { cashPrice: 120.5, fxToUsd: 3.25 });
    },

  "a price in pounds, followed straight by Save, is never saved as dollars":
    async (app) => {
      await openTripForm(app);
      await app.type("Cash price", "£650");
      await app.press("Save");
      await app.seeValue("Cash currency", "GBP");
      await seeAll(app, "Enter the rate by hand", "fetches no rates");
      await expectStored(app, "trips", {
        cashPrice: 1400,
        cashCurrency: "USD",
      });
      await app.type("US dollars per 1 GBP", "1.25");
      await seeAll(app, "£650.00 = $812.50", "£50.00 = $62.50");
      await pressAll(app, "Save", "Keep £50.00");
      await app.see("Save verdict");
      await expectStored(app, "trips", { cashPrice: 650, cashCurrency: "GBP" });
    },

  "a sign that several currencies use is asked about, at the field and on saving":
    async (app) => {
      await openTripForm(app, { taxesCash: 0 });
      await app.type("Cash price", "900 kr");
      await app.press("NOK");
      await app.seeValue("Cash currency", "NOK");
      await app.paste("Cash price", "¥130,000");
      await pressAll(app, "Save", "Go back");
      await app.seeValue("Cash price", "¥130,000");
      await app.press("JPY");
      await app.type("US dollars per 1 JPY", "0.0067");
      await app.see("¥130,000 = $871.00");
    },

  "an upside-down rate, and taxes left in the old currency, are asked about at Save":
    async (app) => {
      await openTripForm(app, {
        cashCurrency: "GBP",
        cashPrice: 1150,
        taxesCash: 65,
        fxToUsd: 1.27,
      });
      await typeAll(app, {
        "Cash currency": "JPY",
        "Cash price": "185,000",
        "US dollars per 1 JPY": "150",
      });
      await app.press("Save");
      await app.see("Is this rate the wrong way round?");
      await app.press("Use 0.006667");
      await app.see("£65.00 would be saved as ¥65.");
      // £65 × 1.27 = $82.55, and ÷ 0.006667 = ¥12,381.9.
      await app.press("Convert to ¥12,382");
      await app.seeStored("trips", [
        { cashPrice: 185000, taxesCash: 12382, fxToUsd: 0.006667 },
      ]);
    },

  "an award price pasted with its taxes fills both fields": async (app) => {
    await app.start({ data: example({ trips: [] }) });
    await addTrip(app, { "Award price": "57,500 miles + $5.60" });
    await app.seeValue("Award price", "57,500");
    await app.press("Save");
    await app.see("Save verdict");
    await expectStored(app, "trips", {
      awardPoints: 57500,
      taxesCash: 5.6,
      estimated: ["awardInflationPct"],
    });
  },

  "a slip in the year is questioned, and points forgone are kept": async (
    app,
  ) => {
    await openTripForm(app);
    await app.press("Would paying cash earn points?");
    await typeAll(app, {
      "Points you would earn": "7k",
      "Target month to book by": "Sep 2008",
    });
    await app.press("Save");
    await app.see("Sep 2008 is 18 years ago.");
    await app.press("Use Sep 2028");
    await app.press("Edit trip");
    await app.seeValue("Points you would earn", "7,000");
    await expectStored(app, "trips", { targetMonth: "2028-09" });
  },

  "a currency added from the trip form is chosen on return": async (app) => {
    await openTripForm(app);
    await app.press("Pay with: Sky Miles Club");
    await addCurrency(app, { Name: "Fjord Club" });
    await app.press("Save");
    await app.press("Pay with: Fjord Club");
    await app.seeValue("Name", "Tokyo");
  },

  "a link keeps its ratio as typed, with its terms": async (app) => {
    await app.start({
      data: fullExample({ transferLinks: [aLink()] }),
      pro: true,
    });
    await pressAll(app, "Transfer Paths", "Hôtel Étoile to Sky Miles Club");
    await app.press("Bonus end, blocks and fees");
    await typeAll(app, {
      "Points sent": "1",
      "Points received": "1.333",
      "Last day of the bonus": "3/31/27",
      "Block size": "1,000",
      "Extra points": "5k",
      "Fee per point": "0.06",
      "Fee cap": "$99",
    });
    await pressAll(app, "Bonus end, blocks and fees", "Save");
    await app.see("Enter how many points earn the extra.");
    await app.type("For every", "60k");
    await app.press("Save");
    await app.see("Do you receive 1.333 or 1333 points?");
    await app.press("1.333 points");
    await app.see("Link saved");
    await expectStored(app, "transferLinks", {
      ratio: 1.333,
      bonusUntil: "2027-03-31",
      blockPoints: 1000,
      extraPoints: 5000,
      extraEvery: 60000,
      feeCents: 0.06,
      feeCapUsd: 99,
    });
    await app.press("Hôtel Étoile to Sky Miles Club");
    await app.seeValue("Points received", "1.333");
    await app.type("Fee cap", "75");
    await app.press("Save");
    await app.seeNo("Edit link");
  },
};

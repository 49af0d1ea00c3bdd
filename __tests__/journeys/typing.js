import { example, NOTHING } from "../support/records";
import { addCurrency, openTrip, pressAll, seeAll, typeAll } from "./steps";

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
};

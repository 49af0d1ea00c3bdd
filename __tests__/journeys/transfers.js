import { aLink, aTrip, fullExample, NOTHING } from "../support/records";
import {
  addCurrency,
  addTrip,
  openTrip,
  pressAll,
  seeAll,
  typeAll,
} from "./steps";

const HOUSEHOLD = [
  ["Sky Miles Club", "18000", "1.3"],
  ["First Bank", "85000", "1.9"],
  ["Second Bank", "140000", "1.8"],
];

const addLink = async (app, from) => {
  await pressAll(app, "Add link", "From: none chosen");
  await app.press(from, "radio");
};

export const journeys = {
  "two banks, a bonus in April and a rise in June, from an empty start": async (
    app,
  ) => {
    await app.start({ data: NOTHING, pro: true });
    for (const [Name, balance, cents] of HOUSEHOLD) {
      await addCurrency(app, {
        Name,
        "Current balance": balance,
        "Cents per point": cents,
      });
      await app.press("Save");
    }
    await addTrip(app, { "Award price": "250,000", "Cash price": "9000" });
    await pressAll(app, "Pay with: none chosen", "Sky Miles Club", "Save");
    await app.type("Points you earn a month", "0");
    await pressAll(app, "Use this rate", "Transfers to count");
    await app.see(/^Out of reach$/);
    for (const bank of ["First Bank", "Second Bank"]) {
      await addLink(app, bank);
      await app.press("Save");
    }
    await pressAll(
      app,
      "Add what is coming",
      "Programme: Sky Miles Club",
      "Second Bank",
    );
    await typeAll(app, { Points: "60,000", Month: "Apr 2027" });
    await pressAll(app, "Save", "Add what is coming", "New price");
    await typeAll(app, { "New award price": "340,000", From: "1 Jun 2027" });
    await app.press("Save");
    await seeAll(
      app,
      "Book from Apr 2027, and by 31 May 2027.",
      "What to send in Apr 2027",
      "cannot usually be undone",
    );
  },

  "a link that would help is offered, counted with one tap, and kept when Pro ends":
    async (app) => {
      await openTrip(app, { data: fullExample(), pro: true });
      await app.see("With a transfer from Hôtel Étoile, you could book today.");
      await app.press("Count this transfer");
      await seeAll(
        app,
        "60,000 from Hôtel Étoile",
        "Leaves 58,500 there.",
        "On your own points alone, the earliest month is Jan 2028.",
      );
      await app.returnToForeground("2028-01-02T12:00:00Z");
      await app.see("On the free plan this answer leaves out its transfers.");
      await app.seeNo("60,000 from Hôtel Étoile");
      await app.seeStored("transferLinks", [aLink()]);
      app
        .expect((await app.stored("trips"))[0])
        .toEqual(aTrip({ linkIds: ["l1"] }));
    },

  "trips that share points are ordered, compared, and cannot form a circle":
    async (app) => {
      await app.start({ data: fullExample({ transferLinks: [] }), pro: true });
      await app.press("Trips");
      await app.see(
        "Together they need 80,000 today, and you have 40,000, so you are 40,000 short.",
      );
      await app.press("Put them in order");
      await app.see("Lisbon in Jan 2027, then Tokyo in Dec 2028.");
      await pressAll(app, "Lisbon first", "Compare", "Log", "Trips");
      // 20,000 + 2,000 × 23 first passes the price, 65,882.
      await seeAll(app, "From Dec 2028", "Booked after Lisbon.");
      await app.seeNo("Together they need");
      await pressAll(
        app,
        "Pay cash",
        "Book after another trip",
        "Booked after: No other trip",
      );
      await app.press("Tokyo", "radio");
      await app.see("Tokyo is already booked after Lisbon");
      await pressAll(app, "OK", "Back", "Points beat cash");
      await app.see(
        "Lisbon is cheaper in cash, but it still takes its points here",
      );
      await app.press("Leave out Lisbon");
      await app.see(/^\$130\.50$/);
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
      "You hold 40,000 of 60,000 in Sky Miles Club, so the top-up is 20,000.",
      "Send 60,000 points, worth $360.00. Your 118,500 cover it.",
      "The whole price this way is 180,000 points, worth $1,080.00, against $900.00",
    );
    await app.press("Hôtel Étoile to Sky Miles Club");
    await app.seeValue("Points sent", "3");
    await app.type("Bonus", "25");
    await app.press("Save");
    await app.see("Send 48,000 points");
    await pressAll(
      app,
      "Hôtel Étoile to Sky Miles Club",
      "Delete link",
      "Delete",
    );
    await app.see("No transfer links yet.");
  },
};

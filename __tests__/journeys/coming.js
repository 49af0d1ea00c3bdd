import { aChange, aTrip, example } from "../support/records";
import { openTrip, pressAll, seeAll, typeAll } from "./steps";

const RISE = { priceChanges: [{ date: "2027-06-01", awardPoints: 72000 }] };

export const journeys = {
  "a bonus is tried, dropped, then saved, checked, moved and deleted": async (
    app,
  ) => {
    await openTrip(app, { data: example() });
    await app.press("Add what is coming");
    await typeAll(app, { Points: "20k", Month: "Apr 2027" });
    await seeAll(
      app,
      "Tokyo, with this",
      /^Apr 2027$/,
      "As saved now: Jan 2028, and $130.50 of waiting.",
    );
    await pressAll(app, "Back", "Discard");
    await app.seeStored("expectedChanges", []);

    await app.press("Add what is coming");
    await typeAll(app, {
      Points: "20k",
      Month: "4/2027",
      "Name (optional)": "Card bonus",
    });
    await app.pressTwice("Save");
    await seeAll(
      app,
      "in 3 months",
      "expect 20,000 more by Apr 2027",
      "Card bonus: +20,000",
    );
    app.expect(await app.stored("expectedChanges")).toHaveLength(1);
    await app.press("What moves the month");
    await app.see("Card bonus does not come");
    await app.press("How this was worked out");
    await seeAll(
      app,
      "40,000 + 2,000 × 3",
      "Apr 2027: Card bonus",
      "46,000 + 20,000",
    );

    await pressAll(app, "Back", "+20,000 in Apr 2027");
    await app.type("Month", "Jul 2027");
    await app.press("Save");
    await app.see("in 6 months");
    await pressAll(app, "+20,000 in Jul 2027", "Delete this change", "Delete");
    await app.see("in 12 months");
  },

  "a rise is typed as a percentage, and can be moved and deleted": async (
    app,
  ) => {
    await openTrip(app, {
      data: example({ expectedChanges: [aChange("arrive", 20000, "2027-04")] }),
    });
    await pressAll(app, "Add what is coming", "New price");
    await typeAll(app, { "New award price": "+20%", From: "6 Jan 2027" });
    await app.press("Save");
    await app.see("Type a day after today.");
    await app.type("From", "1 Jun 2027");
    await app.press("Save");
    // 60,000 × 1.05^(4/12) is 60,984.
    await seeAll(
      app,
      "Book from Apr 2027, and by 31 May 2027.",
      "saves 11,016 points ($165.24)",
    );
    await app.seeStored("trips", [aTrip(RISE)]);

    await app.press("72,000 from 1 Jun 2027");
    await app.type("From", "1 Oct 2027");
    await app.press("Save");
    await app.see("Booking by 30 Sep 2027, before the price rises to 72,000");
    await pressAll(
      app,
      "72,000 from 1 Oct 2027",
      "Delete this change",
      "Delete",
    );
    await app.see("in 3 months");
    await app.seeNo("72,000");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },

  "a batch is added from the currency, and is held to the balance": async (
    app,
  ) => {
    await app.start({ data: example() });
    await pressAll(app, "Sky Miles Club", "Add what is coming", "Expiring");
    await typeAll(app, { Points: "50,000", "Last day": "15 Mar 2027" });
    await app.press("Save");
    await app.see("A batch is part of today's balance, which is 40,000.");
    await app.type("Points", "10,000");
    // 30,000 + 2,000 × 18 first passes the price, 64,556.
    await app.see(/^Jul 2028$/);
    await pressAll(app, "Save", "Add what is coming", "Expiring");
    await typeAll(app, { Points: "35,000", "Last day": "30 Jun 2028" });
    await app.press("Save");
    await app.see(
      "Your other batches take 10,000 of today's 40,000, so this one can be 30,000 at most.",
    );
    await pressAll(app, "Back", "Discard", "Back", "Trips", "Tokyo");
    await app.see("have 10,000 expiring by 15 Mar 2027");
  },

  "a spend that the points cannot cover says so": async (app) => {
    await openTrip(app, { data: example() });
    await pressAll(app, "Add what is coming", "Spending");
    await typeAll(app, { Points: "50000", Month: "Dec 2026" });
    await app.press("Save");
    await app.see("That month has passed.");
    await app.type("Month", "Mar 2027");
    await app.press("Save");
    await app.see("Your planned spend in Mar 2027 is 6,000 points short");
  },

  "a rise that has passed is today's price, until a new one is typed": async (
    app,
  ) => {
    await openTrip(app, {
      data: example({ trip: RISE }),
      now: "2027-06-02T12:00:00Z",
    });
    await app.see("32,000 points short today");
    await app.press("Edit trip");
    await app.seeValue("Award price", "72,000");
    await app.type("Award price", "60000");
    await app.press("Save");
    await app.see("20,000 points short today");
    app.expect(await app.stored("trips")).toEqual([aTrip()]);
  },
};

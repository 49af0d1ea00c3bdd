import { aChange, anUpdate, example } from "../support/records";
import { openCurrency } from "./balances";
import { addUpdate, openTrip, pressAll, seeAll } from "./steps";

const ACTIVITY = "Counts as activity, and resets the expiry clock";
const NEARLY_LAPSED = {
  currency: {
    expiryType: "inactivity",
    inactivityMonths: 24,
    lastActivityDate: "2025-01-17",
  },
  balanceUpdates: [anUpdate("2026-12-06", 38000)],
};

export const EXPIRED = {
  currency: { expiryType: "fixed", expiryDate: "2026-12-31" },
  balanceUpdates: [
    anUpdate("2026-11-06", 36000),
    anUpdate("2026-12-06", 38000),
  ],
};

const BONUS = aChange("arrive", 20000, "2026-12", { label: "Card bonus" });

const withPassedBatch = {
  balanceUpdates: EXPIRED.balanceUpdates,
  expectedChanges: [aChange("expire", 5000, "2026-12-31")],
};

const logActiveUpdate = async (app) => {
  await openCurrency(app, NEARLY_LAPSED);
  await pressAll(app, "Update balance", ACTIVITY);
  await app.type("New balance", "40000");
  await app.press("Save");
  await app.see("Expires 6 Jan 2029");
  await app.press("40,000 on 6 Jan 2027");
};

export const journeys = {
  "deleting an update undoes its activity": async (app) => {
    await logActiveUpdate(app);
    await pressAll(app, "Delete update", "Delete");
    await app.see("Expires in 11 days");
  },

  "correcting an update undoes its activity": async (app) => {
    await logActiveUpdate(app);
    await pressAll(app, ACTIVITY, "Save");
    await app.see("Expires in 11 days");
  },

  "a rule switched to None and back keeps its details, across a save too":
    async (app) => {
      await openCurrency(app, NEARLY_LAPSED);
      await pressAll(app, "Edit currency", "None", "Inactivity");
      await app.seeValue("Months of inactivity", "24");
      await pressAll(app, "None", "Save");
      await app.see("No expiry");
      await pressAll(app, "Edit currency", "Inactivity", "Save");
      await app.see("Expires in 11 days");
    },

  "expired points that are gone leave the balance and keep the rate": async (
    app,
  ) => {
    await openCurrency(app, EXPIRED);
    await app.see(
      "38,000 points in Sky Miles Club, worth $570.00, expired on 31 Dec 2026",
    );
    await app.seeNo(/of value a month/);
    await app.press("They are gone");
    await seeAll(app, "0 on 1 Jan 2027", "Nothing to expire", /^2,000$/);
    await addUpdate(app, "500");
    await app.see("Set expiry rule");
    await app.seeNo("Are these points gone?");
  },

  "expired points that were kept take a new date": async (app) => {
    await openCurrency(app, EXPIRED);
    await app.press("They were kept: set the new date");
    await app.type("Expiry date", "31 Dec 2027");
    await app.press("Save");
    await seeAll(app, "Expires 31 Dec 2027", "Use or extend by");
    await app.seeNo("Are these points gone?");
  },

  "a passed batch is gone": async (app) => {
    await openCurrency(app, withPassedBatch);
    await app.see("A batch of 5,000 points");
    await app.press("They are gone");
    await seeAll(app, /^33,000$/, /^2,000$/);
    app.expect(await app.stored("expectedChanges")).toEqual([]);
  },

  "a passed batch was kept": async (app) => {
    await openCurrency(app, withPassedBatch);
    await app.see("Is the batch of 5,000 gone?");
    await app.press("They were kept");
    await app.seeNo("Is the batch of 5,000 gone?");
    await app.see(/^38,000$/);
  },

  "a change whose month has passed is recorded from the result": async (
    app,
  ) => {
    await openTrip(app, { data: example({ expectedChanges: [BONUS] }) });
    await app.press("Answer");
    await app.see("20,000 points (Card bonus) to arrive in Dec 2026");
    await app.press("Record it");
    await app.type("New balance", "60000");
    await app.press("Save");
    await app.seeNo("Did this happen?");
    app.expect(await app.stored("expectedChanges")).toEqual([]);
    app
      .expect((await app.stored("balanceUpdates"))[3])
      .toMatchObject({ isRedemption: true, oneOffPoints: 20000 });
  },

  "a change whose month has passed is removed": async (app) => {
    await openCurrency(app, { expectedChanges: [BONUS] });
    await app.press("Remove it");
    await app.seeNo("Did this happen?");
    app.expect(await app.stored("expectedChanges")).toEqual([]);
  },

  "what is coming opens its form, and an overdue change can be moved": async (
    app,
  ) => {
    await openCurrency(app, { expectedChanges: [BONUS] });
    await app.press("Move it");
    await app.type("Month", "Apr 2027");
    await app.press("Save");
    await app.see("Apr 2027 · Card bonus");
    await app.seeNo("Did this happen?");
    await pressAll(
      app,
      "20,000 points arriving",
      "Delete this change",
      "Delete",
      "Add what is coming",
    );
    await app.see("What is it?");
  },

  "a one-off offers to close the change that it matches": async (app) => {
    await openCurrency(app, {
      expectedChanges: [{ ...BONUS, month: "2027-03" }],
    });
    await seeAll(app, "20,000 points arriving", "Mar 2027 · Card bonus");
    await addUpdate(app, "61000");
    await pressAll(app, "Yes, a bonus or transfer", "Yes, this is it");
    await app.see(/^61,000$/);
    await app.seeNo("points arriving");
  },

  "a recorded spend asks for the batches to be checked": async (app) => {
    await openCurrency(app, {
      expectedChanges: [aChange("expire", 5000, "2027-03-31")],
    });
    await seeAll(
      app,
      "A batch of 5,000 expires in 84 days",
      "Worth $75.00 · Use by 17 Mar 2027",
    );
    await app.seeNo("Check your batches");
    await addUpdate(app, "-10,000");
    await app.press("Yes, I spent or moved them");
    await app.see("Check your batches");
    await app.press("They are still right");
    await app.seeNo("Check your batches");
  },
};

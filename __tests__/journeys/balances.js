import { anUpdate, example, fullExample, TODAY } from "../support/records";
import { addUpdate, pressAll, seeAll } from "./steps";

export const journeys = {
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

  "history carries balances forward, and the free plan counts what it hides":
    async (app) => {
      await app.start({ data: fullExample() });
      await app.press("History");
      await seeAll(
        app,
        /^158,500$/,
        /^\$1,311\.00$/,
        /^154,500$/,
        "4 earlier months hidden",
      );
      await app.press("Cents per point used");
      await app.see("Hôtel Étoile: 0.6¢");
      await pressAll(app, "4 earlier months hidden", "Choose monthly");
      await seeAll(app, /^Jul 2026$/, /^\$711\.00$/);
    },
};

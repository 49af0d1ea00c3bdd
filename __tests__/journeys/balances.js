import {
  anUpdate,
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

const SPENT = "Yes, I spent or moved them";
const AMOUNT = "Amount, if you know it";

export const openCurrency = async (app, records) => {
  await app.start({ data: example(records) });
  await app.press("Sky Miles Club");
};

const backFill = async (app) => {
  await openCurrency(app, { balanceUpdates: [anUpdate(TODAY, 62000)] });
  await addUpdate(app, "60000", "6 Dec 2026");
  await addUpdate(app, "58000", "6 Nov 2026");
  await addUpdate(app, "56000", "6 Oct 2026");
  await addUpdate(app, "79000", "6 Sep 2026");
  await app.see("23,000 points lower on 6 Oct 2026 than on 6 Sep 2026");
};

const finishBackFill = async (app) => {
  await addUpdate(app, "77000", "6 Aug 2026");
  await addUpdate(app, "75000", "6 Jul 2026");
};

export const WITH_A_RISE = {
  balanceUpdates: [
    anUpdate("2026-11-06", 85000),
    anUpdate("2026-12-06", 88000),
    anUpdate(TODAY, 151000),
  ],
};

export const journeys = {
  "an unflagged drop asks, and spending is added back": async (app) => {
    await app.start({ data: example() });
    await app.press("Sky Miles Club");
    await addUpdate(app, "10000", "7 Jan 2027");
    await app.see("This cannot be in the future.");
    await app.type("Date", "6 Jan 2027");
    await app.press("Save");
    await app.see("30,000 points lower");
    await app.press(SPENT);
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

  "a drop left by back-filling is asked about": async (app) => {
    await backFill(app);
    await app.press(SPENT);
    await finishBackFill(app);
    await seeAll(app, /^1,667$/, "Your earning rate may be too low.");
    await app.press("Add the amount");
    await app.see("shows in your balance of 6 Oct 2026");
    await app.type(AMOUNT, "25000");
    await app.press("Save");
    await app.see(/^2,000$/);
    await app.seeNo("may be too low");
  },

  "a back-filled drop takes its amount": async (app) => {
    await backFill(app);
    await app.press("Yes, and I know the amount");
    await app.seeValue("New balance", "56,000");
    await app.type(AMOUNT, "25000");
    await app.press("Save");
    await finishBackFill(app);
    await app.see(/^2,000$/);
  },

  "a new drop takes its amount before it is saved": async (app) => {
    await openCurrency(app, {
      balanceUpdates: [anUpdate("2026-12-06", 38000)],
    });
    await addUpdate(app, "11000");
    await app.press("Yes, and I know the amount");
    await app.type(AMOUNT, "30000");
    await app.press("Save");
    await app.see(/^3,000$/);
    app
      .expect((await app.stored("balanceUpdates"))[1].oneOffPoints)
      .toBe(-30000);
  },

  "deleting a flagged update asks again, until it is answered": async (app) => {
    await openCurrency(app, {
      balanceUpdates: [
        anUpdate("2026-10-06", 60000),
        anUpdate("2026-11-06", 36000, { isRedemption: true }),
        anUpdate("2026-12-06", 38000),
        anUpdate(TODAY, 40000),
      ],
    });
    await pressAll(
      app,
      "36,000 on 6 Nov 2026",
      "Delete update",
      "Delete",
      "Decide later",
    );
    await app.see("22,000 points lower");
    await app.press(SPENT);
    // (40,000 − 60,000 + 22,000) ÷ 3
    await app.see(/^667$/);
    await app.seeNo("points lower");
  },

  "a stored rise is asked about on the result, and a no is kept": async (
    app,
  ) => {
    await openTrip(app, { data: example(WITH_A_RISE) });
    await app.see("Sky Miles Club: Was this a one-off?");
    await app.press("Answer");
    await app.see("Sky Miles Club was 63,000 points higher");
    await app.press("No, it was regular earning");
    await app.seeNo("points higher");
    await app.restart();
    await app.press("Sky Miles Club");
    await app.see(/^33,000$/);
    await app.seeNo("points higher");
  },

  "a typo corrected in Currency Edit is replaced": async (app) => {
    await openCurrency(app, {
      balanceUpdates: [
        anUpdate("2026-10-06", 50000),
        anUpdate("2026-12-06", 54000),
      ],
    });
    await addUpdate(app, "300000");
    await pressAll(app, "Yes, a bonus or transfer", "Edit currency");
    await app.type("Current balance", "30000");
    await pressAll(app, "Save", SPENT);
    await app.see(/^2,000$/);
    app
      .expect(
        (await app.stored("balanceUpdates")).map(({ balance }) => balance),
      )
      .toEqual([50000, 54000, 30000]);
  },

  "Currency Edit takes the amount of a one-off": async (app) => {
    await openCurrency(app);
    await app.press("Edit currency");
    await app.type("Current balance", "15000");
    await pressAll(app, "Save", "Yes, and I know the amount");
    await app.type("Amount of the one-off", "25,000");
    await app.press("Save");
    // (15,000 − 36,000 + 25,000) ÷ 2
    await seeAll(
      app,
      "25,000 spent, which does not lower your rate",
      /^2,000$/,
    );
  },

  "a statement that fills a gap takes the one-off with it": async (app) => {
    await openCurrency(app, {
      balanceUpdates: [
        anUpdate("2026-08-06", 34000),
        anUpdate("2026-10-06", 13000, {
          isRedemption: true,
          oneOffPoints: -25000,
        }),
        anUpdate(TODAY, 19000),
      ],
    });
    await addUpdate(app, "11000", "6 Sep 2026");
    await seeAll(app, "11,000 on 6 Sep 2026", /^2,000$/);
    await app.seeNo("points lower");
  },

  "a backdated change counts from the update before its date": async (app) => {
    await openCurrency(app);
    await app.press("Update balance");
    await app.type("Date", "20 Dec 2026");
    await app.see("It was 38,000 on 6 Dec 2026.");
    await typeAll(app, { "New balance": "+750", Date: "20 Nov 2026" });
    await app.press("Save");
    await app.see("36,750 on 20 Nov 2026");
  },

  "a balance dated 2032 is set aside, and hides no later save": async (app) => {
    await openCurrency(app, {
      balanceUpdates: [
        anUpdate("2026-12-06", 38000),
        anUpdate("2032-01-06", 39000),
      ],
    });
    await app.see("39,000 dated 6 Jan 2032");
    await addUpdate(app, "41000");
    await seeAll(app, /^41,000$/, /^3,000$/);
    app.expect((await app.stored("currencies"))[0].balance).toBe(41000);
    await pressAll(app, "Check this update", "Delete update", "Delete");
    await app.seeNo("dated in the future");
  },

  "+750 is a change, and 2006 is doubted": async (app) => {
    await openCurrency(app);
    await addUpdate(app, "+750");
    await app.see(/^40,750$/);
    await addUpdate(app, "34000", "6 Oct 2006");
    await app.press("Use 6 Oct 2026");
    await app.see("34,000 on 6 Oct 2026");
  },

  "a new currency doubts its value, follows its kind, and never looks safe":
    async (app) => {
      await app.start({ data: NOTHING });
      await addCurrency(app, { "Cents per point": "0.015" });
      await pressAll(app, "Bank", "Save", "Use 1.5¢");
      await app.see("Set expiry rule");
      app.expect((await app.stored("currencies"))[0]).toMatchObject({
        cppCents: 1.5,
        annualDriftPct: 0.5,
        expiryType: "unknown",
        estimated: ["annualDriftPct"],
      });
      await pressAll(app, "Sky Miles Club", "Edit currency");
      await app.type("Annual drift", "2");
      await app.press("Save");
      await app.see("Set the rule");
      app.expect((await app.stored("currencies"))[0].estimated).toEqual([]);
    },

  "a typed drift is no estimate, even when it equals one": async (app) => {
    await app.start({ data: NOTHING });
    await addCurrency(app, { "Annual drift": "2.0" });
    await pressAll(app, "Bank", "Save");
    await app.see("Set expiry rule");
    const [currency] = await app.stored("currencies");
    app
      .expect([currency.annualDriftPct, currency.estimated])
      .toEqual([2, undefined]);
  },

  "an estimate is changed, cleared, and gives way to the derived rate": async (
    app,
  ) => {
    await openCurrency(app, {
      currency: { rateEstimate: 2000 },
      balanceUpdates: [anUpdate(TODAY, 40000)],
    });
    const estimate = async (button, text) => {
      await app.press(button);
      await typeAll(app, { "Estimated earning rate": text });
      await app.press("Save");
    };
    await seeAll(app, /^2,000$/, "by your estimate");
    await estimate("Change the estimate", "");
    await app.see(/^Unknown$/);
    await estimate("Add an estimate", "2500");
    await app.see(/^2,500$/);
    await addUpdate(app, "39500", "6 Dec 2026");
    await app.see(/^500$/);
    await app.seeNo("estimate");
  },
};

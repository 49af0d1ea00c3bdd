import backup from "../fixtures/backup-format-1.json";
import {
  anUpdate,
  asBackup,
  aTrip,
  aVerdict,
  example,
  fullExample,
  MONTHLY_UPDATES,
  NOTHING,
} from "../support/records";
import {
  acceptDisclaimer,
  addCurrency,
  openTrip,
  pressAll,
  seeAll,
} from "./steps";

const COLLECTIONS = Object.keys(NOTHING);

const expectStored = async (app, data) => {
  for (const name of COLLECTIONS)
    app.expect(await app.stored(name)).toEqual(data[name]);
};

export const keeping = {
  "a format 1 backup imports, and export, erase and import give it back":
    async (app) => {
      await app.start({ data: NOTHING, pro: true });
      await app.press("Settings");
      await app.upload(
        "Import backup",
        `\ufeff${JSON.stringify(backup, null, 4).replace(/\n/g, "\r\n")}`,
      );
      await app.see(
        "The backup has 2 currencies, 4 balance updates, 2 trips, 1 transfer link and 0 verdicts.",
      );
      await app.press("Replace my data");
      await app.see("Backup imported");
      const exported = await app.download("Export backup");
      app.expect(exported).not.toMatch(/entitlement|isPro/);

      await pressAll(app, "Erase all data", "Erase everything");
      await acceptDisclaimer(app);
      await app.see("Add the points you hold.");
      await app.press("Settings");
      await app.see("You have Pro");
      await app.upload("Import backup", exported);
      await pressAll(app, "Replace my data", "Trips");
      await seeAll(app, /^\$130\.50$/, /missing currency/i);
      await expectStored(app, backup);
    },

  "a bad backup names its first failing field and changes nothing": async (
    app,
  ) => {
    await app.start({ data: example() });
    await app.press("Settings");
    await app.upload(
      "Import backup",
      asBackup(fullExample({ trips: [aTrip({ awardPoints: -1 })] })),
    );
    await app.see("trips[0].awardPoints: Must be from 1 to 1,000,000,000.");
    await app.press("OK");
    await app.upload("Import backup", asBackup(fullExample()));
    await app.press("Cancel");
    await expectStored(app, example());
  },

  "damaged data gets a notice, a warning on export, and can be exported after the next save":
    async (app) => {
      const bytes = '{"version":1,"data":[{"id":"c1","name":"Sky Mi';
      await app.start({ data: example(), raw: { currencies: bytes } });
      await app.see("Your saved currencies are damaged.");
      await pressAll(app, "Settings", "Export backup");
      await app.see("This backup will be incomplete");
      await pressAll(app, "Cancel", "Currencies");
      await addCurrency(app, { Name: "Fresh Start" });
      await app.press("Save");
      await app.see("Loses $1.01 a month");
      await app.seeNo("are damaged");
      app.expect(await app.stored("balanceUpdates")).toHaveLength(4);
      await app.press("Settings");
      const { damaged } = JSON.parse(await app.download("Export damaged data"));
      app.expect(damaged.map((copy) => copy.bytes)).toEqual([bytes]);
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

  "the dollar sign changes everywhere and converts nothing": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Settings", "US$", "Currencies");
    await app.see("Loses US$5.24 a month");
    await pressAll(app, "Trips", "Tokyo", "How this was worked out");
    await app.see("US$40.50 + US$90.00");
  },

  "a verdict is graded automatically, and a recorded outcome replaces the grade":
    async (app) => {
      const later = anUpdate("2027-04-02", 45000, {
        enteredAt: "2027-04-02T12:00:00.000Z",
      });
      await app.start({
        data: example({
          verdicts: [aVerdict()],
          balanceUpdates: [...MONTHLY_UPDATES, later],
        }),
        now: "2027-04-03T12:00:00Z",
      });
      await app.press("Log");
      await seeAll(
        app,
        /^Right$/,
        "Graded automatically",
        "predicted Mar 2027, actual Apr 2027",
      );
      await pressAll(app, "Record outcome", "I paid cash", "Save");
      await seeAll(app, /^Wrong$/, "Cash test failed");
      await app.seeNo("Graded automatically");
    },

  "a trial ends, the plan ends and hides data, and subscribing again brings it back":
    async (app) => {
      await app.start({ data: fullExample() });
      await pressAll(app, "Settings", "Subscription", "Choose monthly");
      await app.see(
        "You have Pro, on the monthly plan, until 6 Feb 2027. Your free trial ends on 13 Jan 2027.",
      );
      await app.returnToForeground("2027-01-14T12:00:00Z");
      await app.see(/until 6 Feb 2027\.$/);
      await pressAll(app, "Trips", "Lisbon");
      await app.see("Points against cash");
      await app.returnToForeground("2027-02-07T12:00:00Z");
      await app.see("This needs Pro");
      app.expect(await app.stored("trips")).toHaveLength(2);
      await app.press("See Pro");
      await app.see("Free trial already used");
      await app.press("Choose yearly");
      await app.see("Points against cash");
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

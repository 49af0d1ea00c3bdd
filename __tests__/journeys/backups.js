import backup from "../fixtures/backup-format-1.json";
import {
  asBackup,
  aTrip,
  example,
  fullExample,
  NOTHING,
} from "../support/records";
import { acceptDisclaimer, addCurrency, pressAll, seeAll } from "./steps";

const expectStored = async (app, data) => {
  for (const name of Object.keys(NOTHING))
    app.expect(await app.stored(name)).toEqual(data[name]);
};

export const journeys = {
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
      await expectStored(app, { ...NOTHING, ...backup });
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

  "the dollar sign changes everywhere and converts nothing": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Settings", "US$", "Currencies");
    await app.see("Loses US$5.24 a month");
    await pressAll(app, "Trips", "Tokyo", "How this was worked out");
    await app.see("US$40.50 + US$90.00");
  },
};

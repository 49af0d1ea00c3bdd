/* eslint-env node */
import backup from "../fixtures/backup-format-1.json";
import { FORMAT_ONE_BACKUP } from "../support/formatOne";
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
      await expectStored(app, FORMAT_ONE_BACKUP);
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

  "a backup saved as Windows-1252 or UTF-16 is refused by that cause": async (
    app,
  ) => {
    const text = asBackup(example({ currency: { name: "Aéroplan" } }));
    await app.start({ data: NOTHING });
    await app.press("Settings");
    for (const encoding of ["latin1", "utf16le"]) {
      await app.upload("Import backup", Buffer.from(text, encoding));
      await app.see("The file is not UTF-8 text");
      await app.press("OK");
    }
    await app.upload("Import backup", text);
    await pressAll(app, "Replace my data", "Currencies");
    await app.see("Aéroplan");
  },

  "Settings shows the last backup, and months of changes without one bring a suggestion":
    async (app) => {
      const suggestion =
        "What you have entered since 6 Jan 2027 is only on this device.";
      await app.start({ data: NOTHING });
      await addCurrency(app);
      await pressAll(app, "Save", "Settings");
      await app.see("No backup on record yet");
      await app.press("Currencies");
      await app.returnToForeground("2027-04-05T12:00:00Z");
      await app.seeNo(suggestion);
      await app.returnToForeground("2027-04-06T12:00:00Z");
      await app.see(suggestion);
      await app.press("Not now");
      await app.seeNo(suggestion);
      await app.returnToForeground("2027-07-06T12:00:00Z");
      await app.see(suggestion);
      await app.download("Export backup");
      await app.seeNo(suggestion);
      await app.restart();
      await app.returnToForeground("2028-07-06T12:00:00Z");
      await app.seeNo(suggestion);
      await app.press("Settings");
      await app.see("Last backup: 6 Jul 2027");
    },

  "the dollar sign changes everywhere and converts nothing": async (app) => {
    await app.start({ data: example() });
    await pressAll(app, "Settings", "US$", "Currencies");
    await app.see("Loses US$5.24 a month");
    await pressAll(app, "Trips", "Tokyo", "How this was worked out");
    await app.see("US$40.50 + US$90.00");
  },
};

/* eslint-env node */
import fs from "node:fs";
import { example, NOTHING } from "../support/records";
import { acceptDisclaimer, pressAll, seeAll } from "./steps";

export const sample = (name) =>
  fs.readFileSync(`__tests__/fixtures/sheets/${name}`, "utf8");

export const OPEN_DATES = "Programme\tBalance\tDate\nOwn Air\t500\t3/4/2026";
export const WITH_A_DROP =
  "Programme,Balance,Date\nSky Miles Club,50000,2026-10-06\nOwn Air,500,2027-01-05";

const openImport = async (app, data) => {
  await app.start({ data });
  await pressAll(app, "Settings", "Import balances");
};

export const pasteCells = async (app, text) => {
  await app.paste("Or paste the cells", text);
  await app.press("Preview");
};

const countStored = async (app, name) => (await app.stored(name)).length;

export const journeys = {
  "a sheet is previewed and imported, and adds nothing the second time": async (
    app,
  ) => {
    await openImport(app, NOTHING);
    await app.upload("Choose a CSV file", sample("by-hand.csv"));
    await seeAll(
      app,
      "New currencies",
      "31,000",
      "Expires 20 Mar 2027",
      "Row 10: Total · 71,250",
      "A total.",
    );
    app.expect(await countStored(app, "currencies")).toBe(0);
    await app.pressTwice("Import 3 balances");
    await seeAll(app, "Burn Order", "World of Hyatt", "22,000");

    await app.restart();
    await pressAll(app, "Settings", "Import balances");
    await app.upload("Choose a CSV file", sample("by-hand.csv"));
    await seeAll(
      app,
      "Nothing new to import",
      "3 balances are already in the app.",
    );
    app.expect(await countStored(app, "balanceUpdates")).toBe(3);
  },

  "pasted dates that could be either way round are asked about": async (
    app,
  ) => {
    await openImport(app, NOTHING);
    await pasteCells(app, OPEN_DATES);
    await app.see("Which way round are the dates?");
    await app.press("Month first: 4 Mar 2026");
    await app.see("Not a listed programme.");
    await app.press("Import 1 balance");
    await app.seeStored("balanceUpdates", [
      { date: "2026-03-04", balance: 500 },
    ]);
    await app.see("Imported 1 balance");
    await app.seeNo("Discard your changes?");
  },

  "an odd change in imported history leads to its question": async (app) => {
    await openImport(app, example());
    await pasteCells(app, WITH_A_DROP);
    await seeAll(app, "Added to your currencies", "Your balance stays 40,000.");
    await pressAll(app, "Import 2 balances", "1 change to explain");
    await app.see("14,000 points lower on 6 Nov 2026");
    await pressAll(app, "Yes, I spent or moved them", "Back");
    await app.see("Every change is explained");
    await app.press("Done");
    await seeAll(app, "Burn Order", "Own Air");
  },

  "what cannot be imported says why, and pasted cells are kept": async (
    app,
  ) => {
    await openImport(app, NOTHING);
    await pasteCells(app, "Delta 5000");
    await app.see("No headings were found.");
    await app.upload(
      "Choose a CSV file",
      Buffer.from("PK\u0003\u0004\u00ff\u00fe", "latin1"),
    );
    await app.see("save it as CSV (UTF-8)");
    await app.press("OK");
    await app.upload("Choose a CSV file", "x".repeat(2000001));
    await app.see("The limit is 2 MB");
    await app.press("OK");
    await app.upload("Choose a CSV file", "Programme,Balance");
    await app.see("There are no balances under the headings.");
    await pressAll(app, "Back", "Keep editing");
    await app.seeValue("Or paste the cells", "Delta 5000");
  },

  "exported balances add nothing here, and bring their history elsewhere":
    async (app) => {
      await app.start({ data: example({ currency: { name: "=Sky" } }) });
      await app.press("Settings");
      const text = await app.download("Export balances");
      app.expect(text).toContain(`"'=Sky",2026-12-06,38000,`);
      await app.press("Import balances");
      await app.upload("Choose a CSV file", text);
      await app.see("Nothing new to import");

      await pressAll(app, "Back", "Erase all data", "Erase everything");
      await acceptDisclaimer(app);
      await pressAll(app, "Settings", "Import balances");
      await app.upload("Choose a CSV file", text);
      await app.see("3 balances, 6 Nov 2026 to 6 Jan 2027");
      await app.press("Import 3 balances");
      await app.seeStored("currencies", [
        { name: "=Sky", balance: 40000, expiryType: "none" },
      ]);
    },
};

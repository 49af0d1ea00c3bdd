import { example, fullExample } from "../support/records";
import { acceptDisclaimer, addCurrency, pressAll, seeAll } from "./steps";

const CUT_SHORT = '{"version":1,"data":[{"id":"c1","name":"Sky Mi';

export const withDamaged = (name) => ({
  data: fullExample(),
  pro: true,
  raw: { [name]: CUT_SHORT },
});

const expectDamagedExport = async (app) => {
  const { damaged } = JSON.parse(await app.download("Export damaged data"));
  app.expect(damaged.map(({ bytes }) => bytes)).toEqual([CUT_SHORT]);
};

export const journeys = {
  "the notice and the export warning outlast a save and a restart, until they are dismissed":
    async (app) => {
      const notice = "Your earlier currencies could not be loaded";
      await app.start({ data: example(), raw: { currencies: CUT_SHORT } });
      await app.see("Your saved currencies are damaged.");
      await pressAll(app, "Settings", "Export backup");
      await app.see("This backup will be incomplete");
      await pressAll(app, "Cancel", "Currencies");
      await addCurrency(app, { Name: "Fresh Start" });
      await app.press("Save");
      await app.see(notice);
      app.expect(await app.stored("balanceUpdates")).toHaveLength(4);

      await app.restart();
      await app.see(notice);
      await pressAll(app, "Settings", "Export backup");
      await app.see("This backup will be incomplete");
      await pressAll(app, "Cancel", "Dismiss");
      await app.seeNo(notice);

      await app.restart();
      await app.press("Settings");
      await app.seeNo(notice);
      app.expect(await app.download("Export backup")).toContain("Fresh Start");
      await expectDamagedExport(app);
    },

  "damage that no save replaces can be set aside": async (app) => {
    await app.start(withDamaged("transferLinks"));
    await pressAll(app, "Dismiss", "Cancel");
    await app.see("Your saved transfer links are damaged.");
    await pressAll(app, "Dismiss", "Carry on");
    await app.seeNo("are damaged");
    await app.restart();
    await app.press("Settings");
    await app.seeNo(/are damaged|could not be loaded, so/);
    await expectDamagedExport(app);
  },

  "damaged settings are told on Welcome, and the records are still there":
    async (app) => {
      await app.start(withDamaged("settings"));
      await seeAll(
        app,
        "You type the balances",
        "Your saved settings are damaged. Your points, trips and verdicts are all still here.",
      );
      await acceptDisclaimer(app);
      await seeAll(
        app,
        "Sky Miles Club",
        "Your earlier settings could not be loaded",
      );
    },

  "a damaged entitlement heals from billing, with no notice": async (app) => {
    for (const [pro, status] of [
      [false, "You are on the free plan."],
      [true, "You have Pro"],
    ]) {
      await app.start({ ...withDamaged("entitlement"), pro });
      await app.press("Settings");
      await app.see(status);
      await app.seeNo(/damaged|could not be loaded/);
      app.expect((await app.stored("entitlement")).isPro).toBe(pro);
    }
  },

  "a list that failed to load never looks merely empty": async (app) => {
    for (const [name, tab] of [
      ["currencies", "Currencies"],
      ["trips", "Trips"],
      ["verdicts", "Log"],
    ]) {
      await app.start(withDamaged(name));
      await app.press(tab);
      await app.see(`Your ${name} could not be loaded`);
    }
  },

  "a trip whose currencies failed to load never says that its points are gone":
    async (app) => {
      await app.start(withDamaged("currencies"));
      await app.press("Trips");
      await app.seeNo(/missing currency/i);
      await app.press("Tokyo");
      await app.see("Your currencies could not be loaded");
      await app.seeNo("are gone");
    },
};

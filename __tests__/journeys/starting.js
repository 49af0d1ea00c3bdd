import { aChange, example, NOTHING } from "../support/records";
import {
  acceptDisclaimer,
  addCurrency,
  addTrip,
  openTrip,
  pressAll,
  seeAll,
  typeAll,
} from "./steps";

export const chooseProgramme = async (app, typed, name) => {
  await app.press("Add currency");
  await app.type("Name", typed);
  await app.press(name);
  await app.type("Current balance", "40000");
};

const firstCurrency = async (app) => (await app.stored("currencies"))[0];

export const NO_EXPIRY_HYATT = example({ currency: { name: "Hyatt" } });

export const journeys = {
  "from first launch to a month, with nothing to look up": async (app) => {
    await app.start();
    await acceptDisclaimer(app);
    await chooseProgramme(app, "unit", "United MileagePlus");
    await seeAll(
      app,
      "as of Nov 2026",
      "about 1.25¢",
      "from 1.2¢ to 1.3¢",
      "confirm it in your account",
    );
    await app.seeNo("Cents per point");
    await pressAll(app, "Save", "Plan a trip");
    await typeAll(app, {
      Name: "Tokyo",
      "Award price": "60k",
      "Cash price": "1400",
    });
    await pressAll(app, "Save", "Work it out from card spending");
    await app.type("Card spending a month", "$2,000");
    await app.seeValue("Points you earn a month", "2,000");
    await app.type("Points per dollar", "1.5");
    await app.seeValue("Points you earn a month", "3,000");
    await app.press("Use this rate");
    // Month 7 holds 61,000 of 61,733, and month 8 holds 64,000 of 61,984.
    await app.see(/^Sep 2027$/);
    await app.seeStored("currencies", [
      {
        name: "United MileagePlus",
        kind: "airline",
        cppCents: 1.25,
        expiryType: "none",
        rateEstimate: 3000,
        estimated: ["cppCents", "annualDriftPct", "expiryType"],
        estimatesMonth: "2026-11",
      },
    ]);
  },

  "an estimate that is edited is the user's own, and the sources are named":
    async (app) => {
      await app.start({ data: NOTHING });
      await chooseProgramme(app, "hya", "World of Hyatt");
      await pressAll(app, "Where the estimates come from", "Value and expiry");
      await seeAll(app, "The Points Guy", "A starting estimate from Nov 2026.");
      await app.seeValue("Months of inactivity", "24");
      await app.type("Cents per point", "1.7");
      await app.press("Save");
      await app.see("Set last activity");
      app.expect(await firstCurrency(app)).toMatchObject({
        kind: "hotel",
        cppCents: 1.7,
        estimated: ["annualDriftPct", "expiryType"],
      });
    },

  "a listed name typed in full needs no choosing, and a second one is questioned":
    async (app) => {
      await app.start({ data: example({ currency: { name: "Chase" } }) });
      await app.press("Add currency");
      await typeAll(app, { Name: "chase", "Current balance": "9000" });
      await app.press("Save");
      await app.see("Use the name Chase twice?");
      await app.press("Save anyway");
      await app.seeStored("currencies", [
        {},
        { kind: "bank", cppCents: 1.85, annualDriftPct: 0.5 },
      ]);
    },

  "an unlisted programme takes 1¢ on request": async (app) => {
    await app.start({ data: NOTHING });
    await addCurrency(app, { "Cents per point": "" });
    await pressAll(app, "Not sure? Use 1¢ for now", "Save");
    await app.seeStored("currencies", [
      {
        cppCents: 1,
        expiryType: "unknown",
        estimated: ["cppCents", "annualDriftPct"],
      },
    ]);
  },

  "a programme that expires in batches asks for them": async (app) => {
    await app.start({ data: NOTHING });
    await chooseProgramme(app, "kris", "Singapore KrisFlyer");
    await pressAll(app, "Save", "Singapore KrisFlyer");
    await seeAll(app, "Add expiry batches", "Add a batch");
    await app.seeNo("That is all of them");
    app.expect((await firstCurrency(app)).expiryType).toBe("unknown");
  },

  "its rule is known once the batches are in": async (app) => {
    await app.start({
      data: example({
        currency: {
          name: "KrisFlyer",
          expiryType: "unknown",
          awaitsBatches: true,
        },
        expectedChanges: [aChange("expire", 40000, "2028-03-31")],
      }),
    });
    await pressAll(app, "KrisFlyer", "That is all of them");
    await app.see("No other expiry");
    await app.seeNo("Do these points expire?");
  },

  "a stored no expiry is asked about once": async (app) => {
    await app.start({ data: NO_EXPIRY_HYATT });
    await app.see("Check expiry rule");
    await app.press("Hyatt");
    await app.see("after 24 months without activity");
    await app.press("Mine do not expire");
    await app.seeNo("Do these points expire?");
    await app.restart();
    await app.see("Loses $5.24 a month");
    await app.seeNo("Check expiry rule");
    app.expect((await firstCurrency(app)).expiryType).toBe("none");
  },

  "the listed rule can be taken from a result, and the value stays": async (
    app,
  ) => {
    await openTrip(app, { data: example({ currency: { name: "Marriott" } }) });
    await app.see("Marriott: Do these points expire?");
    await pressAll(app, "Answer", "Use that rule");
    await app.seeStored("currencies", [
      { expiryType: "inactivity", inactivityMonths: 24, cppCents: 1.5 },
    ]);
  },

  "choosing None against the list is not asked about again": async (app) => {
    await app.start({ data: NOTHING });
    await chooseProgramme(app, "hilt", "Hilton Honors");
    await pressAll(app, "Value and expiry", "None", "Save");
    await app.see("Next, a trip");
    await app.seeNo("Check expiry rule");
  },

  "one programme meets no totals, no padlocks and no No expiry": async (
    app,
  ) => {
    await app.start({ data: NOTHING });
    await addCurrency(app);
    await pressAll(app, "None", "Save");
    await seeAll(app, "Next, a trip", /^today$/);
    await app.seeNo(/Burn Order|Transfer Paths|Update all|No expiry|in all/);
    await addTrip(app);
    await pressAll(app, "Save", "Back", "Currencies");
    await app.see(/^today$/);
    await app.seeNo("Next, a trip");
  },

  "the worked example is marked, and stores nothing": async (app) => {
    await app.start({ data: NOTHING });
    await app.press("See a worked example");
    await seeAll(app, "Made-up figures", /^Jan 2028$/, /^\$130\.50$/);
    await app.press("How this was worked out");
    await seeAll(app, "An example, with made-up figures.", "$40.50 + $90.00");
    await pressAll(app, "Back", "Add my own points");
    await app.seeValue("Name", "");
    for (const name of ["currencies", "balanceUpdates", "trips"])
      app.expect(await app.stored(name)).toEqual([]);
  },
};

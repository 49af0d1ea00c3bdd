import { example, NOTHING } from "../support/records";
import { addCurrency, addTrip, openTrip, pressAll } from "./steps";

export const journeys = {
  "a double tap on Erase all data leaves the question standing": async (
    app,
  ) => {
    await app.start({ data: example() });
    await app.press("Settings");
    await app.pressTwice("Erase all data", "Erase everything");
    await app.see("cannot be undone");
    app.expect(await app.stored("trips")).toHaveLength(1);
  },

  "a double tap on Save verdict saves one": async (app) => {
    await openTrip(app, { data: example() });
    await app.pressTwice("Save verdict");
    await app.see("Saved to the Decision Log");
    app.expect(await app.stored("verdicts")).toHaveLength(1);
  },

  "a double tap on a form's Save does nothing on the next screen": async (
    app,
  ) => {
    await app.start({ data: example({ trips: [] }) });
    await addTrip(app);
    await app.pressTwice("Save", "Save verdict");
    await app.see(/^Jan 2028$/);
    app.expect(await app.stored("trips")).toHaveLength(1);
    app.expect(await app.stored("verdicts")).toEqual([]);

    await app.start({ data: NOTHING });
    await addCurrency(app);
    await app.pressTwice("Save", "History");
    await app.see("Sky Miles Club");
    await app.seeNo("Jan 2027");
    app.expect(await app.stored("currencies")).toHaveLength(1);
  },

  "a double tap on Next does not accept the disclaimer": async (app) => {
    await app.start();
    await app.press("Next");
    await app.pressTwice("Next", "Accept and start");
    await app.see("Accept and start");
    app.expect(await app.stored("settings")).toBeUndefined();
  },

  "a double tap on Back goes back one screen": async (app) => {
    await openTrip(app, { data: example() });
    await pressAll(app, "How this was worked out");
    await app.pressTwice("Back");
    await app.see("Save verdict");
  },

  "a double tap on Update balance leaves the sheet open": async (app) => {
    await app.start({ data: example() });
    await app.press("Sky Miles Club");
    await app.pressTwice("Update balance", "Close");
    await app.see("New balance");
  },
};

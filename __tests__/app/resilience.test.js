import { fireEvent, screen } from "@testing-library/react-native";
import { addCurrency, openTrip, pressAll, seeAll } from "../journeys/steps";
import { device } from "../support/device";
import { AT_THE_LIMITS, generateData } from "../support/generatedData";
import { app, letTimePass, takeComplaints } from "../support/nativeApp";
import { example, NOTHING } from "../support/records";

let mockIsBroken = false;
jest.mock("@core/currency/currencyWords", () => {
  const real = jest.requireActual("@core/currency/currencyWords");
  return {
    ...real,
    tellCurrency: (description) => {
      if (mockIsBroken) throw new Error("a test broke it");
      return real.tellCurrency(description);
    },
  };
});

const fillDisk = () =>
  (device.storage.failWhen = ({ kind }) => kind === "write");

afterEach(() => {
  mockIsBroken = false;
});

test("a full disk is shown, what was typed stays, and the save can be tried again", async () => {
  await app.start({ data: NOTHING });
  await addCurrency(app);
  fillDisk();
  await app.press("Save");
  await seeAll(app, "Not saved", "disk is full");
  await app.press("OK");
  await app.seeValue("Name", "Sky Miles Club");
  device.storage.failWhen = () => false;
  await app.press("Save");
  await app.see("Loses $1.01 a month");
});

test("an edit in Workings that cannot be saved says so, and the figures do not move", async () => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  fillDisk();
  await app.type("Award inflation", "0");
  await app.leave("Award inflation");
  await app.see("disk is full");
  await app.press("OK");
  await seeAll(app, "Not saved. Still using 5%.", /^\$130\.50$/);
  await app.seeValue("Award inflation", "0");
  device.storage.failWhen = () => false;
  await app.press("Try saving Award inflation again");
  await app.see(/^\$75\.65$/);
  await app.seeStored("trips", [{ awardInflationPct: 0 }]);
});

test("an edit in Workings that fails after Back is told all the same", async () => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  fillDisk();
  await app.type("Award inflation", "0");
  await app.press("Back");
  await seeAll(app, "Not saved", "disk is full");
});

test("saving over what cannot be read asks first", async () => {
  await app.start({
    data: example(),
    prepare: () =>
      (device.storage.failWhen = ({ kind, keys }) =>
        kind === "read" && keys[0] === "currencies"),
  });
  await app.see("Your saved currencies could not be read.");
  await addCurrency(app, { Name: "Fresh Start" });
  await pressAll(app, "Save", "Cancel");
  expect(await app.stored("currencies")).toEqual(example().currencies);
  await pressAll(app, "Save", "Replace and save");
  expect(await app.stored("currencies")).toMatchObject([
    { name: "Fresh Start" },
  ]);
});

test("a double tap on Save adds one record", async () => {
  await app.start({ data: NOTHING });
  await addCurrency(app);
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  fireEvent.press(save);
  await letTimePass();
  expect(await app.stored("currencies")).toHaveLength(1);
});

test("a crash stays in its screen, with a way back and Settings and export in reach", async () => {
  await app.start({ data: example() });
  mockIsBroken = true;
  await app.press("Sky Miles Club");
  await seeAll(app, "This screen stopped working", "a test broke it");
  await pressAll(app, "Go back", "Settings");
  expect(JSON.parse(await app.download("Export backup")).trips).toEqual(
    example().trips,
  );
  await pressAll(app, "Currencies", "Sky Miles Club");
  mockIsBroken = false;
  await app.press("Try again");
  await app.see(/^\$5\.24$/);
  expect(takeComplaints().length).toBeGreaterThan(0);
});

test("left open over midnight at a month's end, the app moves on by itself", async () => {
  await openTrip(app, {
    data: example(),
    now: new Date(2027, 0, 31, 23, 59, 30),
  });
  await app.see(/^Jan 2028$/);
  await letTimePass(31000);
  await app.see(/^Feb 2028$/);
});

test("with every collection at its limit, each tab opens", async () => {
  await app.start({ data: generateData(AT_THE_LIMITS), pro: true });
  await app.see("Programme 1");
  for (const [tab, text] of [
    ["Trips", "Journey 1"],
    ["History", "Jan 2027"],
    ["Log", "Predicted"],
    ["Settings", "Export backup"],
  ]) {
    await app.press(tab);
    await app.see(text);
  }
});

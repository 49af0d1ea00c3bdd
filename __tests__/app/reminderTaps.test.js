import { act, screen } from "@testing-library/react-native";
import { addCurrency, pressAll } from "../journeys/steps";
import { device } from "../support/device";
import { app, letTimePass } from "../support/nativeApp";
import { tapReminder } from "../support/notifeeStandIn";
import { aCurrency, NOTHING } from "../support/records";

const data = {
  ...NOTHING,
  settings: { disclaimerAccepted: true, monthlyReminder: true },
  currencies: [
    aCurrency(),
    aCurrency({
      id: "c2",
      name: "Harbour Stays",
      expiryType: "fixed",
      expiryDate: "2027-06-30",
    }),
  ],
};

const EXPIRY = "Harbour Stays: last safe date is today";
const MONTHLY = "Time to update your balances";

jest.mock("@screens/Main/updateAll/UpdateAll", () => {
  const Page = require("@components/frames/Page").default;
  return { __esModule: true, default: () => <Page title="Update all" /> };
});

const titled = (title) => device.scheduled.find((each) => each.title === title);

const tap = async (title, appState) => {
  await act(async () => tapReminder(titled(title), appState));
  await letTimePass();
};

const seePage = (name) =>
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();

beforeEach(() =>
  app.start({ data, prepare: () => (device.permission = "allowed") }),
);

describe.each([
  [EXPIRY, "Harbour Stays"],
  [MONTHLY, "Update all"],
])("“%s” opens %s", (title, page) => {
  test.each(["foreground", "background"])("from the %s", async (appState) => {
    await tap(title, appState);
    seePage(page);
    await app.restart();
    seePage("Currencies");
  });

  test("from a cold start, with the list behind it", async () => {
    await app.restart(undefined, () => tapReminder(titled(title), "closed"));
    await letTimePass();
    seePage(page);
    await app.press("Back");
    seePage("Currencies");
  });
});

test("a second reminder for the page in front opens no second copy", async () => {
  await tap(EXPIRY, "foreground");
  await tap("Harbour Stays: last safe date in 7 days", "foreground");
  await app.press("Back");
  seePage("Currencies");
});

test("a form that was being filled in is still there afterwards", async () => {
  await addCurrency(app, { Name: "Half Done" });
  await tap(EXPIRY, "background");
  seePage("Harbour Stays");
  await app.press("Back");
  await app.seeValue("Name", "Half Done");
});

test("a balance that was being typed stays with its own currency", async () => {
  await pressAll(app, "Sky Miles Club", "Update balance");
  await app.type("New balance", "41000");
  await tap(EXPIRY, "foreground");
  await pressAll(app, "Back", "Save");
  expect(await app.stored("balanceUpdates")).toContainEqual(
    expect.objectContaining({ currencyId: "c1", balance: 41000 }),
  );
});

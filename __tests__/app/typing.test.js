import { AccessibilityInfo } from "react-native";
import { openTrip, pressAll } from "../journeys/steps";
import { journeys } from "../journeys/typing";
import { device } from "../support/device";
import { app, letTimePass } from "../support/nativeApp";
import { example } from "../support/records";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));

const SLOW_MS = 20000;

const editTripOnSlowStorage = async () => {
  await openTrip(app, { data: example() });
  await app.press("Edit trip");
  const { setMany } = device.storage;
  device.storage.setMany = async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return setMany(entries);
  };
};

test("Back during a save does not call it unsaved, and leaves by one screen", async () => {
  await editTripOnSlowStorage();
  await app.type("Name", "Kyoto");
  await pressAll(app, "Save", "Back");
  await app.seeNo("has not been saved");
  await letTimePass(SLOW_MS);
  await app.see("Kyoto");
  await app.see("Save verdict");
});

test("Back during a save that fails keeps what was typed", async () => {
  await editTripOnSlowStorage();
  device.storage.failWhen = ({ kind }) => kind === "write";
  await app.type("Name", "Kyoto");
  await pressAll(app, "Save", "Back");
  await letTimePass(SLOW_MS);
  await app.press("OK");
  await app.seeValue("Name", "Kyoto");
});

test("a late save leaves the screen in front open, and then closes its own", async () => {
  await editTripOnSlowStorage();
  await app.type("Name", "Kyoto");
  await pressAll(app, "Save", "Pay with: Sky Miles Club", "Add currency");
  await letTimePass(SLOW_MS);
  await app.seeValue("Current balance", "");
  await app.press("Back");
  await app.see("Save verdict");
});

test("a field's error is announced, and its hint stays", async () => {
  await openTrip(app, { data: example() });
  await app.press("Edit trip");
  await app.type("Cash price", "0");
  await app.press("Save");
  await app.see("If you paid with no points.");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Cash price: Must be more than 0.",
  );
});

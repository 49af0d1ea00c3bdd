import { act } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { addCurrency, pressAll } from "../journeys/steps";
import { app, letTimePass } from "../support/nativeApp";
import { example } from "../support/records";

const goBack = async () => {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await letTimePass();
};

let exitApp;

beforeEach(async () => {
  exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  await app.start({ data: example() });
});

test("back closes a sheet, then its screen, and only then the app", async () => {
  await pressAll(app, "Sky Miles Club", "Update balance");
  await goBack();
  await app.seeNo("New balance");
  await app.see("Update balance");
  await goBack();
  await app.seeNo("Update balance");
  expect(exitApp).not.toHaveBeenCalled();
  await goBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("back over a sheet with a typed balance asks first", async () => {
  await pressAll(app, "Sky Miles Club", "Update balance");
  await app.type("New balance", "41000");
  await goBack();
  await app.press("Keep editing");
  await app.seeValue("New balance", /^41,?000$/);
  await goBack();
  await app.press("Discard");
  await app.seeNo("New balance");
  await app.see("Update balance");
});

test("back dismisses a dialog, and does nothing that it asked about", async () => {
  await pressAll(app, "Settings", "Erase all data");
  await goBack();
  await app.seeNo("cannot be undone");
  await app.see("Export backup");
  expect(await app.stored("trips")).toHaveLength(1);
});

test("back over a changed form asks, and a second back keeps the form", async () => {
  await addCurrency(app, { Name: "Half Done" });
  await goBack();
  await app.see("Discard your changes?");
  await goBack();
  await app.seeValue("Name", "Half Done");
  await goBack();
  await app.press("Discard");
  await app.see("Sky Miles Club");
  expect(await app.stored("currencies")).toHaveLength(1);
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { openCurrency } from "../journeys/balances";
import { openTrip, pressAll, seeAll } from "../journeys/steps";
import { device } from "../support/device";
import { app, letTimePass } from "../support/nativeApp";
import { example } from "../support/records";

const chart = () =>
  screen.getByLabelText("Chart of points held and trip cost, by month");

const dragThrough = (...xs) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId("chart-drag"),
      xs.map((x) => ({ x })),
    ),
  );

// There is no layout here, so the sheet is told that it is 400 points tall on a screen of 800.
const swipeSheetDown = async () => {
  const [sheet] = screen.root.findAll(({ props }) => props.role === "dialog");
  const withProp = (name) =>
    sheet.find(({ type, props }) => typeof type === "string" && props[name]);
  const layout = { x: 0, y: 0, width: 375, height: 800 };
  fireEvent(withProp("onLayout"), "layout", { nativeEvent: { layout } });
  fireEvent(withProp("onContentSizeChange"), "contentSizeChange", 375, 400);
  await letTimePass(2000);
  const [{ props }] = sheet.findAllByType(GestureDetector);
  await act(async () =>
    fireGestureHandler(
      props.gesture,
      [0, 200, 380].map((translationY) => ({ translationY, velocityY: 2000 })),
    ),
  );
  await letTimePass(2000);
};

const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test("a drag reads the chart's months, and stops at its ends", async () => {
  await openTrip(app, { data: example() });
  await dragThrough(200, 100, -40);
  await seeAll(app, "In Jan 2027", "20,000 short");
  await dragThrough(100, 200, 5000);
  const { props } = chart();
  expect(props["aria-valuenow"]).toBe(props["aria-valuemax"]);
});

test("a screen reader's swipe steps along the chart", async () => {
  await openTrip(app, { data: example() });
  fireEvent(chart(), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  await seeAll(app, "In Dec 2027", "745 short");
  expect(chart()).toHaveAccessibilityValue({
    text: /^Dec 2027: points held 62,000, trip cost 62,745/,
  });
});

test("only a swipe from the edge goes back from the chart's screen", async () => {
  await openTrip(app, { data: example() });
  let page = chart();
  while (page.type !== "RNSScreen") page = page.parent;
  expect(page.props.fullScreenSwipeEnabled).toBe("false");
});

test("the sheet puts away a keyboard that was up before it", async () => {
  await openCurrency(app);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await app.press("Update balance");
  expect(dismiss).toHaveBeenCalled();
});

test("a swipe down closes the sheet, unless it holds typed text", async () => {
  await openCurrency(app);
  await app.press("Update balance");
  await swipeSheetDown();
  await app.seeNo("New balance");

  await app.press("Update balance");
  await app.type("New balance", "41000");
  await swipeSheetDown();
  await app.seeValue("New balance", /^41,?000$/);
});

test("a screen reader hears a field's error, a failed save and a toast", async () => {
  await openCurrency(app);
  await pressAll(app, "Update balance", "Save");
  expect(spoken().pop()).toMatch(/^New balance: \w+/);

  await app.type("New balance", "41000");
  device.storage.failWhen = ({ kind }) => kind === "write";
  await app.press("Save");
  expect(spoken().pop()).toMatch(/^Not saved\n.*disk is full/);

  device.storage.failWhen = () => false;
  await pressAll(app, "OK", "Save");
  expect(spoken().pop()).toBe("Balance saved");
});

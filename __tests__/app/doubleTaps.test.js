import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";
import TapShield from "@components/frames/TapShield";
import TouchTarget from "@components/TouchTarget";
import { journeys } from "../journeys/doubleTaps";
import { openTrip, pressAll } from "../journeys/steps";
import { app, letTimePass } from "../support/nativeApp";
import { example } from "../support/records";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));

const draw = (props) => {
  const onPress = jest.fn(props?.onPress);
  render(
    <>
      <TouchTarget {...props} onPress={onPress} />
      <TapShield />
    </>,
  );
  return onPress;
};
const tapAt = (pageX, pageY) =>
  fireEvent.press(screen.getByRole("button"), {
    nativeEvent: { pageX, pageY },
  });
const shield = () =>
  screen.queryByTestId("tap-shield", { includeHiddenElements: true });

test("the shield covers the touch point for 400 ms, and nothing else", async () => {
  const onPress = draw();
  tapAt(100, 200);
  expect(shield()).toHaveStyle({ left: 72, top: 172, width: 56, height: 56 });
  await letTimePass(399);
  tapAt(110, 190);
  expect(onPress).toHaveBeenCalledTimes(1);
  await letTimePass(1);
  expect(shield()).toBeNull();
  tapAt(100, 200);
  tapAt(100, 260);
  expect(onPress).toHaveBeenCalledTimes(3);
});

test("a control that repeats takes every tap", () => {
  const onPress = draw({ repeats: true });
  tapAt(100, 200);
  tapAt(100, 200);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a press is not repeated while its own work runs", async () => {
  const onPress = draw({
    onPress: () => new Promise((resolve) => setTimeout(resolve, 2000)),
  });
  tapAt(100, 200);
  await letTimePass(1000);
  tapAt(100, 200);
  expect(onPress).toHaveBeenCalledTimes(1);
  await letTimePass(1000);
  tapAt(100, 200);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a toast is read out", async () => {
  await openTrip(app, { data: example() });
  await app.press("Save verdict");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Saved to the Decision Log",
  );
});

test("the sheet puts the keyboard away as it opens", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await app.start({ data: example() });
  dismiss.mockClear();
  await pressAll(app, "Sky Miles Club", "Update balance");
  expect(dismiss).toHaveBeenCalled();
});

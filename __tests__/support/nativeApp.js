/* eslint-env jest */
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../../App";
import { device, resetDevice } from "./device";
import { asStored, NOW } from "./records";

const PRESSABLE = /^(button|tab|radio|switch)$/;

/** Lets saves, late-loading screens and their renders finish. */
export const settle = (ms = 60) => act(() => jest.advanceTimersByTimeAsync(ms));

const pattern = (text) =>
  typeof text === "string"
    ? new RegExp(text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"))
    : text;

const launch = async (now) => {
  if (now) jest.setSystemTime(new Date(now));
  render(<App />);
  await settle();
  await settle();
};

let focused;

const field = (label) => screen.getByLabelText(label);

/** Drives the whole app on its phone code path. browser-tests/driveApp.js has the same calls. */
export const app = {
  start: async ({ now = NOW, prepare, ...stored } = {}) => {
    resetDevice(asStored(stored));
    prepare?.();
    await launch(now);
  },
  restart: async (now) => {
    screen.unmount();
    await launch(now);
  },
  press: async (name, role = PRESSABLE) => {
    const [target] = await screen.findAllByRole(role, { name });
    fireEvent.press(target);
    await settle();
  },
  type: async (label, text) => {
    const input = await screen.findByLabelText(label);
    if (input !== focused) fireEvent(input, "focus");
    focused = input;
    fireEvent.changeText(field(label), text);
    await settle();
  },
  leave: async (label) => {
    fireEvent(field(label), "blur");
    focused = null;
    await settle();
  },
  seeValue: async (label, value) =>
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(value),
  see: async (text) =>
    expect((await screen.findAllByText(pattern(text))).length).toBeGreaterThan(
      0,
    ),
  seeNo: (text) =>
    waitFor(() => expect(screen.queryAllByText(pattern(text))).toHaveLength(0)),
  stored: async (key) => JSON.parse(device.storage.entries[key] ?? "{}").data,
  download: async (name) => {
    await app.press(name);
    return device.shared.pop();
  },
  upload: async (name, text) => {
    device.pickable = text;
    await app.press(name);
  },
  returnToForeground: async (now) => {
    jest.setSystemTime(new Date(now));
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(
        ([event, listener]) => event === "change" && listener("active"),
      ),
    );
    await settle();
  },
  expect,
};

let complaints;

beforeEach(() => {
  jest.useFakeTimers();
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(words));
  }
});

afterEach(() => {
  expect(complaints).toEqual([]);
});

/** For a test that causes console errors on purpose. */
export const takeComplaints = () => complaints.splice(0);

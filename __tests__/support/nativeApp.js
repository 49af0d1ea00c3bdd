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
import { device, isAndroid, resetDevice } from "./device";
import { asStored, NOW } from "./records";

const PRESSABLE = /^(button|tab|radio|switch)$/;

/** Lets saves, late-loading screens and their renders finish. */
export const letTimePass = (ms = 60) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

const pattern = (text) =>
  typeof text === "string"
    ? new RegExp(text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"))
    : text;

const launch = async (now) => {
  if (now) jest.setSystemTime(new Date(now));
  render(<App />);
  await letTimePass();
  await letTimePass();
};

// The sheet's input reads which view a focus event came from.
const FOCUS = { nativeEvent: { target: 1 } };

let focused;

const field = (label) => screen.getByLabelText(label);

const leaveField = () => {
  if (screen.root?.findAll((node) => node === focused).length)
    fireEvent(focused, "blur", FOCUS);
  focused = null;
};

const enterField = async (label) => {
  if ((await screen.findByLabelText(label)) !== focused) {
    leaveField();
    await letTimePass(0);
    focused = field(label);
    fireEvent(focused, "focus", FOCUS);
  }
  return focused;
};

const changeText = async (input, text) => {
  fireEvent.changeText(input, text);
  await letTimePass(0);
};

const moveApp = async (status) => {
  const { calls, results } = AppState.addEventListener.mock;
  await act(async () =>
    calls.forEach(([event, listener], at) => {
      const isListening = !results[at].value.remove.mock.calls.length;
      if (event === "change" && isListening) listener(status);
    }),
  );
  await letTimePass();
};

// There is no layout here, so every double tap is at one point.
const TAP = { nativeEvent: { pageX: 180, pageY: 600 } };

/** Drives the whole app on its phone code path. browser-tests/driveApp.js has the same calls. */
export const app = {
  start: async ({ now = NOW, prepare, ...stored } = {}) => {
    resetDevice(asStored(stored));
    prepare?.();
    await launch(now);
  },
  restart: async (now, whileClosed) => {
    await app.leaveApp();
    screen.unmount();
    whileClosed?.();
    await launch(now);
  },
  press: async (name, role = PRESSABLE) => {
    const [target] = await screen.findAllByRole(role, { name });
    fireEvent.press(target);
    await letTimePass();
  },
  /** Two taps 150 ms apart. `under` names what a browser's layout would put beneath the second. */
  pressTwice: async (name, under = name) => {
    const [first] = await screen.findAllByRole(PRESSABLE, { name });
    fireEvent.press(first, TAP);
    await letTimePass(150);
    const [second] = screen.queryAllByRole(PRESSABLE, { name: under });
    if (second) fireEvent.press(second, TAP);
    await letTimePass(400);
  },
  /** Types over the field's text, one key at a time, and stays in it. */
  type: async (label, text) => {
    const input = await enterField(label);
    const [first = "", ...rest] = text;
    await changeText(input, first);
    for (const key of rest) await changeText(input, input.props.value + key);
    await letTimePass();
  },
  paste: async (label, text) => {
    await changeText(await enterField(label), text);
    await letTimePass();
  },
  /** Empties the field one key at a time. */
  backspace: async (label) => {
    const input = await enterField(label);
    for (let left = input.props.value.length; left > 0; left -= 1)
      await changeText(input, input.props.value.slice(0, -1));
    await letTimePass();
  },
  leave: async (label) => {
    fireEvent(field(label), "blur", FOCUS);
    focused = null;
    await letTimePass();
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
  seeStored: async (key, part) =>
    expect(await app.stored(key)).toMatchObject(part),
  download: async (name) => {
    await app.press(name);
    if (isAndroid) await app.press("Save to a file");
    return device.exported.pop();
  },
  upload: async (name, text) => {
    device.pickable = text;
    await app.press(name);
  },
  leaveApp: () => moveApp("background"),
  returnToForeground: async (now) => {
    jest.setSystemTime(new Date(now));
    await moveApp("active");
  },
  expect,
};

// The sheet passes Reanimated lists that only a browser needs, and no view here has a native handle.
const HARMLESS =
  /Dependencies should only be used on the web|scrollable node handle id/;

let complaints;

beforeEach(() => {
  jest.useFakeTimers();
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!HARMLESS.test(words[0])) complaints.push(words);
    });
  }
});

afterEach(() => {
  expect(complaints).toEqual([]);
});

/** For a test that causes console errors on purpose. */
export const takeComplaints = () => complaints.splice(0);

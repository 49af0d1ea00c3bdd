/* eslint-env jest */
import fc from "fast-check";

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./device").asyncStorage,
);
jest.mock("@notifee/react-native", () => require("./device").notifeeModule);
jest.mock("@dr.pogodin/react-native-fs", () => require("./device").fileSystem);
jest.mock("react-native-share", () => require("./device").share);
jest.mock("@react-native-documents/picker", () => require("./device").picker);

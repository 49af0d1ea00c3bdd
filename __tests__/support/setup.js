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
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./device").asyncStorage,
);
jest.mock("@notifee/react-native", () => {
  require("./notifeeStandIn").installNotifee();
  return jest.requireActual("@notifee/react-native");
});
jest.mock(
  "@dr.pogodin/react-native-fs",
  () => require("./fileStandIns").fileSystem,
);
jest.mock("react-native-share", () => require("./fileStandIns").share);
jest.mock(
  "@react-native-documents/picker",
  () => require("./fileStandIns").picker,
);

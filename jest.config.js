// The journeys name days. Other zones have tests of their own.
process.env.TZ = "UTC";

const onPhone = (platform, skipped) => ({
  displayName: platform,
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: ["<rootDir>/__tests__/**/*.test.js"],
  testPathIgnorePatterns: skipped,
  // The source, which is what Metro bundles.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
  transform: { "\\.(jsx?|mjs|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|@reduxjs|lucide|d3-|internmap|immer|react-redux|react-error-boundary|standard-navigation))",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
});

module.exports = {
  projects: [
    onPhone("ios", ["\\.android\\.test"]),
    // The core and stored data are the same on both phones.
    onPhone("android", ["__tests__/(core|storage)/", "FromFormatOne"]),
  ],
  // A screen's first test also pays for compiling its libraries.
  testTimeout: 180000,
};

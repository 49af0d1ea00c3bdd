// The journeys name days. Other zones have tests of their own.
process.env.TZ = "UTC";

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: ["<rootDir>/__tests__/**/*.test.js"],
  transform: { "\\.(jsx?|mjs|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|@reduxjs|lucide|d3-|internmap|immer|react-redux|react-error-boundary|standard-navigation))",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
  // A screen's first test also pays for compiling its libraries.
  testTimeout: 180000,
};

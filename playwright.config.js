const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./scripts/chromium");

// Not the app's own port, so that tests can run beside it.
const PORT = Number(process.env.TEST_PORT ?? 4818);

module.exports = defineConfig({
  testDir: "browser-tests",
  fullyParallel: true,
  workers: "75%",
  timeout: 120000,
  expect: { timeout: 10000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 375, height: 812 },
    actionTimeout: 15000,
    launchOptions: { ...launchOptions, env: { ...process.env, TZ: "UTC" } },
  },
  webServer: {
    command: `npx vite preview --host 127.0.0.1 --port ${PORT} --strictPort`,
    url: `http://127.0.0.1:${PORT}`,
  },
});

import { journeys, withDamaged } from "../__tests__/journeys/storageTrouble";
import { example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

test("blocked site data is explained", async ({ app, page }) => {
  await page.addInitScript(() => {
    const denied = new DOMException("The request was denied.", "SecurityError");
    navigator.locks.request = () => Promise.reject(denied);
    const refuse = () => {
      throw denied;
    };
    indexedDB.open = refuse;
    Object.defineProperty(window, "localStorage", { get: refuse });
  });
  await page.goto("/");
  await app.see("allow this site to keep data");
});

test("the browser is asked to keep the data", async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await app.start({ data: example() });
  await app.expect.poll(() => page.evaluate(() => window.wasAsked)).toBe(true);
});

testScreens({
  "damaged-settings": [
    withDamaged("settings"),
    [],
    "Your saved settings are damaged.",
  ],
  "damaged-currencies": [
    withDamaged("currencies"),
    [],
    "Your saved currencies are damaged.",
  ],
  "backup-suggestion": [
    { data: example(), raw: { "note.changedOn": "2026-09-01" } },
    [],
    "A backup keeps it safe.",
  ],
  "last-backup": [
    {
      data: example(),
      raw: { "note.backedUpOn": "2026-09-01", "note.trips": "replaced" },
    },
    ["Settings"],
    "Last backup: 1 Sep 2026",
  ],
});

import { expect } from "@playwright/test";
import { journeys } from "../__tests__/journeys/doubleTaps";
import { example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";

// At this size the dialog's Erase button opens under the one that asked for it.
test.use({ viewport: { width: 375, height: 667 } });

test.describe("with a mouse", () => testJourneys(journeys));

test.describe("with a finger", () => {
  test.use({ hasTouch: true });
  for (const [name, journey] of Object.entries(journeys)) {
    test(name, ({ app, page }) =>
      journey({
        ...app,
        pressTwice: async (control) => {
          const [x, y] = await app.pointOf(control);
          await page.touchscreen.tap(x, y);
          await page.waitForTimeout(150);
          await page.touchscreen.tap(x + 6, y - 5);
          await page.waitForTimeout(400);
        },
      }),
    );
  }
});

test("a doubled or held Enter turns one page", async ({ app, page }) => {
  await app.start();
  await app.control("Next").focus();
  await page.keyboard.press("Enter");
  await page.keyboard.down("Enter");
  await page.waitForTimeout(500);
  await page.keyboard.down("Enter");
  await page.keyboard.up("Enter");
  await expect(page.getByLabel("Page 2 of 3")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Page 3 of 3")).toBeVisible();
});

test("a quick tap elsewhere acts at once", async ({ app, page }) => {
  await app.start({ data: example() });
  const points = [await app.pointOf("Trips"), await app.pointOf("Settings")];
  for (const point of points) await page.mouse.click(...point);
  await app.see("Export backup");
});

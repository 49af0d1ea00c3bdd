import { expect } from "@playwright/test";
import { journeys } from "../__tests__/journeys/doubleTaps";
import { pressAll } from "../__tests__/journeys/steps";
import { example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";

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

test("a second tap that falls on Erase everything does not erase", async ({
  app,
  page,
}) => {
  await app.start({ data: example() });
  await pressAll(app, "Settings", "Erase all data");
  const [x, y] = await app.pointOf("Erase everything");
  await app.press("Cancel");
  // Put the button that asks just where the one that confirms will open.
  const [, top] = await app.pointOf("Erase all data");
  await app.control("Erase all data").evaluate((button, distance) => {
    button.parentElement.style.transform = `translateY(${distance}px)`;
    button.parentElement.style.zIndex = 1;
  }, y - top);

  await page.mouse.click(x, y);
  await page.waitForTimeout(150);
  await page.mouse.click(x, y);
  await page.waitForTimeout(400);
  await app.see("cannot be undone");
  expect(await app.stored("trips")).toHaveLength(1);
  await page.mouse.click(x, y);
  await app.seeStored("trips", []);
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

test("a calendar's arrow takes every tap and key", async ({ app, page }) => {
  const currency = { expiryType: "fixed", expiryDate: "2027-03-01" };
  await app.start({ data: example({ currency }) });
  await pressAll(
    app,
    "Sky Miles Club",
    "Edit currency",
    "Calendar for Expiry date",
  );
  await page.mouse.click(...(await app.pointOf("Next month")), {
    clickCount: 3,
  });
  await page.keyboard.press("Enter");
  await page.keyboard.press("Enter");
  await expect(app.control("15 Aug 2027")).toBeVisible();
});

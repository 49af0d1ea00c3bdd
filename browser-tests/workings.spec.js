import { expect } from "@playwright/test";
import { openTrip } from "../__tests__/journeys/steps";
import { journeys } from "../__tests__/journeys/workings";
import { example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { driveApp } from "./driveApp";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const typeInWorkings = async (app) => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  await app.type("Award price", "52500");
};

const notes = (page) => page.evaluate(() => Object.keys(localStorage));

// While this lock is held no write can land, as in a page that is torn down first.
const holdStorage = (page) =>
  page.evaluate(
    () =>
      new Promise((held) => {
        navigator.locks.request(
          "travel-points-tracker",
          () =>
            new Promise((release) => {
              window.releaseStorage = release;
              held();
            }),
        );
      }),
  );

test("an edit survives a reload straight after the last key", async ({
  app,
  page,
}) => {
  await typeInWorkings(app);
  await page.reload();
  await app.seeStored("trips", [{ awardPoints: 52500 }]);
  await expect.poll(() => notes(page)).toEqual([]);
});

test("an edit survives the tab being closed before its write can land", async ({
  app,
  page,
  context,
}) => {
  await typeInWorkings(app);
  await holdStorage(page);
  await page.close();
  const next = driveApp(await context.newPage());
  await next.page.goto("/");
  await next.seeStored("trips", [{ awardPoints: 52500 }]);
});

test("an edit left by a closed tab never undoes a later one", async ({
  app,
  page,
}) => {
  await typeInWorkings(app);
  await holdStorage(page);
  await app.start({ data: example({ trip: { awardPoints: 70000 } }) });
  await app.see("Sky Miles Club");
  await expect.poll(() => notes(page)).toEqual([]);
  await app.seeStored("trips", [{ awardPoints: 70000 }]);
});

test("a second press of ± before the first is stored brings the figure back", async ({
  app,
  page,
}) => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  await holdStorage(page);
  await app.press("Change the sign of Award inflation");
  await app.press("Change the sign of Award inflation");
  await page.evaluate(() => window.releaseStorage());
  await expect.poll(() => notes(page)).toEqual([]);
  await app.seeStored("trips", [{ awardInflationPct: 5 }]);
  await app.seeValue("Award inflation", "5");
});

test("keys that come straight after the tap replace the old figure", async ({
  app,
  page,
}) => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  await app.seeValue("Award price", "60,000");
  // On a busy device a key is handled before a timer that is due.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.getByRole("textbox", { name: "Award price" }).focus();
  await page.keyboard.press("4");
  await page.clock.resume();
  await page.waitForTimeout(100);
  await page.keyboard.type("5000");
  await app.seeValue("Award price", "45000");
});

test("a sum in view follows a key with no pause", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 5000 });
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  await app.type("Cash price", "140");
  await app.see("($140.00 − $50.00)");
  await page.evaluate(() =>
    addEventListener("keyup", () => {
      window.textAfterKey = document.body.textContent;
    }),
  );
  await page.keyboard.press("5");
  expect(await page.evaluate(() => window.textAfterKey)).toContain(
    "($1,405.00 − $50.00)",
  );
});

test("the field stays where it is while the totals grow and shrink", async ({
  app,
  page,
}) => {
  await openTrip(app, { data: example() });
  await app.press("How this was worked out");
  const place = () =>
    page.getByRole("textbox", { name: "Earning rate" }).boundingBox();
  await app.type("Earning rate", "15");
  await app.see("Earning needed");
  await page.waitForTimeout(100);
  const whileTall = await place();
  await page.keyboard.type("00");
  await app.seeNo("Earning needed");
  expect(await place()).toEqual(whileTall);
});

testScreens({
  "workings-put-back": [
    { data: example() },
    [
      "Trips",
      "Tokyo",
      "How this was worked out",
      "Change the sign of Award inflation",
    ],
    "Put back 5%",
  ],
});

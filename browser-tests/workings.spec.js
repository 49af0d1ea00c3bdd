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
          () => new Promise(held),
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

import { expect } from "@playwright/test";
import { openTrip, pressAll, seeAll } from "../__tests__/journeys/steps";
import { example } from "../__tests__/support/records";
import { test } from "./appTest";

test.beforeEach(({ app }) => openTrip(app, { data: example() }));

test("Back and Forward move by one screen, and a reload stays", async ({
  app,
  page,
}) => {
  await app.press("Cost of waiting");
  await expect(page).toHaveURL(
    "/?Trips&TripResult=tripId:t1&TripWorkings=tripId:t1,rowId:waitingTotal",
  );
  await page.goBack();
  await app.see("Points against cash");
  await app.seeNo("Assumptions");
  await page.goForward();
  await app.see("Assumptions");

  await page.reload();
  await seeAll(app, "Assumptions", "$40.50 + $90.00");
  await app.press("Back");
  await app.see("Add what is coming");
  await app.press("Back");
  await app.see("40,000 of 60,000 points");
});

test("Back asks first on a changed form", async ({ app, page }) => {
  await app.press("Edit trip");
  await app.type("Name", "Kyoto");
  await page.evaluate(() => history.back());
  await app.press("Keep editing");
  await app.seeValue("Name", "Kyoto");
  await expect(page).toHaveURL(/TripEdit/);
  await page.evaluate(() => history.back());
  await app.press("Discard");
  await expect(page).toHaveURL("/?Trips&TripResult=tripId:t1");
  await page.goBack();
  await app.see("40,000 of 60,000 points");
});

test("Back closes a question, and leaves the screen under it", async ({
  app,
  page,
}) => {
  await pressAll(app, "Edit trip", "Delete trip");
  await page.evaluate(() => history.back());
  await app.seeNo("Delete Tokyo?");
  await app.seeValue("Name", "Tokyo");
});

test("Back keeps an edit in Workings", async ({ app, page }) => {
  await app.press("How this was worked out");
  await app.type("Award inflation", "0");
  await page.evaluate(() => history.back());
  await app.see("The award price is flat");
  await app.seeStored("trips", [{ awardInflationPct: 0 }]);
});

test("an old or mistyped address opens what it can", async ({ app, page }) => {
  await page.goto("/?Trips&TripResult=tripId:gone");
  await app.see("This trip has been deleted");
  await page.goto("/?Nowhere&constructor");
  await app.see("Sky Miles Club");
  await page.goto("/?SideWorkings=tripId:t1,month:999");
  await app.see("Where Tokyo stands in Jan 2032.");
});

test("a reload asks first on a changed form", async ({ app, page }) => {
  await app.press("Edit trip");
  await app.type("Name", "Kyoto");
  const asking = page.waitForEvent("dialog");
  await page.evaluate(() => {
    setTimeout(() => location.reload());
  });
  await (await asking).dismiss();
  await app.seeValue("Name", "Kyoto");
});

import { expect } from "@playwright/test";
import {
  addCurrency,
  openTrip,
  pressAll,
  seeAll,
} from "../__tests__/journeys/steps";
import { generateData, times, USUAL } from "../__tests__/support/generatedData";
import { example } from "../__tests__/support/records";
import { test } from "./appTest";
import { driveApp } from "./driveApp";

const openSecondTab = async (context) => {
  const other = driveApp(await context.newPage());
  await other.page.goto("/");
  return other;
};

test("two tabs that save at once keep each other's records", async ({
  app,
  context,
}) => {
  await app.start({ data: example() });
  const other = await openSecondTab(context);
  await addCurrency(app, { Name: "First Tab" });
  await addCurrency(other, { Name: "Second Tab" });
  await Promise.all([app.press("Save"), other.press("Save")]);
  for (const tab of [app, other])
    await seeAll(tab, "Sky Miles Club", "First Tab", "Second Tab");
  expect(await app.stored("balanceUpdates")).toHaveLength(5);
});

test("a form left open in one tab does not undo another tab's edit", async ({
  app,
  context,
}) => {
  await openTrip(app, { data: example() });
  await app.press("Edit trip");
  await app.type("Name", "Kyoto");
  const other = await openSecondTab(context);
  await pressAll(other, "Trips", "Tokyo", "How this was worked out");
  await other.type("Award inflation", "0");
  await other.leave("Award inflation");
  await other.see("$75.65");
  await app.press("Save");
  await seeAll(app, "Kyoto", "$75.65");
});

test("the sheet closes by a swipe or its button, and asks before losing typed text", async ({
  app,
  page,
}) => {
  await app.start({ data: example() });
  await pressAll(app, "Sky Miles Club", "Update balance");
  const title = page.getByRole("heading", { name: "Update balance" });
  await expect(app.control("Save")).toBeInViewport({ ratio: 1 });
  await title.hover();
  await page.mouse.down();
  await page.mouse.move(180, 805, { steps: 12 });
  await page.mouse.up();
  await expect(title).toHaveCount(0);

  await app.press("Update balance");
  await app.type("New balance", "41000");
  await pressAll(app, "Close", "Keep editing");
  await app.seeValue("New balance", "41,000");
  await pressAll(app, "Close", "Discard");
  await expect(title).toHaveCount(0);
});

test("a crash shows a way back, and Settings stays in reach", async ({
  app,
  page,
}) => {
  await app.start({ data: example() });
  await page.route("**/CurrencyDetail-*.js", (route) =>
    route.fulfill({
      contentType: "text/javascript",
      body: "throw new Error('broken screen')",
    }),
  );
  await app.press("Sky Miles Club");
  await seeAll(app, "This screen stopped working", "broken screen");
  await pressAll(app, "Go back", "Settings");
  expect(JSON.parse(await app.download("Export backup")).trips).toHaveLength(1);
  expect(app.takeComplaints().join()).toContain("broken screen");
});

test("today follows a change of zone, and a stored date does not", async ({
  app,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  const flyTo = (timezoneId) =>
    session.send("Emulation.setTimezoneOverride", { timezoneId });
  await flyTo("America/Los_Angeles");
  await app.start({
    data: example({
      currency: { expiryType: "fixed", expiryDate: "2027-03-01" },
    }),
  });
  await app.press("Sky Miles Club");
  await seeAll(app, /^1 Mar 2027$/, "Expires in 54 days");

  await flyTo("Pacific/Auckland");
  await app.returnToForeground("2027-01-06T12:00:00Z");
  await seeAll(app, /^1 Mar 2027$/, "Expires in 53 days");
});

test("a long list scrolls to its last row", async ({ app, page }) => {
  await app.start({ data: generateData(times(10, USUAL)) });
  await app.control("Programme 1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.control("Programme 120")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

import { expect } from "@playwright/test";
import { pressAll } from "../__tests__/journeys/steps";
import {
  asHousehold,
  generateData,
  lopsidedShapes,
  times,
  USUAL,
} from "../__tests__/support/generatedData";
import { example } from "../__tests__/support/records";
import { test } from "./appTest";

test("Escape and the scrim close the sheet, and ask before losing typed text", async ({
  app,
  page,
}) => {
  await app.start({ data: example() });
  await pressAll(app, "Sky Miles Club", "Update balance");
  await app.type("New balance", "41000");
  await page.keyboard.press("Escape");
  await app.see("Keep editing");
  await expect(page.locator(":focus")).not.toHaveAttribute(
    "aria-label",
    "New balance",
  );
  await page.keyboard.press("Escape");
  await app.seeNo("Keep editing");
  await app.seeValue("New balance", "41,000");
  await page.mouse.click(187, 10);
  await app.press("Discard");
  await app.seeNo("New balance");

  await app.press("Update balance");
  await app.see("New balance");
  await page.keyboard.press("Escape");
  await app.seeNo("New balance");
});

test("a scrolled list keeps its place and a few screenfuls, while covered and on return", async ({
  app,
  page,
}) => {
  await app.start({ data: generateData(times(10, USUAL)), pro: true });
  await app.press("Log");
  const rows = page.getByText(/^Journey \d+/);
  await app.see("Record outcome");
  await page.mouse.move(187, 400);
  for (let turn = 0; turn < 8; turn += 1) {
    await page.mouse.wheel(0, 700);
    await page.waitForTimeout(250);
  }
  const placesInView = () =>
    rows.evaluateAll((all) =>
      all
        .map((row) => [
          row.textContent,
          Math.round(row.getBoundingClientRect().y),
        ])
        .filter(([, y]) => y > 60 && y < 740),
    );
  const before = await placesInView();
  expect(before).not.toEqual([]);

  await app.press("Settings");
  await page.waitForTimeout(1500);
  expect(await rows.count()).toBeLessThan(40);
  await app.press("Log");
  await page.waitForTimeout(1500);
  expect(await rows.count()).toBeLessThan(40);
  expect(await placesInView()).toEqual(before);
});

test("Workings draws the start of a very long section, and more on request", async ({
  app,
  page,
}) => {
  await app.start({
    data: lopsidedShapes(1, 0.2)["expected changes"],
    pro: true,
  });
  await pressAll(app, "Programme 1", "How this was worked out");
  const batches = page.getByText(/^Batch expiring/);
  await app.see("Batch expiring");
  await expect(batches).toHaveCount(30);
  await app.press("Show 100 more rows of Expiry");
  await expect(batches).toHaveCount(130);
});

test("a list draws a few rows, wherever the screen's edge falls between them", async ({
  app,
  page,
}) => {
  await app.start({ data: generateData(times(10, USUAL)) });
  await app.see("Update all");
  for (let height = 740; height < 820; height += 8) {
    await page.setViewportSize({ width: 375, height });
    await page.waitForTimeout(300);
    expect(await page.getByText(/^Programme \d+$/).count()).toBeLessThan(18);
  }
});

test("a list draws a few rows under a header that is taller than the screen", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.start({ data: generateData(times(10, USUAL)), pro: true });
  await pressAll(app, "Trips", "Compare");
  await app.see("When each can be booked");
  await page.waitForTimeout(1000);
  const rows = page.getByRole("button", { name: /^Journey \d+/ });
  expect(await rows.count()).toBeLessThan(12);
});

test("the page under the chart stays still once its readout has been at its tallest", async ({
  app,
  page,
}) => {
  await app.start({ data: asHousehold(generateData(USUAL)), pro: true });
  await pressAll(app, "Trips", "Journey 1");
  const readings = async () => {
    const [tops, lines] = [new Set(), new Set()];
    const chart = page.getByRole("slider");
    await chart.press("Home");
    for (let month = 0; month < 12; month += 1) {
      await chart.press("ArrowRight");
      await page.waitForTimeout(50);
      const readout = await app.control("Points held").boundingBox();
      const below = await app.control("How this was worked out").boundingBox();
      expect(below.y).toBeGreaterThan(readout.y + readout.height);
      tops.add(below.y - readout.y);
      lines.add(readout.height);
    }
    return { places: tops.size, heights: lines.size };
  };
  await readings();
  const { places, heights } = await readings();
  expect(heights).toBeGreaterThan(1);
  expect(places).toBe(1);
});

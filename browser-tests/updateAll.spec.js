import { expect } from "@playwright/test";
import { pressAll, typeAll } from "../__tests__/journeys/steps";
import { journeys, manyBalances, THREE } from "../__tests__/journeys/updateAll";
import { test, testJourneys } from "./appTest";
import { expectUsableLayout, keepPicture, SIZES } from "./layoutChecks";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const CONFIRM = ["Update all", "Same for Sky Miles Club"];

testScreens({
  "currencies-totals": [{ data: THREE }, [], "Worth $1,755.00"],
  "update-all": [{ data: THREE }, CONFIRM, "confirmed"],
  "what-moved": [{ data: THREE }, [...CONFIRM, "Save"], "Needs action"],
});

test("the keyboard alone moves down past the rows first drawn", async ({
  app,
  page,
}) => {
  await app.start({ data: manyBalances(20) });
  await app.press("Update all");
  for (let row = 1; row <= 20; row += 1) {
    const field = page.getByRole("textbox", {
      name: `Programme ${row}`,
      exact: true,
    });
    await expect(field).toBeFocused();
    await expect
      .poll(() =>
        field.evaluate((input) => input.selectionEnd - input.selectionStart),
      )
      .toBeGreaterThan(0);
    if (row > 1) await page.keyboard.type(`${row}0100`);
    await page.keyboard.press("Enter");
  }
  await app.press("Save");
  await app.see("19 balances saved.");
  expect(
    (await app.stored("currencies")).map(({ balance }) => balance),
  ).toEqual(
    Array.from({ length: 20 }, (_, at) =>
      at ? (at + 1) * 10000 + 100 : 10000,
    ),
  );
});

test("eight currencies fit on a screen", async ({ app, page }) => {
  await page.setViewportSize(SIZES[375]);
  await app.start({ data: manyBalances(12) });
  await expect(app.control("Programme 8")).toBeInViewport({ ratio: 1 });
  await keepPicture(page, "currencies-twelve");
});

test("odd changes hold at 320 wide", async ({ app, page }) => {
  await page.setViewportSize(SIZES[320]);
  await app.start({ data: THREE });
  await app.press("Update all");
  await typeAll(app, { "Sky Miles Club": "15000", "Bank Points": "140000" });
  await app.press("Save");
  await app.press("Yes, I spent or moved them");
  await expectUsableLayout(page);
  await keepPicture(page, "odd-changes-320");
});

test("two quick Enters move two rows", async ({ app, page }) => {
  await app.start({ data: manyBalances(4) });
  await app.press("Update all");
  const field = (row) =>
    page.getByRole("textbox", { name: `Programme ${row}`, exact: true });
  await expect(field(1)).toBeFocused();
  await page.keyboard.press("Enter");
  await page.keyboard.press("Enter");
  await expect(field(3)).toBeFocused();
});

test("a sign key takes the keyboard to its own row", async ({ app, page }) => {
  await app.start({ data: THREE });
  await pressAll(app, "Update all", "Plus sign for Sky Miles Club");
  await page.keyboard.type("500", { delay: 30 });
  await app.see("38,000 + 500 = 38,500");
  await app.seeValue("Inn Club", "9,000");
});

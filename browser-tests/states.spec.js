import { expect } from "@playwright/test";
import { openTrip, seeAll } from "../__tests__/journeys/steps";
import { PLAN_STATES } from "../__tests__/support/planStates";
import { test } from "./appTest";
import {
  expectChartLabelsClear,
  expectUsableLayout,
  keepPicture,
  SIZES,
  enlargeText,
} from "./layoutChecks";

// These put a question above the chart.
const ASKS_FIRST = [
  "needs-rate",
  "after-another",
  "expired",
  "unreachable-expired",
];

for (const [name, { says, ...start }] of Object.entries(PLAN_STATES)) {
  test(`Trip Result: ${name}`, async ({ app, page }) => {
    const checkSizes = async (suffix) => {
      for (const [size, viewport] of Object.entries(SIZES)) {
        await page.setViewportSize(viewport);
        await expect(() =>
          Promise.all([expectChartLabelsClear(page), expectUsableLayout(page)]),
        ).toPass({ timeout: 3000 });
        if (suffix) await page.getByRole("slider").scrollIntoViewIfNeeded();
        await keepPicture(page, `state-${name}-${size}${suffix}`);
      }
    };

    await openTrip(app, start);
    await seeAll(app, ...says);
    if (!ASKS_FIRST.includes(name))
      await expect(page.getByRole("slider")).toBeInViewport({ ratio: 1 });
    await expect(app.control("Back")).toBeInViewport();
    await page.emulateMedia({ colorScheme: "dark" });
    await keepPicture(page, `state-${name}-375-dark`);
    await page.emulateMedia({ colorScheme: "light" });
    await checkSizes("");

    await enlargeText(page);
    await openTrip(app, start);
    await seeAll(app, ...says);

    await checkSizes("-large");
  });
}

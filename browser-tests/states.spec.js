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

for (const [name, { data, says }] of Object.entries(PLAN_STATES)) {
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

    await openTrip(app, { data });
    await seeAll(app, ...says);
    if (name !== "needs-rate")
      await expect(page.getByRole("slider")).toBeInViewport({ ratio: 1 });
    await expect(app.control("Back")).toBeInViewport();
    await checkSizes("");

    await enlargeText(page);
    await openTrip(app, { data });
    await seeAll(app, ...says);

    await checkSizes("-large");
  });
}

import { expect } from "@playwright/test";
import { journeys, NO_EXPIRY_HYATT } from "../__tests__/journeys/starting";
import { addCurrency, typeAll } from "../__tests__/journeys/steps";
import { manyBalances } from "../__tests__/journeys/updateAll";
import { anUpdate, example, NOTHING } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { expectUsableLayout, keepPicture, SIZES } from "./layoutChecks";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

testScreens({
  "currencies-start": [{ data: NOTHING }, [], "See a worked example"],
  example: [{ data: NOTHING }, ["See a worked example"], "Made-up figures"],
  "currencies-next-step": [
    { data: example({ trips: [] }) },
    [],
    "Next, a trip",
  ],
  "currency-batches-wanted": [
    {
      data: example({
        currency: { expiryType: "unknown", awaitsBatches: true },
      }),
    },
    ["Sky Miles Club"],
    "Add a batch",
  ],
  "result-short-questions": [
    {
      data: {
        ...NO_EXPIRY_HYATT,
        balanceUpdates: [
          anUpdate("2026-08-06", 38000),
          anUpdate("2026-09-06", 40000),
        ],
      },
    },
    ["Trips", "Tokyo"],
    "Do these points expire?",
  ],
  "rate-from-spending": [
    { data: example({ balanceUpdates: [anUpdate("2027-01-06", 40000)] }) },
    ["Trips", "Tokyo", "Work it out from card spending"],
    "Points per dollar",
  ],
});

for (const size of [375, 320]) {
  test(`suggestions and estimates hold at ${size} wide`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SIZES[size]);
    await app.start({ data: NOTHING });
    await app.press("Add currency");
    await typeAll(app, { Name: "am" });
    await app.see("Amex Membership Rewards");
    await keepPicture(page, `suggestions-${size}`);
    await app.press("American AAdvantage");
    await expect(
      page.getByRole("textbox", { name: "Current balance" }),
    ).toBeFocused();
    await expectUsableLayout(page);
    await keepPicture(page, `estimates-${size}`);
  });
}

test("a currency added to a long list is in view", async ({ app, page }) => {
  await app.start({ data: manyBalances(60) });
  await addCurrency(app);
  await app.press("Save");
  await expect(page.getByText("Sky Miles Club")).toBeInViewport({ ratio: 1 });
});

import { expect } from "@playwright/test";
import {
  journeys,
  openCurrency,
  WITH_A_RISE,
} from "../__tests__/journeys/balances";
import { anUpdate, example, TODAY } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const FIRST_DAY = {
  currency: { expiryType: "unknown", rateEstimate: 2000 },
  balanceUpdates: [anUpdate(TODAY, 40000)],
};

testScreens({
  "result-odd-change": [
    { data: example(WITH_A_RISE) },
    ["Trips", "Tokyo"],
    "Was this a one-off?",
  ],
  "currency-first-day": [
    { data: example(FIRST_DAY) },
    ["Sky Miles Club"],
    "by your estimate",
  ],
  "currency-odd-change": [
    { data: example(WITH_A_RISE) },
    ["Sky Miles Club"],
    "Was this a one-off?",
  ],
  "currency-edit-estimate": [
    { data: example(FIRST_DAY) },
    ["Sky Miles Club", "Change the estimate"],
    "Not sure",
  ],
  "one-off-sheet": [
    {
      data: example({
        balanceUpdates: [
          anUpdate("2026-12-06", 38000),
          anUpdate(TODAY, 10000, { isRedemption: true, oneOffPoints: -30000 }),
        ],
      }),
    },
    ["Sky Miles Club", "10,000 on 6 Jan 2027"],
    "These points were",
  ],
});

test("the balance chart needs updates on two days", async ({ app, page }) => {
  const chart = page.getByRole("img", { name: /^Balance history/ });
  await openCurrency(app, FIRST_DAY);
  await app.see("40,000 on 6 Jan 2027");
  await expect(chart).toHaveCount(0);
  await openCurrency(app);
  await expect(chart).toHaveCount(1);
});

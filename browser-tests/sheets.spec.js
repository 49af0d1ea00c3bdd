import { expect } from "@playwright/test";
import {
  journeys,
  OPEN_DATES,
  pasteCells,
  sample,
  WITH_A_DROP,
} from "../__tests__/journeys/sheets";
import { pressAll } from "../__tests__/journeys/steps";
import { example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

test("the CSV parser is not loaded at start", async ({ app, page }) => {
  const scripts = [];
  page.on("response", (response) => {
    if (response.url().endsWith(".js")) scripts.push(response.text());
  });
  const hasParser = async () =>
    (await Promise.all(scripts)).some((code) =>
      code.includes("BAD_DELIMITERS"),
    );
  await app.start({ data: example() });
  await app.see("Sky Miles Club");
  expect(await hasParser()).toBe(false);
  await pressAll(app, "Settings", "Import balances");
  await app.see("Choose a CSV file");
  expect(await hasParser()).toBe(true);
});

const START = { data: example() };
const afterPasting =
  (text, ...presses) =>
  async (app) => {
    await pressAll(app, "Settings", "Import balances");
    await pasteCells(app, text);
    await pressAll(app, ...presses);
  };

testScreens({
  import: [START, ["Settings", "Import balances"], "Choose a CSV file"],
  "import-refused": [START, afterPasting("Delta 5000"), "No headings"],
  "import-dates": [START, afterPasting(OPEN_DATES), "Which way round"],
  "import-preview": [START, afterPasting(sample("by-hand.csv")), "Left out"],
  "import-history": [START, afterPasting(WITH_A_DROP), "Added to your"],
  "import-questions": [
    START,
    afterPasting(WITH_A_DROP, "Import 2 balances"),
    "1 change to explain",
  ],
});

import { expect } from "@playwright/test";
import { openTrip, pressAll } from "../__tests__/journeys/steps";
import { journeys } from "../__tests__/journeys/typing";
import { aLink, example, fullExample } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { driveApp } from "./driveApp";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const EDIT_TRIP = ["Trips", "Tokyo", "Edit trip"];
const EDIT_LINK = ["Transfer Paths", "Hôtel Étoile to Sky Miles Club"];

/** Opens one form in two tabs, changes a different field in each, and saves the stale one last. */
const editInTwoTabs = async (app, presses, first, last) => {
  await pressAll(app, ...presses);
  const other = driveApp(await app.page.context().newPage());
  await other.page.goto("/");
  await pressAll(other, ...presses);
  for (const [tab, [label, text]] of [
    [other, first],
    [app, last],
  ]) {
    await tab.type(label, text);
    await tab.press("Save");
    await tab.seeNo(/^Edit (trip|link)$/);
  }
};

test("a rename keeps the target month that another tab set", async ({
  app,
}) => {
  await app.start({ data: example() });
  await editInTwoTabs(
    app,
    EDIT_TRIP,
    ["Target month to book by", "Sep 2028"],
    ["Name", "Kyoto"],
  );
  expect(await app.stored("trips")).toMatchObject([
    { name: "Kyoto", targetMonth: "2028-09" },
  ]);
});

test("a new ratio keeps the bonus that another tab set", async ({ app }) => {
  await app.start({ data: fullExample(), pro: true });
  await editInTwoTabs(app, EDIT_LINK, ["Bonus", "25"], ["Points sent", "2"]);
  expect(await app.stored("transferLinks")).toMatchObject([
    { ratio: 0.5, bonusPct: 25 },
  ]);
});

test("a shared sign is settled in the dialog that Save opens", async ({
  app,
  page,
}) => {
  await openTrip(app, { data: example() });
  await app.press("Edit trip");
  await app.type("Cash price", "¥130,000");
  await app.press("Save");
  await page.getByRole("dialog").getByRole("button", { name: "JPY" }).click();
  await app.seeValue("Cash currency", "JPY");
  await app.see("Enter the rate by hand");
});

test("a sign key turns typed digits into a change, and keeps the field", async ({
  app,
  page,
}) => {
  await app.start({ data: example() });
  await pressAll(app, "Sky Miles Club", "Update balance");
  await app.type("New balance", "750");
  await app.press("Plus sign for New balance");
  await app.see("40,000 + 750 = 40,750");
  await app.press("Minus sign for New balance");
  await expect(
    page.getByRole("textbox", { name: "New balance" }),
  ).toBeFocused();
  await app.leave("New balance");
  await app.seeValue("New balance", "39,250");
});

const TERMS = {
  bonusPct: 25,
  bonusUntil: "2027-03-31",
  blockPoints: 1000,
  extraPoints: 5000,
  extraEvery: 60000,
  feeCents: 0.06,
  feeCapUsd: 99,
};
const WITH_TERMS = {
  data: fullExample({ transferLinks: [aLink(TERMS)] }),
  pro: true,
};
const IN_YEN = { cashCurrency: "JPY", cashPrice: 130000, fxToUsd: 0.0067 };

testScreens({
  "trip-edit-in-yen": [
    { data: example({ trip: { ...IN_YEN, pointsForgone: 7000 } }) },
    EDIT_TRIP,
    "Points you would earn",
  ],
  "link-terms": [WITH_TERMS, EDIT_LINK, "Block size"],
  "link-calendar": [
    WITH_TERMS,
    [...EDIT_LINK, "Calendar for Last day of the bonus"],
    "Cancel",
  ],
});

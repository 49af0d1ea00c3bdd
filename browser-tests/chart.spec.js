import { expect } from "@playwright/test";
import { openTrip, seeAll } from "../__tests__/journeys/steps";
import { example } from "../__tests__/support/records";
import { test } from "./appTest";

test.beforeEach(({ app }) => openTrip(app, { data: example() }));

test("the month, the verdict, the chart and the total show without scrolling", async ({
  app,
  page,
}) => {
  for (const part of [
    app.control("Earliest month"),
    app.control("Wait"),
    app.control("$130.50"),
    page.getByRole("slider"),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test("keys and the mouse read any month, over all 60", async ({
  app,
  page,
}) => {
  const chart = page.getByRole("slider");
  await chart.press("ArrowLeft");
  await seeAll(app, "In Dec 2027", "745 short", "$37.38", "$82.86", "$120.24");
  await app.press("All 60 months");
  await chart.press("End");
  await expect(chart).toHaveAttribute(
    "aria-valuetext",
    /^Jan 2032: points held 160,000, trip cost 76,577/,
  );

  const { x, y, width } = await chart.boundingBox();
  await page.mouse.move(x + width / 2, y + 80);
  await page.mouse.down();
  await page.mouse.move(x, y + 80, { steps: 4 });
  await page.mouse.up();
  await app.press("In Jan 2027");
  await app.see("40,000 + 2,000 × 0");
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true });

  test("a sideways drag reads months, and an upward one scrolls the page", async ({
    page,
  }) => {
    const chart = page.getByRole("slider");
    const session = await page.context().newCDPSession(page);
    const swipe = async (across, down) => {
      const { x, y } = await chart.boundingBox();
      const touch = (type, share) =>
        session.send("Input.dispatchTouchEvent", {
          type,
          touchPoints:
            share === undefined
              ? []
              : [{ x: x + 250 + across * share, y: y + 150 + down * share }],
        });
      await touch("touchStart", 0);
      for (const share of [0.25, 0.5, 0.75, 1]) await touch("touchMove", share);
      await touch("touchEnd");
    };
    const top = async () => (await chart.boundingBox()).y;
    const before = await top();

    await swipe(-240, 8);
    await expect(chart).toHaveAttribute("aria-valuenow", "0");
    expect(await top()).toBe(before);

    await swipe(4, -140);
    await expect.poll(top).toBeLessThan(before - 50);
    await expect(chart).toHaveAttribute("aria-valuenow", "0");
  });
});

for (const [figure, rowId] of [
  ["Earliest month", "earliestMonth"],
  ["Cost of waiting", "waitingTotal"],
  ["Award inflation", "waitingInflation"],
  ["A point buys here", "redemption"],
]) {
  test(`“${figure}” leads to its row in one tap, with the answer still in view`, async ({
    app,
    page,
  }) => {
    await app.press(figure);
    await expect(page.getByTestId(`found-${rowId}`)).toBeInViewport({
      ratio: 0.99,
    });
    await expect(page.getByTestId("pinned-totals")).toBeInViewport({
      ratio: 1,
    });
  });
}

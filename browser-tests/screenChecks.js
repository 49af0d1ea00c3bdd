import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { pressAll } from "../__tests__/journeys/steps";
import { test } from "./appTest";
import {
  expectUsableLayout,
  keepPicture,
  SIZES,
  enlargeText,
} from "./layoutChecks";

const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) =>
    ["serious", "critical"].includes(impact),
  );
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
};

/** Each screen is how the app starts, what is pressed (or a function of the app), and some text that shows once it is there. */
export const testScreens = (screens) => {
  for (const [name, [start, presses, text]] of Object.entries(screens)) {
    test(`${name} passes axe by day and by night, and holds at 320 wide and 200% text`, async ({
      app,
      page,
    }) => {
      const visit = async (size, suffix = "") => {
        await page.setViewportSize(SIZES[size]);
        await app.start(start);
        await (Array.isArray(presses)
          ? pressAll(app, ...presses)
          : presses(app));
        await app.see(text);
        // A sheet or a page may still be sliding in.
        if (/sheet|welcome/.test(name)) await page.waitForTimeout(900);
        await expect(() => expectUsableLayout(page)).toPass({ timeout: 3000 });
        await keepPicture(page, `screen-${name}-${size}${suffix}`);
      };

      await visit(375);
      await expectAccessible(page);
      await page.emulateMedia({ colorScheme: "dark" });
      await expect(page.locator("#root > *").first()).toHaveCSS(
        "background-color",
        "rgb(0, 0, 0)",
      );
      await expectAccessible(page);
      await keepPicture(page, `screen-${name}-375-dark`);
      await page.emulateMedia({ colorScheme: "light" });

      await visit(320);
      await enlargeText(page);
      await visit(320, "-large");
    });
  }
};

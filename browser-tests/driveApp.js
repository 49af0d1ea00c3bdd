import fs from "node:fs/promises";
import { expect } from "@playwright/test";
import { asStored, NOW } from "../__tests__/support/records";
import { readStored, writeStored } from "./browserStorage";

const PRESSABLE = ["button", "tab", "radio", "switch"];

/** Drives the built app in a page. __tests__/support/nativeApp.js has the same calls. */
export const driveApp = (page) => {
  // Covered screens and tabs stay in the page, hidden from assistive technology.
  const inFront = page.locator(
    ':not([aria-hidden="true"] *):visible, svg:not([aria-hidden="true"] *) :visible',
  );
  const field = (label) =>
    page.getByRole("textbox", { name: label, exact: true });
  const withText = (text) => page.getByText(text).and(inFront);

  const control = (name, roles = PRESSABLE) =>
    roles
      .flatMap((role) => [
        page.getByRole(role, { name, exact: true }),
        page
          .getByRole(role)
          .filter({ has: page.getByText(name, { exact: true }) }),
      ])
      .reduce((either, other) => either.or(other))
      .first();

  const app = {
    page,
    control,
    start: async ({ now = NOW, ...stored } = {}) => {
      await page.clock.setSystemTime(now);
      await writeStored(page, asStored(stored));
      await page.goto("/");
    },
    restart: () => page.reload(),
    press: (name, role) => control(name, role && [role]).click(),
    type: (label, text) => field(label).fill(text),
    leave: (label) => field(label).blur(),
    seeValue: (label, value) => expect(field(label)).toHaveValue(value),
    see: (text) => expect(withText(text).first()).toBeVisible(),
    seeNo: (text) => expect(withText(text)).toHaveCount(0),
    stored: async (key) =>
      JSON.parse((await readStored(page, key)) ?? "{}").data,
    download: async (name) => {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        app.press(name),
      ]);
      return fs.readFile(await download.path(), "utf8");
    },
    upload: async (name, text) => {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        app.press(name),
      ]);
      await chooser.setFiles({
        name: "backup.json",
        mimeType: "application/json",
        buffer: Buffer.from(text),
      });
    },
    returnToForeground: async (now) => {
      await page.clock.setSystemTime(now);
      await page.evaluate(() =>
        document.dispatchEvent(new Event("visibilitychange")),
      );
    },
    expect,
  };
  return app;
};

import { expect } from "@playwright/test";

export const SIZES = {
  375: { width: 375, height: 812 },
  320: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Doubles the browser's text size, which the app follows as it does a phone's. */
export const enlargeText = async (page) => {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.enable");
  await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
};

export const expectChartLabelsClear = async (page) => {
  const faults = await page.getByRole("slider").evaluate((chart) => {
    const frame = chart.getBoundingClientRect();
    const labels = [...chart.querySelectorAll("text")].map((text) => ({
      text: text.textContent,
      box: text.getBoundingClientRect(),
    }));
    const touch = (a, b) =>
      a.left < b.right &&
      b.left < a.right &&
      a.top < b.bottom - 1 &&
      b.top < a.bottom - 1;
    return labels.flatMap(({ text, box }, at) => [
      ...(box.left < frame.left - 0.5 ||
      box.right > frame.right + 0.5 ||
      box.top < frame.top - 0.5 ||
      box.bottom > frame.bottom + 0.5
        ? [`${text} is clipped`]
        : []),
      ...labels
        .slice(0, at)
        .filter((other) => touch(box, other.box))
        .map((other) => `${text} hits ${other.text}`),
    ]);
  });
  expect(faults).toEqual([]);
};

/** Every control in front is named and 44 points or more, and no text leaves the screen or its box. */
export const expectUsableLayout = async (page) => {
  const faults = await page.evaluate(() => {
    const inFront = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.offsetParent && !element.closest('[aria-hidden="true"]'),
      );
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    const controls = inFront(
      'button, input, [role="radio"], [role="switch"], [role="tab"], [role="slider"]',
    );
    return [
      ...controls
        .filter((control) => !nameOf(control))
        .map((control) => `Unnamed: ${control.outerHTML.slice(0, 80)}`),
      ...controls
        .filter(
          (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => `Too small: ${nameOf(control)}`),
      ...inFront("[dir]:not(input)")
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.getBoundingClientRect().right > innerWidth + 1,
        )
        .map((text) => `Clipped: ${text.textContent}`),
    ];
  });
  expect(faults).toEqual([]);
};

export const keepPicture = (page, name) =>
  page.screenshot({ path: `test-results/pictures/${name}.png` });

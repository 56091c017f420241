import type { Page } from "@playwright/test";

import { expect } from "./browser";

const FONT_SCALE = 2;

/** Makes useWindowDimensions report FONT_SCALE, where react-native-web has the constant 1. Call it before openApp. */
export async function overrideFontScale(page: Page) {
  await page.route("**/index.tsx.bundle*", async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    expect(bundle.includes("fontScale: 1,"), "The bundle sets Dimensions' fontScale").toBe(true);
    await route.fulfill({ response, body: bundle.replaceAll("fontScale: 1,", `fontScale: ${FONT_SCALE},`) });
  });
}

/** Scales the text that is on the page now, as a phone would. react-native-web does not scale text. */
export function scaleText(page: Page) {
  return page.evaluate((fontScale) => {
    /** The props that limit scaling never reach the DOM, so they are read from React's tree. */
    function getScale(element: HTMLElement) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
      for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    const textSelector = "[dir]:not(html), [dir]:not(html) span, input, textarea, [contenteditable] *";
    const elements = [...document.querySelectorAll<HTMLElement>(textSelector)];
    // An animation overrides an element's style without replacing the values that React set.
    elements.forEach((element) => element.getAnimations().forEach((animation) => animation.cancel()));
    const keyframes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === "normal" ? length : `${parseFloat(length) * getScale(element)}px`;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    elements.forEach((element, index) => element.animate(keyframes[index], { fill: "forwards" }));

    for (const textarea of document.querySelectorAll("textarea")) {
      textarea.style.height = "0";
      textarea.style.height = `${textarea.scrollHeight}px`;
    }
  }, FONT_SCALE);
}

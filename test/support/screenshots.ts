import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { test as browserTest, expect } from "./browser";
import { scaleText } from "./largeText";

const SIZES = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  768: { width: 768, height: 1024 },
  1024: { width: 1024, height: 768 },
  1440: { width: 1440, height: 900 },
};

export type Width = keyof typeof SIZES;

export const PHONE_WIDTHS: Width[] = [390, 320];
export const WIDE_WIDTHS: Width[] = [1440, 1024, 768];

/** Also fails when the console shows a warning or an error. */
export const test = browserTest.extend({
  page: async ({ page }, runTest) => {
    const warnings: string[] = [];
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) warnings.push(message.text());
    });
    await runTest(page);
    expect.soft(warnings).toEqual([]);
  },
});

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).tap();
}

/** Gives a denied permission the "Open Settings" button that it has on a phone. */
export function enableSystemSettings(page: Page) {
  return page.evaluate(() => void (simulator.adapters.openSystemSettings = async () => undefined));
}

/** Resolves once the page has drawn the same picture twice in a row, and saves that picture. */
async function saveStableScreenshot(page: Page, path: string, preparePage?: (page: Page) => Promise<void>) {
  let previous = Buffer.alloc(0);
  await expect(async () => {
    await preparePage?.(page);
    const current = await page.screenshot({ path, animations: "disabled" });
    const isStable = current.equals(previous);
    previous = current;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [150], timeout: 20_000 });
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa", "wcag21aa"]).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, name).toEqual([]);
}

/**
 * Writes the current state to screenshots/NAME.WIDTH.SCHEME.png, in light and dark, and checks its
 * accessibility. It ends at the first of `widths`, in light.
 */
export async function saveScreenshots(page: Page, name: string, widths = PHONE_WIDTHS) {
  for (const width of [...widths].reverse()) {
    await page.setViewportSize(SIZES[width]);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await saveStableScreenshot(page, `screenshots/${name}.${width}.${colorScheme}.png`);
      if (width === widths[0]) await checkAccessibility(page, `${name} in ${colorScheme}`);
    }
  }
}

/** Writes the current state at 200% text to screenshots/NAME.WIDTH.light.png. The test calls overrideFontScale first. */
export async function saveLargeTextScreenshots(page: Page, name: string, height?: number) {
  for (const width of [...PHONE_WIDTHS].reverse()) {
    await page.setViewportSize({ width, height: height ?? SIZES[width].height });
    await saveStableScreenshot(page, `screenshots/${name}.${width}.light.png`, scaleText);
  }
}

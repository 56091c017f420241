import type { Locator, Page } from "@playwright/test";

import { expect } from "./browser";

export const TABLET_VIEWPORT = { width: 1024, height: 768 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export function getColumn(page: Page, weekday: string) {
  return page.getByRole("group", { name: weekday });
}

export function getCard(container: Page | Locator, title: string) {
  return container.getByRole("button", { name: new RegExp(`^${title},`) });
}

export async function getCenter(target: Locator) {
  const box = await target.boundingBox();
  if (box === null) throw new Error("The target has no bounding box.");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the mouse on `card` and moves it onto `target`, without releasing it. */
export async function startMouseDrag(card: Locator, target: Locator) {
  const { mouse } = card.page();
  await card.hover();
  await mouse.down();
  const { x, y } = await getCenter(target);
  await mouse.move(x, y, { steps: 12 });
}

export async function captureByKeyboard(page: Page, text: string) {
  await page.keyboard.press("n");
  await expect(page.getByRole("dialog").getByRole("textbox").first()).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press("Enter");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

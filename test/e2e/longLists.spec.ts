import type { Page } from "@playwright/test";

import { addEntities, addEntity, expect, openApp, test } from "../support/browser";
import { DESKTOP_VIEWPORT } from "../support/planner";

const TASK_COUNT = 120;

async function openLongList(page: Page) {
  await openApp(page, { path: "lists" });
  const listId = await addEntity(page, "list", { name: "Garden", sortIndex: 0 });
  const tasks = Array.from({ length: TASK_COUNT }, (_, index) => ({ title: `Bulb ${index + 1}`, listId }));
  await addEntities(page, "task", tasks);
  await page
    .getByRole("main")
    .getByRole("button", { name: /^Garden/ })
    .click();
  await getRow(page, 3).hover();
}

const getRow = (page: Page, number: number) =>
  page.getByRole("button", { name: `Bulb ${number}`, exact: true });

async function scrollToRow(page: Page, number: number, deltaY = 300) {
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getRow(page, number)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test("scrolling a long list loads its later pages", async ({ page }) => {
  await openLongList(page);

  await scrollToRow(page, TASK_COUNT, 1_000);
});

test("a list that a task covers mounts no further rows", async ({ page }) => {
  await openLongList(page);

  await getRow(page, 3).tap();
  await page.getByRole("button", { name: "Star this task" }).tap();
  await page.getByRole("button", { name: "Unstar this task" }).waitFor();

  expect(await page.locator("[data-entity-type=task]").count()).toBeLessThan(40);
});

test("going back from a task returns to the same scroll position", async ({ page }) => {
  await openLongList(page);
  await scrollToRow(page, 60);
  await getRow(page, 60).tap();

  await page.getByRole("button", { name: "Back", exact: true }).tap();

  await expect(getRow(page, 60)).toBeInViewport();
});

test.describe("on a desktop", () => {
  test.use({ viewport: DESKTOP_VIEWPORT, hasTouch: false });

  test("the wheel scrolls over the margin beside a list", async ({ page }) => {
    await openLongList(page);

    await page.mouse.move(DESKTOP_VIEWPORT.width - 40, 400);

    await scrollToRow(page, 30);
  });

  test("the Tab key follows the order on screen after scrolling", async ({ page }) => {
    await openLongList(page);
    await scrollToRow(page, 70);
    await scrollToRow(page, 20, -300);
    await getRow(page, 20).focus();

    for (let number = 21; number <= 50; number += 1) {
      await page.keyboard.press("Tab");
      await page.keyboard.press("Tab");
      await expect(getRow(page, number)).toBeFocused();
    }
  });
});

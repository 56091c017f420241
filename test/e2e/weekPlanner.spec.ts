import type { Locator, Page } from "@playwright/test";

import { addEntity, expect, openApp, startTouch, test } from "../support/browser";
import {
  DESKTOP_VIEWPORT,
  getCard,
  getCenter,
  getColumn,
  startMouseDrag,
  TABLET_VIEWPORT,
} from "../support/planner";

const TITLE = "Return library books";
const TUESDAY = "2027-01-12";

async function openWeekWithTask(page: Page, dueDate: string | null = TUESDAY) {
  await openApp(page, { path: "week" });
  await addEntity(page, "task", { title: TITLE, dueDate });
  return getCard(page, TITLE);
}

async function readDueDate(page: Page) {
  const [task] = await page.evaluate(() =>
    simulator.runtime.database.read((reader) => reader.selectRows("SELECT dueDate FROM tasks")),
  );
  return task.dueDate;
}

/** Holds `card` until it lifts, which draws its title a second time. */
async function liftByTouch(card: Locator) {
  const finger = await startTouch(card);
  await expect(card.page().getByRole("main").getByText(TITLE).filter({ visible: true })).toHaveCount(2);
  return finger;
}

test.describe("by touch", () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test("acceptance check 10: a Tuesday task dragged to Thursday is due on Thursday", async ({ page }) => {
    const finger = await liftByTouch(await openWeekWithTask(page));

    const target = await getCenter(getColumn(page, "Thursday"));
    await finger.moveBy(target.x - finger.point.x, target.y - finger.point.y);
    await finger.release();

    await expect(getCard(getColumn(page, "Thursday"), TITLE)).toBeVisible();
    expect(await readDueDate(page)).toBe("2027-01-14");
  });

  test("an event's bar is a full touch target", async ({ page }) => {
    await openApp(page, { path: "week", profile: "sample" });

    await expect(getCard(page, "Dad away")).toHaveCSS("height", "44px");
  });

  test("a hold that is let go in place opens the card's menu", async ({ page }) => {
    const finger = await liftByTouch(await openWeekWithTask(page));

    await finger.release();

    await expect(page.getByRole("menuitem", { name: "Move to…" })).toBeVisible();
  });

  test("a card at the edge scrolls a board that the side pane has narrowed", async ({ page }) => {
    const card = await openWeekWithTask(page);
    await card.tap();
    await expect(getColumn(page, "Sunday")).not.toBeInViewport({ ratio: 0.5 });
    const pane = await page.getByRole("complementary").boundingBox();
    const finger = await liftByTouch(card);

    await finger.moveBy(pane.x - 20 - finger.point.x);
    await expect(getColumn(page, "Sunday")).toBeInViewport({ ratio: 0.99 });
    await finger.release();

    await expect.poll(() => readDueDate(page)).toBe("2027-01-17");
  });
});

test.describe("by mouse", () => {
  test.use({ viewport: DESKTOP_VIEWPORT, hasTouch: false });

  test("acceptance check 10: a Tuesday task dragged to Thursday is due on Thursday", async ({ page }) => {
    const thursday = getColumn(page, "Thursday");

    await startMouseDrag(await openWeekWithTask(page), thursday);
    await expect(thursday.getByTestId("drop-highlight")).toHaveCSS("opacity", "1");
    await page.mouse.up();

    await expect(getCard(thursday, TITLE)).toBeVisible();
    expect(await readDueDate(page)).toBe("2027-01-14");
  });

  test("a drop outside the columns neither moves nor opens the task", async ({ page }) => {
    await startMouseDrag(await openWeekWithTask(page), page.getByRole("navigation"));
    await page.mouse.up();

    await expect(page.getByText(TITLE).filter({ visible: true })).toHaveCount(1);
    await expect(page.getByRole("complementary")).toBeHidden();
    expect(await readDueDate(page)).toBe(TUESDAY);
  });

  test("an undated task is dragged in from the tray", async ({ page }) => {
    await startMouseDrag(await openWeekWithTask(page, null), getColumn(page, "Friday"));
    await page.mouse.up();

    await expect(getCard(getColumn(page, "Friday"), TITLE)).toBeVisible();
  });

  test("a right click opens the card's menu at the pointer", async ({ page }) => {
    const card = await openWeekWithTask(page);
    await card.click({ button: "right" });

    const [pointer, menu] = [await getCenter(card), await page.getByRole("menu").boundingBox()];

    expect(Math.hypot(menu.x - pointer.x, menu.y - pointer.y)).toBeLessThan(20);
  });
});

import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";

import type { Simulator } from "../../dev/simulator";
import { createEntityChange, type NewEntityFields } from "../../src/domain/newEntities";
import type { EntityType } from "../../src/types/entities";

declare global {
  const simulator: Simulator;
}

/** Every browser test starts on Wednesday 2027-01-13 at 10:00. */
const START_TIME = "2027-01-13T10:00";

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the dev entry at `path`. Call it again, or reload, to restart the app with its data. */
export async function openApp(page: Page, { path = "", profile = "empty" } = {}) {
  await page.goto(
    `/${path}${path.includes("?") ? "&" : "?"}profile=${profile}&now=${START_TIME}&controls=hidden`,
  );
  await page.getByRole("button").first().waitFor({ timeout: 60_000 });
}

/** Creates entities through the write path, in one transaction, and returns their ids. */
export async function addEntities<Type extends EntityType>(
  page: Page,
  entityType: Type,
  fieldSets: NewEntityFields<Type>[],
) {
  const now = new Date(await page.evaluate(() => simulator.adapters.clock.getNow().toISOString()));
  const changes = fieldSets.map((fields) => createEntityChange(entityType, randomUUID(), fields, now));
  await page.evaluate((newChanges) => simulator.runtime.executeCommand(async () => newChanges), changes);
  return changes.map((change) => change.entityId);
}

export async function addEntity<Type extends EntityType>(
  page: Page,
  entityType: Type,
  fields: NewEntityFields<Type>,
) {
  const [entityId] = await addEntities(page, entityType, [fields]);
  return entityId;
}

export async function advanceClock(page: Page, minuteCount: number) {
  await page.evaluate((minutes) => {
    simulator.adapters.clock.advanceMinutes(minutes);
    simulator.adapters.notifications.deliverDue();
    simulator.adapters.lifecycle.setVisibility("foreground");
  }, minuteCount);
}

/** Puts a finger on the center of `target`, and returns that finger. */
export async function startTouch(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) throw new Error("The touch target has no bounding box.");
  const session = await target.page().context().newCDPSession(target.page());
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] });
  return {
    point,
    async moveBy(deltaX: number, deltaY = 0, stepCount = 12) {
      for (let step = 0; step < stepCount; step += 1) {
        point.x += deltaX / stepCount;
        point.y += deltaY / stepCount;
        await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
      }
    },
    release: () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  };
}

/** A negative `deltaX` swipes left. */
export async function swipe(target: Locator, deltaX: number) {
  const finger = await startTouch(target);
  await finger.moveBy(deltaX);
  await finger.release();
}

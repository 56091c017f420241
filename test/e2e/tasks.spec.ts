import type { Page } from "@playwright/test";

import { addEntity, expect, openApp, startTouch, swipe, test } from "../support/browser";

async function openListWith(page: Page, kind: "list" | "project", titles: string[]) {
  await openApp(page, { path: `${kind}s` });
  const listId = await addEntity(page, "list", { name: "Garden", kind, sortIndex: 0 });
  for (const title of titles) await addEntity(page, "task", { title, listId });
  await page.getByRole("button", { name: /^Garden/ }).tap();
}

test("acceptance check 2: a weekdays task due Friday repeats on Monday", async ({ page }) => {
  await openListWith(page, "list", []);
  await page.getByRole("textbox", { name: "Add a task" }).fill("Water the seedlings Friday");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Water the seedlings, Fri" }).tap();
  await page.getByRole("button", { name: "Repeat, Never" }).tap();
  await page.getByRole("radio", { name: "Weekdays" }).tap();
  await page.getByRole("button", { name: "Back" }).tap();

  await page.getByRole("checkbox", { name: "Water the seedlings" }).tap();

  await page.getByRole("button", { name: "Water the seedlings, Mon, Weekdays" }).tap();
  await expect(page.getByRole("button", { name: "Due, Mon, Jan 18" })).toBeVisible();
});

test("acceptance check 4: Undo brings back a task deleted by a swipe", async ({ page }) => {
  await openListWith(page, "list", ["Rake", "Mow", "Prune"]);
  await expect(page.getByRole("checkbox")).toHaveCount(3);

  await swipe(page.getByRole("button", { name: "Mow" }), -140);
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  await page.getByRole("button", { name: "Undo" }).tap();

  await expect(page.getByRole("checkbox")).toHaveCount(3);
});

test("acceptance check 5: one of four tasks done shows 25%", async ({ page }) => {
  await openListWith(page, "project", ["Rake", "Mow", "Prune", "Weed"]);

  await swipe(page.getByRole("button", { name: "Mow" }), 140);

  await expect(page.getByRole("progressbar", { name: "Progress", exact: true })).toHaveAttribute(
    "aria-valuenow",
    "25",
  );
  await expect(page.getByText("1 of 4 done · 25%")).toBeVisible();
});

test("Add a task keeps the focus for the next one", async ({ page }) => {
  await openListWith(page, "list", []);
  await page.getByRole("textbox", { name: "Add a task" }).tap();

  for (const title of ["Rake", "Mow", "Prune"]) {
    await page.keyboard.type(`${title}\n`);
    await expect(page.getByRole("checkbox", { name: title })).toBeVisible();
  }

  await expect(page.getByRole("textbox", { name: "Add a task" })).toBeFocused();
});

/** react-native-sortables ignores a touch until it has measured its rows and positioned each absolutely. */
function isInAbsoluteRow(handle: Element) {
  let ancestor = handle;
  while (ancestor.parentElement && getComputedStyle(ancestor).position !== "absolute") {
    ancestor = ancestor.parentElement;
  }
  return ancestor.querySelectorAll('[role="img"][aria-label^="Reorder "]').length === 1;
}

test("dragging a list changes the order, which survives a restart", async ({ page }) => {
  await openApp(page, { path: "lists" });
  for (const [sortIndex, name] of ["Home", "Work", "Garden"].entries())
    await addEntity(page, "list", { name, sortIndex });
  await page.getByRole("button", { name: "Reorder" }).tap();
  const handle = page.getByRole("img", { name: "Reorder Home" });
  await page.getByRole("img", { name: "Reorder Garden" }).waitFor();
  await expect.poll(() => handle.evaluate(isInAbsoluteRow)).toBe(true);

  const finger = await startTouch(handle);
  await finger.moveBy(0, 130, 30);
  await finger.release();
  await page.getByRole("button", { name: "Done" }).tap();

  const getRowTop = async (name) => (await page.getByText(name).boundingBox()).y;
  await expect.poll(async () => (await getRowTop("Home")) - (await getRowTop("Garden"))).toBeGreaterThan(0);
  await openApp(page, { path: "lists" });
  await expect(page.getByRole("button", { name: /^(Home|Work|Garden)/ })).toHaveText([
    /Work/,
    /Garden/,
    /Home/,
  ]);
});

test("a toast moves clear of the tab bar on going back", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await page.getByRole("button", { name: /^Groceries, / }).tap();
  await page.getByRole("checkbox", { name: "Eggs" }).tap();

  await page.getByRole("button", { name: "Back", exact: true }).tap();

  const getTop = async (name: string) =>
    (await page.getByRole("button", { name, exact: true }).boundingBox()).y;
  await expect.poll(async () => (await getTop("Add")) - (await getTop("Undo"))).toBeGreaterThan(44);
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`dragging a row with the mouse does not open it (reduced motion: ${reducedMotion})`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openListWith(page, "list", ["Rake", "Mow"]);
    const row = page.getByRole("button", { name: "Rake" });

    await row.dragTo(row, {
      sourcePosition: { x: 200, y: 20 },
      targetPosition: { x: 150, y: 20 },
      steps: 10,
    });
    await page.getByRole("checkbox", { name: "Mow" }).click();

    await expect(page.getByText("Completed “Mow”")).toBeVisible();
    await expect(page).toHaveURL(/\/list\//);
  });
}

import { addEntity, expect, openApp, test } from "../support/browser";
import { captureByKeyboard, DESKTOP_VIEWPORT, getCard, getColumn } from "../support/planner";

const TODAY = "2027-01-13";

test.use({ viewport: DESKTOP_VIEWPORT, hasTouch: false });

test("capture, plan, complete and undo work by keyboard alone", async ({ page }) => {
  const { keyboard } = page;
  const checkbox = getColumn(page, "Monday").getByRole("checkbox", { name: "Buy stamps" });
  await openApp(page);

  await captureByKeyboard(page, "Buy stamps tomorrow");
  await keyboard.press("2");
  await getCard(getColumn(page, "Thursday"), "Buy stamps").waitFor();

  await keyboard.press("ArrowDown");
  await keyboard.press("Shift+ArrowRight");
  await expect(getCard(getColumn(page, "Friday"), "Buy stamps")).toBeVisible();

  await keyboard.press("m");
  await page.getByRole("dialog").waitFor();
  await keyboard.press("ArrowDown");
  await keyboard.press("Space");
  await expect(getCard(getColumn(page, "Monday"), "Buy stamps")).toBeVisible();

  await keyboard.press("c");
  await expect(checkbox).toBeChecked();

  await page.getByText("Completed “Buy stamps”").waitFor();
  await keyboard.press("ControlOrMeta+z");
  await expect(checkbox).not.toBeChecked();
});

test("after Delete, the arrow keys continue from the deleted row", async ({ page }) => {
  await openApp(page);
  for (const title of ["First", "Second", "Third"]) await addEntity(page, "task", { title, dueDate: TODAY });
  await getCard(page, "Third").waitFor();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowDown");

  await page.keyboard.press("Delete");
  await getCard(page, "Second").waitFor({ state: "detached" });
  await page.keyboard.press("ArrowDown");

  await expect(getCard(page, "Third")).toBeFocused();
});

test("shortcuts do not fire while typing", async ({ page }) => {
  await openApp(page, { path: "search" });
  const searchInput = page.getByRole("main").locator("input");
  await searchInput.click();

  await page.keyboard.type("n2d?");

  await expect(searchInput).toHaveValue("n2d?");
  await expect(page).toHaveURL("/search");
});

test("the menu bar acts on the task in the side pane", async ({ page }) => {
  await openApp(page, { path: "week" });
  await addEntity(page, "task", { title: "Buy stamps", dueDate: TODAY });
  await getCard(page, "Buy stamps").click();

  await page.getByRole("menuitem", { name: "Edit" }).click();
  await page.getByRole("menuitem", { name: "A day later" }).click();

  await expect(getCard(getColumn(page, "Thursday"), "Buy stamps")).toBeVisible();
});

test("the menu bar works with the arrow keys", async ({ page }) => {
  await openApp(page);
  await page.getByRole("menuitem", { name: "View" }).press("Enter");

  await page.keyboard.press("ArrowRight");
  await expect(page.getByRole("menuitem", { name: "Search" })).toBeFocused();
  await page.keyboard.press("ArrowUp");
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL("/settings/recently-deleted");
});

test("the collapsed sidebar names its icons with tooltips", async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });

  await openApp(page, { path: "week" });

  await expect(page.getByTitle("Notes").getByRole("button", { name: "Notes" })).toBeVisible();
});

test("back and forward retrace the sidebar", async ({ page }) => {
  await openApp(page, { path: "notes" });
  for (const name of ["Week", "Events", "Inbox"]) {
    await page.getByRole("navigation").getByRole("button", { name }).click();
  }
  await expect(page).toHaveURL(/\/list\//);

  for (const name of ["Events", "Week", "Notes"]) {
    await page.goBack();
    await expect(page).toHaveTitle(`${name} · Offhand`);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
  await page.goForward();

  await expect(getColumn(page, "Monday")).toBeVisible();
});

test("resizing across the breakpoint keeps the open details and their draft", async ({ page }) => {
  await openApp(page, { path: "new-event" });
  const titleInput = page.getByRole("textbox").first();
  await titleInput.fill("Piano recital");

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole("navigation").waitFor({ state: "detached" });
  await expect(titleInput).toHaveValue("Piano recital");

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.getByRole("navigation").waitFor();
  await expect(titleInput).toHaveValue("Piano recital");
});

test("the Tab key does not reach a tab that was left", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, { profile: "sample" });
  await page.getByRole("tab", { name: "Notes" }).click();
  await page.getByRole("button", { name: "Search" }).focus();

  await page.keyboard.press("Shift+Tab");

  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
});

test("single-key shortcuts stay off after a restart once they are turned off", async ({ page }) => {
  await openApp(page);
  await page.keyboard.press("?");
  await page.getByRole("switch", { name: "Single-key shortcuts" }).click();
  await expect(page.getByRole("switch", { name: "Single-key shortcuts" })).not.toBeChecked();
  await openApp(page);
  await addEntity(page, "task", { title: "First", dueDate: TODAY });
  await getCard(page, "First").waitFor();

  await page.keyboard.press("2");
  await page.keyboard.press("ArrowDown");

  await expect(getCard(page, "First")).toBeFocused();
  await expect(page).not.toHaveURL(/week/);
});

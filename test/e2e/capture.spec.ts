import type { Page } from "@playwright/test";

import { expect, openApp, startTouch, test } from "../support/browser";

const SENTENCE = "Buy milk tomorrow, Dad away Dec 3 to 5";

const getAddButton = (page: Page) => page.getByRole("button", { name: "Add", exact: true });

async function checkPreviewAndSave(page: Page) {
  const getChips = (title: string) =>
    page.getByRole("group", { name: title }).getByRole("button", { name: /^(Type|Date|List), / });
  await expect(getChips("Buy milk")).toHaveText([/Task/, /Tomorrow/, /Inbox/]);
  await expect(getChips("Dad away")).toHaveText([/Trip · Dad/, /Dec 3 – 5/, /Inbox/]);
  await page.getByRole("button", { name: "Save 2 items" }).tap();
  await expect(page.getByText("Saved 2 items to Inbox")).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: "Lists" }).tap();
  await page.getByRole("button", { name: /^Inbox/ }).tap();
  await expect(page.getByRole("button", { name: "Buy milk, Tomorrow" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Dad away, Dec 3 – 5" })).toBeVisible();
}

test("acceptance check 1: spoken capture", async ({ page }) => {
  await openApp(page);

  const finger = await startTouch(getAddButton(page));
  await expect(page.getByRole("dialog").getByText(SENTENCE)).toBeVisible();
  await expect(page.getByText("Let go when you’re done")).toBeVisible();
  await finger.release();

  await checkPreviewAndSave(page);
});

test("acceptance check 1: typed capture", async ({ page }) => {
  await openApp(page);

  await getAddButton(page).tap();
  await expect(page.getByLabel("What to add")).toBeFocused();
  await page.keyboard.type(SENTENCE);

  await checkPreviewAndSave(page);
});

test("tapping a highlight in the field rejects the date", async ({ page }) => {
  await openApp(page);
  await getAddButton(page).tap();
  const input = page.getByLabel("What to add");
  await input.fill("Watch Friday");
  await expect(page.getByRole("button", { name: "Date, Fri" })).toBeVisible();

  await input.tap({ position: { x: 95, y: 15 } });

  await expect(page.getByRole("group", { name: "Watch Friday" })).toContainText("No date");
});

test("dragging the sheet closed keeps the draft", async ({ page }) => {
  await openApp(page);
  await getAddButton(page).tap();
  await page.getByLabel("What to add").fill("Call Sam");

  const finger = await startTouch(page.getByTestId("sheet-handle"));
  await finger.moveBy(0, 260);
  await finger.release();
  await expect(page.getByRole("dialog")).toBeHidden();
  await getAddButton(page).tap();

  await expect(page.getByLabel("What to add")).toHaveValue("Call Sam");
});

test("letting go of the add button does not press what has appeared under the finger", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => simulator.adapters.speech.setState({ permission: "denied" }));
  const finger = await startTouch(getAddButton(page));
  await page.getByText("The microphone is off for Offhand").waitFor();

  await finger.release();
  await page.getByLabel("What to add").fill("Call Sam");

  await expect(page.getByRole("group", { name: "Call Sam" })).toBeVisible();
});

import type { Page } from "@playwright/test";

import { addEntity, openApp, startTouch } from "../support/browser";
import { overrideFontScale } from "../support/largeText";
import { saveLargeTextScreenshots, tapButton, test } from "../support/screenshots";

/** Shows most screens to their end. Sheets keep the phone's height, since their buttons have to fit it. */
const SCREEN_HEIGHT = 1400;

async function saveScreen(page: Page, visibleText: string, name: string) {
  await page.getByText(visibleText).filter({ visible: true }).first().waitFor();
  await saveLargeTextScreenshots(page, `large-screen-${name}`, SCREEN_HEIGHT);
}

async function saveSheet(page: Page, visibleText: string, name: string) {
  await page.getByRole("dialog").getByText(visibleText).first().waitFor();
  await saveLargeTextScreenshots(page, `large-sheet-${name}`);
}

test.beforeEach(({ page }) => overrideFontScale(page));

test("large text, overview and task", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await saveScreen(page, "Call the dentist", "overview");

  await page.getByRole("checkbox", { name: "Send back the signed lease" }).tap();
  await saveSheet(page, "Complete all?", "confirm");
  await tapButton(page, "Close");

  await tapButton(page, /^Send back the signed lease/);
  await saveScreen(page, "Print two copies", "task");

  await tapButton(page, /^Due,/);
  await saveSheet(page, "Tomorrow", "due");
  await tapButton(page, "Done");

  await tapButton(page, /^Lease.pdf/);
  await saveScreen(page, "1 of 4", "attachment");
});

test("large text, lists", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "lists" });
  await saveScreen(page, "Groceries", "lists");

  await tapButton(page, /^Move,/);
  await saveScreen(page, "Book the van", "project");

  await tapButton(page, "List options");
  await saveSheet(page, "Edit project", "menu");

  await tapButton(page, "Edit project");
  await saveSheet(page, "Color", "edit-project");
  await tapButton(page, "Done");

  await tapButton(page, /^Share/);
  await saveScreen(page, "Do it together", "share");
});

test("large text, events and notes", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "events" });
  await saveScreen(page, "Away now", "events");

  await tapButton(page, /^Parents’ evening/);
  await saveScreen(page, "All day", "event");

  await tapButton(page, "Back");
  await page.getByRole("tab", { name: "Notes" }).tap();
  await saveScreen(page, "Lisbon ideas", "notes");

  await tapButton(page, /^Lisbon ideas/);
  await saveScreen(page, "Convert", "note");
});

test("large text, questions", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "questions" });
  await saveScreen(page, "Does the lease allow pets?", "questions");

  await tapButton(page, /^Does the lease allow pets/);
  await saveScreen(page, "Save answer", "question");
});

test("large text, search and settings", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "search" });
  await page.getByRole("searchbox").fill("lease");
  await saveScreen(page, "Flat viewing", "search");

  await tapButton(page, "Cancel");
  await tapButton(page, "Settings");
  await saveScreen(page, "Recently deleted", "settings");

  await tapButton(page, "Backup");
  await saveScreen(page, "Export a backup", "backup");

  await addEntity(page, "note", { title: "Old Wi-Fi details", deletedAt: "2027-01-04T09:00:00.000Z" });
  await tapButton(page, "Back");
  await tapButton(page, "Recently deleted");
  await saveScreen(page, "Old Wi-Fi details", "deleted");
});

test("large text, capture", async ({ page }) => {
  const script = "Buy milk tomorrow, Dad away December 3rd to 5th";
  await openApp(page);
  await saveScreen(page, "Nothing due today", "empty");

  await page.evaluate((state) => simulator.adapters.speech.setState(state), { script });
  const finger = await startTouch(page.getByRole("button", { name: "Add", exact: true }));
  await saveSheet(page, script, "listening");

  await finger.release();
  await saveSheet(page, "Here’s what I heard", "review");

  await tapButton(page, "Save 2 items");
  await saveScreen(page, "Undo", "toast");

  await tapButton(page, "Add");
  await page.getByLabel("What to add").fill("Book the van Friday at 9");
  await saveSheet(page, "Save task", "typing");
});

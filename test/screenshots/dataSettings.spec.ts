import path from "node:path";

import type { Page } from "@playwright/test";

import { openApp } from "../support/browser";
import { enableSystemSettings, saveScreenshots, tapButton, test } from "../support/screenshots";

const FIXTURE_PATH = path.join(__dirname, "../backup/fixtures/format-1.zip");

async function capture(page: Page, visibleText: string | RegExp, name: string) {
  await page.getByText(visibleText).last().scrollIntoViewIfNeeded();
  await saveScreenshots(page, name);
}

async function pickFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Restore from a backup");
  await (await fileChooser).setFiles(filePath);
}

test("calendar", async ({ page }) => {
  await openApp(page, { path: "settings/calendar" });
  await capture(page, "Choose calendars to show", "calendar-off");

  await page.getByRole("switch", { name: "Sync with Calendar" }).tap();
  await page.getByRole("checkbox", { name: /^Work/ }).tap();
  await capture(page, "In a calendar named Offhand", "calendar-on");

  await enableSystemSettings(page);
  await page.evaluate(() => {
    simulator.adapters.calendar.calendarStore.setState({ permission: "denied" });
    simulator.adapters.lifecycle.setVisibility("foreground");
  });
  await capture(page, "Calendar access is off", "calendar-denied");
});

test("events of another calendar", async ({ page }) => {
  await openApp(page, { path: "settings/calendar", profile: "sample" });
  await tapButton(page, "Choose calendars to show");
  await page.getByRole("checkbox", { name: /^Work/ }).tap();
  await tapButton(page, "Back");
  await page.getByRole("tab", { name: "Events" }).tap();
  await capture(page, /^Work$/, "events-external");
});

test("import reminders", async ({ page }) => {
  await openApp(page, { path: "settings/import" });
  await capture(page, "Bring your lists along", "import-start");

  await tapButton(page, "Choose lists");
  await capture(page, "Books to read", "import-lists");

  await tapButton(page, "Import 3 lists");
  await capture(page, "7 reminders imported", "import-result");
});

test("import reminders, denied", async ({ page }) => {
  await openApp(page, { path: "settings/import" });
  await enableSystemSettings(page);
  await page.evaluate(() => simulator.adapters.calendar.reminderStore.setState({ permission: "denied" }));
  await tapButton(page, "Choose lists");
  await capture(page, "Reminders access is off", "import-denied");
});

test("automatic backup", async ({ page }) => {
  await openApp(page, { path: "settings", profile: "sample" });
  await tapButton(page, "Backup");
  await page.getByRole("switch", { name: "Back up every day" }).tap();
  await capture(page, /^Today, 10/, "backup-on");

  await page.evaluate(() => simulator.adapters.backup.simulatedDestination.setState({ isConnected: false }));
  await tapButton(page, "Last backup, Back up now");
  await capture(page, "The last backup didn’t work", "backup-failed");

  await tapButton(page, "Back");
  await capture(page, "Import from Reminders", "settings-backup-failed");
});

test("restore", async ({ page }) => {
  await openApp(page, { path: "settings/backup" });
  await pickFile(page, __filename);
  await capture(page, "Nothing was changed", "backup-rejected");

  await pickFile(page, FIXTURE_PATH);
  await capture(page, "Restore this backup?", "backup-summary");

  await tapButton(page, "Restore");
  await capture(page, "Backup restored", "backup-restored");

  await page.evaluate(() => {
    // The last step of the export never finishes, so the progress stays on screen.
    simulator.adapters.backup.createExport = async () => ({
      write: async () => undefined,
      close: () => new Promise(() => undefined),
      abort: async () => undefined,
    });
  });
  await tapButton(page, "Export a backup");
  await capture(page, "Making your backup…", "backup-progress");
});

test("privacy", async ({ page }) => {
  await openApp(page, { path: "settings/privacy" });
  await capture(page, "Stays on this device", "privacy");
  await capture(page, "Widgets, search and the assistant", "privacy-end");
});

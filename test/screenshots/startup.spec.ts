import type { Page } from "@playwright/test";

// These states log their error, so they use the `test` that allows console output.
import { addEntity, openApp, test } from "../support/browser";
import { saveScreenshots } from "../support/screenshots";

function runSql(page: Page, sql: string) {
  return page.evaluate(
    (statement) => simulator.runtime.database.read((reader) => reader.selectRows(statement)),
    sql,
  );
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    // Expo covers the page with its own overlay for an error in the console.
    addEventListener("DOMContentLoaded", () => (simulator.adapters.logError = () => undefined));
  }),
);

test("a screen that is loading", async ({ page }) => {
  await openApp(page);
  await page.getByText("Nothing due today").waitFor();
  await page.evaluate(() => void simulator.runtime.database.read(() => new Promise(() => undefined)));

  await page.getByRole("tab", { name: "Notes" }).tap();

  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await saveScreenshots(page, "state-loading");
});

test("a screen that failed to load", async ({ page }) => {
  await openApp(page);
  await runSql(page, "ALTER TABLE notes RENAME TO unreadable");

  await page.getByRole("tab", { name: "Notes" }).tap();

  await page.getByText("This didn’t load").waitFor();
  await saveScreenshots(page, "state-query-failed");
});

test("a save that failed", async ({ page }) => {
  await openApp(page);
  await addEntity(page, "task", { title: "Call the bank", dueDate: "2027-01-13" });
  await runSql(page, "PRAGMA query_only = true");
  await page.getByRole("button", { name: "Add", exact: true }).tap();
  await page.getByLabel("What to add").fill("Book the van on Friday");

  await page.getByRole("button", { name: "Save task" }).tap();

  await page.getByText("That couldn’t be saved").waitFor();
  await saveScreenshots(page, "state-save-failed");
});

test("a database that cannot be opened", async ({ page }) => {
  await openApp(page);
  await runSql(page, "PRAGMA user_version = 999");

  await page.reload();

  await page.getByText("Offhand couldn’t open your items").waitFor();
  await saveScreenshots(page, "state-startup-failed");
});

test("a second tab", async ({ page, context }) => {
  await openApp(await context.newPage());

  await openApp(page);

  await page.getByText("Offhand is open in another tab").waitFor();
  await saveScreenshots(page, "state-second-tab");
});

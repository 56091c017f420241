import type { Page } from "@playwright/test";

import { openApp } from "../support/browser";
import { PHONE_WIDTHS, saveScreenshots, test, WIDE_WIDTHS } from "../support/screenshots";

async function openSimulator(page: Page, profile = "sample") {
  await page.goto(`/?profile=${profile}&now=2027-01-13T10:00`);
  await page.getByRole("button", { name: "Open the simulator" }).click({ timeout: 60_000 });
}

for (const [name, label] of Object.entries({
  page: "A web page",
  photos: "Two photos",
  files: "Files, one too large",
})) {
  test(`incoming share, ${name}`, async ({ page }) => {
    await openSimulator(page);
    await page.getByRole("button", { name: label }).click();
    await page.getByText("New task").waitFor();
    await saveScreenshots(page, `incoming-share-${name}`, [...PHONE_WIDTHS, ...WIDE_WIDTHS]);

    await page.getByRole("button", { name: "Save" }).tap();
    await page.getByRole("checkbox", { name: "Completed" }).waitFor();
    await saveScreenshots(page, `incoming-share-${name}-saved`, [390]);
  });
}

test("incoming share, long text", async ({ page }) => {
  await openApp(page);
  const text = "The coach leaves from the school gate at a quarter past eight. ".repeat(400);
  await page.evaluate((texts) => simulator.adapters.system.share({ texts }), [text]);
  await page.getByText("Keep it to 20,000 characters or fewer.").waitFor();
  await saveScreenshots(page, "incoming-share-long");

  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByText("Discard this task?").waitFor();
  await saveScreenshots(page, "incoming-share-discard", [390]);
});

test("incoming share, empty", async ({ page }) => {
  await openApp(page, { path: "incoming-share" });
  await page.getByText("Nothing came through").waitFor();
  await saveScreenshots(page, "incoming-share-empty");
});

for (const profile of ["sample", "empty"]) {
  test(`widget, ${profile}`, async ({ page }) => {
    await openSimulator(page, profile);
    const widget = page.getByRole("group", { name: "Widget" });
    await widget.getByText(profile === "empty" ? "Nothing due today" : "Call the dentist").waitFor();
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await widget.screenshot({
        path: `screenshots/widget-${profile}.${colorScheme}.png`,
        animations: "disabled",
      });
    }
  });
}

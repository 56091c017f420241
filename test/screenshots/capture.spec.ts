import type { Page } from "@playwright/test";

import { openApp, startTouch } from "../support/browser";
import { enableSystemSettings, saveScreenshots, test } from "../support/screenshots";

const SCRIPT =
  "Buy milk tomorrow, Dad away December 3rd to 5th, and does the lease allow pets? Pay rent on the 1st of every month in Home";

async function holdAddButton(page: Page, speechState: object) {
  await openApp(page, { profile: "sample" });
  await enableSystemSettings(page);
  await page.evaluate((state) => simulator.adapters.speech.setState(state), speechState);
  return startTouch(page.getByRole("button", { name: "Add", exact: true }));
}

test("capture, spoken", async ({ page }) => {
  const finger = await holdAddButton(page, { script: SCRIPT });
  await page.getByText(SCRIPT).waitFor();
  await saveScreenshots(page, "capture-listening");

  await finger.release();
  await page.getByText("Here’s what I heard").waitFor();
  await saveScreenshots(page, "capture-review");

  await page.getByRole("button", { name: "Type, Trip · Dad" }).tap();
  await saveScreenshots(page, "capture-edit-type");
  await page.getByRole("button", { name: "Done", exact: true }).tap();

  await page.getByRole("button", { name: "Date, Tomorrow" }).tap();
  await saveScreenshots(page, "capture-edit-date");
  await page.getByRole("button", { name: "Date, Thu, Jan 14" }).tap();
  await saveScreenshots(page, "capture-edit-calendar");
});

test("capture, typed", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "capture/type" });
  const input = page.getByLabel("What to add");
  await input.waitFor();
  await saveScreenshots(page, "capture-empty");

  await input.fill("Book the van Friday at 9 #move and call Priya about the keys");
  await saveScreenshots(page, "capture-typing");

  await input.fill(`Ask the landlord about ${"the very long list of repairs ".repeat(8)}tomorrow urgent #`);
  await saveScreenshots(page, "capture-long");

  await page.getByRole("button", { name: "What can I say?" }).tap();
  await saveScreenshots(page, "capture-help");
});

for (const [name, speechState, text] of [
  ["denied", { permission: "denied" }, "The microphone is off"],
  ["unavailable", { isAvailable: false }, "Dictation isn’t available"],
  ["permitted", { permission: "undetermined" }, "Tap to start"],
] as const) {
  test(`capture, ${name}`, async ({ page }) => {
    const finger = await holdAddButton(page, speechState);
    await page.getByText(text).waitFor();
    await finger.release();
    await saveScreenshots(page, `capture-${name}`);
  });
}

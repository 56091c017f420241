import type { Page } from "@playwright/test";

import { openApp } from "../support/browser";
import { DESKTOP_VIEWPORT } from "../support/planner";
import { saveScreenshots, test, WIDE_WIDTHS } from "../support/screenshots";

test.use({ viewport: DESKTOP_VIEWPORT, hasTouch: false });

function clickButton(page: Page, area: "navigation" | "main", name: string) {
  return page
    .getByRole(area)
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

/** A sidebar item, and the button of its screen that opens details or a further screen. */
const SCREENS: [name: string, section: string, button?: string][] = [
  ["overview", "Overview"],
  ["overview-task", "Overview", "Send back the signed lease"],
  ["lists", "All lists"],
  ["projects", "All projects"],
  ["project-share", "Move", "Share"],
  ["starred", "Starred"],
  ["event", "Events", "Parents’ evening"],
  ["note", "Notes", "Lisbon ideas"],
  ["question", "Questions", "Does the lease allow pets"],
  ["new-event", "Events", "New event"],
  ["recently-deleted", "Settings", "Recently deleted"],
  ["calendar", "Settings", "Calendar"],
  ["privacy", "Settings", "Privacy"],
  ["import", "Settings", "Import"],
  ["join", "Settings", "Join"],
  ["search", "Search"],
  ["settings", "Settings"],
  ["backup", "Settings", "Backup"],
];

for (const [name, section, button] of SCREENS) {
  test(`wide, ${name}`, async ({ page }) => {
    await openApp(page, { profile: "sample" });
    await page.getByText("Call the dentist").waitFor();
    await clickButton(page, "navigation", section);
    if (button) await clickButton(page, "main", button);
    await saveScreenshots(page, `wide-${name}`, WIDE_WIDTHS);
  });
}

test("wide, capture", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await clickButton(page, "navigation", "Add");
  await page.getByRole("textbox").first().fill("Buy milk tomorrow, Dad away Dec 3 to 5");
  await saveScreenshots(page, "wide-capture", WIDE_WIDTHS);
});

import { openApp } from "../support/browser";
import { enableSystemSettings, saveScreenshots, test } from "../support/screenshots";

test("settings", async ({ page }) => {
  await openApp(page, { path: "settings" });
  await page.getByText("Turn on reminders").waitFor();
  await saveScreenshots(page, "settings");

  await enableSystemSettings(page);
  await page.evaluate(() => {
    simulator.adapters.notifications.setState({ permission: "denied" });
    simulator.adapters.lifecycle.setVisibility("foreground");
  });
  await page.getByText("Notifications are off").waitFor();
  await saveScreenshots(page, "settings-notifications-denied");
});

test("unknown link", async ({ page }) => {
  await openApp(page, { path: "no/such/page" });
  await saveScreenshots(page, "not-found");
});

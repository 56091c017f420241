import { advanceClock, expect, openApp, test } from "../support/browser";

test("acceptance check 3: snooze from a notification", async ({ page }) => {
  await openApp(page, { path: "capture/type" });
  await page.getByLabel("What to add").fill("Call the bank at 10:30");
  await page.getByRole("button", { name: "Save task" }).tap();
  const getScheduledCount = () =>
    page.evaluate(() => simulator.adapters.notifications.getState().scheduled.length);
  const notification = page.getByRole("alertdialog", { name: "Simulated notification" });
  await expect.poll(getScheduledCount).toBe(1);
  await advanceClock(page, 30);

  await notification.getByRole("button", { name: "Remind me in 1 hour" }).tap();
  await expect.poll(getScheduledCount).toBe(1);

  await advanceClock(page, 59);
  await expect(notification).toBeHidden();
  await advanceClock(page, 1);
  await expect(notification).toContainText("Call the bank");
  await expect(page.getByRole("checkbox", { name: "Call the bank" })).not.toBeChecked();
});

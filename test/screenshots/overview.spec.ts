import { openApp } from "../support/browser";
import { saveScreenshots, test } from "../support/screenshots";

test("overview, empty", async ({ page }) => {
  await openApp(page);
  await page.getByText("Nothing due today").waitFor();
  await saveScreenshots(page, "overview-empty");
});

test("overview, filled", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await page.getByText("Call the dentist").waitFor();
  await saveScreenshots(page, "overview-filled");

  await page.getByRole("checkbox", { name: "Send back the signed lease" }).tap();
  await page.getByText("Complete all?").waitFor();
  await saveScreenshots(page, "overview-complete-all");
});

import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { addEntity, openApp } from "../support/browser";
import { saveScreenshots, test } from "../support/screenshots";

test("overview, empty", async ({ page }) => {
  await openApp(page);
  await page.getByText("Nothing due today").waitFor();
  await saveScreenshots(page, "overview-empty");

  await addEntity(page, "event", { title: "Piano recital", schedule: createAllDaySchedule("2027-01-15") });
  await page.getByText("Piano recital").waitFor();
  await saveScreenshots(page, "overview-nothing-due");
});

test("overview, filled", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await page.getByText("Call the dentist").waitFor();
  await saveScreenshots(page, "overview-filled");

  await page.getByRole("checkbox", { name: "Send back the signed lease" }).tap();
  await page.getByText("Complete all?").waitFor();
  await saveScreenshots(page, "overview-complete-all");
});

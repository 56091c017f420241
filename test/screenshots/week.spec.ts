import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { addEntity, openApp } from "../support/browser";
import { DESKTOP_VIEWPORT, getCard, getColumn, startMouseDrag } from "../support/planner";
import { saveScreenshots, test, WIDE_WIDTHS } from "../support/screenshots";

test.use({ viewport: DESKTOP_VIEWPORT });

test("week, empty", async ({ page }) => {
  await openApp(page, { path: "week" });
  await saveScreenshots(page, "week-empty", [1024]);

  await page.getByRole("button", { name: "Add a task on Friday" }).click();
  await saveScreenshots(page, "week-add", [1024]);
});

test("week, filled", async ({ page }) => {
  await openApp(page, { path: "week", profile: "sample" });
  await getCard(page, "Book the van").waitFor();
  await saveScreenshots(page, "week-filled", [...WIDE_WIDTHS, 390]);

  await getCard(page, "Send back the signed lease").click();
  await saveScreenshots(page, "week-details", WIDE_WIDTHS);

  await startMouseDrag(getCard(page, "Book the van"), getColumn(page, "Thursday"));
  await saveScreenshots(page, "week-dragging", [1440]);
});

test("week, crowded", async ({ page }) => {
  await openApp(page, { path: "week" });
  for (let index = 0; index < 14; index += 1) {
    const title = `Ask the landlord about the Hausratversicherung and the spare keys ${index}`;
    await addEntity(page, "task", {
      title,
      dueDate: index < 11 ? "2027-01-14" : "2027-01-04",
      dueTime: "10:30",
    });
    if (index < 5)
      await addEntity(page, "event", {
        title,
        schedule: createAllDaySchedule("2027-01-13", `2027-01-1${index + 3}`),
      });
  }
  await saveScreenshots(page, "week-crowded", [1024, 768]);
});

test("menus", async ({ page }) => {
  await openApp(page, { path: "week", profile: "sample" });
  await getCard(page, "Book the van").press("ContextMenu");
  await saveScreenshots(page, "week-context-menu", [1440]);

  await page.getByRole("menuitem", { name: "Move to…" }).click();
  await saveScreenshots(page, "week-move", [1024]);
  await page.keyboard.press("Escape");

  await page.getByRole("menuitem", { name: "Edit" }).click();
  await saveScreenshots(page, "menu-bar", [1024]);
  await page.keyboard.press("Escape");

  await page.keyboard.press("?");
  await page.getByRole("dialog").waitFor();
  await saveScreenshots(page, "shortcuts", [1024]);
});

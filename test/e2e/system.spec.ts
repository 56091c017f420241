import { addEntity, expect, openApp, test } from "../support/browser";

test("a shared page becomes a task only when it is saved", async ({ page }) => {
  await openApp(page);

  await page.evaluate(() =>
    simulator.adapters.system.share({ texts: ["Banana bread https://recipes.example/1"] }),
  );
  await page.getByRole("button", { name: "Save" }).tap();

  await expect(page.getByRole("checkbox", { name: "Completed" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("https://recipes.example/1");
});

test("checking off in the widget completes the task in the app", async ({ page }) => {
  await page.goto("/?profile=empty&now=2027-01-13T10:00");
  await page.getByText("Nothing due today").waitFor({ timeout: 60_000 });
  await addEntity(page, "task", { title: "Buy milk", dueDate: "2027-01-13" });

  await page.getByRole("button", { name: "Open the simulator" }).click();
  await page.getByRole("button", { name: "Complete Buy milk" }).click();

  await expect(page.getByRole("checkbox", { name: "Buy milk", includeHidden: true })).toBeChecked();
});

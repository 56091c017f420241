import { addEntity, expect, openApp, test } from "../support/browser";

test("acceptance check 7: a two-line answer goes to the Archive and makes two tasks", async ({ page }) => {
  await openApp(page);
  const listId = await addEntity(page, "list", { name: "Move", sortIndex: 0 });
  await addEntity(page, "task", { title: "Sign the lease", listId, dueDate: "2027-01-13" });
  await page.getByRole("button", { name: /^Sign the lease/ }).tap();
  await page.getByRole("textbox", { name: "Add a question" }).fill("Are pets allowed?");
  await page.keyboard.press("Enter");

  await page.getByRole("button", { name: "Open question: Are pets allowed?" }).tap();
  await page.getByRole("textbox", { name: "Answer" }).fill("Ask for it in writing\nPay the pet deposit");
  await page.getByRole("switch", { name: "Create tasks from answer" }).tap();
  await page.getByRole("button", { name: "Save answer" }).tap();
  await expect(page.getByRole("button", { name: "Answered: Are pets allowed?" })).toBeVisible();

  await openApp(page, { path: "questions" });
  await page.getByRole("tab", { name: "Archive" }).tap();
  await expect(page.getByRole("button", { name: /^Are pets allowed/ })).toBeVisible();
  await openApp(page, { path: `list/${listId}` });
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  await expect(page.getByRole("checkbox", { name: "Ask for it in writing" })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Pay the pet deposit" })).toBeVisible();
});

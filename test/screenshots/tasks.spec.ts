import type { Page } from "@playwright/test";

import { addEntity, openApp, startTouch } from "../support/browser";
import { saveScreenshots, tapButton, test } from "../support/screenshots";

const LONG_TITLE =
  "Ask the building manager whether the service lift can be reserved for the whole of Saturday morning, and who has the key to the loading bay";

async function openMove(page: Page) {
  await openApp(page, { profile: "sample", path: "projects" });
  await page.getByRole("button", { name: /^Move\b/ }).tap();
  await page.getByText("Book the van").waitFor();
}

test("lists, empty", async ({ page }) => {
  await openApp(page, { path: "lists" });
  await page.getByText("A place for everything").waitFor();
  await saveScreenshots(page, "lists-empty");

  await tapButton(page, "Show Projects");
  await page.getByText("No projects yet").waitFor();
  await saveScreenshots(page, "projects-empty");

  await tapButton(page, "Start a project");
  await tapButton(page, "Create project");
  await page.getByText("Add a name.").waitFor();
  await saveScreenshots(page, "projects-new-error");

  await page.getByRole("textbox", { name: "Name" }).fill("Garden");
  await tapButton(page, "Create project");
  await page.getByText("Nothing here yet").waitFor();
  await saveScreenshots(page, "list-empty");
});

test("lists, filled", async ({ page }) => {
  await openApp(page, { profile: "sample", path: "lists" });
  await page.getByText("Groceries").waitFor();
  await saveScreenshots(page, "lists-filled");

  await tapButton(page, "Reorder");
  await saveScreenshots(page, "lists-reorder");

  await tapButton(page, "Done");
  await page.getByRole("button", { name: /^Starred/ }).tap();
  await page.getByText("Find a piano tuner").waitFor();
  await saveScreenshots(page, "starred-filled");
});

test("project", async ({ page }) => {
  await openMove(page);
  await saveScreenshots(page, "project-filled");

  const finger = await startTouch(page.getByRole("button", { name: "Redirect the mail" }));
  await finger.moveBy(-120);
  await saveScreenshots(page, "project-swipe", [390]);
  await finger.release();

  await tapButton(page, "Completed, 2");
  await page.getByText("Give notice").waitFor();
  await saveScreenshots(page, "project-completed");

  await tapButton(page, "List options");
  await saveScreenshots(page, "project-menu");
  await tapButton(page, "Edit project");
  await saveScreenshots(page, "project-edit");
});

test("task", async ({ page }) => {
  await openMove(page);
  await page.getByRole("button", { name: /^Send back the signed lease/ }).tap();
  await page.getByText("Print two copies").waitFor();
  await saveScreenshots(page, "task-filled");

  await page.getByRole("button", { name: /^Due,/ }).tap();
  await saveScreenshots(page, "task-due");
  await tapButton(page, /^Time,/);
  await saveScreenshots(page, "task-time");
  await tapButton(page, "Done");

  await tapButton(page, "List, Move");
  await saveScreenshots(page, "task-list");
  await tapButton(page, "Close");

  await page.getByRole("textbox", { name: "Title" }).fill(`${LONG_TITLE}. ${LONG_TITLE}`);
  await page.getByRole("alert").waitFor();
  await saveScreenshots(page, "task-title-error");

  await tapButton(page, "Print two copies");
  await page.getByText(/^Part of/).waitFor();
  await saveScreenshots(page, "task-subtask");
});

test("list, long content", async ({ page }) => {
  await openApp(page, { path: "lists" });
  const name = "Everything that has to happen before we hand back the keys";
  const listId = await addEntity(page, "list", { name, sortIndex: 0 });
  await addEntity(page, "list", { name, kind: "project", color: "violet", sortIndex: 1 });
  await addEntity(page, "question", { text: "Who reads the meters on the last day?", listId });
  await addEntity(page, "task", {
    title: LONG_TITLE,
    listId,
    priority: "high",
    isFavorite: true,
    dueDate: "2028-03-01",
  });
  for (let index = 1; index <= 12; index += 1)
    await addEntity(page, "task", { title: `Pack box ${index}`, listId });
  await saveScreenshots(page, "lists-long");

  await tapButton(page, `${name}, 13 open`);
  await page.getByText("Pack box 1", { exact: true }).waitFor();
  await saveScreenshots(page, "list-long");
});

test("recently deleted", async ({ page }) => {
  await openApp(page, { path: "settings/recently-deleted" });
  await page.getByText("Nothing deleted").waitFor();
  await saveScreenshots(page, "deleted-empty");

  await addEntity(page, "task", { title: LONG_TITLE, deletedAt: "2027-01-12T09:00:00.000Z" });
  await addEntity(page, "list", { name: "Camping", sortIndex: 0, deletedAt: "2027-01-04T09:00:00.000Z" });
  await addEntity(page, "note", { title: "Old Wi-Fi details", deletedAt: "2026-12-15T09:00:00.000Z" });
  await page.getByText("Old Wi-Fi details").waitFor();
  await saveScreenshots(page, "deleted-filled");

  await tapButton(page, /^Camping,/);
  await tapButton(page, "Delete forever");
  await page.getByText("Delete forever?").waitFor();
  await saveScreenshots(page, "deleted-confirm");
});

test("starred, empty", async ({ page }) => {
  await openApp(page, { path: "starred" });
  await page.getByText("Nothing starred").waitFor();
  await saveScreenshots(page, "starred-empty");
});

test("task, gone", async ({ page }) => {
  await openApp(page, { path: "task/unknown" });
  await page.getByText("This task is gone").waitFor();
  await saveScreenshots(page, "task-gone");
});

test("project and task, wide", async ({ page }) => {
  await openMove(page);
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole("button", { name: /^Pack the kitchen/ }).tap();
  await page.getByText("Wrap the glasses").waitFor();
  await saveScreenshots(page, "project-wide", [1440, 768]);
});

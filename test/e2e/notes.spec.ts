import type { Page } from "@playwright/test";

import { createBlocksFromText } from "../../src/domain/notes/plainText";
import type { NoteBlock } from "../../src/types/entities";
import { addEntity, expect, openApp, swipe, test } from "../support/browser";

function getEditor(page: Page) {
  return page.getByRole("textbox", { name: "Note text" });
}

async function openNewNote(page: Page) {
  await openApp(page, { path: "notes" });
  await page.getByRole("button", { name: "New note" }).tap();
  await getEditor(page).tap();
}

async function openStoredNote(page: Page, blocks: NoteBlock[]) {
  await openApp(page, { path: "notes" });
  await addEntity(page, "note", { title: "Packing", blocks });
  await page.getByRole("button", { name: /^Packing/ }).tap();
  await expect(getEditor(page)).toContainText(blocks[0].text);
}

async function toggleFormat(page: Page, name: string) {
  await page.getByRole("switch", { name }).tap();
  await expect(getEditor(page)).toBeFocused();
}

async function leaveNote(page: Page) {
  await page.getByRole("button", { name: "Back" }).tap();
  await expect(getEditor(page)).toBeHidden();
}

async function getStoredBlocks(page: Page): Promise<NoteBlock[]> {
  const rows = await page.evaluate(() =>
    simulator.runtime.database.read((reader) =>
      reader.selectRows<{ blocks: string }>("SELECT blocks FROM notes"),
    ),
  );
  return rows.flatMap((row) => JSON.parse(row.blocks));
}

test("acceptance check 6: a note with three bullets converts to a list with three tasks", async ({
  page,
}) => {
  await openNewNote(page);
  await toggleFormat(page, "Bullet list");
  await page.keyboard.type("Tent\nStove\nMatches");

  await page.getByRole("button", { name: "Convert" }).tap();
  await page.getByRole("textbox", { name: "Name" }).fill("Camping");
  await page.getByRole("button", { name: "Create list" }).tap();

  await expect(page.getByRole("heading", { name: "Camping" })).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  for (const name of ["Tent", "Stove", "Matches"]) {
    await expect(page.getByRole("checkbox", { name })).toBeVisible();
  }
});

test("the toolbar's formats are stored as blocks with bold ranges", async ({ page }) => {
  await openNewNote(page);

  await toggleFormat(page, "Heading");
  await page.keyboard.type("Plan\nLeave ");
  await toggleFormat(page, "Bold");
  await page.keyboard.type("early");
  await toggleFormat(page, "Bold");
  await page.keyboard.press("Enter");
  await toggleFormat(page, "Checklist");
  await page.keyboard.type("Keys\nTickets");

  await expect
    .poll(() => getStoredBlocks(page))
    .toMatchObject([
      { type: "heading", text: "Plan" },
      { type: "paragraph", text: "Leave early", boldRanges: [{ startIndex: 6, endIndex: 11 }] },
      { type: "check", text: "Keys" },
      { type: "check", text: "Tickets" },
    ]);
});

test("ticking a checklist line saves it", async ({ page }) => {
  await openStoredNote(page, createBlocksFromText("[ ] Keys"));

  await getEditor(page).getByRole("checkbox").tap();

  await expect.poll(() => getStoredBlocks(page)).toMatchObject([{ text: "Keys", checked: true }]);
});

test("pasting keeps lines", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openNewNote(page);
  await page.evaluate(() => navigator.clipboard.writeText("One <b>\nTwo & more\nThree"));

  await page.keyboard.press("ControlOrMeta+V");

  await expect
    .poll(() => getStoredBlocks(page))
    .toMatchObject([{ text: "One <b>" }, { text: "Two & more" }, { text: "Three" }]);
});

test("leaving right after typing saves the last keystroke", async ({ page }) => {
  await openNewNote(page);

  await page.keyboard.type("Call back");
  await page.getByRole("button", { name: "Back" }).dispatchEvent("click");

  await expect(page.getByRole("button", { name: /^Call back/ })).toBeVisible();
});

test("an edit leaves the other lines exactly as they were", async ({ page }) => {
  const blocks = createBlocksFromText("First\n\n\nTwo  spaces <i> & 😀\n- Bullet\n-\n[x] Done\n\nLast");
  await openStoredNote(page, blocks);

  await getEditor(page).getByText("Last").tap();
  await page.keyboard.press("End");
  await page.keyboard.type("!");
  await leaveNote(page);

  expect(await getStoredBlocks(page)).toEqual([...blocks.slice(0, -1), ...createBlocksFromText("Last!")]);
});

test("undo in a note that was just opened keeps its text", async ({ page }) => {
  await openStoredNote(page, createBlocksFromText("Keys"));

  await getEditor(page).tap();
  await page.keyboard.press("ControlOrMeta+Z");
  await leaveNote(page);

  expect(await getStoredBlocks(page)).toMatchObject([{ text: "Keys" }]);
});

test("a left swipe deletes a note, and Undo brings it back", async ({ page }) => {
  await openApp(page, { path: "notes" });
  await addEntity(page, "note", { title: "Packing" });

  await swipe(page.getByRole("button", { name: /^Packing/ }), -150);
  await expect(page.getByText("A blank page")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).tap();

  await expect(page.getByRole("button", { name: /^Packing/ })).toBeVisible();
});

test("a right swipe on a note turns the page to Events", async ({ page }) => {
  await openApp(page, { path: "notes" });
  await addEntity(page, "note", { title: "Packing" });

  await swipe(page.getByRole("button", { name: /^Packing/ }), 150);

  await expect(page.getByText("Nothing coming up")).toBeVisible();
});

test.describe("in the side pane", () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test("opening another note right after typing saves the last keystroke", async ({ page }) => {
    await openNewNote(page);
    await addEntity(page, "note", { title: "Packing" });
    const otherNote = page.getByRole("button", { name: /^Packing/ });
    await otherNote.waitFor();

    await page.keyboard.type("Ring Nan");
    await otherNote.dispatchEvent("click");

    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Packing");
    await expect(page.getByRole("button", { name: /^Ring Nan/ })).toBeVisible();
  });

  test("Backspace edits the text and does not delete the note", async ({ page }) => {
    await openStoredNote(page, createBlocksFromText("Keys"));

    await getEditor(page).getByText("Keys").tap();
    await page.keyboard.press("End");
    await page.keyboard.press("Backspace");

    await expect(page.getByRole("button", { name: /^Packing/ })).toHaveText(/Key(?!s)/);
  });
});

import { createBlocksFromText } from "../../../src/domain/notes/plainText";
import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { convertNote, saveNote } from "../../../src/services/notes/noteCommands";
import { createTestDevice } from "../../support/createTestDevice";

const LIST = { id: "list-1", name: "Camping", kind: "list" } as const;

async function convertText(text: string) {
  const device = await createTestDevice();
  const noteId = await device.add("note", { blocks: createBlocksFromText(text) });
  const undoChanges = await device.runtime.executeCommand(convertNote(noteId, LIST));
  return { device, noteId, undoChanges, tasks: await device.getAll("task") };
}

test("Convert makes one task per bullet or checklist line that is not blank", async () => {
  const { tasks } = await convertText("For Wales\n- Tent\n-\n[ ] Stove");

  expect(tasks).toMatchObject([
    { title: "Tent", listId: LIST.id },
    { title: "Stove", listId: LIST.id },
  ]);
});

test("converting a note keeps the note", async () => {
  const { device } = await convertText("- Tent");

  expect(await device.getAll("note")).toMatchObject([{ blocks: [{ text: "Tent" }] }]);
});

test("a ticked line becomes a completed task", async () => {
  const { tasks } = await convertText("[x] Tent");

  expect(tasks).toMatchObject([{ status: "done", completedAt: expect.any(String) }]);
});

test("text past 200 characters goes to the task's notes", async () => {
  const { tasks } = await convertText(`- ${"a".repeat(198)} and the rest`);

  expect(tasks).toMatchObject([{ title: "a".repeat(198), notes: "and the rest" }]);
});

test("with no bullet or checklist line, Convert says so", async () => {
  await expect(convertText("Just a thought")).rejects.toThrow("no bullet or checklist line");
});

test("Undo removes the list and its tasks", async () => {
  const { device, undoChanges } = await convertText("- Tent");

  await device.runtime.executeCommand(undoCommand(undoChanges));

  expect(await device.getAll("task")).toEqual([]);
  expect(await device.getAll("list")).toMatchObject([{ name: "Inbox" }]);
});

test("a task that was added to the list before Undo goes to Recently deleted", async () => {
  const { device, undoChanges } = await convertText("- Tent");
  const taskId = await device.add("task", { title: "Stove", listId: LIST.id });

  await device.runtime.executeCommand(undoCommand(undoChanges));

  expect((await device.get("task", taskId)).deletedAt).toBe(device.adapters.clock.getNow().toISOString());
});

test("a title and a body that are saved separately make one note", async () => {
  const device = await createTestDevice();

  await device.runtime.executeCommand(saveNote("note-1", { title: "Camping" }));
  await device.runtime.executeCommand(saveNote("note-1", { blocks: createBlocksFromText("Tent") }));

  expect(await device.getAll("note")).toMatchObject([{ title: "Camping", blocks: [{ text: "Tent" }] }]);
});

test("a save that arrives after the deletion leaves the note deleted", async () => {
  const device = await createTestDevice();
  const noteId = await device.add("note", {});
  await device.runtime.executeCommand(deleteEntity("note", noteId));

  await device.runtime.executeCommand(saveNote(noteId, { title: "Camping" }));

  expect(await device.getAll("note")).toEqual([]);
});

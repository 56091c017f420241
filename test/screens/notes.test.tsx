import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton, makeDatabaseReadOnly } from "./screenTestSupport";
import { createBlocksFromText } from "../../src/domain/notes/plainText";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const findEditor = () => screen.findByLabelText("Note text");

async function openNote(text: string) {
  const device = await createTestDevice();
  const noteId = await device.add("note", { title: "Camping", blocks: createBlocksFromText(text) });
  const user = await renderApp(device, { path: `note/${noteId}` });
  return { device, noteId, user, editor: await findEditor() };
}

async function openNewNote() {
  const device = await createTestDevice();
  const user = await renderApp(device, { path: "notes" });
  await user.press(await findButton("New note"));
  return { device, user, editor: await findEditor() };
}

test("acceptance check 6: a note with three bullets converts to a list with three tasks", async () => {
  const { user } = await openNote("- Tent\n- Stove\n- Matches");

  await user.press(await findButton("Convert"));
  await user.press(await findButton("Create list"));

  await screen.findByRole("checkbox", { name: "Tent" });
  expect(screen.getByRole("heading", { name: "Camping" })).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox").map((checkbox) => checkbox.props.accessibilityLabel)).toEqual([
    "Tent",
    "Stove",
    "Matches",
  ]);
});

test("Convert makes a project with the name that is typed", async () => {
  const { device, user } = await openNote("- Tent");

  await user.press(await findButton("Convert"));
  await user.press(await screen.findByRole("radio", { name: "Project" }));
  fireEvent.changeText(screen.getByLabelText("Name"), "Wales");
  await user.press(await findButton("Create project"));

  await screen.findByRole("checkbox", { name: "Tent" });
  expect((await device.getAll("list"))[1]).toMatchObject({ name: "Wales", kind: "project" });
});

test("Convert says so when the note has no bullet or checklist line", async () => {
  const { user } = await openNote("Just a thought");

  await user.press(await findButton("Convert"));

  expect(await screen.findByText("Nothing to convert yet")).toBeOnTheScreen();
});

test("opening a new note and leaving stores nothing", async () => {
  const { device, user } = await openNewNote();

  await user.press(await findButton("Back"));

  await screen.findByText("A blank page");
  expect(await device.getAll("note")).toEqual([]);
});

test("a new note is saved as it is typed", async () => {
  const { device, editor } = await openNewNote();

  fireEvent.changeText(screen.getByLabelText("Title"), "Ideas");
  fireEvent(editor, "typeHtml", "<html>\n<p>Paint the shed</p>\n</html>");

  await waitFor(async () =>
    expect(await device.getAll("note")).toMatchObject([
      { title: "Ideas", blocks: [{ text: "Paint the shed" }] },
    ]),
  );
});

test("leaving right after typing saves the text", async () => {
  const { editor } = await openNewNote();

  fireEvent(editor, "typeHtml", "<html><p>Paint the shed</p></html>");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await findButton(/^Paint the shed/)).toBeOnTheScreen();
});

test("leaving asks first when the text cannot be saved", async () => {
  const { device, editor } = await openNote("Tent");
  await makeDatabaseReadOnly(device);

  fireEvent(editor, "typeHtml", "<html><p>Tent and pegs</p></html>");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("ticking a checklist line saves it", async () => {
  const { device, noteId, editor } = await openNote("[ ] Tent");

  fireEvent(editor, "tickHtml", '<html><ul data-type="checkbox"><li checked>Tent</li></ul></html>');

  await waitFor(async () => expect((await device.get("note", noteId)).blocks[0].checked).toBe(true));
});

test("the editor is not asked for HTML on each keystroke", async () => {
  const { editor } = await openNote("Tent");

  fireEvent(editor, "typeHtml", "<html><p>Tents</p></html>");

  expect(editor.props.onChangeHtml).toBeUndefined();
});

test.each([
  ["Heading", "toggleH2"],
  ["Bold", "toggleBold"],
  ["Bullet list", "toggleUnorderedList"],
  ["Checklist", "toggleCheckboxList"],
])("the toolbar's %s sends %s to the editor", async (name, command) => {
  const { user, editor } = await openNote("Tent");

  await user.press(screen.getByRole("switch", { name }));

  expect(editor.props.receivedCommands).toEqual(["focus", command]);
});

test("a note's row shows a preview and its ticked lines", async () => {
  const device = await createTestDevice();
  await device.add("note", { title: "Camping", blocks: createBlocksFromText("[x] Tent\n\n[ ] Stove") });
  await renderApp(device, { path: "notes" });

  expect(await findButton("Camping, Today, 1 of 2 ticked")).toHaveTextContent(/Tent · Stove/);
});

test("Undo restores a note that was deleted from its row", async () => {
  const device = await createTestDevice();
  await device.add("note", { title: "Camping" });
  const user = await renderApp(device, { path: "notes" });
  fireEvent(await findButton(/^Camping/), "accessibilityAction", { nativeEvent: { actionName: "Delete" } });
  await screen.findByText("A blank page");

  await user.press(await findButton("Undo"));

  expect(await findButton(/^Camping/)).toBeOnTheScreen();
});

test("a link to a note that does not exist says that it is gone", async () => {
  await renderApp(await createTestDevice(), { path: "note/unknown" });

  expect(await screen.findByText("This note is gone")).toBeOnTheScreen();
});

import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking, StyleSheet } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

import { App } from "../../App";
import { createAttachmentDevice } from "../attachments/createAttachmentDevice";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp, TABLET_SIZE } from "../support/renderApp";

/** Longer than React Navigation's default timeout. */
const LINK_DELAY_MS = 300;

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function setKeyboardHeight(height: number) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ height, isVisible: height > 0 }));
}

/** iOS destroys the native views under an ancestor with display "none". */
function listAncestorDisplays(element) {
  if (element === null) return [];
  return [StyleSheet.flatten(element.props.style)?.display, ...listAncestorDisplays(element.parent)];
}

async function addNoteWithAttachment() {
  const device = await createAttachmentDevice();
  const noteId = await device.add("note", { title: "Camping" });
  const source = device.storage.addSource("Map.jpg", "pixels");
  await device.runtime.attachments.attachFile({ ownerType: "note", ownerId: noteId }, source);
  return { device, path: `note/${noteId}` };
}

beforeEach(() => {
  setKeyboardHeight(0);
  jest.mocked(KeyboardController.dismiss).mockClear();
});

test("a sheet without an input dismisses the keyboard", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Call the bank" });
  const user = await renderApp(device, { path: `task/${taskId}` });

  await user.press(await findButton("Priority, None"));
  fireEvent(screen.getByRole("heading", { name: "Priority" }), "show");

  await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
});

test("the sheet that renames a note's attachment stays visible while the keyboard is up", async () => {
  const { device, path } = await addNoteWithAttachment();
  setKeyboardHeight(300);
  const user = await renderApp(device, { path });

  await user.press(await findButton("Options for Map.jpg"));
  await user.press(await findButton("Rename"));

  expect(screen.getByLabelText("Name")).toBeVisible();
});

test("a sheet shows the error of a failed save, whose toast it covers", async () => {
  const device = await createTestDevice();
  const user = await renderApp(device, { path: "lists" });
  await user.press(await findButton("New list"));
  await user.paste(screen.getByLabelText("Name"), "Garden");
  await device.adapters.connection.runScript("PRAGMA query_only = ON");

  await user.press(await findButton("Create list"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be saved/);
});

test("a note under its attachment in the side pane keeps its native editor", async () => {
  const { device, path } = await addNoteWithAttachment();
  const user = await renderApp(device, { path, size: TABLET_SIZE });
  const editor = await screen.findByLabelText("Note text");

  await user.press(await findButton(/^Map\.jpg/));

  await screen.findByRole("heading", { name: "Map.jpg" });
  expect(editor).not.toBeVisible();
  expect(listAncestorDisplays(editor)).not.toContain("none");
});

test("a launch link opens its screen even when the system reports it late", async () => {
  const device = await createTestDevice();
  jest
    .spyOn(Linking, "getInitialURL")
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, LINK_DELAY_MS, "offhand://starred")),
    );

  render(<App runtime={device.runtime} />);

  expect(await screen.findByText("Nothing starred")).toBeOnTheScreen();
});

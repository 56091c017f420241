import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

import { createAttachmentDevice } from "../attachments/createAttachmentDevice";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function setKeyboardHeight(height: number) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ height, isVisible: height > 0 }));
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

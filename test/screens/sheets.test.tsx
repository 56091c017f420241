import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

import {
  createDeviceWithNoteAttachment,
  findButton,
  makeDatabaseReadOnly,
  openUrl,
} from "./screenTestSupport";
import { createItemLink, LINKS } from "../../src/domain/system/links";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

function setKeyboardHeight(height: number) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ height, isVisible: height > 0 }));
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
  const { device, path } = await createDeviceWithNoteAttachment();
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
  await makeDatabaseReadOnly(device);

  await user.press(await findButton("Create list"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be saved/);
});

describe.each([
  [
    "a notification",
    (device, taskId) => {
      const notification = { id: "reminder", target: { entityType: "task", entityId: taskId } };
      return act(() => device.adapters.notifications.respond(notification, "open"));
    },
  ],
  ["a widget's link", (_device, taskId) => openUrl(createItemLink("task", taskId))],
  [
    "a system search result",
    (device, taskId) => act(async () => device.adapters.system.openLink(createItemLink("task", taskId))),
  ],
])("when %s opens a task", (_source, openTask) => {
  /** Types "Garden" in the sheet that `buttonName` opens on the Lists page, then opens the task over it. */
  async function interruptTyping(buttonName: string, inputLabel: string) {
    const device = await createTestDevice();
    const taskId = await device.add("task", { title: "Call the bank" });
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton(buttonName));
    fireEvent.changeText(await screen.findByLabelText(inputLabel), "Garden");
    await openTask(device, taskId);
    await screen.findByDisplayValue("Call the bank", { includeHiddenElements: true });
    return user;
  }

  // A sheet is drawn above the window, even when its screen is hidden.
  test.each([
    ["a screen's sheet", "New list", "Name"],
    ["the capture sheet", "Add", "What to add"],
  ])("%s does not cover it", async (_sheet, buttonName, inputLabel) => {
    await interruptTyping(buttonName, inputLabel);

    expect(screen.queryByLabelText(inputLabel, { includeHiddenElements: true })).toBeNull();
  });

  test("a screen's sheet returns with its text after Back", async () => {
    const user = await interruptTyping("New list", "Name");

    await user.press(await findButton("Back"));

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Garden");
  });

  test("the capture sheet keeps its draft", async () => {
    const user = await interruptTyping("Add", "What to add");
    await user.press(await findButton("Back"));

    await user.press(await findButton("Add"));

    expect(await screen.findByLabelText("Garden")).toBeOnTheScreen();
  });
});

test("a link cancels the Complete all prompt", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Pack" });
  await device.add("task", { title: "Books", parentTaskId: taskId });
  const user = await renderApp(device, { path: `task/${taskId}` });
  await user.press(await screen.findByRole("checkbox", { name: "Completed" }));
  await screen.findByText("Complete all?");

  await openUrl(LINKS.search);

  expect(screen.queryByText("Complete all?")).toBeNull();
});

test("the dictate link starts listening while the capture sheet is open", async () => {
  const user = await renderApp(await createTestDevice(), { path: "lists" });
  await user.press(await findButton("Add"));

  await openUrl(LINKS.dictate);

  expect(await screen.findByText(/^Listening/)).toBeOnTheScreen();
});

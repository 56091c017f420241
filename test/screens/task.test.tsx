import { screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { deleteEntity } from "../../src/services/commands/entityCommands";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

let device: TestDevice;
let taskId: string;

beforeEach(async () => {
  device = await createTestDevice();
  taskId = await device.add("task", { title: "Pack" });
});

const renderTask = (id = taskId) => renderApp(device, { path: `task/${id}` });
const expectTask = (fields) =>
  waitFor(async () => expect(await device.get("task", taskId)).toMatchObject(fields));

test.each([
  ["Title", "title"],
  ["Notes", "notes"],
])("%s saves as it is typed", async (label, field) => {
  const user = await renderTask();

  await user.paste(await screen.findByLabelText(label), "Glasses first");

  await expectTask({ [field]: "Glasses first" });
});

test("an empty title gets a message and is not saved", async () => {
  const user = await renderTask();

  await user.clear(await screen.findByLabelText("Title"));

  expect(screen.getByRole("alert")).toHaveTextContent("Add a title.");
  await expectTask({ title: "Pack" });
});

test.each([
  ["Due, No date", "Tomorrow", { dueDate: "2027-01-14" }],
  ["Repeat, Never", "Every 2 weeks", { dueDate: "2027-01-13", repeatRule: { frequency: "biweekly" } }],
  ["Priority, None", "High", { priority: "high" }],
])("%s changes to %s", async (row, choice, expected) => {
  const user = await renderTask();
  await user.press(await findButton(row));

  await user.press(screen.getByRole("radio", { name: choice }));

  await expectTask(expected);
});

test("clearing the date makes a task undated", async () => {
  const user = await renderTask();
  await user.press(await findButton("Due, No date"));
  await user.press(screen.getByRole("radio", { name: "Tomorrow" }));
  await expectTask({ dueDate: "2027-01-14" });

  await user.press(await findButton("Clear date"));

  await expectTask({ dueDate: null });
});

test("a task moves to another list", async () => {
  const listId = await device.add("list", { name: "Move", sortIndex: 0 });
  const user = await renderTask();
  await user.press(await findButton("List, Inbox"));

  await user.press(screen.getByRole("radio", { name: "Move" }));

  await expectTask({ listId });
});

test("the star makes a task a favorite", async () => {
  const user = await renderTask();

  await user.press(await findButton("Star this task"));

  await expectTask({ isFavorite: true });
});

test("a typed subtask appears unchecked", async () => {
  const user = await renderTask();

  await user.type(await screen.findByLabelText("Add a subtask"), "Books", { submitEditing: true });

  expect(await screen.findByRole("checkbox", { name: "Books" })).not.toBeChecked();
});

describe("with an open subtask", () => {
  let subtaskId: string;

  beforeEach(async () => {
    subtaskId = await device.add("task", { title: "Books", parentTaskId: taskId });
  });

  test("Complete all completes both", async () => {
    const user = await renderTask();
    await user.press(await screen.findByRole("checkbox", { name: "Completed" }));

    await user.press(await findButton("Complete all"));

    expect(await screen.findByRole("checkbox", { name: "Books", checked: true })).toBeOnTheScreen();
    await expectTask({ status: "done" });
  });

  test("Not yet leaves the parent open", async () => {
    const user = await renderTask();
    await user.press(await screen.findByRole("checkbox", { name: "Completed" }));

    await user.press(await findButton("Not yet"));

    expect(screen.getByRole("checkbox", { name: "Completed" })).not.toBeChecked();
    await expectTask({ status: "open" });
  });

  test("the subtask links to its parent", async () => {
    const user = await renderTask(subtaskId);

    await user.press(await findButton("Part of Pack"));

    expect(await screen.findByDisplayValue("Pack")).toBeOnTheScreen();
  });

  test("the subtask takes no subtasks", async () => {
    await renderTask(subtaskId);

    await screen.findByDisplayValue("Books");
    expect(screen.queryByLabelText("Add a subtask")).toBeNull();
  });
});

describe("deleting a task", () => {
  async function deleteTask() {
    const user = await renderTask();
    await user.press(await findButton("Task options"));
    await user.press(await findButton("Delete task"));
  }

  test("leaves its screen", async () => {
    await deleteTask();

    expect(await screen.findByText("Nothing due today")).toBeOnTheScreen();
  });

  test("offers Undo", async () => {
    await deleteTask();

    expect(await findButton("Undo")).toBeOnTheScreen();
  });
});

test("a link to a deleted task says that it is gone", async () => {
  await device.runtime.executeCommand(deleteEntity("task", taskId));

  await renderTask();

  expect(await screen.findByText("This task is gone")).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

let device: TestDevice;
let listId: string;

beforeEach(async () => {
  device = await createTestDevice();
  listId = await device.add("list", { name: "Garden", sortIndex: 0 });
});

const expectList = (fields) =>
  waitFor(async () => expect(await device.get("list", listId)).toMatchObject(fields));

describe("the Lists page", () => {
  test("creates a project in the chosen color", async () => {
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton("New list"));
    await user.paste(screen.getByLabelText("Name"), "Move");
    await user.press(screen.getByRole("radio", { name: "Teal" }));
    await user.press(screen.getByRole("radio", { name: "Project" }));

    await user.press(await findButton("Create project"));

    await waitFor(async () =>
      expect((await device.getAll("list")).at(-1)).toMatchObject({
        name: "Move",
        kind: "project",
        color: "teal",
      }),
    );
  });

  test("opens a list once it is created", async () => {
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton("New list"));
    await user.paste(screen.getByLabelText("Name"), "Work");

    await user.press(await findButton("Create list"));

    expect(await screen.findByRole("heading", { name: "Work" })).toBeOnTheScreen();
  });

  test.each([
    ["empty", " ", "Add a name."],
    ["overlong", "a".repeat(81), "Keep it to 80 characters or fewer."],
  ])("keeps an %s name and says what is wrong", async (_name, name, message) => {
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton("New list"));
    await user.paste(screen.getByLabelText("Name"), name);

    await user.press(await findButton("Create list"));

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(screen.getByLabelText("Name").props.value).toBe(name);
  });

  test("edits a list's name, color and kind", async () => {
    const user = await renderApp(device, { path: "lists" });
    await user.longPress(await findButton(/^Garden/));
    await user.press(await findButton("Edit list"));

    await user.paste(screen.getByLabelText("Name"), "Allotment");
    await user.press(screen.getByRole("radio", { name: "Green" }));
    await user.press(screen.getByRole("radio", { name: "Project" }));

    await expectList({ name: "Allotment", color: "green", kind: "project" });
  });

  test("stars a list", async () => {
    const user = await renderApp(device, { path: "lists" });

    await user.press(await findButton("Star Garden"));

    expect(await findButton("Unstar Garden")).toBeOnTheScreen();
  });

  test("lets a screen reader move a list", async () => {
    await device.add("list", { name: "Work", sortIndex: 1 });
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton("Reorder"));

    fireEvent(await screen.findByLabelText("Reorder Garden"), "accessibilityAction", {
      nativeEvent: { actionName: "Move down" },
    });

    await waitFor(() => expect(screen.getAllByText(/^(Garden|Work)$/)[0]).toHaveTextContent("Work"));
  });

  test("opens the starred tasks", async () => {
    await device.add("task", { title: "Rake", listId, isFavorite: true });
    await device.add("task", { title: "Mow", listId });
    const user = await renderApp(device, { path: "lists" });

    await user.press(await findButton("Starred, 1 task"));

    expect(await findButton("Rake, Garden, starred")).toBeOnTheScreen();
    expect(screen.queryByText("Mow")).toBeNull();
  });
});

describe("the Projects page", () => {
  test("starts the first project", async () => {
    const user = await renderApp(device, { path: "projects" });
    await user.press(await findButton("Start a project"));
    await user.paste(screen.getByLabelText("Name"), "Move");

    await user.press(await findButton("Create project"));

    await waitFor(async () =>
      expect((await device.getAll("list")).at(-1)).toMatchObject({ name: "Move", kind: "project" }),
    );
  });

  test("shows a project's progress", async () => {
    const projectId = await device.add("list", { name: "Move", kind: "project", sortIndex: 1 });
    await device.add("task", { title: "Pack", listId: projectId, status: "done" });
    await device.add("task", { title: "Clean", listId: projectId });

    await renderApp(device, { path: "projects" });

    expect(await findButton("Move, 1 open, 50% done")).toBeOnTheScreen();
  });

  test("opens a project", async () => {
    const projectId = await device.add("list", { name: "Move", kind: "project", sortIndex: 1 });
    await device.add("task", { title: "Pack", listId: projectId });
    const user = await renderApp(device, { path: "projects" });

    await user.press(await findButton(/^Move, 1 open/));

    expect(await screen.findByRole("checkbox", { name: "Pack" })).toBeOnTheScreen();
  });
});

test("Starred completes a task", async () => {
  const taskId = await device.add("task", { title: "Rake", listId, isFavorite: true });
  const user = await renderApp(device, { path: "starred" });

  await user.press(await screen.findByRole("checkbox", { name: "Rake" }));

  await waitFor(async () => expect(await device.get("task", taskId)).toMatchObject({ status: "done" }));
});

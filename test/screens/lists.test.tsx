import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { INBOX_ID } from "../../src/domain/newEntities";
import { deleteEntity } from "../../src/services/commands/entityCommands";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

let device: TestDevice;
let listId: string;

beforeEach(async () => {
  device = await createTestDevice();
  listId = await device.add("list", { name: "Garden", sortIndex: 0 });
});

const findButton = (name) => screen.findByRole("button", { name });
const expectList = (fields) =>
  waitFor(async () => expect(await device.get("list", listId)).toMatchObject(fields));

async function addTasks(titles, fields = {}) {
  for (const title of titles) await device.add("task", { title, listId, ...fields });
}

/** Jest has no layout, so this starts where the swipeable row has recognized the gesture. */
async function swipeRow(title, direction) {
  fireEvent(await findButton(title), "swipeableWillOpen", direction);
}

describe("the Lists page", () => {
  test("creates a project in the chosen color and opens it", async () => {
    const user = await renderApp(device, { path: "lists" });
    await user.press(await findButton("New list"));
    await user.paste(screen.getByLabelText("Name"), "Move");
    await user.press(screen.getByRole("radio", { name: "Teal" }));
    await user.press(screen.getByRole("radio", { name: "Project" }));

    await user.press(await findButton("Create project"));

    expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
    expect((await device.getAll("list")).at(-1)).toMatchObject({
      name: "Move",
      kind: "project",
      color: "teal",
    });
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
    await addTasks(["Rake"], { isFavorite: true });
    await addTasks(["Mow"]);
    const user = await renderApp(device, { path: "lists" });

    await user.press(await findButton("Starred, 1 task"));

    expect(await findButton("Rake, Garden, starred")).toBeOnTheScreen();
    expect(screen.queryByText("Mow")).toBeNull();
  });
});

describe("a list", () => {
  const renderList = () => renderApp(device, { path: `list/${listId}` });

  test("acceptance check 2: a weekdays task due Friday repeats on Monday", async () => {
    await addTasks(["Water"], {
      dueDate: "2027-01-15",
      repeatRule: { frequency: "weekdays", anchorDate: "2027-01-15" },
    });
    const user = await renderList();

    await user.press(await screen.findByRole("checkbox", { name: "Water" }));

    expect(await findButton("Water, Mon, Weekdays")).toBeOnTheScreen();
  });

  test("acceptance check 4: Undo brings back a task deleted by a swipe", async () => {
    await addTasks(["Rake", "Mow", "Prune"]);
    const user = await renderList();
    await swipeRow("Mow", "left");
    await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(2));

    await user.press(await findButton("Undo"));

    await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(3));
  });

  test("acceptance check 5: one of four tasks done shows 25%", async () => {
    listId = await device.add("list", { name: "Move", kind: "project", sortIndex: 1 });
    await addTasks(["Pack", "Clean", "Book the van", "Hand back the keys"]);
    await renderList();

    await swipeRow("Pack", "right");

    expect(
      await screen.findByRole("progressbar", { name: "Progress", value: { now: 25 } }),
    ).toBeOnTheScreen();
  });

  test("adds a task with the date that its text names", async () => {
    const user = await renderList();

    await user.type(await screen.findByLabelText("Add a task"), "Mow tomorrow", { submitEditing: true });

    expect(await findButton("Mow, Tomorrow")).toBeOnTheScreen();
    expect(screen.getByLabelText("Add a task")).toHaveDisplayValue("");
  });

  test("keeps an overlong task in the input and says what is wrong", async () => {
    const user = await renderList();
    const input = await screen.findByLabelText("Add a task");
    await user.paste(input, "a".repeat(201));

    await user.press(await findButton("Save"));

    expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 200 characters or fewer.");
    expect(input).toHaveDisplayValue("a".repeat(201));
  });

  test("keeps the text of a task that could not be saved", async () => {
    const user = await renderList();
    await user.paste(await screen.findByLabelText("Add a task"), "Mow");
    await device.adapters.connection.runScript("PRAGMA query_only = ON");

    await user.press(await findButton("Save"));

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Add a task")).toHaveDisplayValue("Mow");
  });

  test("shows completed tasks only once their section is expanded", async () => {
    await addTasks(["Rake"], { status: "done", completedAt: "2027-01-10T08:00:00.000Z" });
    const user = await renderList();
    const toggle = await findButton("Completed, 1");
    expect(screen.queryByText("Rake")).toBeNull();

    await user.press(toggle);

    expect(await screen.findByRole("checkbox", { name: "Rake" })).toBeChecked();
  });

  test("shows its events and open questions", async () => {
    await device.add("event", { title: "Plant fair", listId, schedule: createAllDaySchedule("2027-03-06") });
    await device.add("question", { text: "When is the last frost?", listId });

    await renderList();

    expect(await screen.findByText("Plant fair")).toBeOnTheScreen();
    expect(screen.getByText("When is the last frost?")).toBeOnTheScreen();
  });

  test("is deleted from its menu", async () => {
    const user = await renderList();
    await user.press(await findButton("List options"));

    await user.press(await findButton("Delete list"));

    expect(await screen.findByText("Deleted “Garden”")).toBeOnTheScreen();
    await expectList({ deletedAt: expect.any(String) });
  });

  test("offers neither Share nor Delete when it is Inbox", async () => {
    const user = await renderApp(device, { path: `list/${INBOX_ID}` });

    await user.press(await findButton("List options"));

    expect(await findButton("Add an event")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Share|Delete)/ })).toBeNull();
  });
});

describe("Recently deleted", () => {
  beforeEach(() => device.runtime.executeCommand(deleteEntity("list", listId)));

  test("restores a list", async () => {
    const user = await renderApp(device, { path: "settings/recently-deleted" });

    await user.press(await findButton("Restore Garden"));

    expect(await screen.findByText("Nothing deleted")).toBeOnTheScreen();
    await expectList({ deletedAt: null });
  });

  test("deletes a list forever after asking", async () => {
    const user = await renderApp(device, { path: "settings/recently-deleted" });
    await user.press(await findButton("Garden, List · 30 days left"));
    await user.press(await findButton("Delete forever"));

    await user.press(await findButton("Delete forever"));

    await waitFor(async () => expect(await device.get("list", listId)).toBeUndefined());
  });
});

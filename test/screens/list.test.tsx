import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { findButton, makeDatabaseReadOnly } from "./screenTestSupport";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { INBOX_ID } from "../../src/domain/newEntities";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

let device: TestDevice;
let listId: string;

beforeEach(async () => {
  device = await createTestDevice();
  listId = await device.add("list", { name: "Garden", sortIndex: 0 });
});

async function addTasks(titles, fields = {}) {
  const taskIds = [];
  for (const title of titles) taskIds.push(await device.add("task", { title, listId, ...fields }));
  return taskIds;
}

/** A negative `translationX` swipes left. */
async function swipeRow(taskId, translationX, endEvent = {}) {
  const gesture = await waitFor(() => getByGestureTestId(`swipe-${taskId}`));
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX, velocityX: 0, ...endEvent },
    ]),
  );
}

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
    const [, taskId] = await addTasks(["Rake", "Mow", "Prune"]);
    const user = await renderList();
    await swipeRow(taskId, -120);
    await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(2));

    await user.press(await findButton("Undo"));

    await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(3));
  });

  test.each([
    ["a short swipe", -40, {}],
    ["a swipe to the right that is flicked back", 20, { velocityX: -3_000 }],
    ["a swipe that the system cancels", -120, { state: State.CANCELLED }],
  ])("%s deletes nothing", async (_name, translationX, endEvent) => {
    const [keptId, deletedId] = await addTasks(["Rake", "Mow"]);
    await renderList();

    await swipeRow(keptId, translationX, endEvent);
    await swipeRow(deletedId, -120);

    await waitFor(() => expect(screen.queryByRole("checkbox", { name: "Mow" })).toBeNull());
    expect(screen.getByRole("checkbox", { name: "Rake" })).toBeOnTheScreen();
  });

  test("acceptance check 5: one of four tasks done shows 25%", async () => {
    listId = await device.add("list", { name: "Move", kind: "project", sortIndex: 1 });
    const [taskId] = await addTasks(["Pack", "Clean", "Book the van", "Hand back the keys"]);
    await renderList();

    await swipeRow(taskId, 120);

    expect(
      await screen.findByRole("progressbar", { name: "Progress", value: { now: 25 } }),
    ).toBeOnTheScreen();
  });

  test("adds a task with the date that its text names", async () => {
    const user = await renderList();

    await user.type(await screen.findByLabelText("Add a task"), "Mow tomorrow", { submitEditing: true });

    expect(await findButton("Mow, Tomorrow")).toBeOnTheScreen();
  });

  test("clears the input once its task is added", async () => {
    const user = await renderList();

    await user.type(await screen.findByLabelText("Add a task"), "Mow", { submitEditing: true });

    await findButton("Mow");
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
    await makeDatabaseReadOnly(device);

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

  test("shows its events", async () => {
    await device.add("event", { title: "Plant fair", listId, schedule: createAllDaySchedule("2027-03-06") });

    await renderList();

    expect(await screen.findByText("Plant fair")).toBeOnTheScreen();
  });

  test("shows its open questions", async () => {
    await device.add("question", { text: "When is the last frost?", listId });

    await renderList();

    expect(await screen.findByText("When is the last frost?")).toBeOnTheScreen();
  });

  test("is deleted from its menu", async () => {
    const user = await renderList();
    await user.press(await findButton("List options"));

    await user.press(await findButton("Delete list"));

    expect(await screen.findByText("Deleted “Garden”")).toBeOnTheScreen();
    expect(await device.get("list", listId)).toMatchObject({ deletedAt: expect.any(String) });
  });

  test("offers neither Share nor Delete when it is Inbox", async () => {
    const user = await renderApp(device, { path: `list/${INBOX_ID}` });

    await user.press(await findButton("List options"));

    expect(await findButton("Add an event")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Share|Delete)/ })).toBeNull();
  });
});

import {
  selectListContents,
  selectOpenListTasks,
  selectPastListEvents,
} from "../../../src/database/queries/planning/listContents";
import { selectLists } from "../../../src/database/queries/planning/lists";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { createList, editList, reorderLists } from "../../../src/services/commands/listCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const FIRST_PAGE = { limit: 50, offset: 0 };
const listId = "home";

let device: TestDevice;

const execute = (command) => device.runtime.executeCommand(command);
const getListNames = async () => (await device.runtime.database.read(selectLists)).map((list) => list.name);
const getContents = () =>
  device.runtime.database.read((reader) => selectListContents(reader, { listId, today: TODAY }));

beforeEach(async () => {
  device = await createTestDevice();
  await execute(createList(listId, { name: "Home" }));
});

test("a new list comes last", async () => {
  await execute(createList("errands", { name: " Errands\n" }));

  expect(await getListNames()).toEqual(["Inbox", "Home", "Errands"]);
});

test.each([
  ["empty", " ", "Add a name."],
  ["overlong", "a".repeat(81), "Keep it to 80 characters or fewer."],
])("an %s name is refused", async (_name, name, expected) => {
  await expect(execute(editList(listId, { name }))).rejects.toThrow(expected);
});

test("Inbox cannot be deleted", async () => {
  await expect(execute(deleteEntity("list", INBOX_ID))).rejects.toThrow("Inbox can’t be deleted.");
});

test("reordering lists leaves Inbox and the projects in position", async () => {
  await execute(createList("move", { name: "Move", kind: "project" }));
  await execute(createList("work", { name: "Work" }));

  await execute(reorderLists(["work", listId]));

  expect(await getListNames()).toEqual(["Inbox", "Work", "Move", "Home"]);
});

test("reordering separates lists that share a sortIndex", async () => {
  const workId = await device.add("list", { name: "Work", sortIndex: 0 });

  await execute(reorderLists([workId, listId]));

  expect(await getListNames()).toEqual(["Inbox", "Work", "Home"]);
});

test("Undo after deleting a list restores all of it", async () => {
  const taskId = await device.add("task", { title: "Paint", listId });
  await device.add("task", { title: "Buy brushes", listId, parentTaskId: taskId });
  await device.add("question", { text: "Which color?", listId, taskId });
  await device.add("event", { title: "Painter", listId, schedule: createAllDaySchedule(TODAY) });
  const countEntities = () =>
    Promise.all(
      ["list", "task", "question", "event"].map(async (type) => (await device.getAll(type)).length),
    );
  const undoChanges = await execute(deleteEntity("list", listId));
  expect(await countEntities()).toEqual([1, 0, 0, 0]);

  await execute(undoCommand(undoChanges));

  expect(await countEntities()).toEqual([2, 2, 1, 1]);
});

test("tasks are ordered by priority, then due date, then creation", async () => {
  await device.add("task", { title: "Undated 1", listId });
  await device.add("task", { title: "Undated 2", listId });
  await device.add("task", { title: "Friday", listId, dueDate: "2027-01-15" });
  await device.add("task", { title: "Today", listId, dueDate: TODAY });
  await device.add("task", { title: "Low", listId, priority: "low", dueDate: TODAY });
  await device.add("task", { title: "High", listId, priority: "high" });

  const tasks = await device.runtime.database.read((reader) =>
    selectOpenListTasks(reader, listId, FIRST_PAGE),
  );

  expect(tasks.map((task) => task.title)).toEqual([
    "High",
    "Low",
    "Today",
    "Friday",
    "Undated 1",
    "Undated 2",
  ]);
});

test("the counts leave out subtasks and deleted tasks", async () => {
  const parentTaskId = await device.add("task", { title: "Paint", listId });
  await device.add("task", { title: "Buy brushes", listId, parentTaskId });
  await execute(completeTask(await device.add("task", { title: "Sand", listId })));
  await execute(deleteEntity("task", await device.add("task", { title: "Tile", listId })));

  expect((await getContents()).list).toMatchObject({ openCount: 1, doneCount: 1 });
});

test("a past birthday shows on its next date", async () => {
  await device.add("event", {
    title: "Mia",
    kind: "birthday",
    listId,
    schedule: createAllDaySchedule("2019-01-02"),
  });

  expect(await getContents()).toMatchObject({
    upcomingEvents: [{ schedule: { startDate: "2028-01-02" } }],
    pastEventCount: 0,
  });
});

test("an event that has ended is among the past events", async () => {
  await device.add("event", { title: "Painter", listId, schedule: createAllDaySchedule("2027-01-12") });

  expect(
    await device.runtime.database.read((reader) =>
      selectPastListEvents(reader, { listId, today: TODAY }, FIRST_PAGE),
    ),
  ).toMatchObject([{ title: "Painter" }]);
});

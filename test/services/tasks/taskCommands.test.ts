import { selectDaySummary } from "../../../src/database/queries/planning/overview";
import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { completeTask, reopenTask } from "../../../src/services/commands/taskCompletion";
import { addSubtask, moveTask, rescheduleTask } from "../../../src/services/commands/taskEdits";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const EARLIER = "2027-01-10T08:00:00.000Z";

let device: TestDevice;
let taskId, openSubtaskId, doneSubtaskId;

beforeEach(async () => {
  device = await createTestDevice();
  taskId = await device.add("task", { title: "Pack", dueDate: TODAY });
  openSubtaskId = await device.add("task", { title: "Books", parentTaskId: taskId });
  doneSubtaskId = await device.add("task", {
    title: "Plates",
    parentTaskId: taskId,
    status: "done",
    completedAt: EARLIER,
  });
});

const execute = (command) => device.runtime.executeCommand(command);

describe("completing", () => {
  test("a parent completes its open subtasks", async () => {
    await execute(completeTask(taskId));

    expect((await device.getAll("task")).map((task) => task.status)).toEqual(["done", "done", "done"]);
  });

  test("Undo restores each subtask's earlier status", async () => {
    await execute(undoCommand(await execute(completeTask(taskId))));

    expect(await device.getAll("task")).toMatchObject([
      { status: "open" },
      { status: "open", completedAt: null },
      { status: "done", completedAt: EARLIER },
    ]);
  });

  test("a completed task changes nothing", async () => {
    expect(await execute(completeTask(doneSubtaskId))).toEqual([]);
  });

  test("a deleted task changes nothing", async () => {
    await execute(deleteEntity("task", taskId));

    expect(await execute(completeTask(taskId))).toEqual([]);
  });

  test.each([
    ["stays on the Overview that day", TODAY, ["Pack"]],
    ["leaves the Overview the next day", "2027-01-14", []],
  ])("a due task %s", async (_name, date, expected) => {
    await execute(completeTask(taskId));

    const { doneTasks } = await device.runtime.database.read((reader) => selectDaySummary(reader, date));
    expect(doneTasks.map((task) => task.title)).toEqual(expected);
  });
});

describe("subtasks", () => {
  test.each([
    ["reopening", () => reopenTask(openSubtaskId)],
    ["adding", () => addSubtask(taskId, "Lamps")],
  ])("%s one reopens a completed parent", async (_name, createCommand) => {
    await execute(completeTask(taskId));

    await execute(createCommand());

    expect(await device.get("task", taskId)).toMatchObject({ status: "open" });
  });

  test("nest one level only", async () => {
    await expect(execute(addSubtask(openSubtaskId, "Novels"))).rejects.toThrow(
      "A subtask can’t have subtasks",
    );
  });

  test("need a title", async () => {
    await expect(execute(addSubtask(taskId, "  "))).rejects.toThrow("Add a title.");
  });
});

describe("moving to another list", () => {
  let listId;

  beforeEach(async () => {
    listId = await device.add("list", { name: "Move", sortIndex: 0 });
  });

  test("takes the subtasks and the question along", async () => {
    await device.add("question", { text: "How many boxes?", taskId });

    await execute(moveTask(taskId, listId));

    expect(
      [...(await device.getAll("task")), ...(await device.getAll("question"))].map((entity) => entity.listId),
    ).toEqual(Array(4).fill(listId));
  });

  test("makes a subtask a top-level task", async () => {
    await execute(moveTask(openSubtaskId, listId));

    expect(await device.get("task", openSubtaskId)).toMatchObject({ listId, parentTaskId: null });
  });

  test("is refused when that list is deleted", async () => {
    await execute(deleteEntity("list", listId));

    await expect(execute(moveTask(taskId, listId))).rejects.toThrow("That list has been deleted.");
    expect(await device.get("task", taskId)).toMatchObject({ listId: INBOX_ID });
  });
});

test("a new due date ends a snooze", async () => {
  const snoozedId = await device.add("task", {
    title: "Call",
    dueDate: TODAY,
    snoozedUntil: "2027-01-13T18:00:00.000Z",
  });

  await execute(rescheduleTask(snoozedId, { dueDate: "2027-01-20" }));

  expect(await device.get("task", snoozedId)).toMatchObject({ snoozedUntil: null });
});

import { copyEntities } from "./copyEntities";
import { selectDeletedItems } from "../../../src/database/queries/deletedItems";
import { getRetentionCutoff } from "../../../src/domain/retention";
import { getSuccessorId } from "../../../src/domain/tasks/completion";
import { updateEntity } from "../../../src/services/commands/entityCommands";
import { completeTask, reopenTask } from "../../../src/services/commands/taskCompletion";
import { addSubtask, rescheduleTask } from "../../../src/services/commands/taskEdits";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function addRepeatingTask(frequency, dueDate, fields = {}) {
  return device.add("task", {
    title: "Water the plants",
    dueDate,
    repeatRule: { frequency, anchorDate: dueDate },
    ...fields,
  });
}

async function getOpenTasks(source = device) {
  return (await source.getAll("task")).filter((task) => task.status === "open");
}

/** Completes the one open task `count` times, and returns the due date of each next instance. */
async function completeRepeatedly(count) {
  const dueDates = [];
  for (let index = 0; index < count; index += 1) {
    await device.runtime.executeCommand(completeTask((await getOpenTasks())[0].id));
    dueDates.push((await getOpenTasks())[0].dueDate);
  }
  return dueDates;
}

test.each([
  ["daily", "2027-01-15", ["2027-01-16", "2027-01-17"]],
  ["weekdays", "2027-01-15", ["2027-01-18", "2027-01-19"]],
  ["weekly", "2027-01-15", ["2027-01-22", "2027-01-29"]],
  ["biweekly", "2027-01-15", ["2027-01-29", "2027-02-12"]],
  ["monthly", "2027-01-31", ["2027-02-28", "2027-03-31"]],
  ["yearly", "2028-02-29", ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]],
])("a %s task due %s recurs on %j", async (frequency, dueDate, expected) => {
  await addRepeatingTask(frequency, dueDate);

  expect(await completeRepeatedly(expected.length)).toEqual(expected);
});

test("changing the due date moves the anchor", async () => {
  const taskId = await addRepeatingTask("monthly", "2027-01-31");

  await device.runtime.executeCommand(rescheduleTask(taskId, { dueDate: "2027-02-05" }));

  expect(await completeRepeatedly(1)).toEqual(["2027-03-05"]);
});

test("an overdue repeat skips ahead to one task after today", async () => {
  const taskId = await addRepeatingTask("daily", "2027-01-08");

  await device.runtime.executeCommand(completeTask(taskId));

  expect(await getOpenTasks()).toMatchObject([{ dueDate: "2027-01-14" }]);
});

test("the next instance keeps the list, notes, time, priority and star", async () => {
  const listId = await device.add("list", { name: "Home", sortIndex: 0 });
  const fields = { listId, notes: "Not the cactus", dueTime: "08:00", priority: "high", isFavorite: true };
  const taskId = await addRepeatingTask("weekly", "2027-01-15", fields);

  await device.runtime.executeCommand(completeTask(taskId));

  expect(await getOpenTasks()).toMatchObject([fields]);
});

test("the next instance has the subtasks, unchecked and in order", async () => {
  const taskId = await addRepeatingTask("weekly", "2027-01-15");
  await device.add("task", {
    title: "Kitchen",
    parentTaskId: taskId,
    status: "done",
    completedAt: "2027-01-12T08:00:00.000Z",
  });
  await device.add("task", { title: "Balcony", parentTaskId: taskId });

  await device.runtime.executeCommand(completeTask(taskId));

  const parentTaskId = getSuccessorId(taskId);
  expect(await getOpenTasks()).toMatchObject([
    { id: parentTaskId },
    { title: "Kitchen", parentTaskId },
    { title: "Balcony", parentTaskId },
  ]);
});

test("Undo removes the next instance", async () => {
  const taskId = await addRepeatingTask("daily", "2027-01-15");
  const undoChanges = await device.runtime.executeCommand(completeTask(taskId));

  await device.runtime.executeCommand(undoCommand(undoChanges));

  expect(await device.getAll("task")).toMatchObject([{ id: taskId, status: "open" }]);
});

test("complete, undo, complete leaves one successor", async () => {
  const taskId = await addRepeatingTask("daily", "2027-01-15");
  const undoChanges = await device.runtime.executeCommand(completeTask(taskId));
  await device.runtime.executeCommand(undoCommand(undoChanges));

  await device.runtime.executeCommand(completeTask(taskId));

  expect(await getOpenTasks()).toMatchObject([{ dueDate: "2027-01-16" }]);
});

test("two devices that complete the task offline leave one successor", async () => {
  const otherDevice = await createTestDevice();
  const taskId = await addRepeatingTask("daily", "2027-01-15");
  await copyEntities("task", device, otherDevice);
  await device.runtime.executeCommand(completeTask(taskId));
  await otherDevice.runtime.executeCommand(completeTask(taskId));

  await copyEntities("task", device, otherDevice);

  expect(await getOpenTasks(otherDevice)).toMatchObject([{ dueDate: "2027-01-16" }]);
});

describe("reopening a completed instance", () => {
  let taskId;

  beforeEach(async () => {
    taskId = await addRepeatingTask("daily", "2027-01-15");
    await device.add("task", { title: "Balcony", parentTaskId: taskId });
    await device.runtime.executeCommand(completeTask(taskId));
  });

  test("removes an unedited successor with its subtasks", async () => {
    await device.runtime.executeCommand(reopenTask(taskId));

    expect(await getOpenTasks()).toMatchObject([{ id: taskId }]);
  });

  test("puts nothing in Recently deleted", async () => {
    await device.runtime.executeCommand(reopenTask(taskId));

    const cutoff = getRetentionCutoff(device.adapters.clock.getNow());
    expect(
      await device.runtime.database.read((reader) =>
        selectDeletedItems(reader, cutoff, { limit: 10, offset: 0 }),
      ),
    ).toEqual([]);
  });

  test.each([
    ["has a new title", (successorId) => updateEntity("task", successorId, { title: "Water the ferns" })],
    ["has a new subtask", (successorId) => addSubtask(successorId, "Hallway")],
    ["is completed", (successorId) => completeTask(successorId)],
  ])("keeps a successor that %s", async (_name, createEdit) => {
    await device.runtime.executeCommand(createEdit(getSuccessorId(taskId)));

    await device.runtime.executeCommand(reopenTask(taskId));

    expect(await device.get("task", getSuccessorId(taskId))).toMatchObject({ deletedAt: null });
  });

  test("and completing it again does not overwrite an edited successor", async () => {
    await device.runtime.executeCommand(
      updateEntity("task", getSuccessorId(taskId), { title: "Water the ferns" }),
    );
    await device.runtime.executeCommand(reopenTask(taskId));

    await device.runtime.executeCommand(completeTask(taskId));

    expect(await device.get("task", getSuccessorId(taskId))).toMatchObject({ title: "Water the ferns" });
  });
});

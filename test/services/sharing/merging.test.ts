import { getSuccessorId } from "../../../src/domain/tasks/completion";
import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { completeTask, reopenTask } from "../../../src/services/commands/taskCompletion";
import { addAttachment } from "../../backup/backupTestSupport";
import { createHousehold, createSharingDevice } from "../../sharing/sharingDevices";

const SCHEDULE = { startDate: "2027-02-10", endDate: "2027-02-12", startTime: null, endTime: null };
const DAILY = { dueDate: "2027-01-13", repeatRule: { frequency: "daily", anchorDate: "2027-01-13" } };

let alex, jo, milkId, syncAll, server, invite;

beforeEach(async () => {
  ({ alex, jo, milkId, syncAll, server, invite } = await createHousehold());
});

function goOffline() {
  alex.link.isOffline = jo.link.isOffline = true;
}

const getOnBoth = (entityType, id) => Promise.all([alex.get(entityType, id), jo.get(entityType, id)]);

describe("what is shared", () => {
  test("the list's name, color and kind", async () => {
    await alex.run(updateEntity("list", alex.listId, { name: "Food", kind: "project" }));
    await syncAll();
    expect(await jo.get("list", jo.listId)).toMatchObject({ name: "Food", color: "green", kind: "project" });
  });

  test("subtasks, events and questions", async () => {
    const { listId } = alex;
    const subtaskId = await alex.add("task", { title: "Oat", listId, parentTaskId: milkId });
    const questionId = await alex.add("question", { text: "Which brand?", listId, taskId: subtaskId });
    const eventId = await alex.add("event", { title: "Market", listId, schedule: SCHEDULE });
    await syncAll();
    expect(await jo.get("task", subtaskId)).toMatchObject({ listId: jo.listId, parentTaskId: milkId });
    expect(await jo.get("question", questionId)).toMatchObject({ listId: jo.listId, taskId: subtaskId });
    expect(await jo.get("event", eventId)).toMatchObject({ listId: jo.listId, schedule: SCHEDULE });
  });

  test("not favorites, order, snoozes, calendar ids or attachments", async () => {
    const eventId = await alex.add("event", { title: "Market", listId: alex.listId, schedule: SCHEDULE });
    await syncAll();
    alex.link.requests.length = 0;
    await alex.run(updateEntity("list", alex.listId, { isFavorite: true, sortIndex: 9 }));
    await alex.run(
      updateEntity("task", milkId, { isFavorite: true, snoozedUntil: "2027-01-14T10:00:00.000Z" }),
    );
    await alex.run(updateEntity("event", eventId, { calendarEventId: "calendar-1" }));
    await addAttachment(alex, milkId, "receipt.txt", new Uint8Array(1));
    await syncAll();
    expect(alex.link.requests.filter(({ method }) => method !== "GET")).toEqual([]);
  });

  test("not what was in Recently deleted before sharing", async () => {
    const listId = await alex.add("list", { name: "Party", sortIndex: 1 });
    await alex.run(deleteEntity("task", await alex.add("task", { title: "Secret", listId })));
    await alex.share(listId);
    expect(JSON.stringify(alex.link.requests)).not.toContain("Secret");
  });

  test("a list of 3,000 tasks, in batches", async () => {
    const listId = await alex.add("list", { name: "Archive", sortIndex: 1 });
    await Promise.all(
      Array.from({ length: 3000 }, (_, index) => alex.add("task", { title: `Item ${index}`, listId })),
    );
    const joListId = await jo.join(await alex.share(listId));
    expect(await jo.getTitles(joListId)).toEqual(await alex.getTitles(listId));
  });
});

describe("conflicts", () => {
  test("edits to different fields both survive", async () => {
    goOffline();
    await alex.run(updateEntity("task", milkId, { title: "Oat milk" }));
    await jo.run(updateEntity("task", milkId, { priority: "high" }));
    await syncAll();
    const expected = { title: "Oat milk", priority: "high" };
    expect(await getOnBoth("task", milkId)).toMatchObject([expected, expected]);
  });

  test("the later edit to a field wins, though it is pushed first", async () => {
    goOffline();
    jo.adapters.clock.advanceMinutes(1);
    await jo.run(updateEntity("task", milkId, { title: "Earlier" }));
    alex.adapters.clock.advanceMinutes(2);
    await alex.run(updateEntity("task", milkId, { title: "Later" }));
    await syncAll();
    expect(await getOnBoth("task", milkId)).toMatchObject([{ title: "Later" }, { title: "Later" }]);
  });

  test("an edit made offline at 10:00 and pushed at 10:10 reaches a member who pulled at 10:05", async () => {
    alex.link.isOffline = true;
    await alex.run(updateEntity("task", milkId, { title: "Oat milk" }));
    jo.adapters.clock.advanceMinutes(5);
    await jo.add("task", { title: "Eggs", listId: jo.listId });
    await jo.sync();
    alex.adapters.clock.advanceMinutes(10);
    await syncAll();
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Oat milk"]);
  });

  test("an edit made after seeing one from a clock a year ahead wins", async () => {
    alex.adapters.clock.advanceMinutes(365 * 24 * 60);
    await alex.run(updateEntity("task", milkId, { title: "From the future" }));
    await syncAll();
    expect(await jo.getTitles(jo.listId)).toEqual(["From the future"]);
    await jo.run(updateEntity("task", milkId, { title: "From today" }));
    await syncAll();
    expect(await alex.getTitles(alex.listId)).toEqual(["From today"]);
  });

  test("an event's start and end merge as one field", async () => {
    const eventId = await alex.add("event", { title: "Trip", listId: alex.listId, schedule: SCHEDULE });
    await syncAll();
    goOffline();
    await alex.run(updateEntity("event", eventId, { schedule: { ...SCHEDULE, startDate: "2027-02-12" } }));
    jo.adapters.clock.advanceMinutes(1);
    const schedule = { ...SCHEDULE, endDate: "2027-02-10" };
    await jo.run(updateEntity("event", eventId, { schedule }));
    await syncAll();
    expect(await getOnBoth("event", eventId)).toMatchObject([{ schedule }, { schedule }]);
  });

  test("a subtask added while its task was deleted becomes a task of its own", async () => {
    goOffline();
    await alex.run(deleteEntity("task", milkId));
    const subtaskId = await jo.add("task", { title: "Oat", listId: jo.listId, parentTaskId: milkId });
    await syncAll();
    const expected = { parentTaskId: null, deletedAt: null };
    expect(await getOnBoth("task", subtaskId)).toMatchObject([expected, expected]);
  });

  test("a subtask added while its task was completed becomes a task of its own", async () => {
    goOffline();
    await alex.run(completeTask(milkId));
    const subtaskId = await jo.add("task", { title: "Oat", listId: jo.listId, parentTaskId: milkId });
    await syncAll();
    const expected = { parentTaskId: null, status: "open" };
    expect(await getOnBoth("task", subtaskId)).toMatchObject([expected, expected]);
  });

  test("another member's new date ends a snooze", async () => {
    await jo.run(updateEntity("task", milkId, { snoozedUntil: "2027-01-13T20:00:00.000Z" }));
    await alex.run(updateEntity("task", milkId, { dueDate: "2027-01-20" }));
    await syncAll();
    expect(await jo.get("task", milkId)).toMatchObject({ dueDate: "2027-01-20", snoozedUntil: null });
  });
});

test.each([
  ["completes", (taskId) => completeTask(taskId)],
  ["deletes", (taskId) => deleteEntity("task", taskId)],
])("a reminder is canceled when another member %s its task", async (_verb, createCommand) => {
  const getScheduled = () => jo.adapters.notifications.getState().scheduled;
  await alex.run(updateEntity("task", milkId, { dueDate: "2027-01-20" }));
  await syncAll();
  expect(getScheduled()).toHaveLength(1);
  await alex.run(createCommand(milkId));
  await syncAll();
  expect(getScheduled()).toEqual([]);
});

test("a reminder follows another member's new due date", async () => {
  await alex.run(updateEntity("task", milkId, { dueDate: "2027-01-20" }));
  await syncAll();
  await alex.run(updateEntity("task", milkId, { dueDate: "2027-01-22" }));
  await syncAll();
  expect(jo.adapters.notifications.getState().scheduled).toMatchObject([
    { fireAt: new Date("2027-01-22T09:00") },
  ]);
});

describe("a repeating task", () => {
  beforeEach(async () => {
    await alex.run(updateEntity("task", milkId, DAILY));
    await syncAll();
  });

  const getOpenTasks = async (device, listId) =>
    (await device.getAll("task")).filter((task) => task.status === "open" && task.listId === listId);

  test("completed offline by two members has one successor", async () => {
    goOffline();
    await alex.run(completeTask(milkId));
    await jo.run(completeTask(milkId));
    await syncAll();
    expect(await getOpenTasks(jo, jo.listId)).toMatchObject([{ id: getSuccessorId(milkId) }]);
  });

  test("has one successor also when a member has it under another id", async () => {
    const sam = await createSharingDevice(server);
    await sam.join(invite, "Sam");
    await sam.actions.endMembership(invite.sharedId);
    const listId = await sam.join(invite, "Sam");
    const [{ id }] = await getOpenTasks(sam, listId);
    await alex.run(completeTask(milkId));
    await sam.run(completeTask(id));
    await sam.sync();
    await syncAll();
    expect(await getOpenTasks(alex, alex.listId)).toHaveLength(1);
    expect(await getOpenTasks(sam, listId)).toHaveLength(1);
  });

  test("reopened by another member loses its unedited successor", async () => {
    await alex.run(completeTask(milkId));
    await syncAll();
    await jo.run(reopenTask(milkId));
    await syncAll();
    expect(await getOpenTasks(alex, alex.listId)).toMatchObject([{ id: milkId }]);
  });
});

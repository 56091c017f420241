import { randomUUID } from "node:crypto";

import { INBOX_ID } from "../../../src/domain/newEntities";
import { createHousehold } from "../../sharing/sharingDevices";

const TASK_FIELDS = {
  createdAt: "2027-01-13T10:00:00.000Z",
  deletedAt: null,
  parentTaskId: null,
  title: "From Jo",
  notes: "",
  dueDate: null,
  dueTime: null,
  priority: "none",
  status: "open",
  completedAt: null,
  repeatRule: null,
};

let alex, jo, sharedId, milkId;

beforeEach(async () => {
  ({ alex, jo, sharedId, milkId } = await createHousehold());
});

/** Pushes as Jo a change that the app would not make, with a timestamp that wins, and lets Alex pull it. */
async function pushRawChange(entityType, entityId, fields) {
  const timestamps = Object.fromEntries(Object.keys(fields).map((name) => [name, "001900000000000-00000-a"]));
  const { status } = await jo.link.sendRequest({
    method: "POST",
    path: `/shares/${sharedId}/changes`,
    token: await jo.runtime.sharing.preferences.getShareId(),
    body: { changes: [{ changeId: randomUUID(), entityType, entityId, fields, timestamps }] },
  });
  expect(status).toBe(204);
  await alex.sync();
}

test("an edit with the id of a private task changes nothing", async () => {
  const taskId = await alex.add("task", { title: "Private" });
  await pushRawChange("task", taskId, { title: "From Jo", deletedAt: TASK_FIELDS.createdAt });
  expect(await alex.getTitles(INBOX_ID)).toEqual(["Private"]);
});

test("a new task with the id of a private task becomes a separate task", async () => {
  await pushRawChange("task", await alex.add("task", { title: "Private" }), TASK_FIELDS);
  expect(await alex.getTitles(INBOX_ID)).toEqual(["Private"]);
  expect(await alex.getTitles(alex.listId)).toEqual(["From Jo", "Milk"]);
});

test("a new task with the id of a task in another share leaves that task alone", async () => {
  const listId = await alex.add("list", { name: "Work", sortIndex: 1 });
  const taskId = await alex.add("task", { title: "Report", listId });
  await alex.share(listId);
  await pushRawChange("task", taskId, TASK_FIELDS);
  expect(await alex.getTitles(listId)).toEqual(["Report"]);
});

test("a new task cannot take the id of a note, whose attachments it would own", async () => {
  const noteId = await alex.add("note", {});
  await pushRawChange("task", noteId, TASK_FIELDS);
  expect(await alex.get("task", noteId)).toBeUndefined();
});

test("a subtask cannot attach to a private task", async () => {
  const subtaskId = randomUUID();
  await pushRawChange("task", subtaskId, {
    ...TASK_FIELDS,
    parentTaskId: await alex.add("task", { title: "Private" }),
  });
  expect(await alex.get("task", subtaskId)).toMatchObject({ listId: alex.listId, parentTaskId: null });
});

test("a task cannot become its own subtask", async () => {
  await pushRawChange("task", milkId, { parentTaskId: milkId });
  expect(await alex.get("task", milkId)).toMatchObject({ parentTaskId: null });
});

test("a list change with the id of Inbox changes no list", async () => {
  const lists = await alex.getAll("list");
  await pushRawChange("list", INBOX_ID, { name: "From Jo", kind: "list", color: "rose" });
  expect(await alex.getAll("list")).toEqual(lists);
});

test("a pulled change that is invalid is skipped, and the rest of its page applies", async () => {
  await jo.add("task", { title: "Eggs", listId: jo.listId });
  await jo.sync();
  alex.link.intercept = async (request, deliver) => {
    const response = await deliver(request);
    response.body.entries.unshift({ authorId: "unknown", change: { entityType: "note" } });
    return response;
  };
  await alex.sync();
  expect(await alex.getTitles(alex.listId)).toEqual(["Eggs", "Milk"]);
});

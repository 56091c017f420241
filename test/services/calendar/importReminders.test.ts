import {
  createSimulatedReminderStore,
  type SimulatedReminderList,
} from "../../../dev/calendar/simulatedReminderStore";
import { INBOX_ID } from "../../../src/domain/newEntities";
import { importReminders } from "../../../src/services/calendar/importReminders";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const FRIDAY = new Date("2027-01-15T00:00").toISOString();
const SHOPPING = {
  name: "Shopping",
  reminders: [{ title: "Milk" }, { title: "Eggs" }, { title: "Rice", isCompleted: true }],
};

async function runImport(device: TestDevice, lists: SimulatedReminderList[], onProgress = jest.fn()) {
  const store = createSimulatedReminderStore(lists);
  return importReminders(device.runtime, store, await store.listReminderLists(), onProgress);
}

async function importOne(reminder: SimulatedReminderList["reminders"][number]) {
  const device = await createTestDevice();
  const result = await runImport(device, [{ name: "Home", reminders: [{ title: "Bins", ...reminder }] }]);
  return { result, task: (await device.getAll("task"))[0] };
}

test("a reminder list becomes a list with its open reminders", async () => {
  const device = await createTestDevice();

  const result = await runImport(device, [SHOPPING]);

  const [, list] = await device.getAll("list");
  expect(list.name).toBe("Shopping");
  expect(await device.getAll("task")).toMatchObject([
    { title: "Milk", listId: list.id },
    { title: "Eggs", listId: list.id },
  ]);
  expect(result).toMatchObject({ importedCount: 2, completedCount: 1, duplicateCount: 0, newListCount: 1 });
});

test("importing twice adds nothing, and says how many were skipped", async () => {
  const device = await createTestDevice();
  await runImport(device, [SHOPPING]);

  const result = await runImport(device, [SHOPPING]);

  expect(result).toMatchObject({ importedCount: 0, completedCount: 1, duplicateCount: 2, newListCount: 0 });
  expect(await device.getAll("task")).toHaveLength(2);
});

test("a duplicate has the same title, list and due date, whatever its case and spacing", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Call Zoë", dueDate: "2027-01-15" });

  const result = await runImport(device, [
    { name: " inbox", reminders: [{ title: "call  Zoe\u0308 ", dueAt: FRIDAY }, { title: "Call Zoë" }] },
    { name: "Work", reminders: [{ title: "Call Zoë", dueAt: FRIDAY }] },
  ]);

  expect(result).toMatchObject({ importedCount: 2, duplicateCount: 1, newListCount: 1 });
  expect((await device.getAll("task"))[1]).toMatchObject({ listId: INBOX_ID, dueDate: null });
});

test("reminders never go into a shared list of the same name", async () => {
  const device = await createTestDevice();
  const sharedListId = await device.add("list", { name: "Shopping", sortIndex: 0, sharedId: "shared" });

  await runImport(device, [SHOPPING]);

  expect((await device.getAll("task")).map(({ listId }) => listId === sharedListId)).toEqual([false, false]);
});

test("progress is reported after each list", async () => {
  const onProgress = jest.fn();

  await runImport(await createTestDevice(), [SHOPPING, { name: "Work", reminders: [] }], onProgress);

  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test("notes, the due date and the time are kept", async () => {
  const { task } = await importOne({ notes: "Green one", dueAt: new Date("2027-01-15T18:30").toISOString() });

  expect(task).toMatchObject({ notes: "Green one", dueDate: "2027-01-15", dueTime: "18:30" });
});

test("a reminder with a date only gets no time", async () => {
  expect((await importOne({ dueAt: FRIDAY })).task).toMatchObject({ dueDate: "2027-01-15", dueTime: null });
});

test("the end of a long title goes to the notes", async () => {
  const { task } = await importOne({ title: `${"a".repeat(199)} and more`, notes: "Note" });

  expect(task).toMatchObject({ title: "a".repeat(199), notes: "and more\n\nNote" });
});

test("notes over the limit are cut and counted", async () => {
  const { task, result } = await importOne({ notes: "a".repeat(20_001) });

  expect([task.notes.length, result.shortenedCount]).toEqual([20_000, 1]);
});

test("a reminder with no title is kept", async () => {
  expect((await importOne({ title: " " })).task.title).toBe("Untitled reminder");
});

const WEEKLY = { frequency: "weekly" as const, interval: 1, weekdays: [], hasConstraints: false };

test.each([
  ["daily", { frequency: "daily" }],
  ["weekdays", { weekdays: [6, 2, 3, 4, 5] }],
  ["weekly", {}],
  ["weekly", { weekdays: [6] }],
  ["biweekly", { interval: 2 }],
  ["monthly", { frequency: "monthly" }],
  ["yearly", { frequency: "yearly" }],
])("the repeat becomes %s for %j", async (frequency, rule) => {
  const { task } = await importOne({ dueAt: FRIDAY, recurrence: { ...WEEKLY, ...rule } });

  expect(task.repeatRule).toEqual({ frequency, anchorDate: "2027-01-15" });
});

test.each([{ interval: 3 }, { weekdays: [2, 6] }, { weekdays: [2] }, { hasConstraints: true }])(
  "the unsupported repeat %j is dropped and counted",
  async (rule) => {
    const { task, result } = await importOne({ dueAt: FRIDAY, recurrence: { ...WEEKLY, ...rule } });

    expect([task.repeatRule, result.droppedRepeatCount]).toEqual([null, 1]);
  },
);

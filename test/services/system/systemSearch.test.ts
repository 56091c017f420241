import { createEntityChange } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { createTestDevice } from "../../support/createTestDevice";

const createParagraph = (text) => ({ type: "paragraph", text, boldRanges: [], checked: false });

async function findItems({ runtime, adapters }, query = "") {
  await runtime.reconcile();
  return adapters.system.findItems(query);
}

async function createDeviceWithIndexedTask() {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Sign the lease" });
  await device.runtime.reconcile();
  return { device, taskId };
}

test("tasks, notes and lists are indexed with their links", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Sign the lease" });
  const noteId = await device.add("note", { title: "Viewing", blocks: [createParagraph("A long lease")] });
  const listId = await device.add("list", { name: "Lease renewal", kind: "project", sortIndex: 0 });

  expect(await findItems(device, "lease")).toMatchObject([
    { link: `offhand://task/${taskId}`, title: "Sign the lease", description: "Task" },
    { link: `offhand://note/${noteId}`, title: "Viewing", description: "A long lease" },
    { link: `offhand://list/${listId}`, title: "Lease renewal", description: "Project" },
  ]);
});

test("an untitled note goes by its first line", async () => {
  const device = await createTestDevice();
  await device.add("note", { blocks: [createParagraph(""), createParagraph("Gate code 4417")] });

  expect(await findItems(device)).toMatchObject([{ title: "Gate code 4417" }]);
});

test("an edit replaces the item", async () => {
  const { device, taskId } = await createDeviceWithIndexedTask();

  await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Return the lease" }));

  expect(await findItems(device)).toMatchObject([{ title: "Return the lease" }]);
});

test("a completed task is removed", async () => {
  const { device, taskId } = await createDeviceWithIndexedTask();

  await device.runtime.executeCommand(completeTask(taskId));

  expect(await findItems(device)).toEqual([]);
});

test("deleting a list removes it with its tasks", async () => {
  const device = await createTestDevice();
  const listId = await device.add("list", { name: "Move", sortIndex: 0 });
  await device.add("task", { title: "Book the van", listId });
  await device.runtime.reconcile();

  await device.runtime.executeCommand(deleteEntity("list", listId));

  expect(await findItems(device)).toEqual([]);
});

test("undoing a deletion brings the item back", async () => {
  const { device, taskId } = await createDeviceWithIndexedTask();
  const undoChanges = await device.runtime.executeCommand(deleteEntity("task", taskId));
  await device.runtime.reconcile();

  await device.runtime.executeCommand(undoCommand(undoChanges));

  expect(await findItems(device)).toHaveLength(1);
});

test("after a restart only what is new is sent", async () => {
  const { device } = await createDeviceWithIndexedTask();
  device.runtime.stop();
  const applyUpdate = jest.spyOn(device.adapters.system.search, "applyUpdate");
  const restartedDevice = await createTestDevice(device.adapters);

  await restartedDevice.add("task", { title: "Book the van" });
  await restartedDevice.runtime.reconcile();

  expect(applyUpdate.mock.calls).toMatchObject([[{ items: [{ title: "Book the van" }], removedLinks: [] }]]);
});

test("an import larger than a batch is indexed in full", async () => {
  const device = await createTestDevice();
  const now = device.adapters.clock.getNow();
  const changes = Array.from({ length: 450 }, (_, index) =>
    createEntityChange("task", device.adapters.createId(), { title: `Task ${index}` }, now),
  );

  await device.runtime.executeCommand(writeChanges(changes));

  expect(await findItems(device)).toHaveLength(450);
});

test("an update that failed is sent again", async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.adapters.system.search, "applyUpdate")
    .mockRejectedValueOnce(new Error("Index unavailable."));

  await device.add("task", { title: "Sign the lease" });
  await device.runtime.reconcile();

  expect(await findItems(device)).toHaveLength(1);
});

test("a deletion that was not indexed before a crash is indexed before the purge", async () => {
  const { device, taskId } = await createDeviceWithIndexedTask();
  device.runtime.stop();
  await device.runtime.executeCommand(deleteEntity("task", taskId));
  device.adapters.clock.advanceMinutes(31 * 24 * 60);

  const restarted = await createTestDevice(device.adapters);
  await restarted.runtime.purge.onForeground();

  expect(await findItems(restarted)).toEqual([]);
});

test("a failing widget does not hold up the index", async () => {
  const device = await createTestDevice();
  jest.spyOn(device.adapters.system.widgets, "showDays").mockRejectedValue(new Error("No widget host."));

  await device.add("task", { title: "Sign the lease", dueDate: "2027-01-13" });

  expect(await findItems(device)).toHaveLength(1);
});

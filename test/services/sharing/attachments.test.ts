import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { discardEntity, restoreEntity } from "../../../src/services/deletion/restoreEntity";
import { addAttachment } from "../../backup/backupTestSupport";
import { createHousehold } from "../../sharing/sharingDevices";

let alex, jo, milk, syncAll;

beforeEach(async () => {
  const household = await createHousehold();
  ({ alex, jo, syncAll } = household);
  milk = { entityType: "task", entityId: household.milkId };
  await addAttachment(jo, household.milkId, "receipt.txt", new Uint8Array(1));
});

async function runAndSync(device, command) {
  await device.run(command);
  await syncAll();
}

test("an attachment's file is purged with a task that another member deleted", async () => {
  await runAndSync(alex, deleteEntity("task", milk.entityId));

  jo.adapters.clock.advanceMinutes(31 * 24 * 60);
  await jo.runtime.purge.purgeExpired();
  await jo.runtime.attachments.removeOrphanedFiles();

  expect(jo.adapters.attachments.storage.files.size).toBe(0);
});

test("an attachment comes back with a task that another member restores", async () => {
  await runAndSync(jo, deleteEntity("task", milk.entityId));

  await runAndSync(alex, restoreEntity(milk));

  expect(await jo.getAll("attachment")).toHaveLength(1);
});

test("an attachment that was removed earlier does not come back with the task", async () => {
  await jo.run(deleteEntity("attachment", (await jo.getAll("attachment"))[0].id));
  alex.adapters.clock.advanceMinutes(1);
  await runAndSync(alex, deleteEntity("task", milk.entityId));

  await runAndSync(alex, restoreEntity(milk));

  expect(await jo.getAll("attachment")).toEqual([]);
});

test("an attachment stays restorable when another member deletes its task forever", async () => {
  await runAndSync(jo, deleteEntity("task", milk.entityId));
  await runAndSync(alex, discardEntity(milk));

  await jo.run(restoreEntity(milk));

  expect(await jo.getAll("attachment")).toHaveLength(1);
});

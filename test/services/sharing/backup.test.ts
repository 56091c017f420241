import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { moveTask } from "../../../src/services/commands/taskEdits";
import { exportBackup, restoreBackup } from "../../backup/backupTestSupport";
import { createHousehold, createSharingDevice } from "../../sharing/sharingDevices";

let alex, jo, milkId, invite, server, syncAll;

beforeEach(async () => {
  ({ alex, jo, milkId, invite, server, syncAll } = await createHousehold());
});

test("restoring a backup does not overwrite another member's newer edit", async () => {
  const backup = await exportBackup(alex);
  await jo.run(updateEntity("task", milkId, { title: "Oat milk" }));
  await restoreBackup(alex, backup);
  await syncAll();
  expect(await alex.getTitles(alex.listId)).toEqual(["Oat milk"]);
});

test("restoring a purged task brings it back for everyone", async () => {
  const backup = await exportBackup(alex);
  await alex.run(deleteEntity("task", milkId));
  await syncAll();
  alex.adapters.clock.advanceMinutes(40 * 24 * 60);
  await alex.runtime.purge.purgeExpired();
  await restoreBackup(alex, backup);
  await syncAll();
  expect(await jo.getTitles(jo.listId)).toEqual(["Milk"]);
});

test("a new phone that restores and then joins gets the shared list beside its private copy", async () => {
  const newPhone = await createSharingDevice(server);
  await restoreBackup(newPhone, await exportBackup(jo));
  expect(await newPhone.getTitles(await newPhone.join(invite))).toEqual(["Milk"]);
  expect(await newPhone.get("list", jo.listId)).toMatchObject({ sharedId: null });
});

test("a new phone that joins and then restores takes no task away from the others", async () => {
  // The task is created on the first page of the log, and moves on the second.
  for (let index = 0; index < 200; index++)
    await alex.run(updateEntity("task", milkId, { notes: `${index}` }));
  await syncAll();
  alex.link.isOffline = true;
  await alex.run(moveTask(milkId, INBOX_ID));
  await alex.run(moveTask(milkId, alex.listId));
  await syncAll();

  const newPhone = await createSharingDevice(server);
  newPhone.adapters.clock.advanceMinutes(1);
  await newPhone.join(invite);
  await restoreBackup(newPhone, await exportBackup(alex));
  await newPhone.sync();
  await syncAll();
  expect(await jo.getTitles(jo.listId)).toEqual(["Milk"]);
});

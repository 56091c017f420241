import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { addSubtask, moveTask } from "../../../src/services/commands/taskEdits";
import { exportBackup, restoreBackup } from "../../backup/backupTestSupport";
import { createHousehold } from "../../sharing/sharingDevices";

test("a restore does not send what was written in a private list to the task's earlier, shared list", async () => {
  const { alex, jo, milkId, syncAll } = await createHousehold();
  const backup = await exportBackup(alex);
  const privateListId = await alex.add("list", { name: "Gifts", sortIndex: 1 });
  await alex.run(moveTask(milkId, privateListId));
  await alex.run(updateEntity("task", milkId, { title: "Secret" }));
  await alex.run(deleteEntity("list", privateListId));

  await restoreBackup(alex, backup);
  await syncAll();

  expect(await jo.getAll("task")).toEqual([]);
  expect(await alex.getTitles(INBOX_ID)).toEqual(["Secret"]);
});

test("a purged subtask whose task has left the shared list is not sent to the other members", async () => {
  const { alex, jo, milkId, syncAll } = await createHousehold();
  await alex.run(addSubtask(milkId, "Check the date"));
  const backup = await exportBackup(alex);
  await alex.run(deleteEntity("task", (await alex.getAll("task"))[1].id));
  await syncAll();
  alex.adapters.clock.advanceMinutes(31 * 24 * 60);
  await alex.runtime.purge.purgeExpired();
  await alex.run(moveTask(milkId, INBOX_ID));

  await restoreBackup(alex, backup);
  await syncAll();

  expect(await jo.getAll("task")).toEqual([]);
});

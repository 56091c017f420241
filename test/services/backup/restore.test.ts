import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { strToU8, unzipSync, zipSync } from "fflate";

import { createChange } from "../../../src/domain/changes";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { addSubtask, moveTask } from "../../../src/services/commands/taskEdits";
import {
  addAttachment,
  checkBackup,
  computeHash,
  createBackedUpDevice,
  createTaskChanges,
  restoreOnEmptyInstall,
  exportBackup,
  readContents,
  restoreBackup,
} from "../../backup/backupTestSupport";
import { createTestDevice } from "../../support/createTestDevice";

describe("on an empty install", () => {
  test("records and file hashes are equal", async () => {
    const { device, taskId } = await createBackedUpDevice();
    await addAttachment(device, taskId, "photo.jpg", randomBytes(700_000));

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect(await readContents(restored)).toEqual(await readContents(device));
  });

  test("records that span several pages are all restored", async () => {
    const device = await createTestDevice();
    await device.runtime.executeCommand(writeChanges(createTaskChanges(device, 1_001)));

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect(await restored.getAll("task")).toEqual(await device.getAll("task"));
  });

  test("an attachment that is itself a backup is intact", async () => {
    const { device, backup, taskId } = await createBackedUpDevice();
    await addAttachment(device, taskId, "inner.zip", backup);

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect((await readContents(restored)).fileHashes["inner.zip"]).toBe(computeHash(backup));
  });

  test("a shared list restores as a private one", async () => {
    const device = await createTestDevice();
    const listId = await device.add("list", { name: "Family", sortIndex: 0, sharedId: "shared" });

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect(await restored.get("list", listId)).toMatchObject({ name: "Family", sharedId: null });
  });

  test("Inbox keeps its star", async () => {
    const device = await createTestDevice();
    await device.runtime.executeCommand(updateEntity("list", INBOX_ID, { isFavorite: true }));

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect(await restored.getAll("list")).toMatchObject([{ name: "Inbox", isFavorite: true }]);
  });

  test("a backup that was unpacked and compressed again restores", async () => {
    const { device, backup } = await createBackedUpDevice();
    const repacked = zipSync({
      "__MACOSX/._manifest.json": strToU8("x"),
      "Offhand-2027-01-13": unzipSync(backup),
    });

    expect(await readContents(await restoreOnEmptyInstall(repacked))).toEqual(await readContents(device));
  });

  test("a backup in format 1 restores", async () => {
    const restored = await restoreOnEmptyInstall(
      readFileSync(path.join(__dirname, "../../backup/fixtures/format-1.zip")),
    );

    const { entities, fileHashes } = await readContents(restored);
    expect(entities).toMatchObject([
      { name: "Inbox" },
      { name: "Move", kind: "project", isFavorite: true },
      { title: "Sign the lease ✍️", dueTime: "09:30", repeatRule: { frequency: "monthly" } },
      { title: "Print it", status: "done" },
      { title: "Dad away", schedule: createAllDaySchedule("2027-12-03", "2027-12-05") },
      { title: "Lisbon", blocks: [{ text: "Book the hotel", checked: true }] },
      { text: "Are pets allowed?", answer: "Cats only" },
      { fileName: "lease.txt" },
    ]);
    expect(fileHashes).toEqual({ "lease.txt": computeHash(strToU8("The tenant may keep a cat.")) });
  });

  test("a restore that ran out of storage adds no attachment without its file, and can be repeated", async () => {
    const { device, backup } = await createBackedUpDevice();
    const target = await createTestDevice();
    target.adapters.attachments.storage.setFull(true);
    await expect(restoreBackup(target, backup)).rejects.toThrow("No space");
    expect(await target.getAll("attachment")).toEqual([]);

    target.adapters.attachments.storage.setFull(false);
    await restoreBackup(target, backup);

    expect(await readContents(target)).toEqual(await readContents(device));
  });

  test("the cleanup of orphaned files does not take a file whose record is still to come", async () => {
    const { backup } = await createBackedUpDevice();
    const target = await createTestDevice();
    target.runtime.commits.subscribe(() => void target.runtime.attachments.removeOrphanedFiles());

    await restoreBackup(target, backup);

    expect([...target.adapters.attachments.storage.files.keys()]).toEqual(["lease.txt"]);
  });
});

describe("over existing data", () => {
  test("a newer edit is never overwritten", async () => {
    const { device, backup, taskId } = await createBackedUpDevice();
    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Return the lease" }));
    const before = await readContents(device);

    await restoreBackup(device, backup);

    expect(await readContents(device)).toEqual(before);
  });

  test("each field takes its newer value", async () => {
    const { device, backup, taskId } = await createBackedUpDevice();
    const otherDevice = await restoreOnEmptyInstall(backup);
    await device.runtime.executeCommand(
      updateEntity("task", taskId, { title: "Older", notes: "From the backup" }),
    );
    await otherDevice.runtime.executeCommand(updateEntity("task", taskId, { title: "Newer" }));

    await restoreBackup(otherDevice, await exportBackup(device));

    expect(await otherDevice.get("task", taskId)).toMatchObject({
      title: "Newer",
      notes: "From the backup",
      updatedAt: otherDevice.adapters.clock.getNow().toISOString(),
    });
  });

  test("restoring twice writes nothing the second time", async () => {
    const { backup } = await createBackedUpDevice();
    const restored = await restoreOnEmptyInstall(backup);
    const onCommit = jest.fn();
    restored.runtime.commits.subscribe(onCommit);

    await restoreBackup(restored, backup);

    expect(onCommit).not.toHaveBeenCalled();
  });

  test("items deleted since come back", async () => {
    const { device, backup, listId } = await createBackedUpDevice();
    const ids = (await readContents(device)).entities.map(({ id }) => id);
    await device.runtime.executeCommand(deleteEntity("list", listId));

    await restoreBackup(device, backup);

    expect((await readContents(device)).entities.map(({ id }) => id)).toEqual(ids);
  });

  test("items purged since come back with their files", async () => {
    const { device, backup, listId } = await createBackedUpDevice();
    const before = await readContents(device);
    await device.runtime.executeCommand(deleteEntity("list", listId));
    device.adapters.clock.advanceMinutes(31 * 24 * 60);
    await device.runtime.purge.purgeExpired();
    await device.runtime.attachments.removeOrphanedFiles();

    await restoreBackup(device, backup);

    expect(await readContents(device)).toEqual(before);
  });

  test("a task that was deleted with a newer list returns to its earlier list", async () => {
    const { device, backup, listId, taskId } = await createBackedUpDevice();
    const newerListId = await device.add("list", { name: "Later", sortIndex: 1 });
    await device.runtime.executeCommand(moveTask(taskId, newerListId));
    await device.runtime.executeCommand(deleteEntity("list", newerListId));

    await restoreBackup(device, backup);

    expect(await device.getAll("task")).toMatchObject([{ listId }, { listId }]);
  });

  describe.each([
    ["purged", 31 * 24 * 60],
    ["deleted", 1],
  ])("after its task has moved, a %s", (_state, minuteCount) => {
    test.each([
      ["subtask", "task"],
      ["question", "question"],
    ])("%s comes back in the task's list", async (_name, entityType) => {
      const { device, backup, taskId } = await createBackedUpDevice();
      const child = (await device.getAll(entityType)).at(-1);
      await device.runtime.executeCommand(deleteEntity(entityType, child.id));
      device.adapters.clock.advanceMinutes(minuteCount);
      await device.runtime.purge.purgeExpired();
      await device.runtime.executeCommand(moveTask(taskId, INBOX_ID));

      await restoreBackup(device, backup);

      expect(await device.get(entityType, child.id)).toMatchObject({ listId: INBOX_ID, deletedAt: null });
    });
  });

  test("a subtask that is not in the backup follows its task to the backup's newer list", async () => {
    const { device, backup, taskId } = await createBackedUpDevice();
    const otherDevice = await restoreOnEmptyInstall(backup);
    await device.runtime.executeCommand(addSubtask(taskId, "Find a pen"));
    await otherDevice.runtime.executeCommand(moveTask(taskId, INBOX_ID));

    await restoreBackup(device, await exportBackup(otherDevice));

    expect((await device.getAll("task")).map(({ listId }) => listId)).toEqual([INBOX_ID, INBOX_ID, INBOX_ID]);
  });

  test("a list that is shared on this device stays shared", async () => {
    const { device, backup, listId } = await createBackedUpDevice();
    await device.runtime.executeCommand(writeChanges([createChange("list", listId, { sharedId: "shared" })]));

    await restoreBackup(device, backup);

    expect((await device.get("list", listId)).sharedId).toBe("shared");
  });

  test("the summary counts what would change, and changes nothing", async () => {
    const { device, backup, noteId } = await createBackedUpDevice();
    const target = await restoreOnEmptyInstall(backup);
    await target.runtime.executeCommand(deleteEntity("note", noteId));
    await device.add("task", { title: "Book the van" });
    const before = await readContents(target);

    const { summary } = await checkBackup(target, await exportBackup(device));

    expect(summary).toMatchObject({
      newCount: 1,
      deletedCount: 1,
      existingCount: 6,
      entityCounts: { list: 1, task: 3 },
    });
    expect(await readContents(target)).toEqual(before);
  });
});

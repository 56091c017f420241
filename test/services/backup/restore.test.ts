import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createChange } from "../../../src/domain/changes";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { createEntityChange, INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { moveTask } from "../../../src/services/commands/taskEdits";
import {
  addAttachment,
  addEveryEntityType,
  checkBackup,
  computeHash,
  exportBackup,
  readContents,
  restoreBackup,
} from "../../backup/backupTestSupport";
import { createTestDevice } from "../../support/createTestDevice";

async function createBackedUpDevice() {
  const device = await createTestDevice();
  const ids = await addEveryEntityType(device);
  const backup = await exportBackup(device);
  device.adapters.clock.advanceMinutes(60);
  return { device, backup, ...ids };
}

async function restoreOnEmptyInstall(backup: Uint8Array) {
  const device = await createTestDevice();
  device.adapters.clock.advanceMinutes(600);
  await restoreBackup(device, backup);
  return device;
}

function createTaskChanges(device, taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) =>
    createEntityChange(
      "task",
      device.adapters.createId(),
      { title: `Task ${index}` },
      device.adapters.clock.getNow(),
    ),
  );
}

describe("export", () => {
  test("a backup is one versioned zip with the attachments", async () => {
    const entries = unzipSync((await createBackedUpDevice()).backup);

    expect(JSON.parse(strFromU8(entries["manifest.json"]))).toMatchObject({
      format: "offhand-backup",
      version: 1,
    });
    expect(strFromU8(entries["attachments/lease.txt"])).toBe("The tenant may keep a cat.");
  });

  test("a backup holds no share ID, sharedId or calendarEventId", async () => {
    const device = await createTestDevice();
    await device.add("list", { name: "Family", sortIndex: 0, sharedId: "secret-shared-id" });
    await device.add("event", {
      title: "Fair",
      schedule: createAllDaySchedule("2027-02-01"),
      calendarEventId: "entry-17",
    });
    const shareId = await device.runtime.sharing.preferences.getShareId();

    const text = Object.values(unzipSync(await exportBackup(device)))
      .map((bytes) => strFromU8(bytes))
      .join();

    expect(text).toContain("Family");
    expect(text).not.toMatch(new RegExp(`${shareId}|secret-shared-id|entry-17`));
  });

  test("a deleted item is left out", async () => {
    const { device, noteId } = await createBackedUpDevice();
    await device.runtime.executeCommand(deleteEntity("note", noteId));

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect(await restored.get("note", noteId)).toBeUndefined();
  });

  test("a missing attachment file is reported, and the rest is backed up", async () => {
    const { device } = await createBackedUpDevice();
    device.adapters.attachments.storage.files.clear();

    expect(await device.runtime.backup.exportBackup()).toBe(1);

    const { summary } = await checkBackup(device, device.adapters.backup.exportedFiles[0].bytes);
    expect(summary).toMatchObject({ missingFileCount: 1, entityCounts: { task: 2 } });
  });

  test("each attachment is written before the next is read", async () => {
    const { device, taskId } = await createBackedUpDevice();
    const fileBytes = 600_000;
    for (const name of ["a", "b", "c"]) await addAttachment(device, taskId, name, randomBytes(fileBytes));
    const { storage } = device.adapters.attachments;
    const { readChunk } = storage;
    let heldBytes = 0;
    let peakBytes = 0;
    storage.readChunk = (relativePath, offset, length) => {
      peakBytes = Math.max(peakBytes, (heldBytes += length));
      return readChunk(relativePath, offset, length);
    };
    const write = async (chunk) => void (heldBytes = Math.max(0, heldBytes - chunk.length));
    device.adapters.backup.createExport = async () => ({ write, close: jest.fn(), abort: jest.fn() });

    await device.runtime.backup.exportBackup();

    expect(peakBytes).toBe(fileBytes);
  });

  test("a list that is deleted during an export is in the backup with its tasks", async () => {
    const { device, listId } = await createBackedUpDevice();
    const { createExport } = device.adapters.backup;
    device.adapters.backup.createExport = async (fileName) => {
      const writer = await createExport(fileName);
      const write = async (chunk) => {
        device.adapters.clock.advanceMinutes(1);
        if (strFromU8(chunk, true).includes("records/task-1"))
          await device.runtime.executeCommand(deleteEntity("list", listId));
        await writer.write(chunk);
      };
      return { ...writer, write };
    };

    const restored = await restoreOnEmptyInstall(await exportBackup(device));

    expect((await device.get("list", listId)).deletedAt).not.toBeNull();
    expect(await restored.get("list", listId)).toMatchObject({ deletedAt: null });
  });

  test("attachments over 4 GB are refused before any is read", async () => {
    const { device } = await createBackedUpDevice();
    const [attachment] = await device.getAll("attachment");
    await device.runtime.executeCommand(
      updateEntity("attachment", attachment.id, { sizeBytes: 4_100_000_000 }),
    );

    await expect(device.runtime.backup.exportBackup()).rejects.toThrow("A backup holds up to 4 GB");
  });

  test("progress rises to the end", async () => {
    const device = await createTestDevice();
    await device.runtime.executeCommand(writeChanges(createTaskChanges(device, 1_200)));
    const percents: unknown[] = [];
    device.runtime.backup.subscribeToActivity(() =>
      percents.push(device.runtime.backup.getActivity()?.percent),
    );

    await exportBackup(device);

    expect(percents.length).toBeGreaterThan(4);
    expect(percents.slice(-2)).toEqual([100, undefined]);
  });
});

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

import { randomBytes } from "node:crypto";

import { strFromU8, unzipSync } from "fflate";

import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import {
  addAttachment,
  checkBackup,
  createBackedUpDevice,
  createTaskChanges,
  restoreOnEmptyInstall,
  exportBackup,
} from "../../backup/backupTestSupport";
import { createTestDevice } from "../../support/createTestDevice";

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

import { createHash } from "node:crypto";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createMemorySource } from "../../dev/backup/simulatedDestination";
import { ENTITY_TYPES } from "../../src/database/entityTables";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createEntityChange } from "../../src/domain/newEntities";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";

export function computeHash(bytes: Uint8Array) {
  return createHash("sha256").update(bytes).digest("hex");
}

export async function exportBackup({ runtime, adapters }: TestDevice) {
  await runtime.backup.exportBackup();
  return adapters.backup.exportedFiles.splice(0)[0].bytes;
}

export function checkBackup({ runtime }: TestDevice, bytes: Uint8Array) {
  return runtime.backup.checkBackup(createMemorySource(bytes));
}

export async function restoreBackup(device: TestDevice, bytes: Uint8Array) {
  await (await checkBackup(device, bytes)).restore();
}

export function addAttachment(device: TestDevice, ownerId: string, relativePath: string, bytes: Uint8Array) {
  device.adapters.attachments.storage.files.set(relativePath, bytes);
  return device.add("attachment", {
    ownerType: "task",
    ownerId,
    kind: "file",
    fileName: relativePath,
    relativePath,
    mimeType: "application/octet-stream",
    sizeBytes: bytes.length,
    ocrText: "Clause 9 of the lease",
  });
}

/** Adds one entity of each type, and a subtask. */
export async function addEveryEntityType(device: TestDevice) {
  const listId = await device.add("list", {
    name: "Move",
    kind: "project",
    color: "teal",
    isFavorite: true,
    sortIndex: 0,
  });
  const taskId = await device.add("task", {
    listId,
    title: "Sign the lease ✍️",
    notes: 'Ask for "Zoë"\n牛奶',
    dueDate: "2027-01-31",
    dueTime: "09:30",
    priority: "high",
    repeatRule: { frequency: "monthly", anchorDate: "2027-01-31" },
  });
  await device.add("task", {
    listId,
    parentTaskId: taskId,
    title: "Print it",
    status: "done",
    completedAt: "2027-01-12T08:00:00.000Z",
  });
  await device.add("event", {
    listId,
    title: "Dad away",
    kind: "trip",
    person: "Dad",
    schedule: createAllDaySchedule("2027-12-03", "2027-12-05"),
  });
  await device.add("question", {
    listId,
    taskId,
    text: "Are pets allowed?",
    status: "answered",
    answer: "Cats only",
    answeredAt: "2027-01-12T09:00:00.000Z",
  });
  const noteId = await device.add("note", {
    title: "Lisbon",
    blocks: [
      { type: "check", text: "Book the hotel", boldRanges: [{ startIndex: 0, endIndex: 4 }], checked: true },
    ],
  });
  await addAttachment(device, taskId, "lease.txt", strToU8("The tenant may keep a cat."));
  return { listId, taskId, noteId };
}

export async function createBackedUpDevice() {
  const device = await createTestDevice();
  const ids = await addEveryEntityType(device);
  const backup = await exportBackup(device);
  device.adapters.clock.advanceMinutes(60);
  return { device, backup, ...ids };
}

export async function restoreOnEmptyInstall(backup: Uint8Array) {
  const device = await createTestDevice();
  device.adapters.clock.advanceMinutes(600);
  await restoreBackup(device, backup);
  return device;
}

export function createTaskChanges(device: TestDevice, taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) =>
    createEntityChange(
      "task",
      device.adapters.createId(),
      { title: `Task ${index}` },
      device.adapters.clock.getNow(),
    ),
  );
}

/** Returns every live entity, and the hash of every stored file. */
export async function readContents(device: TestDevice) {
  const entities = await Promise.all(ENTITY_TYPES.map((entityType) => device.getAll(entityType)));
  const fileHashes = [...device.adapters.attachments.storage.files].map(([path, bytes]) => [
    path,
    computeHash(bytes),
  ]);
  return { entities: entities.flat(), fileHashes: Object.fromEntries(fileHashes) };
}

/** Returns a backup in which `edit` has changed the JSON entry at `path`, with the page checksums kept valid. */
export function editBackup(bytes: Uint8Array, path: string, edit: (json) => void) {
  const entries = unzipSync(bytes);
  function editEntry(entryPath: string, editJson: typeof edit) {
    const json = JSON.parse(strFromU8(entries[entryPath]));
    editJson(json);
    entries[entryPath] = strToU8(JSON.stringify(json));
  }
  editEntry(path, edit);
  editEntry("manifest.json", ({ pages }) =>
    pages.forEach((page) => (page.sha256 = computeHash(entries[page.path]))),
  );
  return zipSync(entries);
}

import { DELETED_RETENTION_DAYS } from "../../../src/domain/limits";
import { deleteEntity } from "../../../src/services/commands/entityCommands";
import {
  type AttachmentDevice,
  createAttachmentDevice,
  pauseNextCall,
} from "../../attachments/createAttachmentDevice";
import { encodeTestPdf } from "../../attachments/createTestAttachmentAdapters";
import { createTestDevice } from "../../support/createTestDevice";

const MINUTES_PER_DAY = 24 * 60;

let device: AttachmentDevice;

beforeEach(async () => {
  device = await createAttachmentDevice();
});

/** Resolves after the next deletion of a stored file. */
function waitForDeletion() {
  const { deleteFile } = device.storage;
  return new Promise<void>((resolve) => {
    device.storage.deleteFile = (relativePath) => deleteFile(relativePath).then(resolve);
  });
}

test("a removed attachment keeps its file while it can be restored", async () => {
  const { id, relativePath } = await device.attach("Photo.jpg", "pixels");
  await device.runtime.executeCommand(deleteEntity("attachment", id));

  await device.runtime.attachments.removeOrphanedFiles();

  expect([...device.storage.files.keys()]).toEqual([relativePath]);
});

test("a purge removes the files of the purged rows only", async () => {
  const purged = await device.attach("Old.jpg", "pixels");
  const kept = await device.attach("New.jpg", "pixels");
  await device.runtime.executeCommand(deleteEntity("attachment", purged.id));
  device.adapters.clock.advanceMinutes((DELETED_RETENTION_DAYS + 1) * MINUTES_PER_DAY);
  const deletion = waitForDeletion();

  await device.runtime.purge.purgeExpired();
  await deletion;

  expect([...device.storage.files.keys()]).toEqual([kept.relativePath]);
});

test("a file that a crash left without a row is removed at launch", async () => {
  device.storage.files.set("interrupted.pdf", new Uint8Array(1));
  const deletion = waitForDeletion();

  await createTestDevice(device.adapters);
  await deletion;

  expect(device.storage.files.size).toBe(0);
});

test("returning to the foreground does not list the stored files", async () => {
  await device.runtime.attachments.onForeground();
  const listRelativePaths = jest.spyOn(device.storage, "listRelativePaths");

  await device.runtime.attachments.onForeground();

  expect(listRelativePaths).not.toHaveBeenCalled();
});

test("the files of an operation that failed are removed", async () => {
  await device.runtime.attachments.removeOrphanedFiles();
  const deletion = waitForDeletion();

  const restore = device.runtime.attachments.protectFiles(async () => {
    device.storage.files.set("restored.pdf", new Uint8Array(1));
    throw new Error("No space left on device.");
  });
  await Promise.allSettled([restore, deletion]);

  expect(device.storage.files.size).toBe(0);
});

test("a file that is being attached is not removed", async () => {
  const extraction = pauseNextCall(device.documents, "readPdf");
  const attaching = device.attach("Lease.pdf", encodeTestPdf(["Lease"]));
  await extraction.started;

  await device.runtime.attachments.removeOrphanedFiles();
  extraction.resume();

  expect(device.storage.files.has((await attaching).relativePath)).toBe(true);
});

test("a removal that protection deferred runs when the protection ends", async () => {
  const { protectFiles, removeOrphanedFiles } = device.runtime.attachments;
  const deletion = waitForDeletion();

  await protectFiles(async () => {
    device.storage.files.set("restored.pdf", new Uint8Array(1));
    await removeOrphanedFiles();
    expect(device.storage.files.size).toBe(1);
  });
  await deletion;

  expect(device.storage.files.size).toBe(0);
});

test("a removal that has started does not delete a file that is restored under the same path", async () => {
  const { protectFiles, removeOrphanedFiles } = device.runtime.attachments;
  device.storage.files.set("lease.pdf", new Uint8Array(1));
  const deletion = pauseNextCall(device.storage, "deleteFile");
  const removal = removeOrphanedFiles();
  await deletion.started;

  const restore = protectFiles(async () => void device.storage.files.set("lease.pdf", new Uint8Array(2)));
  deletion.resume();
  await Promise.all([removal, restore]);

  expect(device.storage.files.get("lease.pdf")).toHaveLength(2);
});

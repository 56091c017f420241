import { MAX_ATTACHMENT_BYTES } from "../../../src/domain/limits";
import { renameAttachment } from "../../../src/services/attachments/attachmentCommands";
import { exportAttachment } from "../../../src/services/attachments/storedFiles";
import { deleteEntity } from "../../../src/services/commands/entityCommands";
import {
  type AttachmentDevice,
  createAttachmentDevice,
  pauseNextCall,
} from "../../attachments/createAttachmentDevice";
import { encodeTestPdf } from "../../attachments/createTestAttachmentAdapters";

let device: AttachmentDevice;

beforeEach(async () => {
  device = await createAttachmentDevice();
});

async function expectNothingAttached() {
  expect(await device.getAll("attachment")).toEqual([]);
  expect(device.storage.files.size).toBe(0);
  expect(device.runtime.attachments.pending.getAll()).toEqual([]);
}

test("a file is copied under a relative path that does not contain its name", async () => {
  const attachment = await device.attach("Flat/viewing.JPG", "pixels");

  expect(attachment).toMatchObject({
    kind: "photo",
    fileName: "Flat viewing.JPG",
    mimeType: "image/jpeg",
    relativePath: `${attachment.id}.jpg`,
    sizeBytes: 6,
  });
  expect(device.storage.files.get(attachment.relativePath)).toHaveLength(6);
});

test("a PDF gets its text and page count", async () => {
  const attachment = await device.attach("Lease.pdf", encodeTestPdf(["Twelve months", "No pets"]));

  expect(attachment).toMatchObject({ kind: "file", ocrText: "Twelve months\nNo pets", pageCount: 2 });
});

test("a text file gets its text, without a byte order mark", async () => {
  const attachment = await device.attach("list.md", "\uFEFFМолоко, café", "application/octet-stream");

  expect(attachment.ocrText).toBe("Молоко, café");
});

test("a damaged PDF is attached without text", async () => {
  expect(await device.attach("Broken.pdf", "truncated")).toMatchObject({ ocrText: null, pageCount: null });
});

test("a file of exactly 25 MB is attached", async () => {
  const attachment = await device.attach("Video.mov", new Uint8Array(MAX_ATTACHMENT_BYTES));

  expect(attachment.sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
});

test.each([
  ["reports its size", MAX_ATTACHMENT_BYTES + 1],
  ["reports no size", null],
])("a file over 25 MB that %s is refused before it is read", async (_, sizeBytes) => {
  const source = device.storage.addSource("Video.mov", new Uint8Array(MAX_ATTACHMENT_BYTES + 1));
  const importFile = jest.spyOn(device.storage, "importFile");

  await expect(device.runtime.attachments.attachFile(device.owner, { ...source, sizeBytes })).rejects.toThrow(
    "“Video.mov” is 25.1 MB. Attachments can be up to 25 MB.",
  );
  expect(importFile).not.toHaveBeenCalled();
});

test("a file over 25 MB that understates its size is refused", async () => {
  const source = {
    ...device.storage.addSource("Video.mov", new Uint8Array(MAX_ATTACHMENT_BYTES + 1)),
    sizeBytes: 9,
  };

  await expect(device.runtime.attachments.attachFile(device.owner, source)).rejects.toThrow("up to 25 MB");
  await expectNothingAttached();
});

test("an empty file is refused", async () => {
  await expect(device.attach("Blank.txt", "")).rejects.toThrow("“Blank.txt” is empty");
  await expectNothingAttached();
});

test("a file that vanished after it was picked is refused", async () => {
  const source = device.storage.addSource("Lease.pdf", "content");
  device.storage.sources.clear();

  await expect(device.runtime.attachments.attachFile(device.owner, source)).rejects.toThrow(
    "couldn’t be read",
  );
  await expectNothingAttached();
});

test("a full disk leaves no partial file", async () => {
  device.storage.setFull(true);

  await expect(device.attach("Photo.jpg", "pixels")).rejects.toThrow("There isn’t room for “Photo.jpg”");
  await expectNothingAttached();
});

test("a task that is deleted during the copy gets no attachment", async () => {
  const copy = pauseNextCall(device.storage, "importFile");
  const attaching = device.attach("Photo.jpg", "pixels");
  await copy.started;
  await device.runtime.executeCommand(deleteEntity("task", device.taskId));
  copy.resume();

  await expect(attaching).rejects.toThrow("That task has been deleted.");
  await expectNothingAttached();
});

test("canceling during the copy leaves nothing", async () => {
  const { attachFile, pending } = device.runtime.attachments;
  const copy = pauseNextCall(device.storage, "importFile");
  const attaching = attachFile(device.owner, device.storage.addSource("Photo.jpg", "pixels"));
  await copy.started;
  pending.cancel(pending.getAll()[0].id);
  copy.resume();

  expect(await attaching).toBe("canceled");
  await expectNothingAttached();
});

test("attaching to a new note creates the note", async () => {
  const owner = { ownerType: "note" as const, ownerId: device.adapters.createId() };

  await device.runtime.attachments.attachFile(owner, device.storage.addSource("Photo.jpg", "pixels"));

  expect(await device.getAll("note")).toMatchObject([{ id: owner.ownerId, title: "" }]);
});

test("renaming keeps the extension", async () => {
  const { id } = await device.attach("IMG_0042.jpg", "pixels");

  await device.runtime.executeCommand(renameAttachment(id, "Meter v1.2"));

  expect((await device.get("attachment", id)).fileName).toBe("Meter v1.2.jpg");
});

test("sharing a missing file names the cause", async () => {
  const attachment = await device.attach("Photo.jpg", "pixels");
  device.storage.files.clear();

  await expect(
    exportAttachment(device.adapters.attachments, { ...attachment, isSearchable: false }),
  ).rejects.toThrow("“Photo.jpg” is no longer on this device.");
});

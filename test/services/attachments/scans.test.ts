import { MAX_SCAN_PAGE_COUNT } from "../../../src/domain/attachments/limits";
import { MAX_ATTACHMENT_BYTES } from "../../../src/domain/limits";
import { preparePages } from "../../../src/services/attachments/preparePages";
import {
  type AttachmentDevice,
  createAttachmentDevice,
  pauseNextCall,
} from "../../attachments/createAttachmentDevice";

let device: AttachmentDevice;

beforeEach(async () => {
  device = await createAttachmentDevice();
});

test("several pages become one PDF with their text", async () => {
  await device.scan(["The lease\nbegins in May", "Signatures"]);

  expect(await device.getAll("attachment")).toMatchObject([
    {
      kind: "scan",
      fileName: "Lease.pdf",
      mimeType: "application/pdf",
      pageCount: 2,
      ocrText: "The lease\nbegins in May\n\nSignatures",
    },
  ]);
});

test("a scan is kept when no text is recognized", async () => {
  await device.scan([" "]);

  expect(await device.getAll("attachment")).toMatchObject([{ pageCount: 1, ocrText: null }]);
});

test("a page whose recognition fails does not lose the other pages' text", async () => {
  jest.spyOn(device.documents, "recognizeLines").mockRejectedValueOnce(new Error("Out of memory."));

  await device.scan(["First", "Second"]);

  expect(await device.getAll("attachment")).toMatchObject([{ pageCount: 2, ocrText: "Second" }]);
});

describe("a scan that is made while the recognition engine cannot load", () => {
  let recognizeLines;

  beforeEach(async () => {
    recognizeLines = jest.spyOn(device.documents, "recognizeLines").mockRejectedValue(new Error("Offline."));
    await device.scan(["The lease", "Signatures"]);
  });

  function loadEngine() {
    recognizeLines.mockClear().mockResolvedValue([{ text: "Page text" }]);
  }

  test("gets its text on the first foreground on which the engine loads", async () => {
    await device.runtime.attachments.onForeground();
    loadEngine();

    await device.runtime.attachments.onForeground();

    expect(await device.getAll("attachment")).toMatchObject([{ ocrText: "Page text\n\nPage text" }]);
  });

  test("is recognized once", async () => {
    loadEngine();

    await device.runtime.attachments.onForeground();
    await device.runtime.attachments.onForeground();

    expect(recognizeLines).toHaveBeenCalledTimes(2);
  });
});

test("a scan in which recognition found no text is not recognized again", async () => {
  await device.scan([" "]);
  const renderPdfPage = jest.spyOn(device.documents, "renderPdfPage");

  await device.runtime.attachments.onForeground();

  expect(renderPdfPage).not.toHaveBeenCalled();
});

test("progress names each page", async () => {
  const { pending } = device.runtime.attachments;
  const statusTexts: string[] = [];
  pending.subscribe(() => statusTexts.push(...pending.getAll().map((entry) => entry.statusText)));

  await device.scan(["First", "Second"]);

  expect(statusTexts).toEqual([
    "Waiting…",
    "Reading page 1 of 2…",
    "Reading page 2 of 2…",
    "Making the PDF…",
    "Saving…",
  ]);
});

test("canceling stops before the next page and attaches nothing", async () => {
  const { pending } = device.runtime.attachments;
  const recognizeLines = jest.spyOn(device.documents, "recognizeLines");
  const recognition = pauseNextCall(device.documents, "recognizeLines");
  const scanning = device.scan(["First", "Second"]);
  await recognition.started;
  pending.cancel(pending.getAll()[0].id);
  recognition.resume();

  expect(await scanning).toBe("canceled");
  expect(recognizeLines).toHaveBeenCalledTimes(1);
  expect(await device.getAll("attachment")).toEqual([]);
});

test("a PDF over 25 MB is refused and deleted", async () => {
  const { uri } = device.storage.addSource("scan.pdf", new Uint8Array(MAX_ATTACHMENT_BYTES + 1));
  jest.spyOn(device.documents, "createPdf").mockResolvedValue(uri);

  await expect(device.scan(["First"])).rejects.toThrow("up to 25 MB");
  expect(device.storage.sources.has(uri)).toBe(false);
});

test("an unreadable picture is named, and the other pages are kept", async () => {
  const files = ["a.jpg", "b.jpg", "c.jpg"].map((name) => device.storage.addSource(name, "text"));
  device.storage.sources.delete(files[1].uri);

  const { images, error } = await preparePages(device.documents, files, 0);

  expect(images).toHaveLength(2);
  expect(error).toBe("“b.jpg” couldn’t be opened as a picture.");
});

test("pages past the limit are left out with a message", async () => {
  const files = ["a.jpg", "b.jpg"].map((name) => device.storage.addSource(name, "text"));

  const { images, error } = await preparePages(device.documents, files, MAX_SCAN_PAGE_COUNT - 1);

  expect(images).toHaveLength(1);
  expect(error).toMatch("up to 30 pages");
});

import { act, screen, waitFor } from "@testing-library/react-native";

import { MAX_ATTACHMENT_BYTES } from "../../src/domain/limits";
import {
  type AttachmentDevice,
  createAttachmentDevice,
  pauseNextCall,
} from "../attachments/createAttachmentDevice";
import { encodeTestPdf } from "../attachments/createTestAttachmentAdapters";
import { renderApp } from "../support/renderApp";

let device: AttachmentDevice;
let user: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  device = await createAttachmentDevice();
});

async function openPath(path: string) {
  user = await renderApp(device, { path });
}

async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

async function attachFrom(sourceLabel: string) {
  await openPath(`task/${device.taskId}`);
  await pressButton("Attach");
  await pressButton(sourceLabel);
}

describe("scanning", () => {
  test("acceptance check 8: searching for a scan's text returns the owning task", async () => {
    device.setNextPick({ "page.jpg": "The balance is due when the lease begins" });
    await attachFrom("Scan a document");
    await pressButton("Save 1 page as PDF");
    await screen.findByRole("button", { name: "Scan Jan 13, 2027.pdf, 1 page · searchable" });

    await pressButton("Back");
    await pressButton("Search");
    await user.type(await screen.findByLabelText("Search everything"), "lease");

    expect(await screen.findByRole("button", { name: /^Pay the deposit/ })).toBeOnTheScreen();
  });

  test("pages can be added and removed before saving", async () => {
    device.setNextPick({ "1.jpg": "First", "2.jpg": "Blurred" });
    device.setNextPick({ "3.jpg": "Second" });
    await attachFrom("Scan a document");

    await pressButton("Remove page 2");
    await pressButton("Add a page");
    await user.type(await screen.findByLabelText("Name"), "Lease");
    await pressButton("Save 2 pages as PDF");

    await screen.findByRole("button", { name: "Lease.pdf, 2 pages · searchable" });
    expect(await device.getAll("attachment")).toMatchObject([{ ocrText: "First\n\nSecond" }]);
  });

  test("a scan shows its progress and can be canceled", async () => {
    const recognition = pauseNextCall(device.documents, "recognizeLines");
    device.setNextPick({ "1.jpg": "First", "2.jpg": "Second" });
    await attachFrom("Scan a document");
    await pressButton("Save 2 pages as PDF");
    await screen.findByText("Reading page 1 of 2…");

    await pressButton(/^Cancel attaching/);
    await act(async () => recognition.resume());

    expect(screen.queryByRole("progressbar")).toBeNull();
    expect(await device.getAll("attachment")).toEqual([]);
  });

  test("a full disk keeps the pages for another try", async () => {
    device.storage.setFull(true);
    device.setNextPick({ "1.jpg": "First" });
    await attachFrom("Scan a document");
    await pressButton("Save 1 page as PDF");
    await screen.findAllByText(/There isn’t room/);

    device.storage.setFull(false);
    await pressButton("Save 1 page as PDF");

    expect(await screen.findByRole("button", { name: /1 page · searchable/ })).toBeOnTheScreen();
  });

  test("closing the sheet asks before it discards pages", async () => {
    device.setNextPick({ "1.jpg": "First" });
    await attachFrom("Scan a document");
    await screen.findByText("Page 1");

    await pressButton("Close");
    await pressButton("Keep scanning");

    expect(screen.getByText("Page 1")).toBeOnTheScreen();
  });
});

describe("attaching", () => {
  test.each(["Take a photo", "Choose photos", "Choose files"])("“%s” adds a row", async (sourceLabel) => {
    device.setNextPick({ "Meter.jpg": "pixels" });

    await attachFrom(sourceLabel);

    expect(await screen.findByRole("button", { name: "Meter.jpg, JPG · 1 KB" })).toBeOnTheScreen();
  });

  test("a denied camera offers the system's settings", async () => {
    const openSystemSettings = jest.spyOn(device.adapters, "openSystemSettings");
    device.adapters.attachments.pickResults.push({ status: "cameraDenied" });
    await attachFrom("Take a photo");

    await pressButton("Open Settings");

    expect(openSystemSettings).toHaveBeenCalled();
  });

  test("a canceled picker says that nothing was attached", async () => {
    await attachFrom("Choose files");

    expect(await screen.findByText("Nothing was attached.")).toBeOnTheScreen();
  });

  test("a file that is too large is named, and the others are attached", async () => {
    device.setNextPick({ "Tour.mov": new Uint8Array(MAX_ATTACHMENT_BYTES + 1), "Notes.txt": "Keys" });

    await attachFrom("Choose files");

    expect(await screen.findByText(/“Tour.mov” is 25.1 MB/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: /^Notes.txt/ })).toBeOnTheScreen();
  });

  test("Undo brings back a removed attachment", async () => {
    await device.attach("Meter.jpg", "pixels");
    await openPath(`task/${device.taskId}`);
    await pressButton("Options for Meter.jpg");
    await pressButton("Remove");
    await waitFor(() => expect(screen.queryByText("Meter.jpg")).toBeNull());

    await pressButton("Undo");

    expect(await screen.findByText("Meter.jpg")).toBeOnTheScreen();
  });
});

describe("the viewer", () => {
  test("a PDF opens from its row and turns pages", async () => {
    await device.attach("Lease.pdf", encodeTestPdf(["Rent", "Notice"]));
    await openPath(`task/${device.taskId}`);

    await pressButton(/^Lease.pdf/);
    await pressButton("Next page");

    expect(await screen.findByLabelText("Page 2 of Lease.pdf")).toBeOnTheScreen();
  });

  test("a text file shows its text", async () => {
    const { id } = await device.attach("Wifi.txt", "The router is in the hall");

    await openPath(`attachment/${id}`);

    expect(await screen.findByText("The router is in the hall")).toBeOnTheScreen();
  });

  test("Share hands over the file under its name", async () => {
    const { id } = await device.attach("Meter.jpg", "pixels");
    await openPath(`attachment/${id}`);

    await pressButton("Share");

    expect(device.adapters.attachments.exportedFiles).toMatchObject([
      { fileName: "Meter.jpg", mimeType: "image/jpeg" },
    ]);
  });

  test("Rename changes the title", async () => {
    const { id } = await device.attach("IMG_0042.jpg", "pixels");
    await openPath(`attachment/${id}`);
    await pressButton("Options for IMG_0042.jpg");
    await pressButton("Rename");

    await user.paste(screen.getByLabelText("Name"), "Meter");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Meter.jpg" })).toBeOnTheScreen();
  });

  test("a missing file is explained", async () => {
    const { id } = await device.attach("Meter.jpg", "pixels");
    device.storage.files.clear();

    await openPath(`attachment/${id}`);

    expect(await screen.findByText("This file is missing")).toBeOnTheScreen();
  });
});

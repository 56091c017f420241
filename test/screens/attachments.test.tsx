import { screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { MAX_ATTACHMENT_BYTES } from "../../src/domain/limits";
import { type AttachmentDevice, createAttachmentDevice } from "../attachments/createAttachmentDevice";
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
  await user.press(await findButton(name));
}

async function attachFrom(sourceLabel: string) {
  await openPath(`task/${device.taskId}`);
  await pressButton("Attach");
  await pressButton(sourceLabel);
}

describe("attaching", () => {
  test.each(["Take a photo", "Choose photos", "Choose files"])("“%s” adds a row", async (sourceLabel) => {
    device.setNextPick({ "Meter.jpg": "pixels" });

    await attachFrom(sourceLabel);

    expect(await findButton("Meter.jpg, JPG · 1 KB")).toBeOnTheScreen();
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
    expect(await findButton(/^Notes.txt/)).toBeOnTheScreen();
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

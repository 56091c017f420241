import { act, screen } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import {
  type AttachmentDevice,
  createAttachmentDevice,
  pauseNextCall,
} from "../attachments/createAttachmentDevice";
import { renderApp } from "../support/renderApp";

let device: AttachmentDevice;
let user: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  device = await createAttachmentDevice();
});

async function pressButton(name: string | RegExp) {
  await user.press(await findButton(name));
}

async function startScan() {
  user = await renderApp(device, { path: `task/${device.taskId}` });
  await pressButton("Attach");
  await pressButton("Scan a document");
}

test("acceptance check 8: searching for a scan's text returns the owning task", async () => {
  device.setNextPick({ "page.jpg": "The balance is due when the lease begins" });
  await startScan();
  await pressButton("Save 1 page as PDF");
  await findButton("Scan Jan 13, 2027.pdf, 1 page · searchable");

  await pressButton("Back");
  await pressButton("Search");
  await user.type(await screen.findByLabelText("Search everything"), "lease");

  expect(await findButton(/^Pay the deposit/)).toBeOnTheScreen();
});

test("pages can be added and removed before saving", async () => {
  device.setNextPick({ "1.jpg": "First", "2.jpg": "Blurred" });
  device.setNextPick({ "3.jpg": "Second" });
  await startScan();

  await pressButton("Remove page 2");
  await pressButton("Add a page");
  await user.type(await screen.findByLabelText("Name"), "Lease");
  await pressButton("Save 2 pages as PDF");

  await findButton("Lease.pdf, 2 pages · searchable");
  expect(await device.getAll("attachment")).toMatchObject([{ ocrText: "First\n\nSecond" }]);
});

test("a scan shows its progress and can be canceled", async () => {
  const recognition = pauseNextCall(device.documents, "recognizeLines");
  device.setNextPick({ "1.jpg": "First", "2.jpg": "Second" });
  await startScan();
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
  await startScan();
  await pressButton("Save 1 page as PDF");
  await screen.findAllByText(/There isn’t room/);

  device.storage.setFull(false);
  await pressButton("Save 1 page as PDF");

  expect(await findButton(/1 page · searchable/)).toBeOnTheScreen();
});

test("closing the sheet asks before it discards pages", async () => {
  device.setNextPick({ "1.jpg": "First" });
  await startScan();
  await screen.findByText("Page 1");

  await pressButton("Close");
  await pressButton("Keep scanning");

  expect(screen.getByText("Page 1")).toBeOnTheScreen();
});

import {
  attachFiles,
  chooseSource,
  createFile,
  createFileTransfer,
  openNewTask,
} from "../attachments/browser";
import { addEntity, openApp } from "../support/browser";
import {
  enableSystemSettings,
  PHONE_WIDTHS,
  saveScreenshots,
  tapButton,
  test,
  WIDE_WIDTHS,
} from "../support/screenshots";

const LONG_NAME = "Inventory and schedule of condition, signed by both tenants and the landlord (final).xlsx";

test("attachments, scanning", async ({ page }) => {
  await openNewTask(page);
  await tapButton(page, "Attach");
  await saveScreenshots(page, "attachments-menu");

  await page.getByText("Scan a document").tap();
  await tapButton(page, "Add a page");
  await page.getByText("Page 2").waitFor();
  await saveScreenshots(page, "attachments-scan");

  await page.evaluate(() => simulator.adapters.attachments.simulation.setState({ isStorageFull: true }));
  await tapButton(page, "Save 2 pages as PDF");
  await page.getByRole("dialog").getByText("There isn’t room").waitFor({ timeout: 90_000 });
  await saveScreenshots(page, "attachments-scan-failed");

  await tapButton(page, "Close");
  await page.getByText("Discard this scan?").waitFor();
  await saveScreenshots(page, "attachments-scan-discard");
});

test("attachments, camera denied", async ({ page }) => {
  await openNewTask(page);
  await enableSystemSettings(page);
  await page.evaluate(() => simulator.adapters.attachments.simulation.setState({ isCameraAllowed: false }));
  await chooseSource(page, "Take a photo");
  await page.getByText("Camera access is off").waitFor();
  await saveScreenshots(page, "attachments-camera-denied");
});

test("attachments, rows", async ({ page }) => {
  await openNewTask(page);
  await chooseSource(page, "Take a photo");
  await attachFiles(page, [createFile(LONG_NAME, "application/vnd.ms-excel", Buffer.alloc(340_000))]);
  // Recognition waits for its language data, so the scan stays in progress.
  await page.context().route("**/eng.traineddata.gz", () => undefined);
  await chooseSource(page, "Scan a document");
  await tapButton(page, "Save 1 page as PDF");
  await page.getByText("Reading page 1 of 1…").scrollIntoViewIfNeeded();
  await page.getByText("Saving the scan…").waitFor({ state: "hidden" });
  await saveScreenshots(page, "attachments-rows");

  await page.dispatchEvent("body", "dragenter", { dataTransfer: await createFileTransfer(page, "Wifi.txt") });
  await saveScreenshots(page, "attachments-drop", [1024]);
});

test("attachment viewer, PDF", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await tapButton(page, /^Send back the signed lease/);
  await page.getByRole("button", { name: /^Lease.pdf/ }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, "attachments-task");

  await tapButton(page, /^Lease.pdf/);
  await page.getByRole("img", { name: "Page 1 of Lease.pdf" }).waitFor();
  await saveScreenshots(page, "attachment-pdf", [...PHONE_WIDTHS, ...WIDE_WIDTHS]);

  await tapButton(page, "Zoom in");
  await saveScreenshots(page, "attachment-zoomed", [390]);

  await tapButton(page, "Show the text");
  await saveScreenshots(page, "attachment-text", [390]);

  await tapButton(page, "Options for Lease.pdf");
  await page.getByText("Rename").tap();
  await saveScreenshots(page, "attachment-rename", [390]);
});

test("attachment viewer, photo", async ({ page }) => {
  await openNewTask(page);
  await chooseSource(page, "Take a photo");
  await tapButton(page, /^Photo.jpg/);
  await page.getByText("Attached 1 file").waitFor({ state: "hidden" });
  await saveScreenshots(page, "attachment-photo", [...PHONE_WIDTHS, 1024]);
});

test("attachment viewer, damaged and missing", async ({ page }) => {
  await openNewTask(page);
  await attachFiles(page, [createFile("Inventory.pdf", "application/pdf", "%PDF-1.7 truncated")]);
  await tapButton(page, /^Inventory.pdf/);
  await page.getByText("No preview").waitFor();
  await saveScreenshots(page, "attachment-no-preview");

  await page.evaluate(async () => {
    const { listRelativePaths, deleteFile } = simulator.adapters.attachments.storage;
    await Promise.all((await listRelativePaths()).map(deleteFile));
  });
  await page.reload();
  await page.getByText("This file is missing").waitFor();
  await saveScreenshots(page, "attachment-missing");
});

test("attachments, on a note", async ({ page }) => {
  await openApp(page);
  await openApp(page, { path: `note/${await addEntity(page, "note", { title: "Flat viewing" })}` });
  await chooseSource(page, "Take a photo");
  await page.getByText("Attached 1 file").waitFor();
  await page.getByText("Attached 1 file").waitFor({ state: "hidden" });
  await saveScreenshots(page, "attachments-note");
});

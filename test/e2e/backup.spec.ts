import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";

import { addEntity, expect, openApp, test } from "../support/browser";

const RELATIVE_PATH = "lease.bin";

async function addTaskWithFile(page: Page, bytes: number[]) {
  const ownerId = await addEntity(page, "task", { title: "Sign the lease", dueDate: "2027-01-13" });
  await addEntity(page, "attachment", {
    ownerType: "task",
    ownerId,
    kind: "file",
    fileName: "Lease.bin",
    relativePath: RELATIVE_PATH,
    mimeType: "application/octet-stream",
    sizeBytes: bytes.length,
  });
  await page.evaluate(
    async ([relativePath, content]) => {
      const writer = await simulator.adapters.attachments.storage.openWriter(relativePath);
      await writer.write(new Uint8Array(content));
      await writer.close();
    },
    [RELATIVE_PATH, bytes] as const,
  );
}

test("an exported backup restores on an empty install, with its attachment", async ({
  page,
  browser,
  baseURL,
}) => {
  const bytes = [...randomBytes(2_000)];
  await openApp(page, { path: "settings/backup" });
  await addTaskWithFile(page, bytes);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export a backup" }).tap();
  const backupPath = await (await download).path();

  const newInstall = await browser.newPage({ baseURL });
  await openApp(newInstall, { path: "settings/backup" });
  const fileChooser = newInstall.waitForEvent("filechooser");
  await newInstall.getByRole("button", { name: "Restore from a backup" }).tap();
  await (await fileChooser).setFiles(backupPath);
  await expect(newInstall.getByText("1 task, 1 attachment")).toBeVisible();
  await newInstall.getByRole("button", { name: "Restore", exact: true }).tap();
  await expect(newInstall.getByText("2 items added.")).toBeVisible();

  await openApp(newInstall);
  await expect(newInstall.getByText("Sign the lease")).toBeVisible();
  const restoredBytes = await newInstall.evaluate(
    async (relativePath) => [
      ...(await simulator.adapters.attachments.storage.readChunk(relativePath, 0, 10_000)),
    ],
    RELATIVE_PATH,
  );
  expect(restoredBytes).toEqual(bytes);
  await newInstall.close();
});

test("the daily backup keeps seven files in the chosen directory", async ({ page }) => {
  // A test cannot operate the system's picker, so it returns a directory of the origin private file system.
  await page.addInitScript(() => {
    sessionStorage.setItem("usesBrowserDirectory", "true");
    const showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle("Backups", { create: true });
    Object.assign(window, { showDirectoryPicker });
  });
  await openApp(page, { path: "settings/backup" });
  await addEntity(page, "task", { title: "Buy milk" });
  await page.getByRole("switch", { name: "Back up every day" }).tap();
  await expect(page.getByText(/^Today, 10:0/)).toBeVisible();

  const fileNames = await page.evaluate(async () => {
    for (let count = 0; count < 8; count += 1) {
      simulator.adapters.clock.advanceMinutes(24 * 60);
      await simulator.runtime.backup.automatic.backUpIfDue();
    }
    return Array.fromAsync(
      (await (await navigator.storage.getDirectory()).getDirectoryHandle("Backups")).keys(),
    );
  });

  expect(fileNames.map((fileName) => fileName.split("-")[3]).sort()).toEqual([
    "15",
    "16",
    "17",
    "18",
    "19",
    "20",
    "21",
  ]);
});

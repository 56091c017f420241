import type { Page } from "@playwright/test";

import { addEntity, openApp } from "../support/browser";

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export function createFile(name: string, mimeType: string, content: string | Buffer): TestFile {
  return { name, mimeType, buffer: Buffer.from(content) };
}

/** Opens a new task, "Pay the deposit". */
export async function openNewTask(page: Page) {
  await openApp(page);
  const taskId = await addEntity(page, "task", { title: "Pay the deposit" });
  await openApp(page, { path: `task/${taskId}` });
}

/** Opens the Attach menu and chooses `label`. */
export async function chooseSource(page: Page, label: string) {
  await page.getByRole("button", { name: "Attach", exact: true }).tap();
  await page.getByText(label).tap();
}

/** Answers the browser's file chooser, which `openChooser` opens. */
export async function answerFileChooser(page: Page, openChooser: () => Promise<void>, files: TestFile[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openChooser()]);
  await chooser.setFiles(files);
}

export function attachFiles(page: Page, files: TestFile[]) {
  return answerFileChooser(page, () => chooseSource(page, "Choose files"), files);
}

/** Returns a DataTransfer that holds one text file, for a drag event. */
export function createFileTransfer(page: Page, name: string) {
  return page.evaluateHandle((fileName) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(["The router is in the hall"], fileName, { type: "text/plain" }));
    return transfer;
  }, name);
}

/** Prints `html` with Chromium, on paper of the size that the phones use. */
export async function printHtml(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format: "A4" });
  await printPage.close();
  return pdf;
}

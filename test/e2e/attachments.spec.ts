import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

import { createPrintHtml } from "../../src/platform/attachments/documents/createPrintHtml";
import {
  answerFileChooser,
  attachFiles,
  chooseSource,
  createFile,
  createFileTransfer,
  openNewTask,
  printHtml,
} from "../attachments/browser";
import { expect, openApp, swipe, test } from "../support/browser";

const PAGE_SIZE = { width: 1240, height: 1754 };
const RECOGNITION_TIMEOUT_MS = 90_000;

/** Returns a picture of a printed page. */
async function createPageImage(page: Page, text: string) {
  const imagePage = await page.context().newPage();
  await imagePage.setViewportSize(PAGE_SIZE);
  await imagePage.setContent(`<p style="margin: 140px; font: 44px/1.6 serif">${text}</p>`);
  const buffer = await imagePage.screenshot({ type: "jpeg" });
  await imagePage.close();
  return createFile("page.jpg", "image/jpeg", buffer);
}

async function extractPageTexts(pdf: Buffer) {
  return (await extractText(new Uint8Array(pdf))).text;
}

async function downloadOpenAttachment(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Download", exact: true }).tap(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function searchFor(page: Page, text: string) {
  await openApp(page, { path: "search" });
  await page.getByRole("searchbox").fill(text);
}

test("acceptance check 8: a scan becomes a searchable PDF, and its text finds the task", async ({
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set<string>();
  page.context().on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  await openNewTask(page);
  const secondPage = await createPageImage(page, "The landlord’s “final” price is €1,850.");
  await page.evaluate(() =>
    simulator.adapters.attachments.simulation.setState({ pageText: "Receipt\nPay when the lease begins." }),
  );

  await chooseSource(page, "Scan a document");
  await answerFileChooser(page, () => page.getByRole("button", { name: "From photos" }).tap(), [secondPage]);
  await page.getByRole("textbox", { name: "Name" }).fill("Receipt");
  await page.getByRole("button", { name: "Save 2 pages as PDF" }).tap();
  await page
    .getByRole("button", { name: "Receipt.pdf, 2 pages · searchable" })
    .tap({ timeout: RECOGNITION_TIMEOUT_MS });

  const { fileName, content } = await downloadOpenAttachment(page);
  expect(fileName).toBe("Receipt.pdf");
  expect(await extractPageTexts(content)).toEqual([
    expect.stringContaining("when the lease begins"),
    expect.stringContaining("€1,850"),
  ]);
  await searchFor(page, "lease");
  await expect(page.getByRole("button", { name: /^Pay the deposit/ })).toContainText("the lease begins");
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("acceptance check 8: the phones' print HTML gives a PDF with the recognized text", async ({ page }) => {
  await openApp(page);
  const { buffer } = await createPageImage(page, "The balance is due when the lease begins.");
  const image = { uri: `data:image/jpeg;base64,${buffer.toString("base64")}`, ...PAGE_SIZE };
  const lines = await page.evaluate(
    (pageImage) => simulator.adapters.attachments.documents.recognizeLines(pageImage),
    image,
  );

  const pdf = await printHtml(
    page,
    createPrintHtml([
      { image, lines },
      { image, lines: [] },
    ]),
  );

  expect(await extractPageTexts(pdf)).toEqual([expect.stringContaining("when the lease begins"), ""]);
});

test("recognized text that looks like markup stays text in the print HTML", async ({ page }) => {
  const text = `</p><img src=x> "A" &amp; 'B'`;
  const lines = [{ text, left: 100, top: 100, width: 700, height: 40 }];

  const pdf = await printHtml(page, createPrintHtml([{ image: { uri: "data:,", ...PAGE_SIZE }, lines }]));

  expect(await extractPageTexts(pdf)).toEqual([text]);
});

test("the browser's back button asks before it discards a scan", async ({ page }) => {
  await openApp(page, { profile: "sample" });
  await page.getByRole("button", { name: /^Call the dentist/ }).tap();
  await chooseSource(page, "Scan a document");
  await page.getByText("Page 1").waitFor();

  await page.goBack();
  await page.getByRole("button", { name: "Keep scanning" }).tap();

  await expect(page.getByText("Page 1")).toBeVisible();
});

test("the text of an attached PDF finds its task", async ({ page }) => {
  await openNewTask(page);
  const pdf = await printHtml(page, "<p>The boiler is serviced every autumn.</p>");

  await attachFiles(page, [createFile("Terms.pdf", "application/pdf", pdf)]);
  await page.getByRole("button", { name: "Terms.pdf, 1 page · searchable" }).waitFor();

  await searchFor(page, "boiler");
  await expect(page.getByRole("button", { name: /^Pay the deposit/ })).toBeVisible();
});

test("a file downloads unchanged after a restart", async ({ page }) => {
  const file = createFile("Floor plan.dwg", "application/octet-stream", Buffer.from([0, 255, 13, 10, 128]));
  await openNewTask(page);
  await attachFiles(page, [file]);
  await page.getByRole("button", { name: /^Floor plan.dwg/ }).tap();
  await page.getByText("No preview").waitFor();

  await page.reload();
  await page.getByRole("button", { name: "Download the file" }).waitFor();

  expect(await downloadOpenAttachment(page)).toEqual({ fileName: file.name, content: file.buffer });
});

test("a dropped file is attached to the open task", async ({ page }) => {
  await openNewTask(page);
  await page.getByRole("button", { name: "Attach", exact: true }).waitFor();
  const dataTransfer = await createFileTransfer(page, "Wifi.txt");

  await page.dispatchEvent("body", "dragenter", { dataTransfer });
  await page.getByText("Drop to attach to this task").waitFor();
  await page.dispatchEvent("body", "drop", { dataTransfer });

  await expect(page.getByRole("button", { name: /^Wifi.txt/ })).toBeVisible();
});

test("a pasted image is attached to the open task", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openNewTask(page);
  await page.getByRole("button", { name: "Attach", exact: true }).waitFor();
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(8, 8);
    canvas.getContext("2d");
    await navigator.clipboard.write([new ClipboardItem({ "image/png": await canvas.convertToBlob() })]);
  });

  await page.keyboard.press("ControlOrMeta+V");

  await expect(page.getByRole("button", { name: /^image.png/ })).toBeVisible();
});

test("a browser that is out of quota attaches nothing and says why", async ({ page }) => {
  await openNewTask(page);
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", {
    origin: new URL(page.url()).origin,
    quotaSize: 16 * 1024 * 1024,
  });

  await attachFiles(page, [createFile("Tour.mov", "video/quicktime", Buffer.alloc(20 * 1024 * 1024))]);

  await expect(page.getByText("There isn’t room for “Tour.mov”")).toBeVisible();
  expect(await page.evaluate(() => simulator.adapters.attachments.storage.listRelativePaths())).toEqual([]);
});

test.describe("the viewer's gestures", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { profile: "sample" });
    await page.getByRole("button", { name: /^Send back the signed lease/ }).tap();
    await page.getByRole("button", { name: /^Lease.pdf/ }).tap();
  });

  test("a swipe turns the page", async ({ page }) => {
    await swipe(page.getByRole("img", { name: "Page 1 of Lease.pdf" }), -150);

    await expect(page.getByText("2 of 4")).toBeVisible();
  });

  test("a double tap enlarges the page", async ({ page }) => {
    const pageImage = page.getByRole("img", { name: "Page 1 of Lease.pdf" });

    await pageImage.dblclick();

    await expect(pageImage).toHaveCSS("transform", /^matrix\(2\.5, 0, 0, 2\.5/);
  });
});

import { createRelativePath } from "../../src/domain/attachments/fileNames";
import { PDF_MIME_TYPE } from "../../src/domain/attachments/fileTypes";
import { createAttachment } from "../../src/services/attachments/attachmentCommands";
import type { Runtime } from "../../src/services/createRuntime";

const FILE_NAME = "Lease.pdf";

/** The lines of each page. The first is its heading. */
const PAGES = [
  [
    "Residential lease",
    "Flat 3, 14 Orchard Row",
    "1. The landlord lets the flat to the tenants for twelve months.",
    "2. The term begins on the day that the keys are handed over.",
    "3. The flat is let unfurnished, with one space in the bike store.",
  ],
  [
    "Rent and deposit",
    "4. The rent is 1,850.00 a month, paid on the first of the month.",
    "5. The deposit is one month's rent, due when the lease begins.",
    "6. The tenants pay for electricity, water and internet.",
  ],
  [
    "Repairs and notice",
    "7. The landlord maintains the boiler, the roof and the windows.",
    "8. The tenants report any damage within seven days.",
    "9. Either side may end the lease with two months' written notice.",
  ],
  ["Signatures", "Both tenants initial this page.", "Landlord: ____________", "Tenants: ____________"],
];

/** Returns a PDF with real text, so that the first launch needs no recognition. */
async function createLeasePdf(): Promise<Uint8Array> {
  const { PDFDocument, PageSizes, StandardFonts } = await import("@cantoo/pdf-lib");
  const pdf = await PDFDocument.create();
  const headingFont = await pdf.embedFont(StandardFonts.TimesRomanBold);
  const bodyFont = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const [heading = "", ...lines] of PAGES) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(heading, { x: 64, y: 740, size: 32, font: headingFont });
    page.drawText(lines.join("\n"), { x: 64, y: 690, size: 17, lineHeight: 34, font: bodyFont });
  }
  return pdf.save();
}

export async function attachSampleLease(runtime: Runtime, taskId: string): Promise<void> {
  const { attachments, createId } = runtime.adapters;
  const attachmentId = createId();
  const relativePath = createRelativePath(attachmentId, FILE_NAME);
  const bytes = await createLeasePdf();
  await runtime.attachments.protectFiles(async () => {
    const writer = await attachments.storage.openWriter(relativePath);
    await writer.write(bytes);
    await writer.close();
    await runtime.executeCommand(
      createAttachment(attachmentId, {
        ownerType: "task",
        ownerId: taskId,
        kind: "file",
        fileName: FILE_NAME,
        relativePath,
        mimeType: PDF_MIME_TYPE,
        sizeBytes: bytes.length,
        pageCount: PAGES.length,
        ocrText: PAGES.map((lines) => lines.join("\n")).join("\n\n"),
      }),
    );
  });
}

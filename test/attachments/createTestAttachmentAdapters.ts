import { createInMemoryStorage, type InMemoryStorage } from "./inMemoryStorage";
import type { AttachmentAdapters, DocumentAdapter, PickResult } from "../../src/types/adapters/attachments";

const PAGE_SIZE = { width: 1200, height: 1600 };
const LINE_HEIGHT = 40;

/** The content of a stand-in PDF: the text of each page, as JSON. */
export function encodeTestPdf(pageTexts: string[]) {
  return JSON.stringify(pageTexts);
}

/** In this stand-in, the content of an image is the text that it shows. */
function createTestDocuments(storage: InMemoryStorage): DocumentAdapter {
  return {
    preparePage: async (imageUri) => ({
      uri: storage.addSource("page.jpg", storage.readText(imageUri)).uri,
      ...PAGE_SIZE,
    }),
    recognizeLines: async ({ uri, width }) =>
      storage
        .readText(uri)
        .split("\n")
        .map((text, index) => ({ text, left: 0, top: index * LINE_HEIGHT, width, height: LINE_HEIGHT })),
    createPdf: async (pages) => {
      const pageTexts = pages.map(({ lines }) => lines.map(({ text }) => text).join("\n"));
      return storage.addSource("scan.pdf", encodeTestPdf(pageTexts)).uri;
    },
    readPdf: async (pdfUri) => {
      const content = storage.readText(pdfUri);
      if (!content.startsWith("[")) return null;
      const pageTexts: string[] = JSON.parse(content);
      return { text: pageTexts.join("\n"), pageCount: pageTexts.length };
    },
    renderPdfPage: async (pdfUri, pageIndex) => ({ uri: `${pdfUri}.${pageIndex}.jpg`, ...PAGE_SIZE }),
    deleteTemporaryFile: (uri) => void storage.sources.delete(uri),
  };
}

export function createTestAttachmentAdapters() {
  const storage = createInMemoryStorage();
  /** Each picker returns the next of these, and is canceled when there is none. */
  const pickResults: PickResult[] = [];
  const exportedFiles: { uri: string; fileName: string; mimeType: string }[] = [];
  const pick = async (): Promise<PickResult> => pickResults.shift() ?? { status: "canceled" };
  const adapters = {
    storage,
    pickers: { takePhoto: pick, scanPages: pick, pickPhotos: pick, pickFiles: pick },
    documents: createTestDocuments(storage),
    exporter: {
      method: "share",
      exportFile: async (uri, fileName, mimeType) => void exportedFiles.push({ uri, fileName, mimeType }),
    },
    subscribeToDroppedFiles: null,
  } satisfies AttachmentAdapters;
  return { ...adapters, pickResults, exportedFiles };
}

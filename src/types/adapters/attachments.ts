import type { Unsubscribe } from "./device";

/** A file outside the attachment directory: picked, dropped, or shared by another app. */
export type SourceFile = {
  uri: string;
  name: string;
  /** Null when the source does not report it. */
  mimeType: string | null;
  /** Null when the source does not report it. */
  sizeBytes: number | null;
};

export type ImportOutcome = "stored" | "unreadable" | "storageFull";

/** The file appears, or replaces an earlier one, only on `close`. Call either `close` or `abort`. */
export type StoredFileWriter = {
  write: (chunk: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
  abort: () => Promise<void>;
};

/** The attachment directory. It is flat: a `relativePath` is one file name. */
export type AttachmentStorage = {
  /** Returns null when the source cannot be opened. */
  getSourceSize: (sourceUri: string) => Promise<number | null>;
  importFile: (sourceUri: string, relativePath: string) => Promise<ImportOutcome>;
  /** Returns null when the file is missing. */
  getSize: (relativePath: string) => Promise<number | null>;
  /** Returns a URI that is valid until the app restarts. */
  getUri: (relativePath: string) => Promise<string>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readChunk: (relativePath: string, offset: number, length: number) => Promise<Uint8Array>;
  openWriter: (relativePath: string) => Promise<StoredFileWriter>;
  /** Does nothing when the file is missing. */
  deleteFile: (relativePath: string) => Promise<void>;
  listRelativePaths: () => Promise<string[]>;
};

export type PickResult =
  { status: "picked"; files: SourceFile[] } | { status: "canceled" } | { status: "cameraDenied" };

export type Picker = () => Promise<PickResult>;

export type AttachmentPickers = {
  /** Null where the host has no camera interface. */
  takePhoto: Picker | null;
  /** Returns one image per page. Null where the host has no camera interface. */
  scanPages: Picker | null;
  pickPhotos: Picker;
  pickFiles: Picker;
};

/** `width` and `height` are in pixels. */
export type PageImage = { uri: string; width: number; height: number };

/** A line of text and its box, in pixels from the top left corner of the page image. */
export type RecognizedLine = { text: string; left: number; top: number; width: number; height: number };

export type RecognizedPage = { image: PageImage; lines: RecognizedLine[] };

export type PdfContent = { text: string; pageCount: number };

/** Works on the device only. */
export type DocumentAdapter = {
  /** Returns a temporary, upright JPEG copy of an image, at a size that suits recognition. */
  preparePage: (imageUri: string) => Promise<PageImage>;
  recognizeLines: (image: PageImage) => Promise<RecognizedLine[]>;
  /** Returns the URI of a temporary PDF that shows each image over an invisible text layer. */
  createPdf: (pages: RecognizedPage[]) => Promise<string>;
  /** Returns null when the PDF is damaged or needs a password. */
  readPdf: (pdfUri: string) => Promise<PdfContent | null>;
  renderPdfPage: (pdfUri: string, pageIndex: number, width: number) => Promise<PageImage>;
  /** Releases a result of preparePage, createPdf or renderPdfPage. */
  deleteTemporaryFile: (uri: string) => void;
};

export type FileDropListener = {
  onDragChange: (isDragging: boolean) => void;
  onFiles: (files: SourceFile[]) => void;
};

export type AttachmentAdapters = {
  storage: AttachmentStorage;
  pickers: AttachmentPickers;
  documents: DocumentAdapter;
  /** Hands a stored file to another app: through the share sheet on a phone, as a download on desktop. */
  exporter: {
    method: "share" | "download";
    exportFile: (uri: string, fileName: string, mimeType: string) => Promise<void>;
  };
  /** Reports files that are dropped or pasted into the window. Null on phones. */
  subscribeToDroppedFiles: ((listener: FileDropListener) => Unsubscribe) | null;
};

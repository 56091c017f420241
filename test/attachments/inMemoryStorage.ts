import { randomUUID } from "node:crypto";

import type { AttachmentStorage } from "../../src/types/adapters/attachments";

const STORED_URI_PREFIX = "file:///attachments/";

/** `files` holds the stored files by relativePath, and `sources` the files outside the directory by URI. */
export function createInMemoryStorage() {
  const files = new Map<string, Uint8Array>();
  const sources = new Map<string, Uint8Array>();
  const state = { isFull: false };

  function requireBytes(bytes: Uint8Array | undefined, location: string) {
    if (bytes === undefined) throw new Error(`No file exists at ${location}.`);
    return bytes;
  }

  const storage: AttachmentStorage = {
    getSourceSize: async (sourceUri) => sources.get(sourceUri)?.length ?? null,
    importFile: async (sourceUri, relativePath) => {
      const bytes = sources.get(sourceUri);
      if (bytes === undefined) return "unreadable";
      // As on a device, a copy that runs out of space leaves a partial file.
      files.set(relativePath, state.isFull ? bytes.slice(0, 1) : bytes);
      return state.isFull ? "storageFull" : "stored";
    },
    getSize: async (relativePath) => files.get(relativePath)?.length ?? null,
    getUri: async (relativePath) => STORED_URI_PREFIX + relativePath,
    readChunk: async (relativePath, offset, length) =>
      requireBytes(files.get(relativePath), relativePath).slice(offset, offset + length),
    openWriter: async (relativePath) => {
      const chunks: Uint8Array[] = [];
      return {
        write: async (chunk) => {
          if (state.isFull) throw new Error("No space left on device.");
          chunks.push(Uint8Array.from(chunk));
        },
        close: async () => void files.set(relativePath, new Uint8Array(Buffer.concat(chunks))),
        abort: async () => undefined,
      };
    },
    deleteFile: async (relativePath) => void files.delete(relativePath),
    listRelativePaths: async () => [...files.keys()],
  };

  return {
    ...storage,
    files,
    sources,
    setFull: (isFull: boolean) => void (state.isFull = isFull),
    /** Returns the text of a source or of a stored file. */
    readText: (uri: string) =>
      Buffer.from(
        requireBytes(sources.get(uri) ?? files.get(uri.replace(STORED_URI_PREFIX, "")), uri),
      ).toString(),
    /** Creates a file outside the attachment directory, and returns it as a picker would. */
    addSource(name: string, content: string | Uint8Array, mimeType: string | null = null) {
      const bytes = new Uint8Array(Buffer.from(content));
      const uri = `file:///sources/${randomUUID()}/${encodeURIComponent(name)}`;
      sources.set(uri, bytes);
      return { uri, name, mimeType, sizeBytes: bytes.length };
    },
  };
}

export type InMemoryStorage = ReturnType<typeof createInMemoryStorage>;

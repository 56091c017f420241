import { readBlob } from "./readBlob.web";
import type { AttachmentStorage, StoredFileWriter } from "../../types/adapters/attachments";

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorName(error, "NotFoundError")) return null;
  throw error;
}

/** Keeps the files in `directoryName`, inside the origin private file system. */
export function createAttachmentStorage(directoryName: string): AttachmentStorage {
  const objectUrls = new Map<string, string>();

  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  async function getFile(relativePath: string): Promise<File> {
    const handle = await (await openDirectory()).getFileHandle(relativePath);
    return handle.getFile();
  }

  /** An object URL refers to one version of its file. */
  function revokeObjectUrl(relativePath: string): void {
    const url = objectUrls.get(relativePath);
    if (url !== undefined) URL.revokeObjectURL(url);
    objectUrls.delete(relativePath);
  }

  /** Opening a writer creates an empty file. No attachment is empty, so such a file counts as missing. */
  async function getSize(relativePath: string): Promise<number | null> {
    return (await getFile(relativePath).catch(ignoreNotFound))?.size || null;
  }

  async function openStream(relativePath: string): Promise<FileSystemWritableFileStream> {
    const handle = await (await openDirectory()).getFileHandle(relativePath, { create: true });
    return handle.createWritable();
  }

  async function openWriter(relativePath: string): Promise<StoredFileWriter> {
    const stream = await openStream(relativePath);
    return {
      write: (chunk) => stream.write(new Uint8Array(chunk)),
      close: async () => {
        await stream.close();
        revokeObjectUrl(relativePath);
      },
      abort: () => stream.abort(),
    };
  }

  return {
    getSize,
    openWriter,
    getSourceSize: (sourceUri) =>
      readBlob(sourceUri).then(
        (blob) => blob.size,
        () => null,
      ),
    importFile: async (sourceUri, relativePath) => {
      try {
        const blob = await readBlob(sourceUri);
        await blob.stream().pipeTo(await openStream(relativePath));
        return "stored";
      } catch (error) {
        return hasErrorName(error, "QuotaExceededError") ? "storageFull" : "unreadable";
      }
    },
    getUri: async (relativePath) => {
      const file = await getFile(relativePath);
      const url = objectUrls.get(relativePath) ?? URL.createObjectURL(file);
      objectUrls.set(relativePath, url);
      return url;
    },
    readChunk: async (relativePath, offset, length) => {
      const file = await getFile(relativePath);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },
    deleteFile: async (relativePath) => {
      revokeObjectUrl(relativePath);
      await (await openDirectory()).removeEntry(relativePath).catch(ignoreNotFound);
    },
    listRelativePaths: async () => {
      const relativePaths: string[] = [];
      for await (const name of (await openDirectory()).keys()) relativePaths.push(name);
      return relativePaths;
    },
  };
}

import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { AttachmentStorage, ImportOutcome, StoredFileWriter } from "../../types/adapters/attachments";

/** A copy that fails with less free space than this plus its own size failed for lack of space. */
const FREE_SPACE_MARGIN_BYTES = 1024 * 1024;

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** A content URI throws once its permission has expired. */
function getSourceSize(sourceUri: string): number | null {
  try {
    const source = new File(sourceUri);
    return source.exists ? source.size : null;
  } catch {
    return null;
  }
}

function classifyCopyFailure(sourceUri: string): ImportOutcome {
  const sizeBytes = getSourceSize(sourceUri);
  const isFull = sizeBytes !== null && Paths.availableDiskSpace < sizeBytes + FREE_SPACE_MARGIN_BYTES;
  return isFull ? "storageFull" : "unreadable";
}

function openWriter(destination: File): StoredFileWriter {
  const partialFile = new File(Paths.cache, `${destination.name}.partial`);
  partialFile.create({ overwrite: true });
  const handle = partialFile.open(FileMode.WriteOnly);
  return {
    write: async (chunk) => handle.writeBytes(chunk),
    close: async () => {
      handle.close();
      await partialFile.move(destination, { overwrite: true });
    },
    abort: async () => {
      handle.close();
      deleteIfPresent(partialFile);
    },
  };
}

/** Keeps the files in `directoryName`, inside the app's document directory. */
export function createAttachmentStorage(directoryName: string): AttachmentStorage {
  function openDirectory(): Directory {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ idempotent: true });
    return directory;
  }

  function getFile(relativePath: string): File {
    return new File(openDirectory(), relativePath);
  }

  return {
    getSourceSize: async (sourceUri) => getSourceSize(sourceUri),
    importFile: async (sourceUri, relativePath) => {
      try {
        await new File(sourceUri).copy(getFile(relativePath));
        return "stored";
      } catch {
        return classifyCopyFailure(sourceUri);
      }
    },
    getSize: async (relativePath) => {
      const file = getFile(relativePath);
      return file.exists ? file.size : null;
    },
    getUri: async (relativePath) => getFile(relativePath).uri,
    readChunk: async (relativePath, offset, length) => {
      const handle = getFile(relativePath).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    openWriter: async (relativePath) => openWriter(getFile(relativePath)),
    deleteFile: async (relativePath) => deleteIfPresent(getFile(relativePath)),
    listRelativePaths: async () =>
      openDirectory()
        .list()
        .map((entry) => entry.name),
  };
}

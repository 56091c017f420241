import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { UserFacingError } from "../../domain/UserFacingError";

const CHUNK_BYTES = 256 * 1024;
const FASTEST_LEVEL = 1;
// The limits of a zip file without the ZIP64 extension, less room for the central directory.
const MAX_ZIP_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 65_000;

export function checkZipLimits(sizeBytes: number, entryCount = 0): void {
  if (sizeBytes <= MAX_ZIP_BYTES && entryCount <= MAX_ENTRY_COUNT) return;
  throw new UserFacingError(
    "A backup holds up to 4 GB and 65,000 files. Remove some large attachments, then try again.",
  );
}

export type ZipWriter = {
  addEntry: (path: string, bytes: Uint8Array, options: { isCompressed: boolean }) => Promise<void>;
  finish: () => Promise<void>;
};

/** Passes the archive to `write` in chunks, and waits for each, so that memory holds one entry at most. */
export function createZipWriter(write: (chunk: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      sizeBytes += chunk.length;
      checkZipLimits(sizeBytes, entryCount);
      await write(chunk);
    }
  }

  return {
    addEntry: async (path, bytes, { isCompressed }) => {
      const entry = isCompressed ? new ZipDeflate(path, { level: FASTEST_LEVEL }) : new ZipPassThrough(path);
      zip.add(entry);
      entryCount += 1;
      let offset = 0;
      do {
        entry.push(bytes.slice(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
        await flushChunks();
        offset += CHUNK_BYTES;
      } while (offset < bytes.length);
    },
    finish: () => {
      zip.end();
      return flushChunks();
    },
  };
}

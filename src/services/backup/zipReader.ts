import { inflateSync, strFromU8 } from "fflate";

import { InvalidBackupError } from "../../domain/backup/backupErrors";
import type { BackupSource } from "../../types/adapters/backup";

// fflate reads a zip either whole, or as a stream in which it searches for signatures, and so misreads an
// attachment that is itself a zip. This module finds entries through the central directory instead.
// The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const STORED_METHOD = 0;
/** Larger than any entry that the app writes. */
const MAX_READ_BYTES = 128 * 1024 * 1024;

type ZipEntry = { method: number; compressedSize: number; size: number; headerOffset: number };

export type ZipReader = { paths: string[]; readEntry: (path: string) => Promise<Uint8Array> };

function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readExactly(source: BackupSource, offset: number, length: number): Promise<Uint8Array> {
  if (length > MAX_READ_BYTES || offset + length > source.sizeBytes) throw new InvalidBackupError("damaged");
  return length === 0 ? new Uint8Array() : source.readRange(offset, length);
}

async function startsWithEntry(source: BackupSource): Promise<boolean> {
  if (source.sizeBytes < LOCAL_HEADER.length) return false;
  return (
    toView(await readExactly(source, 0, LOCAL_HEADER.length)).getUint32(0, true) === LOCAL_HEADER.signature
  );
}

async function readCentralDirectory(source: BackupSource): Promise<Uint8Array> {
  const tailOffset = Math.max(0, source.sizeBytes - END_RECORD.length - MAX_COMMENT_BYTES);
  const tail = toView(await readExactly(source, tailOffset, source.sizeBytes - tailOffset));
  for (let index = tail.byteLength - END_RECORD.length; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) !== END_RECORD.signature) continue;
    const length = tail.getUint32(index + 12, true);
    const offset = tail.getUint32(index + 16, true);
    // In a truncated backup, the last end record may be that of an attached zip.
    if (offset + length === tailOffset + index) return readExactly(source, offset, length);
  }
  const isTruncated = source.sizeBytes === 0 || (await startsWithEntry(source));
  throw new InvalidBackupError(isTruncated ? "truncated" : "foreign");
}

function parseCentralDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = toView(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let index = 0; index + CENTRAL_HEADER.length <= bytes.length;) {
    if (view.getUint32(index, true) !== CENTRAL_HEADER.signature) throw new InvalidBackupError("damaged");
    const pathStart = index + CENTRAL_HEADER.length;
    const pathEnd = pathStart + view.getUint16(index + 28, true);
    entries.set(strFromU8(bytes.subarray(pathStart, pathEnd)), {
      method: view.getUint16(index + 10, true),
      compressedSize: view.getUint32(index + 20, true),
      size: view.getUint32(index + 24, true),
      headerOffset: view.getUint32(index + 42, true),
    });
    index = pathEnd + view.getUint16(index + 30, true) + view.getUint16(index + 32, true);
  }
  return entries;
}

async function readEntry(source: BackupSource, entry: ZipEntry | undefined): Promise<Uint8Array> {
  if (entry === undefined || entry.size > MAX_READ_BYTES) throw new InvalidBackupError("damaged");
  const header = toView(await readExactly(source, entry.headerOffset, LOCAL_HEADER.length));
  const headerLength = LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const bytes = await readExactly(source, entry.headerOffset + headerLength, entry.compressedSize);
  if (entry.method === STORED_METHOD) return bytes;
  try {
    return inflateSync(bytes, { out: new Uint8Array(entry.size) });
  } catch (error) {
    throw new InvalidBackupError("damaged", error);
  }
}

/** Reads one entry at a time. Throws an InvalidBackupError for a malformed file or a missing entry. */
export async function openZip(source: BackupSource): Promise<ZipReader> {
  const entries = parseCentralDirectory(await readCentralDirectory(source));
  return { paths: [...entries.keys()], readEntry: (path) => readEntry(source, entries.get(path)) };
}

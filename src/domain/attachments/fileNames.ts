import { optionalTitleSchema } from "../text/textFields";
import { toSingleLine } from "../text/toSingleLine";

const MAX_BASE_NAME_BYTES = 200;
const DEFAULT_BASE_NAME = "Attachment";
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
const RELATIVE_PATH_PATTERN = /^[\w-]+(\.[a-z0-9]{1,10})?$/;
/** Path separators, control characters, and the bidirectional overrides that can disguise an extension. */
const UNSAFE_CHARACTERS = /[/\\\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** A file name that the user types, without its extension. */
export const baseNameSchema = optionalTitleSchema.min(1, "Add a name.");

/** Splits "Lease.PDF" into "Lease" and ".PDF". The extension is empty when there is none. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? "";
  return { baseName: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Appends `extension` unless the user has typed it already. */
export function addExtension(name: string, extension: string): string {
  const trimmedName = name.trim();
  return trimmedName.toLowerCase().endsWith(extension.toLowerCase()) ? trimmedName : trimmedName + extension;
}

/** File systems limit a name to 255 bytes of UTF-8. */
function truncateBaseName(baseName: string): string {
  const characters = [...baseName].slice(0, MAX_BASE_NAME_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join("")).length > MAX_BASE_NAME_BYTES) characters.pop();
  return characters.join("");
}

/** Returns a name that is safe to show, and to give to an exported file. */
export function normalizeFileName(name: string): string {
  const line = toSingleLine(name.replace(UNSAFE_CHARACTERS, " ")).normalize("NFC");
  const { baseName, extension } = splitFileName(line);
  return (truncateBaseName(baseName.replace(/^[. ]+/, "")).trim() || DEFAULT_BASE_NAME) + extension;
}

/** Only the extension of `fileName` reaches the file system. */
export function createRelativePath(attachmentId: string, fileName: string): string {
  return attachmentId + splitFileName(fileName).extension.toLowerCase();
}

/** Whether `relativePath` has the form that createRelativePath returns, which cannot leave the directory. */
export function isValidRelativePath(relativePath: string): boolean {
  return RELATIVE_PATH_PATTERN.test(relativePath);
}

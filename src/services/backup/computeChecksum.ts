import { bytesToHex } from "@noble/hashes/utils.js";

import type { Core } from "../core";

/** Returns the SHA-256 of `bytes` as the manifest stores it. */
export async function computeChecksum({ adapters }: Core, bytes: Uint8Array): Promise<string> {
  return bytesToHex(await adapters.backup.computeSha256(bytes));
}

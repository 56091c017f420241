import { getDocumentAsync } from "expo-document-picker";

import type { PickResult } from "../../../types/adapters/attachments";

/** `type` is a MIME type pattern. No file is copied, so that one over the limit is refused unread. */
export async function pickDocuments(type: string): Promise<PickResult> {
  const result = await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: false, base64: false });
  if (result.canceled) return { status: "canceled" };
  const files = result.assets.map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    sizeBytes: size ?? null,
  }));
  return { status: "picked", files };
}

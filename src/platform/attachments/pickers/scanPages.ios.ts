import { File, Paths } from "expo-file-system";
import DocumentScanner from "react-native-document-scanner-plugin";

import { requestCameraAccess } from "./pickImages";
import type { PickResult, SourceFile } from "../../../types/adapters/attachments";

/** The scanner writes to the document directory, which the system backs up and never clears. */
async function moveToCache(uri: string): Promise<SourceFile> {
  const file = new File(uri);
  await file.move(Paths.cache, { overwrite: true });
  return { uri: file.uri, name: file.name, mimeType: "image/jpeg", sizeBytes: file.size };
}

/** Opens VisionKit's document camera, which finds and straightens each page. */
export async function scanPages(): Promise<PickResult> {
  if (!(await requestCameraAccess())) return { status: "cameraDenied" };
  const { scannedImages = [] } = await DocumentScanner.scanDocument();
  if (scannedImages.length === 0) return { status: "canceled" };
  return { status: "picked", files: await Promise.all(scannedImages.map(moveToCache)) };
}

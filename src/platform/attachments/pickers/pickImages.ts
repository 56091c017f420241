import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PickResult } from "../../../types/adapters/attachments";

const CAMERA_JPEG_QUALITY = 0.85;

/** The name that the system gives to a new photo is a UUID, so `baseName` replaces it. */
function toPickResult(result: ImagePickerResult, getBaseName: (fileName: string) => string): PickResult {
  if (result.canceled) return { status: "canceled" };
  const files = result.assets.map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    // The picker may have converted the image, and then only `uri` has the right extension.
    name: getBaseName(fileName ?? "Photo") + uri.slice(uri.lastIndexOf(".")),
    mimeType: mimeType ?? null,
    sizeBytes: fileSize ?? null,
  }));
  return { status: "picked", files };
}

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

export async function takePhoto(): Promise<PickResult> {
  if (!(await requestCameraAccess())) return { status: "cameraDenied" };
  return toPickResult(await launchCameraAsync({ quality: CAMERA_JPEG_QUALITY }), () => "Photo");
}

/** The system's photo picker needs no permission. */
export async function pickPhotos(): Promise<PickResult> {
  const result = await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true });
  return toPickResult(result, (fileName) => fileName.replace(/\.\w+$/, ""));
}

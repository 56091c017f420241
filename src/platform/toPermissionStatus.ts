import type { PermissionStatus } from "../types/adapters/device";

/** Converts an Expo permission response. While the system can still ask, the permission is undetermined. */
export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

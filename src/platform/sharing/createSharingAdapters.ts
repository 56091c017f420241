import type { SharingAdapters } from "../../types/adapters/sharing";

export function createSharingAdapters(): SharingAdapters {
  return {};
}

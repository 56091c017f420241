import { getStringAsync } from "expo-clipboard";

import { setBackgroundSync } from "./backgroundSync";
import { createSharingServer } from "./createSharingServer";
import { openShareSheet } from "./shareSheet";
import type { SharingAdapters } from "../../types/adapters/sharing";

export function createSharingAdapters(): SharingAdapters {
  // Expo inlines this variable when it bundles.
  const address = process.env.EXPO_PUBLIC_SHARING_URL;
  return {
    server: address ? createSharingServer(address) : null,
    openShareSheet,
    readClipboard: () => getStringAsync(),
    setBackgroundSync,
  };
}

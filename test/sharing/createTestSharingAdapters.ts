import type { SharingServer } from "../../src/types/adapters/sharing";

/** A build with no server address. createSharingDevice connects it to the in-memory server. */
export function createTestSharingAdapters() {
  const adapters = {
    server: null as SharingServer | null,
    sentTexts: [] as string[],
    clipboardText: "",
    isBackgroundSyncEnabled: false,
    openShareSheet: async (text: string) => void adapters.sentTexts.push(text),
    readClipboard: async () => adapters.clipboardText,
    setBackgroundSync: async (isEnabled: boolean) => void (adapters.isBackgroundSyncEnabled = isEnabled),
  };
  return adapters;
}

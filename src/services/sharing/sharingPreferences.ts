import type { Adapters } from "../../types/adapters";

const SHARE_ID_KEY = "sharing.shareId";
const DISPLAY_NAME_KEY = "sharing.displayName";
const NOTIFY_KEY = "sharing.notify";

export type SharingPreferences = {
  /** The device's credential, which is generated on first use. */
  getShareId: () => Promise<string>;
  getDisplayName: () => Promise<string>;
  setDisplayName: (displayName: string) => Promise<void>;
  getNotify: () => Promise<boolean>;
  setNotify: (notify: boolean) => Promise<void>;
};

export function createSharingPreferences({ keyValueStore, createId }: Adapters): SharingPreferences {
  let shareId: Promise<string> | null = null;

  async function loadShareId(): Promise<string> {
    const storedId = await keyValueStore.getItem(SHARE_ID_KEY);
    if (storedId !== null) return storedId;
    const newId = createId();
    await keyValueStore.setItem(SHARE_ID_KEY, newId);
    return newId;
  }

  return {
    // Concurrent first calls share one load, so that they cannot generate two ids.
    getShareId: () =>
      (shareId ??= loadShareId().catch((error: unknown) => {
        shareId = null;
        throw error;
      })),
    getDisplayName: async () => (await keyValueStore.getItem(DISPLAY_NAME_KEY)) ?? "",
    setDisplayName: (displayName) => keyValueStore.setItem(DISPLAY_NAME_KEY, displayName),
    getNotify: async () => (await keyValueStore.getItem(NOTIFY_KEY)) !== "false",
    setNotify: (notify) => keyValueStore.setItem(NOTIFY_KEY, String(notify)),
  };
}

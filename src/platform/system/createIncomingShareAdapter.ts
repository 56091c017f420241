import { File } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";
import { Linking } from "react-native";

import type { IncomingShareAdapter } from "../../types/adapters/system";

/** expo-sharing opens the app with this link after it stores a share. */
const SHARE_LINK_SUFFIX = "://expo-sharing";

/** Android types a shared text file as "text" too, so its URI tells it from a text. */
function isFile({ shareType, value }: SharePayload): boolean {
  return (shareType !== "text" && shareType !== "url") || value.startsWith("content://");
}

export function createIncomingShareAdapter(getFileName: (uri: string) => string): IncomingShareAdapter {
  return {
    readContent: () => {
      // The library's "resolved" payloads would fetch a shared URL.
      const payloads = getSharedPayloads();
      return {
        texts: payloads.filter((payload) => !isFile(payload)).map(({ value }) => value),
        files: payloads.filter(isFile).map(({ value: uri, mimeType = null }) => ({
          uri,
          name: getFileName(uri),
          mimeType,
          sizeBytes: new File(uri).size,
        })),
      };
    },
    clearContent: clearSharedPayloads,
    subscribeToShares: (listener) => {
      const subscription = Linking.addEventListener("url", ({ url }) => {
        if (url.endsWith(SHARE_LINK_SUFFIX)) listener();
      });
      return () => subscription.remove();
    },
  };
}

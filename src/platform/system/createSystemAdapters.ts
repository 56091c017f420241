import type { SystemAdapters } from "../../types/adapters/system";

/** A browser has none of these features. The phones' adapters are in the .ios.ts and .android.ts files. */
export function createSystemAdapters(): SystemAdapters {
  return {
    widgets: null,
    assistant: null,
    search: null,
    incomingShares: null,
    subscribeToLinks: () => () => undefined,
  };
}

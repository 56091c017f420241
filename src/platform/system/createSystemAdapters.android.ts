import { requireNativeModule } from "expo";

import { createAndroidWidgetAdapter } from "./createAndroidWidgetAdapter";
import { createIncomingShareAdapter } from "./createIncomingShareAdapter";
import { createSearchAdapter } from "./createSearchAdapter";
import { type AndroidSystemModule, SYSTEM_MODULE_NAME } from "../../../modules/offhand-system";
import type { SystemAdapters } from "../../types/adapters/system";

export function createSystemAdapters(): SystemAdapters {
  const systemModule = requireNativeModule<AndroidSystemModule>(SYSTEM_MODULE_NAME);
  return {
    widgets: createAndroidWidgetAdapter(systemModule),
    // An app action can only open a screen.
    assistant: null,
    search: createSearchAdapter(systemModule),
    incomingShares: createIncomingShareAdapter((uri) => systemModule.getFileName(uri)),
    // Every entry point on Android opens a URL.
    subscribeToLinks: () => () => undefined,
  };
}

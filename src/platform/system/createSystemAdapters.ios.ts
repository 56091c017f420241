import { requireNativeModule } from "expo";
import { File } from "expo-file-system";
import * as QuickActions from "expo-quick-actions";

import { createIncomingShareAdapter } from "./createIncomingShareAdapter";
import { createIosWidgetAdapter } from "./createIosWidgetAdapter";
import { createSearchAdapter } from "./createSearchAdapter";
import { type IosSystemModule, SYSTEM_MODULE_NAME } from "../../../modules/offhand-system";
import type { SystemAdapters } from "../../types/adapters/system";

export function createSystemAdapters(): SystemAdapters {
  const systemModule = requireNativeModule<IosSystemModule>(SYSTEM_MODULE_NAME);
  // The id of an icon shortcut is its link.
  let launchLink = QuickActions.initial?.id;
  return {
    widgets: createIosWidgetAdapter(),
    assistant: { setAnswers: (answers) => systemModule.setAssistantAnswers(answers) },
    search: createSearchAdapter(systemModule),
    incomingShares: createIncomingShareAdapter((uri) => new File(uri).name),
    subscribeToLinks: (listener) => {
      async function deliverPendingLink(): Promise<void> {
        const link = await systemModule.takePendingLink();
        if (link !== null) listener(link);
      }
      const subscriptions = [
        systemModule.addListener("onPendingLink", () => void deliverPendingLink()),
        QuickActions.addListener(({ id }) => listener(id)),
      ];
      if (launchLink !== undefined) listener(launchLink);
      launchLink = undefined;
      void deliverPendingLink();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SearchModule } from "../../../modules/offhand-system";
import type { SystemSearchAdapter } from "../../types/adapters/system";

// Like the index, AsyncStorage is left out of the system's backup, so a restored device indexes everything.
const REVISION_KEY = "systemSearchRevision";

export function createSearchAdapter(searchModule: SearchModule): SystemSearchAdapter {
  return {
    getIndexedRevision: async () => Number(await AsyncStorage.getItem(REVISION_KEY)),
    applyUpdate: async ({ items, removedLinks, revision }) => {
      if (removedLinks.length > 0) await searchModule.removeSearchItems(removedLinks);
      if (items.length > 0) await searchModule.indexSearchItems(items);
      await AsyncStorage.setItem(REVISION_KEY, String(revision));
    },
  };
}

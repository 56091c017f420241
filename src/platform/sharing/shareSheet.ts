import { Share } from "react-native";

import type { SharingAdapters } from "../../types/adapters/sharing";

export const openShareSheet: SharingAdapters["openShareSheet"] = async (text) => {
  await Share.share({ message: text });
};

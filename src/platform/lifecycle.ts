import { AppState } from "react-native";

import type { Lifecycle } from "../types/adapters/device";

export const lifecycle: Lifecycle = {
  subscribeToVisibility: (listener) => {
    // iOS reports "inactive" under a permission prompt or Control Center, while the app is still visible.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener("foreground");
      if (state === "background") listener("background");
    });
    return () => subscription.remove();
  },
};

import type { CalendarStore } from "../../src/types/adapters/calendar";
import type { PermissionStatus } from "../../src/types/adapters/device";

export type PermissionState = { permission: PermissionStatus };

/** The simulated user accepts a prompt. A denied permission stays denied. */
export function createSimulatedPermission(state: {
  getState: () => PermissionState;
  setState: (update: PermissionState) => void;
}): Pick<CalendarStore, "getPermission" | "requestPermission"> {
  return {
    getPermission: async () => state.getState().permission,
    requestPermission: async () => {
      if (state.getState().permission === "undetermined") state.setState({ permission: "granted" });
      return state.getState().permission;
    },
  };
}

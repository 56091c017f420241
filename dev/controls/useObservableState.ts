import { useSyncExternalStore } from "react";

import type { ObservableState } from "../standIns/observableState";

export function useObservableState<State>({ subscribe, getState }: ObservableState<State>): State {
  return useSyncExternalStore(subscribe, getState);
}

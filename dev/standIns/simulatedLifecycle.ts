import { createEmitter } from "../../src/services/createEmitter";
import type { AppVisibility, Lifecycle } from "../../src/types/adapters/device";

export type SimulatedLifecycle = Lifecycle & { setVisibility: (visibility: AppVisibility) => void };

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const { subscribe, emit } = createEmitter<AppVisibility>();
  return { subscribeToVisibility: subscribe, setVisibility: emit };
}

import { createEmitter } from "../../src/services/createEmitter";
import type { Unsubscribe } from "../../src/types/adapters/device";

/** The state of a stand-in, which the simulator's controls show and change. */
export type ObservableState<State> = {
  getState: () => State;
  setState: (update: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createObservableState<State extends object>(initialState: State): ObservableState<State> {
  const { subscribe, emit } = createEmitter<void>();
  let state = initialState;
  return {
    getState: () => state,
    setState: (update) => {
      state = { ...state, ...update };
      emit();
    },
    subscribe,
  };
}

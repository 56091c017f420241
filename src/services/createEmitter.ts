import type { Unsubscribe } from "../types/adapters/device";

export type Emitter<Payload> = {
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
  emit: (payload: Payload) => void;
};

export function createEmitter<Payload>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}

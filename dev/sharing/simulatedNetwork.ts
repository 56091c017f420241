import type { SharingServer } from "../../src/types/adapters/sharing";
import { createObservableState, type ObservableState } from "../standIns/observableState";

export type SimulatedNetwork = ObservableState<{ isOffline: boolean }> & { server: SharingServer };

/** Wraps `server` so that, while offline, requests fail and streams drop. */
export function createSimulatedNetwork(server: SharingServer): SimulatedNetwork {
  const state = createObservableState({ isOffline: false });

  const sendRequest: SharingServer["sendRequest"] = async (request, timeoutMs) => {
    if (state.getState().isOffline) throw new Error("The simulated network is offline.");
    return server.sendRequest(request, timeoutMs);
  };

  const openStream: SharingServer["openStream"] = (path, firstMessage, listener) => {
    const closeStream = server.openStream(path, firstMessage, listener);
    const unsubscribe = state.subscribe(() => {
      if (state.getState().isOffline) listener.onClose();
    });
    return () => {
      unsubscribe();
      closeStream();
    };
  };

  return { ...state, server: { url: server.url, sendRequest, openStream } };
}

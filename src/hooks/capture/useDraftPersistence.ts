import { useEffect } from "react";
import { useStore } from "react-redux";

import { readDraft, writeDraft } from "../../services/capture/draftStorage";
import { coalesceCalls } from "../../services/coalesceCalls";
import { captureActions } from "../../store/captureSlice";
import type { RootState } from "../../store/createStore";
import { useRuntime } from "../useRuntime";

/** Restores the stored draft once, then stores every change, so that a crash loses no text. */
export function useDraftPersistence(): void {
  const { keyValueStore, logError } = useRuntime().adapters;
  const store = useStore<RootState>();

  useEffect(() => {
    let lastDraft = store.getState().capture.draft;
    const restoration = readDraft(keyValueStore).then(
      (draft) => {
        if (draft !== null && draft.text !== lastDraft.text)
          store.dispatch(captureActions.restoreDraft(draft));
      },
      (error) => logError("The capture draft could not be read.", error),
    );
    const storeDraft = coalesceCalls(() => restoration.then(() => writeDraft(keyValueStore, lastDraft)));
    return store.subscribe(() => {
      const { draft } = store.getState().capture;
      if (draft === lastDraft) return;
      lastDraft = draft;
      storeDraft().catch((error) => logError("The capture draft could not be stored.", error));
    });
  }, [keyValueStore, logError, store]);
}

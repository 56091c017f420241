import { useCallback, useEffect, useRef } from "react";

import { useRuntime } from "./useRuntime";

const SAVE_DELAY_MS = 400;

type Autosave = {
  /** Replaces the pending save with `save`, which runs once edits pause. */
  scheduleSave: (save: () => void) => void;
  /** Runs the pending save now. */
  flushSave: () => void;
};

/** Saves while the user types. A pending save also runs on unmount and when the app leaves the foreground. */
export function useAutosave(): Autosave {
  const { lifecycle } = useRuntime().adapters;
  const pendingRef = useRef<{ save: () => void; timer: ReturnType<typeof setTimeout> } | null>(null);

  const flushSave = useCallback(() => {
    const pending = pendingRef.current;
    pendingRef.current = null;
    clearTimeout(pending?.timer);
    pending?.save();
  }, []);

  const scheduleSave = useCallback(
    (save: () => void) => {
      clearTimeout(pendingRef.current?.timer);
      pendingRef.current = { save, timer: setTimeout(flushSave, SAVE_DELAY_MS) };
    },
    [flushSave],
  );

  useEffect(() => lifecycle.subscribeToVisibility(flushSave), [lifecycle, flushSave]);
  useEffect(() => flushSave, [flushSave]);

  return { scheduleSave, flushSave };
}

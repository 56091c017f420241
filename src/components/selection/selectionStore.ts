import { createContext, useContext, useSyncExternalStore } from "react";

import type { EntityReference } from "../../types/entities";

/** The item that is open in the side pane, or that the keyboard has reached. */
export type SelectionStore = {
  getSelection: () => EntityReference | null;
  setSelection: (entity: EntityReference | null) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createSelectionStore(): SelectionStore {
  const listeners = new Set<() => void>();
  let selection: EntityReference | null = null;
  return {
    getSelection: () => selection,
    setSelection: (entity) => {
      selection = entity;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const SelectionContext = createContext(createSelectionStore());

/** Returns whether one of `entityIds` is selected. Other changes of selection do not render the caller. */
export function useIsSelected(...entityIds: (string | undefined)[]): boolean {
  const { subscribe, getSelection } = useContext(SelectionContext);
  return useSyncExternalStore(subscribe, () => {
    const selection = getSelection();
    return selection !== null && entityIds.includes(selection.entityId);
  });
}

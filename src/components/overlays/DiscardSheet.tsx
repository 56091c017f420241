import type { ReactElement } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

type Props = { noun: string; onDiscard: () => void; onClose: () => void };

/** Asks before a form that has not been saved is closed. */
export function DiscardSheet({ noun, onDiscard, onClose }: Props): ReactElement {
  return (
    <ConfirmSheet
      isDestructive
      title={`Discard this ${noun}?`}
      message="It hasn’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from "react";

import { Sheet } from "./Sheet";
import { Button } from "../base/Button";
import { Text } from "../base/Text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
};

export function ConfirmSheet(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive, onConfirm, onClose } = props;

  function confirm(): void {
    onClose();
    onConfirm();
  }

  const buttons = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} onPress={confirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

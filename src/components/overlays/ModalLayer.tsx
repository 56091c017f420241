import type { PropsWithChildren, ReactElement } from "react";
import { Modal } from "react-native";

export type ModalLayerProps = PropsWithChildren<{
  label: string;
  onShow: () => void;
  /** Called for Android's back button and for Escape. */
  onRequestClose: () => void;
}>;

/** Draws its children above the whole app. */
export function ModalLayer({ label, onShow, onRequestClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

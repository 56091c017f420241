import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from "react";
import { Modal, Platform } from "react-native";

export type ModalLayerProps = PropsWithChildren<{
  label: string;
  onShow: () => void;
  /** Called for Android's back button and for Escape. */
  onRequestClose: () => void;
}>;

/** Tells the layer below that another one covers it, so that it hides from screen readers. Android does that itself. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Draws its children above the whole app. */
export function ModalLayer({ label, onShow, onRequestClose, children }: ModalLayerProps): ReactElement {
  const [isCovered, setIsCovered] = useState(false);
  const setLowerLayerCovered = useContext(SetCoveredContext);

  useEffect(() => {
    setLowerLayerCovered?.(true);
    return () => setLowerLayerCovered?.(false);
  }, [setLowerLayerCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === "web" && isCovered}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </Modal>
  );
}

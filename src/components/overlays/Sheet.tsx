import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardController } from "react-native-keyboard-controller";

import { BottomSheetFrame } from "./BottomSheetFrame";
import { DialogFrame } from "./DialogFrame";
import { ModalLayer } from "./ModalLayer";
import { SheetError } from "./SheetError";
import { SheetScrollView } from "./SheetScrollView";
import { spacing, useIsWide } from "../../theme";
import { IconButton } from "../base/IconButton";
import { Text } from "../base/Text";

/** Android shows the keyboard only once the modal's window has taken focus. */
const FOCUS_DELAY_MS = Platform.OS === "android" ? 150 : 0;

/** True in a screen that stays usable beside the open side pane. The navigator provides it. */
export const IsBesidePaneContext = createContext(false);

type Props = PropsWithChildren<{
  title: string;
  /** Replaces the title row; `title` then only labels the sheet. */
  header?: ReactNode;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** The input to focus on opening. Use it instead of autoFocus. */
  initialFocusRef?: RefObject<{ focus: (options: FocusOptions) => void } | null>;
  onClose: () => void;
}>;

/**
 * A bottom sheet on a phone and a centered dialog on a large screen. Render it only while it is open.
 * While a notification or link has opened another screen over its own, it unmounts `children`, so keep
 * typed text in the component that renders the Sheet.
 */
export function Sheet(props: Props): ReactElement | null {
  const { onClose } = props;
  const hasBlurred = useHasScreenBlurred();
  const isBesidePane = useContext(IsBesidePaneContext);
  // Beside the pane, the button that opened a hidden sheet can be pressed, and would do nothing.
  useEffect(() => {
    if (hasBlurred && isBesidePane) onClose();
  }, [hasBlurred, isBesidePane, onClose]);
  return hasBlurred ? null : <VisibleSheet {...props} />;
}

/** Unlike useIsFocused, it starts as false: an unfocused screen can open a sheet beside its details. */
function useHasScreenBlurred(): boolean {
  const navigation = useContext(NavigationContext);
  const [hasBlurred, setHasBlurred] = useState(false);
  useEffect(() => navigation?.addListener("blur", () => setHasBlurred(true)), [navigation]);
  useEffect(() => navigation?.addListener("focus", () => setHasBlurred(false)), [navigation]);
  return hasBlurred;
}

function VisibleSheet({ title, header, footer, initialFocusRef, onClose, children }: Props): ReactElement {
  const Frame = useIsWide() ? DialogFrame : BottomSheetFrame;
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (!isShown) return;
    // On iOS the input under the sheet would keep the focus and the keyboard.
    if (!initialFocusRef) return void KeyboardController.dismiss();
    // A browser would scroll the sheet, which is still sliding in, to reveal the input.
    const timer = setTimeout(() => initialFocusRef.current?.focus({ preventScroll: true }), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown, initialFocusRef]);

  return (
    <ModalLayer label={title} onShow={() => setIsShown(true)} onRequestClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        <Frame onClose={onClose}>
          <View style={styles.header}>{header ?? <SheetTitle title={title} onClose={onClose} />}</View>
          <SheetScrollView>{children}</SheetScrollView>
          <SheetError />
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Frame>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

function SheetTitle({ title, onClose }: Pick<Props, "title" | "onClose">): ReactElement {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});

import { NavigationContainerRefContext } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from "react";
import {
  type LayoutRectangle,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getPopoverPosition } from "./popoverPosition";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { getSecondaryClickProps } from "../base/pressEvents";
import { ModalLayer } from "../overlays/ModalLayer";

const POPOVER_WIDTH = 256;

type Props = PropsWithChildren<{ label: string; anchor: LayoutRectangle; onClose: () => void }>;

/** A small menu beside `anchor`. Its children are MenuItems. Render it only while it is open. */
export function Popover({ label, anchor, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const rootNavigation = useContext(NavigationContainerRefContext);
  // A notification or a link can open a screen while the menu is open.
  useEffect(() => rootNavigation?.addListener("state", onClose), [rootNavigation, onClose]);
  const position = getPopoverPosition(
    anchor,
    { width: POPOVER_WIDTH, height },
    { width: windowSize.width, height: windowSize.height - insets.bottom },
  );
  return (
    <ModalLayer label={label} onShow={() => void KeyboardController.dismiss()} onRequestClose={onClose}>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        <View
          style={[styles.popover, position]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <View role="menu" aria-label={label}>
              {children}
            </View>
          </ScrollView>
        </View>
        {/* It comes last so that the modal gives focus to the first item. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          {...getSecondaryClickProps(onClose)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  popover: {
    position: "absolute",
    zIndex: 1,
    width: POPOVER_WIDTH,
    maxHeight: "90%",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { padding: spacing.xs },
  backdrop: { cursor: "auto" },
}));

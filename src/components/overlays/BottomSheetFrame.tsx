import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Scrim } from "./Scrim";
import { createThemedStyles, radii, spacing } from "../../theme";

const HANDLE_HEIGHT = 28;

/** The space for dragging past the top lies below the window, and a browser would scroll it into view. */
const OVER_DRAG_PROPS = Platform.OS === "web" && { enableOverDrag: false, overDragResistanceFactor: 0 };

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

type Props = PropsWithChildren<{ onClose: () => void }>;

/** As tall as its content, which the keyboard pushes up. Dragging the handle down closes it. */
export function BottomSheetFrame({ onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = useWindowDimensions().height - insets.top - HANDLE_HEIGHT - spacing.lg;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.md;
  return (
    <>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        {...OVER_DRAG_PROPS}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetView>
          <View style={{ maxHeight, paddingBottom }}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // In dark mode the scrim alone barely separates the sheet from the screen.
    boxShadow: `0px -1px 0px ${colors.border}`,
    backgroundColor: colors.background,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", paddingTop: spacing.sm },
  grabber: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    opacity: 0.45,
    backgroundColor: colors.controlBorder,
  },
}));

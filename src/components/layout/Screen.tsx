import { createContext, type PropsWithChildren, type ReactElement, useContext, useState } from "react";
import { type LayoutChangeEvent, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, sizes, spacing } from "../../theme";

/** Lets the last row scroll clear of the raised add button and of a toast. */
const BOTTOM_CLEARANCE = 88;

/** The free width on each side of a screen's readable column. */
const SideMarginContext = createContext(0);

type Props = PropsWithChildren<{
  /** By default the content keeps a readable width on a large screen. */
  isFullWidth?: boolean;
}>;

/** The root of every screen: a ScreenHeader, then a CardList or a ScreenScrollView. */
export function Screen({ isFullWidth = false, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [sideMargin, setSideMargin] = useState(0);

  function measureSideMargin({ nativeEvent }: LayoutChangeEvent): void {
    const freeWidth = nativeEvent.layout.width - left - right - sizes.readableWidth;
    setSideMargin(isFullWidth ? 0 : Math.max(0, freeWidth / 2));
  }

  return (
    <View
      onLayout={measureSideMargin}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, !isFullWidth && styles.readable]}>
        <SideMarginContext value={sideMargin}>{children}</SideMarginContext>
      </View>
    </View>
  );
}

/** Returns the styles of a screen's scroll view. It spans the side margins, so that they scroll too. */
export function useScreenScrollStyles(): { style: ViewStyle; contentContainerStyle: ViewStyle } {
  const sideMargin = useContext(SideMarginContext);
  const { bottom } = useSafeAreaInsets();
  return {
    style: { marginHorizontal: -sideMargin },
    contentContainerStyle: {
      paddingHorizontal: sideMargin + spacing.screen,
      paddingBottom: bottom + BOTTOM_CLEARANCE,
    },
  };
}

/** The body of a screen with a bounded number of rows. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const { style, contentContainerStyle } = useScreenScrollStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={style}
      contentContainerStyle={[contentContainerStyle, useStyles().scrollContent]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%" },
  readable: { maxWidth: sizes.readableWidth },
  scrollContent: { flexGrow: 1, gap: spacing.md },
}));

import type { PropsWithChildren, ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, sizes, spacing } from "../../theme";

/** Lets the last row scroll clear of the raised add button and of a toast. */
const BOTTOM_CLEARANCE = 88;

type Props = PropsWithChildren<{
  /** By default the content keeps a readable width on a large screen. */
  isFullWidth?: boolean;
}>;

/** The root of every screen: a ScreenHeader, then a CardList or a ScreenScrollView. */
export function Screen({ isFullWidth = false, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, !isFullWidth && styles.readable]}>{children}</View>
    </View>
  );
}

export function useScreenContentStyle(): ViewStyle {
  return { paddingHorizontal: spacing.screen, paddingBottom: useSafeAreaInsets().bottom + BOTTOM_CLEARANCE };
}

/** The body of a screen with a bounded number of rows. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[useScreenContentStyle(), useStyles().scrollContent]}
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

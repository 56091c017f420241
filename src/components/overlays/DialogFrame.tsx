import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Scrim } from "./Scrim";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";

type Props = PropsWithChildren<{ onClose: () => void }>;

export function DialogFrame({ onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <View style={[styles.container, { paddingBottom: keyboardHeight + spacing.xxxl }]}>
      <Scrim onPress={onClose} />
      <View style={styles.dialog}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center", paddingTop: spacing.xxxl },
  dialog: {
    width: 520,
    flexShrink: 1,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.dialog,
  },
}));

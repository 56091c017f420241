import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../../theme";
import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

type Props = { message: string; isError?: boolean; onUndo: (() => void) | null };

export function Toast({ message, isError = false, onUndo }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
      {isError && <Icon name="alert-circle-outline" color="toastText" />}
      <Text color="toastText" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label="Undo" onPress={onUndo} style={styles.undo}>
          <Text variant="button" color="toastAction">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: "100%",
    maxWidth: 460,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 15 },
  undo: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.sm,
  },
}));

import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import {
  type ColorName,
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from "../../theme";

type Variant = "primary" | "secondary" | "danger" | "pill" | "link";

type Props = Omit<TouchableProps, "children"> & { variant?: Variant; icon?: IconName; isBusy?: boolean };

/** A pill shares a header with icon buttons, and has to fit between them. */
const MAX_PILL_FONT_SCALE = 1.5;

const FOREGROUNDS: Record<Variant, ColorName> = {
  primary: "buttonForeground",
  secondary: "text",
  danger: "danger",
  pill: "text",
  link: "primary",
};

export function Button({ variant = "primary", icon, isBusy = false, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = FOREGROUNDS[variant];
  const isCompact = variant === "pill" || variant === "link";
  return (
    <Touchable
      {...props}
      disabled={isBusy || props.disabled}
      aria-busy={isBusy}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? "bodyMedium" : "button"}
        color={color}
        maxFontSizeMultiplier={variant === "pill" ? MAX_PILL_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.buttonBackground },
  secondary: { backgroundColor: colors.surfaceVariant },
  danger: { backgroundColor: colors.dangerContainer },
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1, textAlign: "center" },
  compactLabel: { fontSize: 15 },
}));

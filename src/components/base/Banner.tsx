import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radii, sizes, spacing, type Tone, TONES, useTheme } from "../../theme";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void } | null;
};

/** Explains a state, such as a denied permission, and offers the next step. */
export function Banner({ icon, title, message, tone = "accent", action }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="bodyMedium">{title}</Text>
        {message !== undefined && <Text variant="detail">{message}</Text>}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="button" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    alignSelf: "flex-start",
    justifyContent: "center",
  },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, spacing, useHasLargeText } from "../../theme";
import type { ListColor } from "../../types/entities";
import { ColorDot } from "../base/ColorDot";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

export type RowDetail = {
  text: string;
  /** What a screen reader says; defaults to `text`. */
  label?: string;
  icon?: IconName;
  dotColor?: ListColor;
  color?: ColorName;
};

/** The small line under a row's title. */
export function RowDetails({ details }: { details: RowDetail[] }): ReactElement | null {
  const hasLargeText = useHasLargeText();
  if (details.length === 0) return null;
  return (
    <View style={styles.details}>
      {details.map(({ text, icon, dotColor, color = "textSecondary" }) => (
        <View key={`${icon ?? dotColor}/${text}`} style={styles.detail}>
          {icon && <Icon name={icon} size={13} color={color} />}
          {dotColor && <ColorDot color={dotColor} />}
          <Text variant="detail" color={color} numberOfLines={hasLargeText ? 2 : 1} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: 10 },
  detail: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});

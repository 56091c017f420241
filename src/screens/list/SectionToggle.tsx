import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { radii, sizes, spacing } from "../../theme";

type Props = { title: string; rowCount: number; isExpanded: boolean; onPress: () => void };

/** The heading of a section that expands and collapses: "Completed · 2". */
export function SectionToggle({ title, rowCount, isExpanded, onPress }: Props): ReactElement {
  return (
    <Touchable
      label={`${title}, ${rowCount}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} size={16} color="textSecondary" />
      <Text variant="bodyMedium" color="textSecondary" style={styles.title}>{`${title} · ${rowCount}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  title: { fontSize: 15 },
});

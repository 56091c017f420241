import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

type Props = { icon: IconName; label: string; detail?: string; value?: string };

/** A row of a Card that only informs. It lines up with PropertyRow. */
export function InfoRow({ icon, label, detail, value }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && <Text variant="bodyMedium">{value}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
  },
  icon: { paddingTop: 1 },
  texts: { flex: 1, gap: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { ProgressBar } from "../base/ProgressBar";
import { Text } from "../base/Text";
import { Card } from "../layout/Card";

type Props = { label: string; percent: number };

/** Shows how far a long operation has got. */
export function ProgressCard({ label, percent }: Props): ReactElement {
  return (
    <Card variant="padded">
      <View style={styles.labels}>
        <Text variant="bodyMedium" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        <Text variant="detailMedium" color="textSecondary">
          {percent}%
        </Text>
      </View>
      <ProgressBar label={label} percent={percent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  label: { flex: 1 },
});

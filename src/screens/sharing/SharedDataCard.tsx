import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../components/base/Icon";
import { IconBadge } from "../../components/base/IconBadge";
import { Text } from "../../components/base/Text";
import { Card } from "../../components/layout/Card";
import { spacing } from "../../theme";
import type { ListColor } from "../../types/entities";

const ROWS: { icon: IconName; color: ListColor; title: string; detail: string }[] = [
  {
    icon: "people-outline",
    color: "blue",
    title: "Everyone can see and edit",
    detail: "The list’s name and color, its tasks, events and questions.",
  },
  {
    icon: "lock-closed-outline",
    color: "gold",
    title: "Stays on this device",
    detail: "Attachments, stars, snoozes, the order of your lists and your calendar.",
  },
];

export function SharedDataCard(): ReactElement {
  return (
    <Card>
      {ROWS.map(({ icon, color, title, detail }) => (
        <View key={title} style={styles.row}>
          <IconBadge icon={icon} color={color} />
          <View style={styles.texts}>
            <Text>{title}</Text>
            <Text variant="detail" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { getTint, radii, useTheme } from "../../theme";
import type { ListColor } from "../../types/entities";

type Props = { icon: IconName; color: ListColor };

export function IconBadge({ icon, color }: Props): ReactElement {
  const { listColors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(listColors[color]) }]}>
      <Icon name={icon} size={18} listColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 34, height: 34, borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});

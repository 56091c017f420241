import type { ReactElement } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";

import { createThemedStyles, radii, spacing, useHasLargeText } from "../../theme";
import type { ListColor } from "../../types/entities";
import type { IconName } from "../base/Icon";
import { IconBadge } from "../base/IconBadge";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

type Props = { icon: IconName; color: ListColor; title: string; detail: string; onPress: () => void };

/** A half-width card that opens a list or a view. Put it in a TileGrid. */
export function ShortcutTile({ icon, color, title, detail, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress} style={[useTileStyle(), styles.shortcut]}>
      <IconBadge icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function TileGrid({ children }: ViewProps): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

/** The card of a TileGrid's child: two to a row, or one with large text. */
export function useTileStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.tile, useHasLargeText() && styles.fullWidth];
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minWidth: 150,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: "100%" },
  shortcut: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
  title: { fontSize: 15 },
}));

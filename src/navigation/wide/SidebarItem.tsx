import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components/base/Text";
import { Tooltip } from "../../components/base/Tooltip";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { ItemTouchable } from "../../components/selection/ItemTouchable";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";

type Props = {
  label: string;
  leading: ReactElement;
  /** A count or a percentage. */
  badgeText?: string;
  isActive: boolean;
  isCollapsed: boolean;
  actions?: MenuAction[];
  onPress: () => void;
};

export function SidebarItem({
  label,
  leading,
  badgeText,
  isActive,
  isCollapsed,
  actions = [],
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tooltip text={isCollapsed ? label : undefined}>
      <ItemTouchable
        menuTitle={label}
        actions={actions}
        label={badgeText === undefined ? label : `${label}, ${badgeText}`}
        aria-current={isActive ? "page" : undefined}
        accessibilityState={{ selected: isActive }}
        onPress={onPress}
        style={[styles.item, isActive && styles.active]}
        hoverStyle={!isActive && styles.hovered}
      >
        <View style={styles.leading}>{leading}</View>
        {!isCollapsed && (
          <>
            <Text
              variant={isActive ? "bodyMedium" : "body"}
              color={isActive ? "primary" : "text"}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
            <Text variant="detail" color={isActive ? "primary" : "textSecondary"}>
              {badgeText}
            </Text>
          </>
        )}
      </ItemTouchable>
    </Tooltip>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md - 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.primaryContainer },
  hovered: { backgroundColor: colors.hover },
  leading: { width: 20, alignItems: "center" },
  label: { flex: 1, fontSize: 15 },
}));

import type { ReactElement } from "react";

import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

type Props = {
  label: string;
  icon: IconName;
  /** The keys that do the same, as the user's platform writes them. */
  shortcutText?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function MenuItem({ icon, shortcutText, isDestructive, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} role="menuitem" style={styles.item} hoverStyle={styles.hovered}>
      <Icon name={icon} size={18} color={isDestructive ? "danger" : "textSecondary"} />
      <Text color={isDestructive ? "danger" : "text"} style={styles.label}>
        {props.label}
      </Text>
      {shortcutText !== undefined && (
        <Text variant="detail" color="textSecondary">
          {shortcutText}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  hovered: { backgroundColor: colors.primaryContainer },
  label: { flex: 1, fontSize: 15 },
}));

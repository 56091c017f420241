import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { type ColorName, createThemedStyles, radii, sizes } from "../../theme";

type Props = Omit<TouchableProps, "children"> & {
  icon: IconName;
  color?: ColorName;
  variant?: "outlined" | "plain";
};

export function IconButton({ icon, color, variant = "outlined", style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const isOutlined = variant === "outlined";
  return (
    <Touchable
      {...props}
      style={[styles.base, isOutlined && styles.outlined, style]}
      hoverStyle={styles.hovered}
    >
      <Icon name={icon} size={21} color={color ?? (isOutlined ? "text" : "textSecondary")} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  hovered: { backgroundColor: colors.surfaceVariant },
}));

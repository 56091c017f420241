import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import { type ColorName, useTheme } from "../../theme";
import type { ListColor } from "../../types/entities";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; size?: number; color?: ColorName; listColor?: ListColor };

/** Decorative: the control around an icon carries the label. `listColor` overrides `color`. */
export function Icon({ name, size = 20, color = "text", listColor }: Props): ReactElement {
  const { colors, listColors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={listColor ? listColors[listColor] : colors[color]} />
  );
}

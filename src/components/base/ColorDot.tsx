import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, useTheme } from "../../theme";
import type { ListColor } from "../../types/entities";

type Props = { color: ListColor; size?: number };

export function ColorDot({ color, size = 8 }: Props): ReactElement {
  const { listColors } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: listColors[color] }}
    />
  );
}

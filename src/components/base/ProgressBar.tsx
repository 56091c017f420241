import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles, radii, useTheme } from "../../theme";
import type { ListColor } from "../../types/entities";

type Props = { label: string; percent: number; color?: ListColor };

export function ProgressBar({ label, percent, color = "blue" }: Props): ReactElement {
  const styles = useStyles();
  const { listColors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: listColors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, overflow: "hidden", backgroundColor: colors.surfaceVariant },
  fill: { height: "100%", borderRadius: radii.pill },
}));

import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { createThemedStyles } from "../../theme";

type Props = { onPress: () => void };

/** Dims the app behind a sheet. It is no tab stop, since a keyboard has Escape. */
export function Scrim({ onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
      <Pressable role="button" aria-label="Dismiss" tabIndex={-1} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, opacity: 0.48, outlineStyle: "solid", outlineWidth: 0, backgroundColor: colors.scrim },
}));

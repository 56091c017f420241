import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { createThemedStyles } from "../../theme";

type Props = { onPress: () => void };

/** Dims the app behind a sheet. Screen readers and keyboards close the sheet by its own controls. */
export function Scrim({ onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.scrim} />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, opacity: 0.48, backgroundColor: colors.scrim },
}));

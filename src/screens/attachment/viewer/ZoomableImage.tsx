import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useZoomGestures, type ZoomOptions } from "./useZoomGestures";
import { createThemedStyles, spacing } from "../../../theme";

type Props = ZoomOptions & { uri: string; label: string; onError: () => void };

export function ZoomableImage({ uri, label, onError, ...options }: Props): ReactElement {
  const styles = useStyles();
  const { gesture, transformStyle, handleLayout } = useZoomGestures(options);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
        <Animated.View accessible role="img" aria-label={label} style={[styles.canvas, transformStyle]}>
          <Image source={{ uri }} resizeMode="contain" onError={onError} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, padding: spacing.md, overflow: "hidden", backgroundColor: colors.surfaceVariant },
  canvas: { flex: 1 },
}));

import { useNavigationState, useRoute } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Larger than a row's own swipe offset, so that a swipeable row claims the gesture first. */
const ACTIVATION_OFFSET = 24;
const VERTICAL_TOLERANCE = 14;
const MIN_DISTANCE = 56;

type Props = PropsWithChildren<{
  isEnabled: boolean;
  /** `step` is 1 for the next page and -1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
}>;

export function PageSwipe({ isEnabled, onSwipe, children }: Props): ReactElement {
  const { key } = useRoute();
  const isCurrentPage = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  // In a browser the other pages stay below the current one, where the Tab key would reach them.
  const webProps = Platform.OS === "web" && { inert: !isCurrentPage };
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= MIN_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View {...webProps} collapsable={false} style={styles.page}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});

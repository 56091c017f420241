import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

type Props = PropsWithChildren<{
  /** The space to keep free while the keyboard is lower than this. */
  minInset?: number;
}>;

/** Fills the rest of a screen that reaches the bottom of the window, and ends above the keyboard. */
export function KeyboardInset({ minInset = 0, children }: Props): ReactElement {
  // The height is negative while the keyboard is up.
  const { height } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({ paddingBottom: Math.max(-height.value, minInset) }));
  return <Animated.View style={[styles.container, insetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type ColorName, spacing, useTheme } from "../../theme";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

const ACTION_WIDTH = 104;
const TRIGGER_DISTANCE = ACTION_WIDTH * 0.75;
/** A release counts as far as the finger would travel in this time, so that a short flick is enough. */
const FLICK_SECONDS = 0.05;
const ACTIVATION_OFFSET = 10;
/** An offset that no drag reaches, which leaves that direction to the page's own gesture. */
const UNREACHABLE_OFFSET = 10_000;

export type SwipeAction = { label: string; icon: IconName; color: ColorName; onSwipe: () => void };

function ActionPanel({ action, side }: { action: SwipeAction; side: "left" | "right" }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, styles[side], { backgroundColor: colors[action.color] }]}>
      <Icon name={action.icon} size={17} color="surface" />
      <Text variant="detailMedium" color="surface" maxFontSizeMultiplier={1.2}>
        {action.label}
      </Text>
    </View>
  );
}

type Props = {
  /** Names the row's gesture. */
  itemId: string;
  swipeRightAction?: SwipeAction;
  swipeLeftAction?: SwipeAction;
  /** `guardPress` wraps the row's onPress, which a browser also fires at the end of a swipe. */
  children: (guardPress: (onPress: () => void) => () => void) => ReactElement;
};

/**
 * Runs an action when its row is swiped past the action's panel and released. ReanimatedSwipeable, which
 * can also stay open, doubles the cost of mounting a row.
 */
export function SwipeableRow({ itemId, swipeRightAction, swipeLeftAction, children }: Props): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = swipeLeftAction ? -ACTION_WIDTH : 0;
  const maxOffset = swipeRightAction ? ACTION_WIDTH : 0;

  /** Runs only the action whose panel is showing, so that flicking back cancels. */
  function runAction(translationX: number, velocityX: number): void {
    const distance = translationX + velocityX * FLICK_SECONDS;
    if (translationX > 0 && distance >= TRIGGER_DISTANCE) swipeRightAction?.onSwipe();
    if (translationX < 0 && distance <= -TRIGGER_DISTANCE) swipeLeftAction?.onSwipe();
  }

  function endSwipe(): void {
    // With reduced motion the row closes at once, before the browser's click that guardPress must ignore.
    setTimeout(() => setIsSwiping(false));
  }

  function guardPress(onPress: () => void): () => void {
    return () => {
      if (!isSwiping) onPress();
    };
  }

  const pan = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .activeOffsetX([
      swipeLeftAction ? -ACTIVATION_OFFSET : -UNREACHABLE_OFFSET,
      swipeRightAction ? ACTIVATION_OFFSET : UNREACHABLE_OFFSET,
    ])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, minOffset, maxOffset)))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(runAction, translationX, velocityX);
      offset.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(endSwipe);
        }),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && swipeRightAction && <ActionPanel action={swipeRightAction} side="left" />}
        {isSwiping && swipeLeftAction && <ActionPanel action={swipeLeftAction} side="right" />}
        <Animated.View style={offsetStyle}>{children(guardPress)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: "absolute",
    width: ACTION_WIDTH,
    height: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  left: { left: 0 },
  right: { right: 0 },
});

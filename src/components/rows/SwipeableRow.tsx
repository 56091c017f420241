import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { type ColorName, spacing, useTheme } from "../../theme";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

const ACTION_WIDTH = 104;
/** An offset that no drag reaches, which leaves that direction to the page's own gesture. */
const UNREACHABLE_OFFSET = 10_000;
const DRAG_OFFSET = 10;

export type SwipeAction = { label: string; icon: IconName; color: ColorName; onSwipe: () => void };

function ActionPanel({ label, icon, color }: SwipeAction): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size={17} color="surface" />
      <Text variant="detailMedium" color="surface" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

type Props = {
  swipeRightAction?: SwipeAction;
  swipeLeftAction?: SwipeAction;
  /** `guardPress` wraps the row's onPress, which a browser also fires at the end of a swipe. */
  children: (guardPress: (onPress: () => void) => () => void) => ReactElement;
};

/** Runs an action when its row is swiped past the action's panel and released. */
export function SwipeableRow({ swipeRightAction, swipeLeftAction, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  function runAction(direction: SwipeDirection): void {
    (direction === SwipeDirection.RIGHT ? swipeRightAction : swipeLeftAction)?.onSwipe();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={ACTION_WIDTH * 0.75}
      rightThreshold={ACTION_WIDTH * 0.75}
      dragOffsetFromLeftEdge={swipeRightAction ? DRAG_OFFSET : UNREACHABLE_OFFSET}
      dragOffsetFromRightEdge={swipeLeftAction ? DRAG_OFFSET : UNREACHABLE_OFFSET}
      renderLeftActions={swipeRightAction && (() => <ActionPanel {...swipeRightAction} />)}
      renderRightActions={swipeLeftAction && (() => <ActionPanel {...swipeLeftAction} />)}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={runAction}
      onSwipeableClose={() => (isSwipingRef.current = false)}
    >
      {children((onPress) => () => {
        if (!isSwipingRef.current) onPress();
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: ACTION_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { createThemedStyles, radii, sizes } from "../../theme";

const CHECK_ANIMATION_MS = 160;

type Props = {
  label: string;
  isChecked: boolean;
  /** Resolves to whether the change was made. The box shows the new state at once, and reverts on false. */
  onToggle: () => Promise<boolean>;
  size?: number;
};

export function Checkbox({ label, isChecked, onToggle, size = 22 }: Props): ReactElement {
  const styles = useStyles();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === isChecked) setPendingValue(null);
  const showsCheck = pendingValue ?? isChecked;
  const isMotionReduced = useReducedMotion();

  async function toggle(): Promise<void> {
    setPendingValue(!isChecked);
    if (!(await onToggle())) setPendingValue(null);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={showsCheck}
      onPress={() => void toggle()}
      style={styles.target}
    >
      <View style={{ width: size, height: size }}>
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.fill,
            !showsCheck && styles.unchecked,
            !isMotionReduced && motionStyles.fill,
          ]}
        >
          <Icon name="checkmark" size={size - 6} color="surface" />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const motionStyles = css.create({
  fill: { transitionProperty: ["opacity", "transform"], transitionDuration: CHECK_ANIMATION_MS },
});

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  outline: { borderRadius: radii.checkbox, borderWidth: 1.5, borderColor: colors.controlBorder },
  fill: {
    borderRadius: radii.checkbox,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    opacity: 1,
    transform: [{ scale: 1 }],
  },
  unchecked: { opacity: 0, transform: [{ scale: 0.6 }] },
}));

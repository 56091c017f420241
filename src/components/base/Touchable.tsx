import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { setMenuAnchor } from "./menuAnchor";
import { getPressAnchor, getSecondaryClickProps } from "./pressEvents";

export type TouchableProps = Omit<PressableProps, "style" | "children"> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  /** A right click, or the keyboard's menu key. */
  onSecondaryClick?: () => void;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of everything that can be pressed: it requires a label and shows press, hover and disabled states. */
export function Touchable({
  label,
  style,
  hoverStyle = styles.hovered,
  onSecondaryClick,
  ...props
}: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  const secondaryClickProps =
    onSecondaryClick &&
    getSecondaryClickProps((anchor) => {
      setMenuAnchor(anchor);
      onSecondaryClick();
    });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...secondaryClickProps}
      {...props}
      onPressIn={(event) => {
        setMenuAnchor(getPressAnchor(event));
        props.onPressIn?.(event);
      }}
      style={({ pressed }) => [
        style,
        isHovered && hoverStyle,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

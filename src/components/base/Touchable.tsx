import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

export type TouchableProps = Omit<PressableProps, "style" | "children"> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of everything that can be pressed: it requires a label and shows press, hover and disabled states. */
export function Touchable({
  label,
  style,
  hoverStyle = styles.hovered,
  ...props
}: TouchableProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...props}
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
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

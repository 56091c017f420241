import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & { isHidden: boolean };

/**
 * Hides its children and keeps their state and size. Under display "none" iOS destroys native views, such as
 * a note's editor, and FlashList measures every row as zero high, so it mounts them all.
 */
export function HideableView({ isHidden, style, ...props }: Props): ReactElement {
  return (
    <View {...props} collapsable={false} aria-hidden={isHidden} style={[style, isHidden && styles.hidden]} />
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: "absolute",
    width: "100%",
    height: "100%",
    ...(Platform.OS === "web" ? { visibility: "hidden" } : { opacity: 0, pointerEvents: "none" }),
  },
});

import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & { isHidden: boolean };

/**
 * Hides its children and keeps their state. Under display "none" iOS destroys native views, and a note's
 * editor would come back with the text that it was opened with.
 */
export function HideableView({ isHidden, style, ...props }: Props): ReactElement {
  return (
    <View {...props} collapsable={false} aria-hidden={isHidden} style={[style, isHidden && styles.hidden]} />
  );
}

const styles = StyleSheet.create({
  hidden:
    Platform.OS === "web"
      ? { display: "none" }
      : { position: "absolute", width: "100%", height: "100%", opacity: 0, pointerEvents: "none" },
});

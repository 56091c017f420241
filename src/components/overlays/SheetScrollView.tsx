import { type PropsWithChildren, type ReactElement, useRef } from "react";
import {
  type FocusEvent,
  type HostInstance,
  type LayoutChangeEvent,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "../../theme";

/** The body of a Sheet. When the keyboard shrinks it, it scrolls to the focused input, as Android does itself. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const viewportHeightRef = useRef(0);

  function handleFocus(event: FocusEvent): void {
    // The event would otherwise bubble to the sheet that opened this one.
    event.stopPropagation();
    focusedInputRef.current = event.target;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (!hasShrunk || contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.sm - layout.height) }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={styles.scrollView}
    >
      <View
        ref={contentRef}
        onFocus={Platform.OS === "ios" ? handleFocus : undefined}
        onBlur={() => (focusedInputRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});

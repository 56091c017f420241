import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Toast } from "../components/overlays/Toast";
import { UNDO_DURATION_MS } from "../domain/limits";
import { useToast } from "../hooks/useToast";
import { spacing, useIsWide } from "../theme";
import { TAB_BAR_CLEARANCE } from "./TabBar";

export function ToastHost(): ReactElement | null {
  const { toast, dismiss, undo } = useToast();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const navigation = useNavigation();
  const isOnTabs = useSyncExternalStore(
    (onChange) => navigation.addListener("state", onChange),
    () => navigation.getState()?.routes.at(-1)?.name === "Tabs",
  );

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismiss, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  if (toast === null) return null;
  const hasTabBar = isOnTabs && !isWide;
  const bottom = Math.max(keyboardHeight, insets.bottom + (hasTabBar ? TAB_BAR_CLEARANCE : 0)) + spacing.lg;
  return (
    <View style={[styles.host, { bottom }]}>
      <Toast key={toast.id} message={toast.message} isError={toast.isError} onUndo={undo} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.screen,
    right: spacing.screen,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});

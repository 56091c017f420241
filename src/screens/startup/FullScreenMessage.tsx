import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ComponentProps, type ReactElement, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { EmptyMessage } from "../../components/states/EmptyMessage";

/** Shown instead of the whole app when it cannot run. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyMessage>): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyMessage {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingBottom: 96 },
});

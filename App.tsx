import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { RuntimeContext } from "./src/hooks/useRuntime";
import { useStartup } from "./src/hooks/useStartup";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { DateFormatterProvider } from "./src/screens/startup/DateFormatterProvider";
import { RenderErrorBoundary } from "./src/screens/startup/RenderErrorBoundary";
import { StartupGate } from "./src/screens/startup/StartupGate";
import { ThemeProvider } from "./src/screens/startup/ThemeProvider";
import type { Runtime } from "./src/services/createRuntime";
import { createStore } from "./src/store/createStore";

type Props = PropsWithChildren<{ runtime: Runtime }>;

/** `children` are drawn above the navigator, inside the providers. */
export function App({ runtime, children }: Props): ReactElement {
  const [store] = useState(() => createStore(runtime));
  // Above the providers, so that the database opens while they wait for the fonts and the safe area.
  const startup = useStartup(runtime);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <RenderErrorBoundary logError={runtime.adapters.logError}>
                  <StartupGate startup={startup}>
                    <DateFormatterProvider>
                      <RootNavigator />
                      {children}
                    </DateFormatterProvider>
                  </StartupGate>
                </RenderErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

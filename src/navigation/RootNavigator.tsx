import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useState } from "react";

import { createSelectionStore, SelectionContext } from "../components/selection/selectionStore";
import { useTheme } from "../theme";
import { AppOverlays } from "./AppOverlays";
import { DesktopChrome } from "./desktop/DesktopChrome";
import { ErrorToastProvider } from "./ErrorToastProvider";
import { linking } from "./linking";
import { formatPageTitle } from "./pageTitles";
import { RootStack } from "./RootStack";

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const [selectionStore] = useState(createSelectionStore);
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    hideSplashScreen();
    setIsReady(true);
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: (_options, route) => formatPageTitle(route) }}
      onReady={handleReady}
    >
      <SelectionContext value={selectionStore}>
        <ErrorToastProvider>
          <DesktopChrome />
          <RootStack />
          {/* Some overlays navigate as they mount. */}
          {isReady && <AppOverlays />}
        </ErrorToastProvider>
      </SelectionContext>
    </NavigationContainer>
  );
}

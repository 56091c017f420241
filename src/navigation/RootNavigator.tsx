import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement } from "react";

import { useTheme } from "../theme";
import { AppOverlays } from "./AppOverlays";
import { linking } from "./linking";
import { RootStack } from "./RootStack";

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => "Offhand" }}
      onReady={hideSplashScreen}
    >
      <RootStack />
      <AppOverlays />
    </NavigationContainer>
  );
}

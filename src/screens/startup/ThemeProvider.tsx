import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import { useAppearance } from "../../hooks/settings/useAppearance";
import { ThemeContext, THEMES } from "../../theme";
import { FONT_SOURCES } from "../../theme/fonts";

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { appearance, isLoading } = useAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    // Makes the system's own pickers and menus follow the setting.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  if (isLoading || (!areFontsLoaded && fontError === null)) return null;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

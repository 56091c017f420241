import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type Colors, DARK_COLORS, DARK_LIST_COLORS, LIGHT_COLORS, LIGHT_LIST_COLORS } from "./colors";
import { LARGE_FONT_SCALE, sizes } from "./tokens";
import type { ListColor } from "../types/entities";

export type ColorScheme = "light" | "dark";
export type Theme = { scheme: ColorScheme; colors: Colors; listColors: Record<ListColor, string> };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: LIGHT_COLORS, listColors: LIGHT_LIST_COLORS },
  dark: { scheme: "dark", colors: DARK_COLORS, listColors: DARK_LIST_COLORS },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current color scheme. Each sheet is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const { scheme, colors } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colors)));
  };
}

/** True on tablets and desktops, where a sidebar replaces the tab bar. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** True when the user's text size calls for stacked layouts and for dropping decorations. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

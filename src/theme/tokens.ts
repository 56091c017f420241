import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 20 } as const;

export const radii = { checkbox: 7, control: 12, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, row: 52, readableWidth: 720, wideBreakpoint: 768 } as const;

export const shadows = {
  raised: "0px 6px 16px rgba(16, 22, 42, 0.18)",
  dialog: "0px 16px 48px rgba(16, 22, 42, 0.28)",
} as const;

/** The layouts hold up to this font scale. iOS offers more than 3.5. */
export const MAX_FONT_SCALE = 2;

/** Above this font scale, a phone has no room for two texts side by side. */
export const LARGE_FONT_SCALE = 1.4;

export const fontFamilies = {
  serif: "Newsreader_500Medium",
  serifSemiBold: "Newsreader_600SemiBold",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 40, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 31, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  detailMedium: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from "../../theme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

/** Large text needs less scaling to be readable, and would otherwise break inside words. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 1.6 };

export function Text({ variant = "body", color = "text", style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}

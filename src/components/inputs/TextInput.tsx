import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from "react-native";

import { useGrowingHeight } from "./useGrowingHeight";
import { MAX_FONT_SCALE, type TextVariant, typography, useTheme } from "../../theme";

export type TextInputHandle = NativeTextInput;

export type TextInputProps = NativeTextInputProps & {
  /** What a screen reader says. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
};

/** A borderless input in the theme's type. With `multiline` it grows with its text. */
export function TextInput({ label, variant = "body", style, ref, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const platformProps = useGrowingHeight(ref, props);
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      {...platformProps}
      style={[
        typography[variant],
        styles.input,
        { color: colors.text },
        props.multiline ? styles.multiline : styles.singleLine,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: "solid", outlineWidth: 0 },
  multiline: { textAlignVertical: "top" },
  // With a line height, iOS draws a single line off center.
  singleLine: { lineHeight: undefined },
});

import type { Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** Returns the props that make a multiline input grow. On a phone it does so by itself. */
export function useGrowingHeight(
  ref: Ref<TextInput> | undefined,
  _props: TextInputProps,
): TextInputProps & { ref?: Ref<TextInput> } {
  return { ref };
}

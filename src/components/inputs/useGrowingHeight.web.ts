import { type Ref, useCallback, useImperativeHandle, useLayoutEffect, useRef } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** Returns the props that make a textarea grow with its text and treat Enter as a phone's input does. */
export function useGrowingHeight(
  ref: Ref<TextInput> | undefined,
  { multiline, value, submitBehavior }: TextInputProps,
): TextInputProps & { ref?: Ref<TextInput> } {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  const fitHeight = useCallback(() => {
    const element: unknown = inputRef.current;
    if (!(element instanceof HTMLTextAreaElement) || element.scrollHeight === 0) return;
    element.style.overflowY = "hidden";
    element.style.height = "0";
    element.style.height = `${element.scrollHeight}px`;
  }, []);

  useLayoutEffect(fitHeight, [fitHeight, value]);

  return {
    ref: inputRef,
    ...(multiline && { numberOfLines: 1, onLayout: fitHeight }),
    // react-native-web reads blurOnSubmit and ignores submitBehavior.
    ...(submitBehavior && { blurOnSubmit: submitBehavior === "blurAndSubmit" }),
  };
}

import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, type TextInputKeyPressEvent, View } from "react-native";

import { findHighlightAt, type HighlightingInputProps, INPUT_TEXT_STYLE } from "./highlightingInputProps";
import { HighlightedText } from "../../../components/base/HighlightedText";
import { TextInput } from "../../../components/inputs/TextInput";
import { useTheme } from "../../../theme";

/** A textarea has one style, so its text is transparent and a highlighted copy is drawn behind it. */
export function HighlightingInput(props: HighlightingInputProps): ReactElement {
  const {
    ref,
    label,
    placeholder,
    text,
    highlights,
    onChangeText,
    onCaretOffsetChange,
    onHighlightPress,
    onSubmit,
  } = props;
  const inputColors = { color: "transparent", caretColor: useTheme().colors.primary };

  const handleClick = useEffectEvent(({ selectionStart, selectionEnd }: HTMLTextAreaElement) => {
    const highlight = findHighlightAt(highlights, selectionEnd);
    if (highlight && selectionStart === selectionEnd) onHighlightPress(highlight);
  });

  useEffect(() => {
    const textarea: unknown = ref.current;
    if (!(textarea instanceof HTMLTextAreaElement)) return;
    textarea.setSelectionRange(textarea.value.length, textarea.value.length);
    textarea.onclick = () => handleClick(textarea);
  }, [ref]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent & typeof event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing || !onSubmit) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View>
      <HighlightedText
        aria-hidden
        text={text}
        highlights={highlights}
        style={[StyleSheet.absoluteFill, INPUT_TEXT_STYLE]}
      />
      <TextInput
        ref={ref}
        multiline
        spellCheck={false}
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onKeyPress={handleKeyPress}
        onSelectionChange={({ nativeEvent }) =>
          onCaretOffsetChange(Math.max(0, text.length - nativeEvent.selection.end))
        }
        style={[INPUT_TEXT_STYLE, inputColors, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { position: "relative" },
});

import { type ReactElement, useRef } from "react";
import { Text, type TextInputSelectionChangeEvent } from "react-native";

import { findHighlightAt, type HighlightingInputProps, INPUT_TEXT_STYLE } from "./highlightingInputProps";
import { HighlightedSegments } from "../../../components/base/HighlightedText";
import { TextInput } from "../../../components/inputs/TextInput";

/** A phone's input draws styled children, but reports a tap on one only as a caret move after a press. */
export function HighlightingInput(props: HighlightingInputProps): ReactElement {
  const { ref, label, placeholder, text, highlights, onChangeText, onCaretOffsetChange, onHighlightPress } =
    props;
  const wasPressedRef = useRef(false);

  function handleSelectionChange({ nativeEvent: { selection } }: TextInputSelectionChangeEvent): void {
    const highlight = findHighlightAt(highlights, selection.end);
    if (wasPressedRef.current && highlight && selection.start === selection.end) onHighlightPress(highlight);
    wasPressedRef.current = false;
    onCaretOffsetChange(Math.max(0, text.length - selection.end));
  }

  return (
    <TextInput
      ref={ref}
      multiline
      scrollEnabled={false}
      label={label}
      placeholder={placeholder}
      onPressIn={() => (wasPressedRef.current = true)}
      onSelectionChange={handleSelectionChange}
      onChangeText={(nextText) => {
        wasPressedRef.current = false;
        onChangeText(nextText);
      }}
      style={INPUT_TEXT_STYLE}
    >
      <Text>
        <HighlightedSegments text={text} highlights={highlights} />
      </Text>
    </TextInput>
  );
}

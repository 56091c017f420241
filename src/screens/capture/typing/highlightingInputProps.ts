import type { RefObject } from "react";
import type { TextStyle } from "react-native";

import type { Highlight } from "../../../components/base/HighlightedText";
import type { TextInputHandle } from "../../../components/inputs/TextInput";

export type HighlightingInputProps = {
  ref: RefObject<TextInputHandle | null>;
  label: string;
  placeholder: string;
  text: string;
  highlights: Highlight[];
  onChangeText: (text: string) => void;
  /** `offset` is the number of characters after the caret. */
  onCaretOffsetChange: (offset: number) => void;
  onHighlightPress: (highlight: Highlight) => void;
  /** Called for Enter on a desktop. On a phone, Return starts a new line. */
  onSubmit?: () => void;
};

export const INPUT_TEXT_STYLE: TextStyle = { minHeight: 60, fontSize: 20, lineHeight: 30 };

/** A caret at either end of a highlight is there to edit, so only one inside it counts as a tap. */
export function findHighlightAt(highlights: Highlight[], caretIndex: number): Highlight | undefined {
  return highlights.find(({ startIndex, endIndex }) => startIndex < caretIndex && caretIndex < endIndex);
}

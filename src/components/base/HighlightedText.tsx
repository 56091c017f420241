import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { Text } from "./Text";
import { type Tone, TONES, useTheme } from "../../theme";
import type { TextRange } from "../../types/entities";

export type Highlight = TextRange & { tone: Tone };

type SegmentProps = {
  text: string;
  /** In order, and not overlapping. */
  highlights: Highlight[];
  onHighlightPress?: (highlight: Highlight) => void;
};

/** The children of a Text or TextInput, whose font they inherit. */
export function HighlightedSegments({ text, highlights, onHighlightPress }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  const segments: ReactNode[] = highlights.flatMap((highlight, index) => {
    const { foreground, background } = TONES[highlight.tone];
    return [
      text.slice(highlights[index - 1]?.endIndex ?? 0, highlight.startIndex),
      <NativeText
        key={highlight.startIndex}
        onPress={onHighlightPress && (() => onHighlightPress(highlight))}
        style={{ color: colors[foreground], backgroundColor: colors[background], borderRadius: 5 }}
      >
        {text.slice(highlight.startIndex, highlight.endIndex)}
      </NativeText>,
    ];
  });
  return (
    <>
      {segments}
      {text.slice(highlights.at(-1)?.endIndex ?? 0)}
    </>
  );
}

type Props = SegmentProps & Omit<ComponentProps<typeof Text>, "children">;

export function HighlightedText({ text, highlights, onHighlightPress, ...textProps }: Props): ReactElement {
  return (
    <Text {...textProps}>
      <HighlightedSegments text={text} highlights={highlights} onHighlightPress={onHighlightPress} />
    </Text>
  );
}

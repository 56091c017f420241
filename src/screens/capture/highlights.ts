import type { Highlight } from "../../components/base/HighlightedText";
import type { CaptureSpan, CaptureSpanKind } from "../../domain/capture/types";
import type { Tone } from "../../theme";

const SPAN_TONES: Record<CaptureSpanKind, Tone | null> = {
  date: "primary",
  time: "primary",
  repeat: "primary",
  priority: "danger",
  list: "success",
  discarded: null,
};

/** Returns the recognized phrases in order. Neighbors of one tone, such as "Friday at 9", become one. */
export function listHighlights(text: string, items: { spans: CaptureSpan[] }[]): Highlight[] {
  const spans = items
    .flatMap((item) => item.spans)
    .sort((first, second) => first.startIndex - second.startIndex);
  const highlights: Highlight[] = [];
  for (const { kind, startIndex, endIndex } of spans) {
    const tone = SPAN_TONES[kind];
    const previous = highlights.at(-1);
    if (tone === null || (previous && startIndex < previous.endIndex)) continue;
    if (previous?.tone === tone && text.slice(previous.endIndex, startIndex) === " ")
      previous.endIndex = endIndex;
    else highlights.push({ tone, startIndex, endIndex });
  }
  return highlights;
}

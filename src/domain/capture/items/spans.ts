import type { TextRange } from "../../../types/entities";
import type { SchedulePart } from "../schedule/types";
import { toTextRange } from "../tokens/token";
import { hasWordCharacter } from "../tokens/tokenize";
import type { CaptureSpan } from "../types";

function compareRanges(left: TextRange, right: TextRange): number {
  return left.startIndex - right.startIndex;
}

export function toScheduleSpan(part: SchedulePart): CaptureSpan {
  const { repeat, clock, dayPart, date } = part.reading;
  const { startIndex, endIndex } = toTextRange(part);
  if (repeat) return { startIndex, endIndex, kind: "repeat" };
  return { startIndex, endIndex, kind: clock || (dayPart && !date) ? "time" : "date" };
}

/** Returns a "discarded" span for the text from `startIndex` to `endIndex`, or null when it has no word. */
function readGap(text: string, startIndex: number, endIndex: number): CaptureSpan | null {
  const gap = text.slice(startIndex, endIndex);
  if (gap === " " || !hasWordCharacter(gap)) return null;
  const wordIndex = endIndex - gap.trimStart().length;
  return { startIndex: wordIndex, endIndex: wordIndex + gap.trim().length, kind: "discarded" };
}

/** Returns `spans` in order, plus a "discarded" span for the words of `extent` that are in no span and no title. */
export function completeSpans(
  text: string,
  extent: TextRange,
  spans: readonly CaptureSpan[],
  titleRanges: readonly TextRange[],
): CaptureSpan[] {
  const allSpans = spans.slice();
  const usedRanges = spans.length > 0 ? titleRanges.concat(spans).sort(compareRanges) : titleRanges;
  let gapStartIndex = extent.startIndex;
  for (let index = 0; index <= usedRanges.length && gapStartIndex < extent.endIndex; index += 1) {
    const range = usedRanges[index];
    const gapEndIndex = range && range.startIndex < extent.endIndex ? range.startIndex : extent.endIndex;
    const span = gapEndIndex > gapStartIndex ? readGap(text, gapStartIndex, gapEndIndex) : null;
    if (span) allSpans.push(span);
    if (range && range.endIndex > gapStartIndex) gapStartIndex = range.endIndex;
  }
  return allSpans.length > 1 ? allSpans.sort(compareRanges) : allSpans;
}

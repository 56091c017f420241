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

/** Returns `spans` in order, plus a "discarded" span for the words of `extent` that are in no span and no title. */
export function completeSpans(
  text: string,
  extent: TextRange,
  spans: readonly CaptureSpan[],
  titleRanges: readonly TextRange[],
): CaptureSpan[] {
  const allSpans = [...spans];
  const usedRanges = [...spans, ...titleRanges, { startIndex: extent.endIndex, endIndex: extent.endIndex }];
  let gapStartIndex = extent.startIndex;
  for (const range of usedRanges.sort(compareRanges)) {
    const gapEndIndex = Math.min(range.startIndex, extent.endIndex);
    const gap = gapEndIndex > gapStartIndex ? text.slice(gapStartIndex, gapEndIndex) : " ";
    if (gap !== " " && hasWordCharacter(gap)) {
      const startIndex = gapEndIndex - gap.trimStart().length;
      allSpans.push({ startIndex, endIndex: startIndex + gap.trim().length, kind: "discarded" });
    }
    gapStartIndex = Math.max(gapStartIndex, range.endIndex);
  }
  return allSpans.length > 1 ? allSpans.sort(compareRanges) : allSpans;
}

import type { Draft } from "./draft";
import type { TextRange } from "../../../types/entities";
import type { Reading } from "../schedule/types";
import { type TokenRange, toTextRange } from "../tokens/token";
import { hasWordCharacter } from "../tokens/tokenize";
import type { CaptureSpan, CaptureSpanKind } from "../types";

function compareRanges(left: TextRange, right: TextRange): number {
  return left.startIndex - right.startIndex;
}

function createSpan(range: TokenRange, kind: CaptureSpanKind): CaptureSpan {
  const { startIndex, endIndex } = toTextRange(range);
  return { startIndex, endIndex, kind };
}

function getSpanKind({ repeat, clock, dayPart, date }: Reading): CaptureSpanKind {
  if (repeat) return "repeat";
  return clock || (dayPart && !date) ? "time" : "date";
}

/** Returns a span for each phrase that sets a field of `draft`. */
export function listFieldSpans({ parts, priority, list }: Draft): CaptureSpan[] {
  const spans = parts.map((part) => createSpan(part, getSpanKind(part.reading)));
  if (priority) spans.push(createSpan(priority, "priority"));
  if (list?.listId) spans.push(createSpan(list, "list"));
  return spans;
}

/** Returns a "discarded" span for the text from `startIndex` to `endIndex`, or null when it has no word. */
function readGap(text: string, startIndex: number, endIndex: number): CaptureSpan | null {
  const gap = text.slice(startIndex, endIndex);
  if (!hasWordCharacter(gap)) return null;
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

  function addGap(endIndex: number): void {
    const span = readGap(text, gapStartIndex, Math.min(endIndex, extent.endIndex));
    if (span) allSpans.push(span);
  }

  usedRanges.forEach(({ startIndex, endIndex }) => {
    if (text[gapStartIndex] === " ") gapStartIndex += 1;
    if (startIndex > gapStartIndex) addGap(startIndex);
    if (endIndex > gapStartIndex) gapStartIndex = endIndex;
  });
  if (gapStartIndex < extent.endIndex) addGap(extent.endIndex);
  return allSpans.length > 1 ? allSpans.sort(compareRanges) : allSpans;
}

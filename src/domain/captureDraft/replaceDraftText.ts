import type { CaptureDraft } from "./draft";
import type { TextRange } from "../../types/entities";

/** The range of the old text that was replaced, and how much longer the text became. */
type Replacement = TextRange & { lengthChange: number };

function findReplacement(oldText: string, newText: string): Replacement {
  const lengthChange = newText.length - oldText.length;
  if (newText.startsWith(oldText))
    return { startIndex: oldText.length, endIndex: oldText.length, lengthChange };
  let endIndex = oldText.length;
  while (endIndex > 0 && oldText[endIndex - 1] === newText[endIndex - 1 + lengthChange]) endIndex -= 1;
  const maxStartIndex = Math.min(endIndex, endIndex + lengthChange);
  let startIndex = 0;
  while (startIndex < maxStartIndex && oldText[startIndex] === newText[startIndex]) startIndex += 1;
  return { startIndex, endIndex, lengthChange };
}

/** Returns where the characters of `range` that survive `replacement` are now: one range, or none. */
function moveRange(range: TextRange, { startIndex, endIndex, lengthChange }: Replacement): TextRange[] {
  const moved = {
    startIndex:
      range.startIndex < startIndex ? range.startIndex : Math.max(range.startIndex, endIndex) + lengthChange,
    endIndex:
      range.endIndex > endIndex ? range.endIndex + lengthChange : Math.min(range.endIndex, startIndex),
  };
  return moved.startIndex < moved.endIndex ? [moved] : [];
}

/** Sets the draft's text, and keeps each edit, rejection and join attached to the words that it was made on. */
export function replaceDraftText(draft: CaptureDraft, text: string): CaptureDraft {
  const replacement = findReplacement(draft.text, text);
  const isUntouched = (range: TextRange): boolean =>
    range.endIndex <= replacement.startIndex || range.startIndex >= replacement.endIndex;
  return {
    ...draft,
    text,
    rejectedRanges: draft.rejectedRanges
      .filter(isUntouched)
      .flatMap((range) => moveRange(range, replacement)),
    joinedRanges: draft.joinedRanges.flatMap((range) => moveRange(range, replacement)),
    rowEdits: draft.rowEdits.flatMap((edit) =>
      moveRange(edit.range, replacement).map((range) => ({ ...edit, range })),
    ),
  };
}

/** Puts `addition` on a line of its own, so that it starts a new item. */
export function appendLine(text: string, addition: string): string {
  return [text.trimEnd(), addition].filter((part) => part !== "").join("\n");
}

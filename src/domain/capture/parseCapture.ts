import { markKeywordPhrases } from "./clauses/markKeywordPhrases";
import { buildItems } from "./items/buildItems";
import { carryDate, draftItem } from "./items/draft";
import { getListIndex } from "./lists/listIndex";
import { markListPhrases } from "./lists/markListPhrases";
import type { Reference } from "./matching/defineRule";
import { markSchedulePhrases } from "./schedule/phrases/markSchedulePhrases";
import type { SchedulePart } from "./schedule/types";
import { splitItems } from "./splitting/splitItems";
import { completeLastWord } from "./tokens/completeLastWord";
import { tokenize } from "./tokens/tokenize";
import type { CaptureContext, CaptureItem } from "./types";

function createReference({ referenceDateTime, dateOrder }: CaptureContext): Reference {
  const minuteOfDay = Number(referenceDateTime.slice(11, 13)) * 60 + Number(referenceDateTime.slice(14, 16));
  return { today: referenceDateTime.slice(0, 10), minuteOfDay, dateOrder };
}

/**
 * Turns typed or dictated English into tasks, events and questions. It is pure, and its time is linear in the
 * length of `text`. The stages: tokenize, mark the phrases that carry a field, split into segments, and build
 * the items of each segment.
 */
export function parseCapture(text: string, context: CaptureContext): CaptureItem[] {
  const reference = createReference(context);
  const listIndex = getListIndex(context.lists);

  const tokens = tokenize(text);
  if (context.isPartial) completeLastWord(tokens.next.previous, text.length);
  markListPhrases(tokens, { listIndex, rejectedRanges: context.rejectedRanges ?? [], reference });
  markSchedulePhrases(tokens, reference);
  markKeywordPhrases(tokens, reference);
  const segments = splitItems(tokens, reference, context);

  const items: CaptureItem[] = [];
  let openingParts: SchedulePart[] = [];
  segments.forEach((segment, index) => {
    const draft = draftItem(segment, context, reference);
    // A date that opens a sentence carries over its tasks, up to the first item with a date of its own.
    if (!segment.carriesDate) {
      const { openingPhrase } = segment.leadIn;
      openingParts = openingPhrase ? draft.parts.filter(({ first }) => first.phrase === openingPhrase) : [];
    } else if (draft.reading.date ?? draft.reading.repeat) {
      openingParts = [];
    } else if (draft.type === "task" || draft.reading.clock) {
      carryDate(draft, openingParts);
    }
    const extent = {
      startIndex: index === 0 ? 0 : segment.first.startIndex,
      endIndex: segments[index + 1]?.first.startIndex ?? text.length,
    };
    items.push(...buildItems(segment, draft, { text, context, reference, listIndex, extent }));
  });
  return items;
}

import type { TextRange } from "../../../types/entities";
import { guessList } from "../lists/guessList";
import type { ListIndex } from "../lists/listIndex";
import type { Reference } from "../matching/defineRule";
import { resolveSchedules } from "../schedule/resolveSchedule";
import type { Segment } from "../splitting/splitItems";
import { toTextRange } from "../tokens/token";
import type { CaptureContext, CaptureItem } from "../types";
import type { Draft } from "./draft";
import { completeSpans, listFieldSpans } from "./spans";
import { formatTitle } from "./title";

type BuildOptions = {
  text: string;
  context: CaptureContext;
  reference: Reference;
  listIndex: ListIndex;
  /** The text that the item accounts for: its segment, and whatever lies between that and the next segment. */
  extent: TextRange;
};

/** Returns the items of one segment: one, or one for each day of "every Monday and Thursday". */
export function buildItems(segment: Segment, draft: Draft, options: BuildOptions): CaptureItem[] {
  const { text, context, reference, listIndex, extent } = options;
  const { type, titleTokens, verb, event, reading } = draft;
  const { title, notes } = formatTitle(titleTokens, type === "question");
  const listId = draft.list?.listId ?? guessList({ type, title, titleTokens, verb }, listIndex, context);
  const spans = completeSpans(text, extent, listFieldSpans(draft), titleTokens);
  const schedules = resolveSchedules(reading, titleTokens, reference);
  const isTask = type === "task";

  return (isTask ? schedules : schedules.slice(0, 1)).map(({ date, endDate, time, endTime, repeat }) => ({
    type,
    title,
    notes,
    date,
    endDate: isTask ? null : endDate,
    time,
    endTime: isTask ? null : endTime,
    repeat: isTask ? repeat : null,
    priority: draft.priority?.priority ?? "none",
    listId,
    eventKind: event?.kind ?? null,
    person: event?.person ?? null,
    spans,
    sourceRange: toTextRange(segment),
  }));
}

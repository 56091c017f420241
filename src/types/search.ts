import type { TextRange } from "./entities";
import type { NoteSummary } from "./notes";
import type { EventSummary, ListSummary, QuestionSummary, TaskSummary } from "./summaries";

export type SearchItemByGroup = {
  task: TaskSummary;
  list: ListSummary;
  event: EventSummary;
  question: QuestionSummary;
  answer: QuestionSummary;
  note: NoteSummary;
};

export type SearchGroupName = keyof SearchItemByGroup;

/** The groups to search, each with the number of results to return. */
export type SearchLimits = Partial<Record<SearchGroupName, number>>;

/** A text with the ranges in it that match the search, in order and not overlapping. */
export type MatchedText = { text: string; ranges: TextRange[] };

export type Snippet = MatchedText & { isFromAttachment: boolean };

export type SearchResult<Name extends SearchGroupName = SearchGroupName> = {
  [Key in Name]: {
    groupName: Key;
    item: SearchItemByGroup[Key];
    title: MatchedText;
    /** Null when the title has every word. */
    snippet: Snippet | null;
  };
}[Name];

export type SearchGroup = {
  name: SearchGroupName;
  results: SearchResult[];
  matchCount: number;
  /** True when there are more matches than `matchCount`. */
  isCountCapped: boolean;
};

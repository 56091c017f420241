import { selectAttachmentTexts } from "./attachmentTexts";
import { type Match, selectMatches } from "./selectMatches";
import { findExcerpt, getMissingTerms, matchText } from "../../domain/search/matches";
import { createSearchDocument } from "../../domain/search/searchDocuments";
import { getSearchTerms } from "../../domain/search/searchText";
import type { SearchGroup, SearchGroupName, SearchLimits, SearchResult, Snippet } from "../../types/search";
import type { SqlReader, SqlValue } from "../../types/sql";
import { JSON_VALUES } from "../entities";
import { selectNoteSummaries } from "../queries/content/notes";
import {
  selectEventSummaries,
  selectListSummaries,
  selectQuestionSummaries,
  selectTaskSummaries,
} from "../queries/summaries";

type SearchItem = SearchResult["item"];
type ItemSource = {
  tableName: string;
  select: (reader: SqlReader, clauses: string, parameters: SqlValue[]) => Promise<SearchItem[]>;
};

const ITEM_SOURCES: Record<SearchGroupName, ItemSource> = {
  task: { tableName: "tasks", select: selectTaskSummaries },
  list: { tableName: "lists", select: selectListSummaries },
  event: { tableName: "events", select: selectEventSummaries },
  question: { tableName: "questions", select: selectQuestionSummaries },
  answer: { tableName: "questions", select: selectQuestionSummaries },
  note: { tableName: "notes", select: selectNoteSummaries },
};

export type SearchRequest = { query: string; limits: SearchLimits };

/** The snippet shows why an item matched, so it is cut around a term that the title lacks. */
async function selectSnippet(reader: SqlReader, item: SearchItem, terms: string[]): Promise<Snippet | null> {
  const { title, body } = createSearchDocument(item);
  const missingTerms = getMissingTerms(title, terms);
  if (missingTerms.length === 0) return null;
  const bodyExcerpt = findExcerpt(body, missingTerms);
  if (bodyExcerpt !== null) return { ...matchText(bodyExcerpt, terms), isFromAttachment: false };
  const attachmentText = (await selectAttachmentTexts(reader, [item.id])).get(item.id) ?? "";
  const attachmentExcerpt = findExcerpt(attachmentText, missingTerms);
  return attachmentExcerpt === null
    ? null
    : { ...matchText(attachmentExcerpt, terms), isFromAttachment: true };
}

async function selectResults(
  reader: SqlReader,
  groupName: SearchGroupName,
  matches: Match[],
  terms: string[],
): Promise<SearchResult[]> {
  const { tableName, select } = ITEM_SOURCES[groupName];
  const entityIds = matches.map((match) => match.entityId);
  const items = await select(reader, `WHERE ${tableName}.id IN ${JSON_VALUES}`, [JSON.stringify(entityIds)]);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const results: SearchResult[] = [];
  for (const item of entityIds.flatMap((entityId) => itemsById.get(entityId) ?? [])) {
    const title = matchText(createSearchDocument(item).title, terms);
    const snippet = await selectSnippet(reader, item, terms);
    results.push({ groupName, item, title, snippet } as SearchResult);
  }
  return results;
}

/** Returns the groups that have a match, the one with the best match first. */
export async function selectSearchGroups(reader: SqlReader, request: SearchRequest): Promise<SearchGroup[]> {
  const terms = getSearchTerms(request.query);
  if (terms.length === 0) return [];
  const rankedGroups: { rank: number; group: SearchGroup }[] = [];
  for (const name of Object.keys(ITEM_SOURCES) as SearchGroupName[]) {
    const limit = request.limits[name];
    if (limit === undefined) continue;
    const { matches, ...counts } = await selectMatches(reader, name, terms, limit);
    if (!matches[0]) continue;
    const results = await selectResults(reader, name, matches, terms);
    rankedGroups.push({ rank: matches[0].rank, group: { name, results, ...counts } });
  }
  return rankedGroups.sort((first, second) => first.rank - second.rank).map(({ group }) => group);
}

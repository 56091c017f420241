import { markWordStarts } from "../../domain/search/searchText";
import type { SearchGroup, SearchGroupName } from "../../types/search";
import type { SqlReader } from "../../types/sql";

/** Counting stops here, so that a common word does not cost a scan of every entry. */
const MAX_MATCH_COUNT = 200;
const BEST_RANK = 0;
const FIXED_PARAMETER_COUNT = 2;

/** A lower rank is a better match. */
export type Match = { entityId: string; rank: number };

type Matches = Pick<SearchGroup, "matchCount" | "isCountCapped"> & { matches: Match[] };

/** GLOB scans long text twice as fast as instr. Brackets make its wildcards plain characters. */
function toGlobPattern(substring: string): string {
  return `*${substring.replace(/[*?[]/g, "[$&]")}*`;
}

function formatTermClauses(termIndex: number): { condition: string; rank: string } {
  const wordStart = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 1}`;
  const substring = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 2}`;
  const isAnywhere = (pattern: string): string =>
    `(text GLOB ${pattern} OR (hasAttachmentText AND attachmentText GLOB ${pattern}))`;
  return {
    condition: isAnywhere(substring),
    rank: `CASE WHEN title GLOB ${wordStart} THEN ${BEST_RANK} WHEN title GLOB ${substring} THEN 1
      WHEN ${isAnywhere(wordStart)} THEN 2 ELSE 3 END`,
  };
}

/**
 * Returns the best `limit` entries of a group that contain all of `terms`, which must not be empty. Titles
 * rank above other text and word starts above other substrings; then open and newer entries come first.
 */
export async function selectMatches(
  reader: SqlReader,
  groupName: SearchGroupName,
  terms: string[],
  limit: number,
): Promise<Matches> {
  const clauses = terms.map((_, termIndex) => formatTermClauses(termIndex));
  const patterns = terms
    .map(markWordStarts)
    .flatMap((wordStart) => [wordStart, wordStart.slice(1)].map(toGlobPattern));

  function selectInOrder(order: string, rowCount: number): Promise<Match[]> {
    return reader.selectRows<Match>(
      `SELECT entityId, ${clauses.map(({ rank }) => rank).join(" + ")} AS rank FROM searchEntries
       WHERE groupName = ?1 AND ${clauses.map(({ condition }) => condition).join(" AND ")}
       ORDER BY ${order} LIMIT ?2`,
      [groupName, rowCount, ...patterns],
    );
  }

  const countLimit = Math.max(limit, MAX_MATCH_COUNT);
  const firstMatches = await selectInOrder("isDone, id DESC", countLimit + 1);
  const isCountCapped = firstMatches.length > countLimit;
  const bestMatches = firstMatches.sort((first, second) => first.rank - second.rank).slice(0, limit);
  const mayMissBetterMatch = isCountCapped && bestMatches.some((match) => match.rank > BEST_RANK);
  return {
    matches: mayMissBetterMatch ? await selectInOrder("rank, isDone, id DESC", limit) : bestMatches,
    matchCount: Math.min(firstMatches.length, countLimit),
    isCountCapped,
  };
}

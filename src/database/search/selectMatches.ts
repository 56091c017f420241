import { markWordStarts } from "../../domain/search/searchText";
import type { SearchGroup, SearchGroupName } from "../../types/search";
import type { SqlReader } from "../../types/sql";

/** Counting stops here, so that a common word does not cost a scan of every entry. */
const MAX_MATCH_COUNT = 200;
const BEST_RANK = 0;
/** The best rank of a term that is not in the title. An entry's rank is the sum over the terms. */
const BODY_RANK = 2;
const FIXED_PARAMETER_COUNT = 2;

/** A lower rank is a better match. */
export type Match = { entityId: string; rank: number };

type Matches = Pick<SearchGroup, "matchCount" | "isCountCapped"> & { matches: Match[] };

/** GLOB scans long text twice as fast as instr. Brackets make its wildcards plain characters. */
function toGlobPattern(substring: string): string {
  return `*${substring.replace(/[*?[]/g, "[$&]")}*`;
}

function formatTermClauses(termIndex: number): { condition: string; isInTitle: string; rank: string } {
  const wordStart = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 1}`;
  const substring = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 2}`;
  const isAnywhere = (pattern: string): string =>
    `(text GLOB ${pattern} OR (hasAttachmentText AND attachmentText GLOB ${pattern}))`;
  return {
    condition: isAnywhere(substring),
    isInTitle: `title GLOB ${substring}`,
    rank: `CASE WHEN title GLOB ${wordStart} THEN ${BEST_RANK} WHEN title GLOB ${substring} THEN 1
      WHEN ${isAnywhere(wordStart)} THEN ${BODY_RANK} ELSE 3 END`,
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

  const containsTerms = clauses.map(({ condition }) => condition).join(" AND ");

  function selectInOrder(condition: string, order: string, rowCount: number): Promise<Match[]> {
    return reader.selectRows<Match>(
      `SELECT entityId, ${clauses.map(({ rank }) => rank).join(" + ")} AS rank FROM searchEntries
       WHERE groupName = ?1 AND ${condition} ORDER BY ${order} LIMIT ?2`,
      [groupName, rowCount, ...patterns],
    );
  }

  /** Replaces the worst of `matches` with the entries of the whole group that rank better. */
  async function addBetterMatches(matches: Match[]): Promise<Match[]> {
    const worstRank = matches.at(-1)?.rank ?? BEST_RANK;
    if (worstRank === BEST_RANK) return matches;
    // To rank better, an entry then has a term in its title, which is quicker to rule out than its long text.
    const needsTitleMatch = worstRank <= BODY_RANK * terms.length;
    const titleCondition = needsTitleMatch ? clauses.map(({ isInTitle }) => isInTitle).join(" OR ") : "true";
    const condition = `(${titleCondition}) AND ${containsTerms} AND rank < ${worstRank}`;
    const betterMatches = await selectInOrder(condition, "rank, isDone, id DESC", limit);
    return [...betterMatches, ...matches.filter(({ rank }) => rank === worstRank)].slice(0, limit);
  }

  const countLimit = Math.max(limit, MAX_MATCH_COUNT);
  const firstMatches = await selectInOrder(containsTerms, "isDone, id DESC", countLimit + 1);
  const isCountCapped = firstMatches.length > countLimit;
  const bestMatches = firstMatches.sort((first, second) => first.rank - second.rank).slice(0, limit);
  return {
    matches: isCountCapped ? await addBetterMatches(bestMatches) : bestMatches,
    matchCount: Math.min(firstMatches.length, countLimit),
    isCountCapped,
  };
}

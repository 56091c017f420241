import { markWordStarts } from "../../domain/search/searchText";
import type { SearchGroupName } from "../../types/search";
import type { SqlReader } from "../../types/sql";

/** A lower rank is a better match. */
export type Match = { entityId: string; rank: number };

const FIXED_PARAMETER_COUNT = 2;

// instr, unlike LIKE, gives no character a special meaning.
function formatTermClauses(termIndex: number): { condition: string; rank: string } {
  const wordStart = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 1}`;
  const substring = `?${FIXED_PARAMETER_COUNT + 2 * termIndex + 2}`;
  return {
    condition: `(instr(title, ${substring}) OR instr(body, ${substring}) OR instr(attachmentText, ${substring}))`,
    rank: `CASE WHEN instr(title, ${wordStart}) THEN 0 WHEN instr(title, ${substring}) THEN 1
      WHEN instr(body, ${wordStart}) OR instr(attachmentText, ${wordStart}) THEN 2 ELSE 3 END`,
  };
}

/**
 * Returns the best `limit` entries of a group that contain all of `terms`, which must not be empty. Titles
 * rank above other text and word starts above other substrings; then open and newer entries come first.
 */
export function selectMatches(
  reader: SqlReader,
  groupName: SearchGroupName,
  terms: string[],
  limit: number,
): Promise<Match[]> {
  const clauses = terms.map((_, termIndex) => formatTermClauses(termIndex));
  const patterns = terms.map(markWordStarts).flatMap((wordStart) => [wordStart, wordStart.slice(1)]);
  return reader.selectRows<Match>(
    `SELECT entityId, ${clauses.map(({ rank }) => rank).join(" + ")} AS rank FROM searchEntries
     WHERE groupName = ?1 AND ${clauses.map(({ condition }) => condition).join(" AND ")}
     ORDER BY rank, isDone, id DESC LIMIT ?2`,
    [groupName, limit, ...patterns],
  );
}

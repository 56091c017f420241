import type { ListSummary } from "../../types/summaries";

/** Returns the done share of a list's top-level tasks as a whole percentage: 0 with no tasks, 100 only when none is open. */
export function getProgressPercent({
  openCount,
  doneCount,
}: Pick<ListSummary, "openCount" | "doneCount">): number {
  if (doneCount === 0) return 0;
  if (openCount === 0) return 100;
  return Math.min(99, Math.round((100 * doneCount) / (openCount + doneCount)));
}

import {
  useGetStarredTaskCountQuery,
  useGetStarredTasksInfiniteQuery,
} from "../../store/queries/planning/tasks";
import type { TaskSummary } from "../../types/summaries";
import { selectData, selectPages } from "../resultSelectors";
import { type PagedRows, usePagedRows } from "../usePagedRows";

export function useStarredTasks(): PagedRows<TaskSummary> {
  return usePagedRows(useGetStarredTasksInfiniteQuery(undefined, { selectFromResult: selectPages }));
}

export function useStarredTaskCount(): number {
  return useGetStarredTaskCountQuery(undefined, { selectFromResult: selectData }).data ?? 0;
}

import {
  useGetStarredTaskCountQuery,
  useGetStarredTasksInfiniteQuery,
} from "../../store/queries/planning/tasks";
import type { TaskSummary } from "../../types/summaries";
import { type PagedRows, usePagedRows } from "../usePagedRows";

export function useStarredTasks(): PagedRows<TaskSummary> {
  return usePagedRows(useGetStarredTasksInfiniteQuery());
}

export function useStarredTaskCount(): number {
  return useGetStarredTaskCountQuery().data ?? 0;
}

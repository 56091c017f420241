import {
  selectStarredTaskCount,
  selectStarredTasks,
  selectTaskDetail,
} from "../../../database/queries/planning/tasks";
import type { TaskSummary } from "../../../types/summaries";
import { api, definePagedSqlQuery, defineSqlQuery, TASK_SUMMARY_TOPICS } from "../../api";

export type { TaskDetail } from "../../../database/queries/planning/tasks";

export const { useGetTaskDetailQuery, useGetStarredTasksInfiniteQuery, useGetStarredTaskCountQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getTaskDetail: build.query(defineSqlQuery(TASK_SUMMARY_TOPICS, selectTaskDetail)),
      getStarredTasks: build.infiniteQuery<TaskSummary[], void, number>(
        definePagedSqlQuery(TASK_SUMMARY_TOPICS, (reader, _argument, page) =>
          selectStarredTasks(reader, page),
        ),
      ),
      getStarredTaskCount: build.query<number, void>(defineSqlQuery(["task"], selectStarredTaskCount)),
    }),
  });

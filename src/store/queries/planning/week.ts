import {
  selectDayTasks,
  selectOverdueTasks,
  selectUndatedTasks,
} from "../../../database/queries/planning/week";
import type { TaskSummary } from "../../../types/summaries";
import { api, definePagedSqlQuery, TASK_SUMMARY_TOPICS } from "../../api";

export const {
  useGetDayTasksInfiniteQuery,
  useGetOverdueTasksInfiniteQuery,
  useGetUndatedTasksInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getDayTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectDayTasks)),
    getOverdueTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectOverdueTasks)),
    getUndatedTasks: build.infiniteQuery<TaskSummary[], void, number>(
      definePagedSqlQuery(TASK_SUMMARY_TOPICS, (reader, _argument, page) => selectUndatedTasks(reader, page)),
    ),
  }),
});

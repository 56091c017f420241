import { selectEventsInRange } from "../../../database/queries/content/events";
import { selectDaySummary, selectDueTasks } from "../../../database/queries/planning/overview";
import { api, definePagedSqlQuery, defineSqlQuery, TASK_SUMMARY_TOPICS } from "../../api";

export const { useGetDueTasksInfiniteQuery, useGetDaySummaryQuery, useGetEventsInRangeQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getDueTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectDueTasks)),
      getDaySummary: build.query(defineSqlQuery(TASK_SUMMARY_TOPICS, selectDaySummary)),
      getEventsInRange: build.query(defineSqlQuery(["event", "list"], selectEventsInRange)),
    }),
  });

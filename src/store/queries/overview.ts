import { selectEventsInRange } from "../../database/queries/events";
import { selectDaySummary, selectDueTasks } from "../../database/queries/overview";
import { api, definePagedSqlQuery, defineSqlQuery, TASK_SUMMARY_TOPICS } from "../api";

export const { useGetDueTasksInfiniteQuery, useGetDaySummaryQuery, useGetEventsInRangeQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getDueTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectDueTasks)),
      getDaySummary: build.query(defineSqlQuery(TASK_SUMMARY_TOPICS, selectDaySummary)),
      getEventsInRange: build.query(defineSqlQuery(["event", "list"], selectEventsInRange)),
    }),
  });

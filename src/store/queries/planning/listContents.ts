import {
  selectDoneListTasks,
  selectListContents,
  selectOpenListTasks,
  selectPastListEvents,
} from "../../../database/queries/planning/listContents";
import { api, definePagedSqlQuery, defineSqlQuery, TASK_SUMMARY_TOPICS } from "../../api";

export type { ListContents } from "../../../database/queries/planning/listContents";

export const {
  useGetListContentsQuery,
  useGetOpenListTasksInfiniteQuery,
  useGetDoneListTasksInfiniteQuery,
  useGetPastListEventsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getListContents: build.query(defineSqlQuery(["list", "task", "event", "question"], selectListContents)),
    getOpenListTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectOpenListTasks)),
    getDoneListTasks: build.infiniteQuery(definePagedSqlQuery(TASK_SUMMARY_TOPICS, selectDoneListTasks)),
    getPastListEvents: build.infiniteQuery(definePagedSqlQuery(["event", "list"], selectPastListEvents)),
  }),
});

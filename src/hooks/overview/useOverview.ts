import { addDays } from "../../domain/calendarDates";
import {
  useGetDaySummaryQuery,
  useGetDueTasksInfiniteQuery,
  useGetEventsInRangeQuery,
} from "../../store/queries/planning/overview";
import type { CalendarDate } from "../../types/entities";
import type { EventSummary, ListSummary, QuestionSummary, TaskSummary } from "../../types/summaries";
import { useGetListsQuery } from "../lists/useLists";
import { selectData, selectPages } from "../resultSelectors";
import { usePagedRows } from "../usePagedRows";

const UPCOMING_DAY_COUNT = 7;

export type Overview = {
  /** The open tasks loaded so far, then those completed today. */
  tasks: TaskSummary[];
  dueTaskCount: number;
  dueQuestions: QuestionSummary[];
  openQuestionCount: number;
  events: EventSummary[];
  lists: ListSummary[];
};

type OverviewQuery = { data?: Overview; isError: boolean; refetch: () => void; loadMore: () => void };

export function useOverview(today: CalendarDate): OverviewQuery {
  const dueTasks = usePagedRows(useGetDueTasksInfiniteQuery(today, { selectFromResult: selectPages }));
  const summary = useGetDaySummaryQuery(today, { selectFromResult: selectData });
  const range = { startDate: today, endDate: addDays(today, UPCOMING_DAY_COUNT - 1) };
  const events = useGetEventsInRangeQuery(range, { selectFromResult: selectData });
  const lists = useGetListsQuery(undefined, { selectFromResult: selectData });
  const queries = [dueTasks, summary, events, lists];

  function combineData(): Overview | undefined {
    if (!dueTasks.data || !summary.data || !events.data || !lists.data) return undefined;
    const { doneTasks, ...daySummary } = summary.data;
    // The two queries refresh one after the other, so for a moment a task can be in both.
    const tasksById = new Map([...dueTasks.data, ...doneTasks].map((task) => [task.id, task]));
    return { ...daySummary, tasks: [...tasksById.values()], events: events.data, lists: lists.data };
  }

  return {
    data: combineData(),
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
    loadMore: dueTasks.loadMore,
  };
}

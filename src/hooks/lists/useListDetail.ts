import { useState } from "react";

import {
  type ListContents,
  useGetDoneListTasksInfiniteQuery,
  useGetListContentsQuery,
  useGetOpenListTasksInfiniteQuery,
  useGetPastListEventsInfiniteQuery,
} from "../../store/queries/planning/listContents";
import type { CalendarDate } from "../../types/entities";
import type { EventSummary, TaskSummary } from "../../types/summaries";
import { selectData, selectPages } from "../resultSelectors";
import { usePagedRows } from "../usePagedRows";

/** Rows that are loaded only while their section is expanded. */
export type CollapsibleRows<Row> = { rows: Row[]; isExpanded: boolean; toggle: () => void };

export type ListDetail = ListContents & {
  openTasks: TaskSummary[];
  doneTasks: CollapsibleRows<TaskSummary>;
  pastEvents: CollapsibleRows<EventSummary>;
};

type ListDetailQuery = {
  /** Null when the list does not exist or is deleted. */
  data?: ListDetail | null;
  isError: boolean;
  refetch: () => void;
  loadMore: () => void;
};

export function useListDetail(listId: string, today: CalendarDate): ListDetailQuery {
  const [showsDoneTasks, setShowsDoneTasks] = useState(false);
  const [showsPastEvents, setShowsPastEvents] = useState(false);
  const contents = useGetListContentsQuery({ listId, today }, { selectFromResult: selectData });
  const openTasks = usePagedRows(useGetOpenListTasksInfiniteQuery(listId, { selectFromResult: selectPages }));
  const doneTasks = usePagedRows(
    useGetDoneListTasksInfiniteQuery(listId, { skip: !showsDoneTasks, selectFromResult: selectPages }),
  );
  const pastEvents = usePagedRows(
    useGetPastListEventsInfiniteQuery(
      { listId, today },
      { skip: !showsPastEvents, selectFromResult: selectPages },
    ),
  );
  const pagedQueries = [
    openTasks,
    ...(showsDoneTasks ? [doneTasks] : []),
    ...(showsPastEvents ? [pastEvents] : []),
  ];
  const queries = [contents, ...pagedQueries];

  function combineData(): ListDetail | null | undefined {
    if (contents.data === null) return null;
    if (!contents.data || !openTasks.data) return undefined;
    return {
      ...contents.data,
      openTasks: openTasks.data,
      doneTasks: {
        rows: showsDoneTasks ? (doneTasks.data ?? []) : [],
        isExpanded: showsDoneTasks,
        toggle: () => setShowsDoneTasks(!showsDoneTasks),
      },
      pastEvents: {
        rows: showsPastEvents ? (pastEvents.data ?? []) : [],
        isExpanded: showsPastEvents,
        toggle: () => setShowsPastEvents(!showsPastEvents),
      },
    };
  }

  return {
    data: combineData(),
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
    loadMore: () => pagedQueries.find((query) => query.hasMore)?.loadMore(),
  };
}

import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { ENTITY_TYPES } from "../database/entityTables";
import type { Topic } from "../services/core";
import type { Runtime } from "../services/createRuntime";
import type { PageRange, SqlReader } from "../types/sql";

const PAGE_SIZE = 50;
const TOPICS: Topic[] = [...ENTITY_TYPES, "preferences", "reminders", "sharing", "calendar", "backup"];

/** What a TaskSummary is computed from. */
export const TASK_SUMMARY_TOPICS: Topic[] = ["task", "list", "question", "attachment"];

type QueryError = { message: string };
type QueryResult<Result> = { data: Result } | { error: QueryError };
type QueryApi = { extra: unknown; endpoint: string };

type QueryDefinition<Result, Argument> = {
  providesTags: Topic[];
  queryFn: (argument: Argument, queryApi: QueryApi) => Promise<QueryResult<Result>>;
};

type PagedQueryDefinition<Row, Argument> = QueryDefinition<
  Row[],
  { queryArg: Argument; pageParam: number }
> & {
  infiniteQueryOptions: {
    initialPageParam: number;
    getNextPageParam: (lastPage: Row[], pages: Row[][], lastOffset: number) => number | undefined;
  };
};

/** The query cache. Each feature injects its endpoints; writes go through commands, not mutations. */
export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: TOPICS,
  // Reading SQLite again is cheap, so memory holds only what is on screen.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Defines a query that runs again whenever one of `topics` is invalidated. */
export function defineRuntimeQuery<Result, Argument = void>(
  topics: Topic[],
  load: (runtime: Runtime, argument: Argument) => Promise<Result>,
): QueryDefinition<Result, Argument> {
  return {
    providesTags: topics,
    queryFn: async (argument, queryApi) => {
      const runtime = queryApi.extra as Runtime;
      try {
        return { data: await load(runtime, argument) };
      } catch (error) {
        runtime.adapters.logError(`The query ${queryApi.endpoint} failed.`, error);
        return { error: { message: String(error) } };
      }
    },
  };
}

export function defineSqlQuery<Result, Argument = void>(
  topics: Topic[],
  select: (reader: SqlReader, argument: Argument) => Promise<Result>,
): QueryDefinition<Result, Argument> {
  return defineRuntimeQuery(topics, ({ database }, argument) =>
    database.read((reader) => select(reader, argument)),
  );
}

/** For `build.infiniteQuery`. The page parameter is the row offset. */
export function definePagedSqlQuery<Row, Argument = void>(
  topics: Topic[],
  select: (reader: SqlReader, argument: Argument, page: PageRange) => Promise<Row[]>,
): PagedQueryDefinition<Row, Argument> {
  return {
    ...defineSqlQuery(topics, (reader, { queryArg, pageParam }: { queryArg: Argument; pageParam: number }) =>
      select(reader, queryArg, { limit: PAGE_SIZE, offset: pageParam }),
    ),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, lastOffset) =>
        lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
    },
  };
}

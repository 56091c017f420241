import { useMemo } from "react";

import type { PagesResult } from "./resultSelectors";

type InfiniteQueryResult<Row> = PagesResult<Row> & { fetchNextPage: () => unknown; refetch: () => unknown };

export type PagedRows<Row> = {
  /** Undefined until the first page has loaded. */
  data: Row[] | undefined;
  isError: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => unknown;
};

/** Flattens the result of an infinite query for a list. */
export function usePagedRows<Row>(result: InfiniteQueryResult<Row>): PagedRows<Row> {
  const { data: cachedData, isError, hasNextPage, fetchNextPage, refetch } = result;
  // Without this hook call, React Compiler would not compile this function.
  const data = useMemo(() => cachedData?.pages.flat(), [cachedData]);
  return {
    data,
    isError,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage()),
    refetch,
  };
}

import { useState } from "react";

import { SEARCH_PAGE_SIZE } from "../../domain/search/searchPages";
import { useSearchQuery } from "../../store/queries/content/search";
import type { SearchGroup, SearchGroupName, SearchLimits } from "../../types/search";

type SearchResults = {
  data: SearchGroup[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  showMore: (groupName: SearchGroupName) => void;
};

/**
 * Searches for `query`, and keeps the previous results until the next have loaded. One search runs at a
 * time, so keystrokes that arrive during it cost one more search, not one each.
 */
export function useSearchResults(query: string, firstPageLimits: SearchLimits): SearchResults {
  const [request, setRequest] = useState({ query, limits: firstPageLimits });
  const { data, isError, isFetching, refetch } = useSearchQuery(request);
  if (!isFetching && request.query !== query) setRequest({ query, limits: firstPageLimits });

  function showMore(groupName: SearchGroupName): void {
    const limit = (request.limits[groupName] ?? 0) + SEARCH_PAGE_SIZE;
    if (!isFetching) setRequest({ ...request, limits: { ...request.limits, [groupName]: limit } });
  }

  return { data, isError, refetch, showMore };
}

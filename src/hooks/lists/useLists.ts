import { useGetListsQuery } from "../../store/queries/planning/lists";
import type { ListSummary } from "../../types/summaries";
import { selectData } from "../resultSelectors";

const NO_LISTS: ListSummary[] = [];

export { useGetListsQuery };

/** Returns every list and project in the user's order; none while they load. */
export function useLists(): ListSummary[] {
  return useGetListsQuery(undefined, { selectFromResult: selectData }).data ?? NO_LISTS;
}

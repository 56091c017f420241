import type { ShareSummary } from "../../domain/sharing/shareSummary";
import {
  useCheckInviteQuery,
  useGetShareSummariesQuery,
  useGetSharingSettingsQuery,
} from "../../store/queries/sharing";
import { selectData } from "../resultSelectors";

export { useCheckInviteQuery, useGetShareSummariesQuery, useGetSharingSettingsQuery };

/** Returns null for a private list, and while loading. */
export function useShareSummary(listId: string): ShareSummary | null {
  return (
    useGetShareSummariesQuery(undefined, { selectFromResult: selectData }).data?.find(
      (summary) => summary.listId === listId,
    ) ?? null
  );
}

import type { ShareSummary } from "../../domain/sharing/shareSummary";
import {
  useCheckInviteQuery,
  useGetShareSummariesQuery,
  useGetSharingSettingsQuery,
} from "../../store/queries/sharing";

export { useCheckInviteQuery, useGetShareSummariesQuery, useGetSharingSettingsQuery };

/** Returns null for a private list, and while loading. */
export function useShareSummary(listId: string): ShareSummary | null {
  return useGetShareSummariesQuery().data?.find((summary) => summary.listId === listId) ?? null;
}

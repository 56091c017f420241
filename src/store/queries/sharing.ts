import type { InviteCheck, InviteReference } from "../../domain/sharing/invite";
import type { ShareSummary } from "../../domain/sharing/shareSummary";
import type { Runtime } from "../../services/createRuntime";
import { api, defineRuntimeQuery } from "../api";

export type SharingSettings = {
  /** False in a build that has no server address. */
  isAvailable: boolean;
  displayName: string;
  notify: boolean;
  shareId: string;
};

async function loadSettings({ sharing }: Runtime): Promise<SharingSettings> {
  return {
    isAvailable: sharing.actions !== null,
    displayName: await sharing.preferences.getDisplayName(),
    notify: await sharing.preferences.getNotify(),
    shareId: await sharing.preferences.getShareId(),
  };
}

async function checkInvite({ sharing }: Runtime, invite: InviteReference): Promise<InviteCheck> {
  return sharing.actions?.checkInvite(invite) ?? { status: "unavailable" };
}

export const { useGetShareSummariesQuery, useGetSharingSettingsQuery, useCheckInviteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getShareSummaries: build.query<ShareSummary[], void>(
        defineRuntimeQuery(["sharing", "list", "task", "event", "question"], ({ sharing }) =>
          sharing.getSummaries(),
        ),
      ),
      getSharingSettings: build.query<SharingSettings, void>(
        defineRuntimeQuery(["preferences"], loadSettings),
      ),
      checkInvite: build.query(defineRuntimeQuery([], checkInvite)),
    }),
  });

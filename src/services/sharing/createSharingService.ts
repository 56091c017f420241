import { countQueuedChanges, selectRejectedTitles } from "../../database/sharing/outbox";
import { selectShares, type Share } from "../../database/sharing/shares";
import { formatInviteLink } from "../../domain/sharing/invite";
import type { ShareSummary, SyncStatus } from "../../domain/sharing/shareSummary";
import type { SqlReader } from "../../types/sql";
import type { Core, Service } from "../core";
import { SessionPool } from "./sessionPool";
import { ShareActions } from "./shareActions";
import { SharingApi } from "./sharingApi";
import { createSharingPreferences, type SharingPreferences } from "./sharingPreferences";

export type SharingService = Service & {
  /** Null in a build that has no server address. */
  actions: ShareActions | null;
  preferences: SharingPreferences;
  getSummaries: () => Promise<ShareSummary[]>;
  /** Syncs every share and shows its notification. The background task runs this. */
  catchUp: () => Promise<void>;
};

export function createSharingService(core: Core): SharingService {
  const { server } = core.adapters.sharing;
  const preferences = createSharingPreferences(core.adapters);
  const context = server && { core, preferences, api: new SharingApi(server, preferences.getShareId) };
  const sessions = context && new SessionPool(context);

  function getStatus({ sharedId, isRevoked }: Share, queuedCount: number): SyncStatus {
    if (isRevoked) return "revoked";
    const connection = sessions?.getSession(sharedId)?.connection;
    if (sessions === null || connection === "offline") return "offline";
    return connection === "online" && queuedCount === 0 ? "upToDate" : "waiting";
  }

  async function selectSummary(reader: SqlReader, share: Share): Promise<ShareSummary> {
    const { sharedId, listId, membership } = share;
    const { invite } = membership;
    const queuedCount = await countQueuedChanges(reader, sharedId);
    return {
      listId,
      membership,
      inviteLink: server && invite && formatInviteLink(server.url, { sharedId, inviteCode: invite.code }),
      status: getStatus(share, queuedCount),
      queuedCount,
      rejectedTitles: await selectRejectedTitles(reader, sharedId),
    };
  }

  return {
    actions: context && sessions && new ShareActions(context, sessions),
    preferences,
    getSummaries: () =>
      core.database.read(async (reader) => {
        const summaries: ShareSummary[] = [];
        for (const share of await selectShares(reader)) summaries.push(await selectSummary(reader, share));
        return summaries;
      }),
    catchUp: async () => sessions?.catchUp(),
    onForeground: async () => sessions?.reconnectAll(),
    reconcile: async () => sessions?.syncChanged(),
    stop: () => sessions?.stop(),
  };
}

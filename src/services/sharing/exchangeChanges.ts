import { selectQueuedChanges, writeOutboxState } from "../../database/sharing/outbox";
import type { Share } from "../../database/sharing/shares";
import type { Activity } from "../../domain/sharing/activity";
import { takeBatch } from "../../domain/sharing/batch";
import { MAX_BATCH_CHANGES } from "../../domain/sharing/limits";
import type { ChangePage, Membership } from "../../domain/sharing/protocol";
import type { Core } from "../core";
import { applyPage } from "./replication/applyPage";
import { RequestError, type SharingApi } from "./sharingApi";

/** The server, or a proxy with a lower limit, refused the request without naming a change. */
const UNATTRIBUTED_REJECTION_STATUSES = [400, 413];

/** Pushes the outbox in order. A change that the server rejects is set aside, and the rest go on. */
export async function pushOutbox(
  { database, invalidations }: Core,
  api: SharingApi,
  sharedId: string,
): Promise<void> {
  let batchLimit = MAX_BATCH_CHANGES;
  for (;;) {
    const batch = takeBatch(
      await database.read((reader) => selectQueuedChanges(reader, sharedId, batchLimit)),
    );
    if (batch.length === 0) return;
    const changeIds = batch.map(({ changeId }) => changeId);
    try {
      await api.push(sharedId, batch);
      await database.transact((transaction) => writeOutboxState(transaction, changeIds, "sent"));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const namedIds = changeIds.filter((id) =>
        error.details?.rejections?.some(({ changeId }) => changeId === id),
      );
      if (namedIds.length === 0 && !UNATTRIBUTED_REJECTION_STATUSES.includes(error.response?.status ?? 0))
        throw error;
      if (namedIds.length === 0 && batch.length > 1) {
        batchLimit = Math.ceil(batch.length / 2);
        continue;
      }
      const rejectedIds = namedIds.length > 0 ? namedIds : changeIds;
      await database.transact((transaction) => writeOutboxState(transaction, rejectedIds, "rejected"));
    }
    invalidations.emit(["sharing"]);
  }
}

/** Applies every page after the share's cursor, and returns the membership that came with the last. */
export async function pullChanges(
  core: Core,
  api: SharingApi,
  { sharedId, cursor }: Share,
  onActivities: (activities: Activity[]) => void,
): Promise<Membership> {
  let page: ChangePage | undefined;
  do {
    page = await api.pull(sharedId, page?.cursor ?? cursor);
    onActivities(await applyPage(core, sharedId, page));
  } while (page.hasMore);
  return page.membership;
}

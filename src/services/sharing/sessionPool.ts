import { ShareSession } from "./shareSession";
import type { SharingContext } from "./sharingContext";
import { countQueuedChanges } from "../../database/sharing/outbox";
import { hasDirtyReplicas } from "../../database/sharing/replicas";
import { selectShares, type Share } from "../../database/sharing/shares";
import type { SqlReader } from "../../types/sql";

/** A revoked share waits for the user to try again, unless its list was deleted. */
async function hasWork(reader: SqlReader, { sharedId, listDeletedAt, isRevoked }: Share): Promise<boolean> {
  if (listDeletedAt !== null) return true;
  if (isRevoked) return false;
  return (await countQueuedChanges(reader, sharedId)) > 0 || hasDirtyReplicas(reader, sharedId);
}

/** One ShareSession for each share in the database. With no share, nothing touches the network. */
export class SessionPool {
  private readonly sessions = new Map<string, ShareSession>();
  private isBackgroundSyncEnabled: boolean | null = null;
  private isStopped = false;

  constructor(private readonly context: SharingContext) {}

  getSession(sharedId: string): ShareSession | undefined {
    return this.sessions.get(sharedId);
  }

  /** Syncs the shares that have something to send or to apply. */
  syncChanged(): Promise<void> {
    const { database } = this.context.core;
    return this.visitSessions(async (session, share) => {
      if (await database.read((reader) => hasWork(reader, share))) await session.sync();
    });
  }

  reconnectAll(): Promise<void> {
    return this.visitSessions(async (session, { isRevoked }) => {
      if (!isRevoked) await session.reconnect();
    });
  }

  /** Shows the notifications at once, since the system suspends the app when the background task ends. */
  async catchUp(): Promise<void> {
    await this.reconnectAll();
    await this.visitSessions((session) => session.notifier.presentNow());
  }

  async syncShare(sharedId: string): Promise<void> {
    await this.updateSessions();
    await this.getSession(sharedId)?.sync();
  }

  stop(): void {
    this.isStopped = true;
    this.sessions.forEach((session) => session.stop());
    this.sessions.clear();
  }

  private async visitSessions(visit: (session: ShareSession, share: Share) => Promise<void>): Promise<void> {
    const shares = await this.updateSessions();
    await Promise.all(
      shares.map(async (share) => {
        const session = this.getSession(share.sharedId);
        if (session) await visit(session, share);
      }),
    );
  }

  private async updateSessions(): Promise<Share[]> {
    const { database, adapters } = this.context.core;
    const shares = await database.read(selectShares);
    if (this.isStopped) return [];

    for (const [sharedId, session] of this.sessions) {
      if (shares.some((share) => share.sharedId === sharedId && share.listId === session.listId)) continue;
      session.stop();
      this.sessions.delete(sharedId);
    }
    for (const { sharedId, listId } of shares) {
      if (!this.sessions.has(sharedId))
        this.sessions.set(sharedId, new ShareSession(this.context, sharedId, listId));
    }

    const hasShares = shares.length > 0;
    if (hasShares !== this.isBackgroundSyncEnabled) {
      this.isBackgroundSyncEnabled = hasShares;
      await adapters.sharing
        .setBackgroundSync(hasShares)
        .catch((error: unknown) => adapters.logError("Scheduling the background sync failed.", error));
    }
    return shares;
  }
}

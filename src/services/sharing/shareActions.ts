import { endMembership, joinShare, shareList } from "./membership";
import type { SessionPool } from "./sessionPool";
import { RequestError } from "./sharingApi";
import type { SharingContext } from "./sharingContext";
import { toUserFacingError } from "./toUserFacingError";
import { requeueRejectedChanges } from "../../database/sharing/outbox";
import { selectShare, writeMembership } from "../../database/sharing/shares";
import type { InviteCheck, InviteReference } from "../../domain/sharing/invite";
import type { Membership } from "../../domain/sharing/protocol";
import { UserFacingError } from "../../domain/UserFacingError";

/** What the user can do with shares. A failed request rejects with a UserFacingError. */
export class ShareActions {
  constructor(
    private readonly context: SharingContext,
    private readonly sessions: SessionPool,
  ) {}

  shareList(listId: string, displayName: string): Promise<void> {
    return this.runAction(async () => {
      await shareList(this.context, listId, displayName);
      void this.requestNotificationPermission();
    });
  }

  async checkInvite(invite: InviteReference): Promise<InviteCheck> {
    const { core, api } = this.context;
    const share = await core.database.read((reader) => selectShare(reader, invite.sharedId));
    if (share?.listDeletedAt === null && !share.isRevoked) {
      return { status: "joined", listId: share.listId, listName: share.membership.listName };
    }
    try {
      return { status: "valid", ...(await api.previewInvite(invite)) };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (error.details?.code === "invite_invalid") return { status: "invalid" };
      if (error.details?.code === "invite_expired") return { status: "expired" };
      return { status: error.response ? "unavailable" : "offline" };
    }
  }

  /** Resolves with the list's id. Its items arrive afterwards. */
  joinShare(invite: InviteReference, displayName: string): Promise<string> {
    return this.runAction(async () => {
      const listId = await joinShare(this.context, invite, displayName);
      void this.sessions.syncShare(invite.sharedId);
      void this.requestNotificationPermission();
      return listId;
    });
  }

  resetInvite(sharedId: string): Promise<void> {
    return this.runAction(async () => this.storeMembership(await this.context.api.resetInvite(sharedId)));
  }

  removeMember(sharedId: string, memberId: string): Promise<void> {
    return this.runAction(async () => {
      await this.context.api.deleteMember(sharedId, memberId);
      await this.storeMembership(await this.context.api.getMembership(sharedId));
    });
  }

  /** Leaves the share or, for the owner, ends it. The list stays as a private one. */
  endMembership(sharedId: string): Promise<void> {
    return this.runAction(async () => {
      const share = await this.context.core.database.read((reader) => selectShare(reader, sharedId));
      if (share) await endMembership(this.context, share);
    });
  }

  /** Syncs now, also a revoked share. */
  syncShare(sharedId: string): Promise<void> {
    return this.sessions.syncShare(sharedId);
  }

  /** Like syncShare, but sends the rejected changes again, and rejects if the share is still out of reach. */
  async retrySync(sharedId: string): Promise<void> {
    const { database } = this.context.core;
    await database.transact((transaction) => requeueRejectedChanges(transaction, sharedId));
    await this.sessions.syncShare(sharedId);
    if (this.sessions.getSession(sharedId)?.connection === "offline") {
      throw new UserFacingError("There’s still no connection.");
    }
    if ((await database.read((reader) => selectShare(reader, sharedId)))?.isRevoked) {
      throw new UserFacingError("It’s still not shared. Ask for a new invite to carry on.");
    }
  }

  /** The server learns the flag at each share's next sync, so this works offline. */
  async setNotify(notify: boolean): Promise<void> {
    await this.context.preferences.setNotify(notify);
    this.context.core.invalidations.emit(["preferences"]);
    void this.sessions.reconnectAll();
    await this.requestNotificationPermission();
  }

  private async runAction<Result>(action: () => Promise<Result>): Promise<Result> {
    try {
      return await action();
    } catch (error) {
      throw toUserFacingError(error);
    } finally {
      this.context.core.invalidations.emit(["sharing", "preferences"]);
    }
  }

  private storeMembership(membership: Membership): Promise<void> {
    return this.context.core.database.transact((transaction) => writeMembership(transaction, membership));
  }

  private async requestNotificationPermission(): Promise<void> {
    const { core, preferences } = this.context;
    const { notifications, logError } = core.adapters;
    try {
      if (!(await preferences.getNotify()) || (await notifications.getPermission()) !== "undetermined")
        return;
      await notifications.requestPermission();
      core.invalidations.emit(["reminders"]);
    } catch (error) {
      logError("Requesting the notification permission failed.", error);
    }
  }
}

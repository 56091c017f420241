import { markShareRevoked, selectShare, type Share } from "../../database/sharing/shares";
import { UNDO_DURATION_MS } from "../../domain/limits";
import { POLL_INTERVAL_MS } from "../../domain/sharing/limits";
import type { StreamMessage } from "../../domain/sharing/protocol";
import { coalesceCalls } from "../coalesceCalls";
import { ActivityNotifier } from "./activityNotifier";
import { pullChanges, pushOutbox } from "./exchangeChanges";
import { endMembership } from "./membership";
import { ShareStream } from "./shareStream";
import { isRefusal, RequestError } from "./sharingApi";
import type { SharingContext } from "./sharingContext";

const FIRST_RETRY_DELAY_MS = 1_000;
/** How long a deleted list stays in its share, so that Undo restores the sharing too. */
const DELETION_GRACE_MS = 6 * UNDO_DURATION_MS;

/** Doubles up to the poll interval. The jitter spreads out devices that lost the server together. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Keeps one shared list in sync: it pushes, pulls, listens to the stream, and polls without one. */
export class ShareSession {
  /** Pushes and then pulls. Never rejects: a failure schedules a retry. */
  readonly sync = coalesceCalls(() => this.runSync());
  readonly notifier: ActivityNotifier;
  private readonly stream: ShareStream;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;
  private isCaughtUp = false;
  /** Set by the server's notification and, since that needs the stream, by any sync without one. */
  private isNotificationDue = false;

  constructor(
    private readonly context: SharingContext,
    private readonly sharedId: string,
    readonly listId: string,
  ) {
    this.notifier = new ActivityNotifier(context.core, listId);
    this.stream = new ShareStream(context.api, sharedId, {
      onMessage: (message) => this.handleMessage(message),
      onDrop: () => this.scheduleSync(getRetryDelay(0)),
    });
  }

  get connection(): "connecting" | "online" | "offline" {
    if (this.failureCount > 0) return "offline";
    return this.isCaughtUp ? "online" : "connecting";
  }

  /** A socket can die unnoticed while the app is suspended. */
  reconnect(): Promise<void> {
    this.stream.close();
    return this.sync();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.stream.close();
    this.notifier.clear();
  }

  private handleMessage({ type }: StreamMessage): void {
    if (type === "heartbeat") return;
    if (type !== "changed") this.isNotificationDue = true;
    void this.sync();
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.sync(), delayMs);
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) return;
    const { core } = this.context;
    clearTimeout(this.timer);
    try {
      const share = await core.database.read((reader) => selectShare(reader, this.sharedId));
      if (share?.listDeletedAt) await this.leaveDeletedList(share, new Date(share.listDeletedAt));
      else if (share) await this.exchangeChanges(share);
      this.failureCount = 0;
    } catch (error) {
      this.handleFailure(error);
    }
    core.invalidations.emit(["sharing"]);
  }

  private async exchangeChanges(share: Share): Promise<void> {
    const { core, api, preferences } = this.context;
    const shouldPresent = this.isNotificationDue || !this.stream.isReady;
    this.isNotificationDue = false;
    const notify = await preferences.getNotify();
    // The first pull after joining returns the list's history, which must not notify.
    const collectsActivities = notify && share.cursor > 0;
    try {
      await pushOutbox(core, api, share.sharedId);
      const membership = await pullChanges(core, api, share, (activities) => {
        if (collectsActivities) this.notifier.addActivities(activities);
      });
      if (membership.notify !== notify) await api.setNotify(membership.memberId, notify);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      this.stream.close();
      return core.database.transact((transaction) => markShareRevoked(transaction, share.sharedId));
    }

    const token = await preferences.getShareId();
    if (this.isStopped) return;
    this.isCaughtUp = true;
    if (shouldPresent) this.notifier.presentAfterBurst();
    if (!this.stream.isReady) this.scheduleSync(POLL_INTERVAL_MS);
    this.stream.open(token);
  }

  private async leaveDeletedList(share: Share, deletedAt: Date): Promise<void> {
    const elapsedMs = this.context.core.adapters.clock.getNow().getTime() - deletedAt.getTime();
    if (elapsedMs < DELETION_GRACE_MS)
      this.scheduleSync(Math.min(DELETION_GRACE_MS - elapsedMs, DELETION_GRACE_MS));
    else await endMembership(this.context, share);
  }

  private handleFailure(error: unknown): void {
    const isRequestError = error instanceof RequestError;
    if (!isRequestError) this.context.core.adapters.logError("Syncing a shared list failed.", error);
    const retryAfterMs = (isRequestError && error.response?.retryAfterMs) || 0;
    this.stream.close();
    this.scheduleSync(Math.max(getRetryDelay(this.failureCount), retryAfterMs));
    this.failureCount += 1;
  }
}

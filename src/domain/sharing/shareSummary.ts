import type { Member, Membership } from "./protocol";
import { formatCount } from "../text/formatCount";

export type SyncStatus = "upToDate" | "waiting" | "offline" | "revoked";

/** What the screens show of a shared list. */
export type ShareSummary = {
  listId: string;
  membership: Membership;
  /** Null for everyone but the owner. */
  inviteLink: string | null;
  status: SyncStatus;
  queuedCount: number;
  /** The titles of the items that have a change which the server rejected. */
  rejectedTitles: string[];
};

export function isShareOwner({ members, memberId }: Membership): boolean {
  return members.some(({ id, isOwner }) => id === memberId && isOwner);
}

export function getOtherMembers({ members, memberId }: Membership): Member[] {
  return members.filter(({ id }) => id !== memberId);
}

export function describeSyncStatus({ status, queuedCount, rejectedTitles }: ShareSummary): string {
  const waitingText = `${formatCount(queuedCount, "change")} waiting`;
  if (status === "revoked") return "No longer shared";
  if (status === "offline") return queuedCount > 0 ? `Offline · ${waitingText}` : "Offline";
  if (status === "waiting") return queuedCount > 0 ? waitingText : "Updating…";
  return rejectedTitles.length > 0
    ? `${formatCount(rejectedTitles.length, "item")} not shared`
    : "Up to date";
}

/** The caption of a shared list's row. */
export function describeSharing({ status, membership }: ShareSummary): string {
  if (status === "revoked") return "No longer shared";
  const [first, ...others] = getOtherMembers(membership);
  if (!first) return "Nobody has joined yet";
  return `Shared with ${others.length === 0 ? first.displayName : others.length + 1}`;
}

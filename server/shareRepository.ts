import type { PushMessage } from "./pushSender";
import type { Invite, Member, MemberProfile } from "../src/domain/sharing/protocol";
import type { SharedChange } from "../src/domain/sharing/sharedChange";

export type MemberRecord = Member & MemberProfile & { tokenHash: string };

/** `members` is in the order of joining, so the owner is first. */
export type ShareRecord = { id: string; listName: string; invite: Invite; members: MemberRecord[] };

export type LogEntry = { sequence: number; authorId: string; change: SharedChange };

export type Push = {
  sharedId: string;
  authorId: string;
  changes: SharedChange[];
  /** The name that invites show from now on; null keeps the current one. */
  listName: string | null;
};

export type ShareEvent =
  | { type: "changes"; sharedId: string; authorId: string }
  | { type: "members"; sharedId: string }
  | { type: "notification"; sharedId: string; message: PushMessage }
  /** The subscription was interrupted, so any event may have been missed. */
  | { type: "resubscribed" };

export type ShareEventListener = (event: ShareEvent) => void;

/** Storage and events. A write to members or to the log publishes its event when it commits. */
export interface ShareRepository {
  createShare(share: Omit<ShareRecord, "members">, owner: MemberRecord): Promise<void>;
  findShare(sharedId: string): Promise<ShareRecord | null>;
  findSharedIdOfMember(memberId: string): Promise<string | null>;
  deleteShare(sharedId: string): Promise<void>;
  replaceInvite(sharedId: string, invite: Invite): Promise<void>;

  /** Does nothing if the token is already a member, `inviteCode` is stale, or the share is full. */
  addMember(sharedId: string, member: MemberRecord, inviteCode: string): Promise<void>;
  updateMember(memberId: string, profile: MemberProfile): Promise<void>;
  deleteMember(memberId: string): Promise<void>;

  /**
   * Appends the changes whose ids are new, and returns the sequence number of the last one, or null if
   * none is new. Sequence numbers become visible in ascending order and may have gaps.
   */
  appendChanges(push: Push): Promise<number | null>;
  listChanges(sharedId: string, since: number, limit: number): Promise<LogEntry[]>;

  /** Delivers `event` to the subscribers in every server process. */
  publishEvent(event: ShareEvent): Promise<void>;
  subscribe(listener: ShareEventListener): Promise<void>;

  /** Rejects if the storage is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

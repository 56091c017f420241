import type {
  LogEntry,
  MemberRecord,
  Push,
  ShareEvent,
  ShareEventListener,
  ShareRecord,
  ShareRepository,
} from "../../server/shareRepository";
import { MAX_MEMBERS } from "../../src/domain/sharing/limits";
import type { Invite, MemberProfile } from "../../src/domain/sharing/protocol";

type StoredShare = { record: ShareRecord; log: LogEntry[]; changeIds: Set<string> };

/** Keeps shares for the life of the process. The contract tests hold it to PostgreSQL's behavior. */
export class InMemoryShareRepository implements ShareRepository {
  private readonly shares = new Map<string, StoredShare>();
  private listener: ShareEventListener | null = null;

  async createShare(share: Omit<ShareRecord, "members">, owner: MemberRecord): Promise<void> {
    this.shares.set(share.id, { record: { ...share, members: [owner] }, log: [], changeIds: new Set() });
  }

  async findShare(sharedId: string): Promise<ShareRecord | null> {
    return this.shares.get(sharedId)?.record ?? null;
  }

  async findSharedIdOfMember(memberId: string): Promise<string | null> {
    return this.findShareOfMember(memberId)?.record.id ?? null;
  }

  async deleteShare(sharedId: string): Promise<void> {
    this.shares.delete(sharedId);
    await this.publishEvent({ type: "members", sharedId });
  }

  async replaceInvite(sharedId: string, invite: Invite): Promise<void> {
    const share = this.shares.get(sharedId);
    if (share) share.record = { ...share.record, invite };
  }

  async addMember(sharedId: string, member: MemberRecord, inviteCode: string): Promise<void> {
    const share = this.shares.get(sharedId);
    if (share?.record.invite.code !== inviteCode) return;
    const { members } = share.record;
    if (members.length >= MAX_MEMBERS || members.some(({ tokenHash }) => tokenHash === member.tokenHash))
      return;
    await this.replaceMembers(share, [...members, member]);
  }

  async updateMember(memberId: string, profile: MemberProfile): Promise<void> {
    const share = this.findShareOfMember(memberId);
    if (!share) return;
    const members = share.record.members.map((member) =>
      member.id === memberId ? { ...member, ...profile } : member,
    );
    await this.replaceMembers(share, members);
  }

  async deleteMember(memberId: string): Promise<void> {
    const share = this.findShareOfMember(memberId);
    if (!share) return;
    const members = share.record.members.filter(({ id }) => id !== memberId);
    await this.replaceMembers(share, members);
  }

  async appendChanges({ sharedId, authorId, changes, listName }: Push): Promise<number | null> {
    const share = this.shares.get(sharedId);
    if (!share) return null;
    share.record = { ...share.record, listName: listName ?? share.record.listName };
    const previousLength = share.log.length;
    for (const change of changes) {
      if (share.changeIds.has(change.changeId)) continue;
      share.changeIds.add(change.changeId);
      share.log.push({ sequence: share.log.length + 1, authorId, change });
    }
    const lastSequence = share.log.length;
    if (lastSequence === previousLength) return null;
    await this.publishEvent({ type: "changes", sharedId, authorId });
    return lastSequence;
  }

  async listChanges(sharedId: string, since: number, limit: number): Promise<LogEntry[]> {
    return this.shares.get(sharedId)?.log.slice(since, since + limit) ?? [];
  }

  async publishEvent(event: ShareEvent): Promise<void> {
    this.listener?.(event);
  }

  async subscribe(listener: ShareEventListener): Promise<void> {
    this.listener = listener;
  }

  async checkHealth(): Promise<void> {}

  async close(): Promise<void> {
    this.listener = null;
  }

  private findShareOfMember(memberId: string): StoredShare | undefined {
    return [...this.shares.values()].find(({ record }) => record.members.some(({ id }) => id === memberId));
  }

  private async replaceMembers(share: StoredShare, members: MemberRecord[]): Promise<void> {
    share.record = { ...share.record, members };
    await this.publishEvent({ type: "members", sharedId: share.record.id });
  }
}

import type { FastifyBaseLogger } from "fastify";
import { type ClientConfig, Pool } from "pg";

import { MAX_MEMBERS } from "../../src/domain/sharing/limits";
import type { Invite, MemberProfile } from "../../src/domain/sharing/protocol";
import type {
  LogEntry,
  MemberRecord,
  Push,
  ShareEvent,
  ShareEventListener,
  ShareRecord,
  ShareRepository,
} from "../shareRepository";
import { EVENT_CHANNEL, EventSubscription } from "./eventSubscription";

const DATABASE_TIMEOUT_MS = 5_000;

const FIND_SHARE = `
  SELECT list_name, invite_code, invite_expires_at, (
    SELECT json_agg(json_build_object(
      'id', id, 'tokenHash', token_hash, 'displayName', display_name, 'isOwner', is_owner, 'notify', notify
    ) ORDER BY joined_at)
    FROM members WHERE shared_id = $1
  ) AS members
  FROM shares WHERE id = $1`;

type ShareRow = { list_name: string; invite_code: string; invite_expires_at: Date; members: MemberRecord[] };

// The UPDATE locks the share's row until commit, so sequence numbers become visible in order.
// A BIGSERIAL would let a later number commit first, and a reader's cursor would skip the earlier one.
const APPEND_CHANGES = `
  WITH counter AS (
    UPDATE shares
    SET last_sequence = last_sequence + cardinality($3::text[]), list_name = coalesce($5, list_name)
    WHERE id = $1
    RETURNING last_sequence - cardinality($3::text[]) AS previous_sequence
  ), inserted AS (
    INSERT INTO changes (shared_id, sequence, change_id, author_id, change)
    SELECT $1, previous_sequence + ordinal, change_id, $2, change
    FROM counter, unnest($3::text[], $4::json[]) WITH ORDINALITY AS pushed (change_id, change, ordinal)
    ON CONFLICT (change_id, shared_id) DO NOTHING
    RETURNING sequence
  )
  SELECT max(sequence) AS sequence, pg_notify('${EVENT_CHANNEL}', $6) FROM inserted HAVING count(*) > 0`;

const LIST_CHANGES = `
  SELECT sequence, author_id, change FROM changes
  WHERE shared_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`;

type ChangeRow = { sequence: string; author_id: string; change: LogEntry["change"] };

export class PostgresShareRepository implements ShareRepository {
  private readonly config: ClientConfig;
  private readonly pool: Pool;
  private subscription: EventSubscription | null = null;

  constructor(
    databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
  ) {
    this.config = {
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    };
    this.pool = new Pool(this.config);
    this.pool.on("error", (error) => logger.warn({ err: error }, "idle database connection failed"));
  }

  async createShare(share: Omit<ShareRecord, "members">, owner: MemberRecord): Promise<void> {
    const shareValues = [share.id, share.listName, share.invite.code, share.invite.expiresAt];
    await this.pool.query(
      `WITH share AS (
         INSERT INTO shares (id, list_name, invite_code, invite_expires_at) VALUES ($1, $2, $3, $4)
       )
       INSERT INTO members (shared_id, id, token_hash, display_name, notify, is_owner)
       VALUES ($1, $5, $6, $7, $8, true)`,
      [...shareValues, owner.id, owner.tokenHash, owner.displayName, owner.notify],
    );
  }

  async findShare(sharedId: string): Promise<ShareRecord | null> {
    const { rows } = await this.pool.query<ShareRow>({ name: "findShare", text: FIND_SHARE }, [sharedId]);
    const [row] = rows;
    if (!row) return null;
    const invite = { code: row.invite_code, expiresAt: row.invite_expires_at.toISOString() };
    return { id: sharedId, listName: row.list_name, invite, members: row.members };
  }

  async findSharedIdOfMember(memberId: string): Promise<string | null> {
    const sql = "SELECT shared_id FROM members WHERE id = $1";
    const { rows } = await this.pool.query<{ shared_id: string }>(sql, [memberId]);
    return rows[0]?.shared_id ?? null;
  }

  async deleteShare(sharedId: string): Promise<void> {
    await this.pool.query("DELETE FROM shares WHERE id = $1", [sharedId]);
  }

  async replaceInvite(sharedId: string, { code, expiresAt }: Invite): Promise<void> {
    const sql = "UPDATE shares SET invite_code = $2, invite_expires_at = $3 WHERE id = $1";
    await this.pool.query(sql, [sharedId, code, expiresAt]);
  }

  async addMember(sharedId: string, member: MemberRecord, inviteCode: string): Promise<void> {
    const values = [sharedId, inviteCode, member.id, member.tokenHash, member.displayName, member.notify];
    await this.pool.query("SELECT add_member($1, $2, $3, $4, $5, $6, $7)", [...values, MAX_MEMBERS]);
  }

  async updateMember(memberId: string, { displayName, notify }: MemberProfile): Promise<void> {
    const sql = "UPDATE members SET display_name = $2, notify = $3 WHERE id = $1";
    await this.pool.query(sql, [memberId, displayName, notify]);
  }

  async deleteMember(memberId: string): Promise<void> {
    await this.pool.query("DELETE FROM members WHERE id = $1", [memberId]);
  }

  async appendChanges({ sharedId, authorId, changes, listName }: Push): Promise<number | null> {
    const event: ShareEvent = { type: "changes", sharedId, authorId };
    const { rows } = await this.pool.query<{ sequence: string }>(
      { name: "appendChanges", text: APPEND_CHANGES },
      [
        sharedId,
        authorId,
        changes.map(({ changeId }) => changeId),
        changes.map((change) => JSON.stringify(change)),
        listName,
        JSON.stringify(event),
      ],
    );
    return rows[0] ? Number(rows[0].sequence) : null;
  }

  async listChanges(sharedId: string, since: number, limit: number): Promise<LogEntry[]> {
    const query = { name: "listChanges", text: LIST_CHANGES };
    const { rows } = await this.pool.query<ChangeRow>(query, [sharedId, since, limit]);
    return rows.map((row) => ({
      sequence: Number(row.sequence),
      authorId: row.author_id,
      change: row.change,
    }));
  }

  async publishEvent(event: ShareEvent): Promise<void> {
    const query = { name: "publishEvent", text: "SELECT pg_notify($1, $2)" };
    await this.pool.query(query, [EVENT_CHANNEL, JSON.stringify(event)]);
  }

  async subscribe(listener: ShareEventListener): Promise<void> {
    this.subscription = new EventSubscription(this.config, listener, this.logger);
    await this.subscription.connect();
  }

  async checkHealth(): Promise<void> {
    if (!this.subscription?.isConnected) throw new Error("The LISTEN connection is down");
    await this.pool.query("SELECT 1");
  }

  async close(): Promise<void> {
    await this.subscription?.close();
    await this.pool.end();
  }
}

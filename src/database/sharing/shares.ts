import type { Membership } from "../../domain/sharing/protocol";
import type { Instant } from "../../types/entities";
import type { SqlReader, SqlTransaction } from "../../types/sql";

export type Share = {
  sharedId: string;
  listId: string;
  membership: Membership;
  cursor: number;
  /** The server has refused this device. Edits are still queued, in case access returns. */
  isRevoked: boolean;
  listDeletedAt: Instant | null;
};

type ShareRow = Omit<Share, "membership" | "isRevoked"> & { membership: string; isRevoked: number };

/** A purged list counts as deleted long ago. */
export async function selectShares(reader: SqlReader): Promise<Share[]> {
  const rows = await reader.selectRows<ShareRow>(
    `SELECT shares.*, iif(lists.id IS NULL, '1970-01-01T00:00:00.000Z', lists.deletedAt) AS listDeletedAt
     FROM shares LEFT JOIN lists ON lists.id = shares.listId`,
  );
  return rows.map((row) => ({
    ...row,
    membership: JSON.parse(row.membership) as Membership,
    isRevoked: row.isRevoked === 1,
  }));
}

export async function selectShare(reader: SqlReader, sharedId: string): Promise<Share | null> {
  return (await selectShares(reader)).find((share) => share.sharedId === sharedId) ?? null;
}

export function insertShare(
  transaction: SqlTransaction,
  listId: string,
  membership: Membership,
): Promise<void> {
  return transaction.runStatement("INSERT INTO shares (sharedId, listId, membership) VALUES (?, ?, ?)", [
    membership.sharedId,
    listId,
    JSON.stringify(membership),
  ]);
}

/** A membership from the server also shows that the device has access. */
export function writeMembership(transaction: SqlTransaction, membership: Membership): Promise<void> {
  return transaction.runStatement("UPDATE shares SET membership = ?, isRevoked = 0 WHERE sharedId = ?", [
    JSON.stringify(membership),
    membership.sharedId,
  ]);
}

export function writeCursor(transaction: SqlTransaction, sharedId: string, cursor: number): Promise<void> {
  return transaction.runStatement("UPDATE shares SET cursor = ? WHERE sharedId = ?", [cursor, sharedId]);
}

export function markShareRevoked(transaction: SqlTransaction, sharedId: string): Promise<void> {
  return transaction.runStatement("UPDATE shares SET isRevoked = 1 WHERE sharedId = ?", [sharedId]);
}

export async function deleteShare(transaction: SqlTransaction, sharedId: string): Promise<void> {
  for (const tableName of ["outbox", "replicas", "shares"]) {
    await transaction.runStatement(`DELETE FROM ${tableName} WHERE sharedId = ?`, [sharedId]);
  }
}

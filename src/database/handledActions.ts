import type { SqlTransaction } from "../types/sql";

/**
 * Records an action from outside the app, such as a notification's button or a widget's checkbox.
 * Returns false when `actionId` was recorded before, so that a repeated delivery applies once.
 */
export async function claimAction(
  transaction: SqlTransaction,
  actionId: string,
  now: Date,
): Promise<boolean> {
  const insertedRows = await transaction.selectRows(
    "INSERT INTO handledActions (actionId, handledAt) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING actionId",
    [actionId, now.toISOString()],
  );
  return insertedRows.length > 0;
}

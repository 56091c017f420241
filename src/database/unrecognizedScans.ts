import { selectEntities } from "./entities";
import type { Attachment } from "../types/entities";
import type { SqlReader, SqlTransaction } from "../types/sql";

/** Returns the live scans for which text recognition could not run. */
export function selectUnrecognizedScans(reader: SqlReader): Promise<Attachment[]> {
  return selectEntities(
    reader,
    "attachment",
    "WHERE id IN (SELECT attachmentId FROM unrecognizedScans) AND deletedAt IS NULL",
  );
}

export function insertUnrecognizedScan(transaction: SqlTransaction, attachmentId: string): Promise<void> {
  return transaction.runStatement("INSERT INTO unrecognizedScans VALUES (?)", [attachmentId]);
}

export function deleteUnrecognizedScan(transaction: SqlTransaction, attachmentId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM unrecognizedScans WHERE attachmentId = ?", [attachmentId]);
}

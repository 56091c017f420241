import type { AttachmentSummary } from "../../../types/attachments";
import type { SqlReader } from "../../../types/sql";
import { JSON_VALUES } from "../../entities";
import { getColumnNames } from "../../entityTables";

const SUMMARY_COLUMNS = getColumnNames("attachment").filter((columnName) => columnName !== "ocrText");

async function selectSummaries(
  reader: SqlReader,
  keyColumn: "id" | "ownerId",
  key: string,
): Promise<AttachmentSummary[]> {
  const rows = await reader.selectRows<Omit<AttachmentSummary, "isSearchable"> & { hasText: number }>(
    `SELECT ${SUMMARY_COLUMNS.join(", ")}, ocrText IS NOT NULL AS hasText FROM attachments
     WHERE ${keyColumn} = ? AND deletedAt IS NULL ORDER BY createdAt, rowid`,
    [key],
  );
  return rows.map(({ hasText, ...fields }) => ({ ...fields, isSearchable: hasText === 1 }));
}

/** Returns the attachments of a task or note, oldest first. */
export function selectOwnerAttachments(reader: SqlReader, ownerId: string): Promise<AttachmentSummary[]> {
  return selectSummaries(reader, "ownerId", ownerId);
}

export async function selectAttachment(
  reader: SqlReader,
  attachmentId: string,
): Promise<AttachmentSummary | null> {
  const [attachment] = await selectSummaries(reader, "id", attachmentId);
  return attachment ?? null;
}

/** Returns those of `relativePaths` that no row refers to. A soft-deleted row still refers to its file. */
export async function selectUnreferencedPaths(reader: SqlReader, relativePaths: string[]): Promise<string[]> {
  const rows = await reader.selectRows<{ value: string }>(
    `SELECT value FROM ${JSON_VALUES} EXCEPT SELECT relativePath FROM attachments`,
    [JSON.stringify(relativePaths)],
  );
  return rows.map((row) => row.value);
}

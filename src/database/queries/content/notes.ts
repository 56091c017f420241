import { createNotePreview } from "../../../domain/notes/notePreview";
import type { NotePreview, NoteSummary } from "../../../types/notes";
import type { PageRange, SqlReader, SqlValue } from "../../../types/sql";
import { decodeRow, formatColumns, type SqlRow } from "../../entityTables";

/** `clauses` follows the FROM clause and is a constant; values belong in `parameters`. */
export async function selectNoteSummaries(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<NoteSummary[]> {
  const rows = await reader.selectRows<SqlRow>(
    `SELECT ${formatColumns("note")},
       (SELECT count(*) FROM attachments WHERE ownerId = notes.id AND attachments.deletedAt IS NULL) AS attachmentCount
     FROM notes ${clauses}`,
    parameters,
  );
  return rows.map((row) => decodeRow("note", row));
}

/** The most recently edited comes first. The blocks are left out, so that the cache stays small. */
export async function selectNotePreviews(
  reader: SqlReader,
  _argument: void,
  page: PageRange,
): Promise<NotePreview[]> {
  const notes = await selectNoteSummaries(
    reader,
    "WHERE deletedAt IS NULL ORDER BY updatedAt DESC, rowid DESC LIMIT ? OFFSET ?",
    [page.limit, page.offset],
  );
  return notes.map(createNotePreview);
}

const INDEXED_TABLES = ["lists", "tasks", "events", "notes", "questions"];

function createDeleteTrigger(tableName: string): string {
  return `
CREATE TRIGGER ${tableName}DeleteSearchEntry AFTER DELETE ON ${tableName} BEGIN
  DELETE FROM searchEntries WHERE entityId = old.id;
END;`;
}

export const SEARCH_SCHEMA = `
-- One row per entity that is not deleted. Its texts are folded, with word starts marked.
CREATE TABLE searchEntries (
  id INTEGER PRIMARY KEY,
  entityId TEXT NOT NULL UNIQUE,
  groupName TEXT NOT NULL,
  isDone INTEGER NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  attachmentText TEXT NOT NULL DEFAULT ''
) STRICT;

-- In the order that breaks ties between ranks, so that a scan rejects most rows without sorting them.
CREATE INDEX searchEntriesByGroup ON searchEntries (groupName, isDone, id DESC);
${INDEXED_TABLES.map(createDeleteTrigger).join("\n")}
`;

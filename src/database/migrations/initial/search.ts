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
  -- The title, then the body, so that ruling out an entry takes one comparison.
  text TEXT NOT NULL,
  hasAttachmentText INTEGER NOT NULL DEFAULT 0,
  attachmentText TEXT NOT NULL DEFAULT ''
) STRICT;

-- A search scans this index and reads the table only for attachment text, which is too long to store twice.
-- Its order is the one that breaks ties between ranks, so a search can stop once it has enough of the best rank.
CREATE INDEX searchEntriesByGroup ON searchEntries (groupName, isDone, id DESC, hasAttachmentText, text, title);

-- Inbox is created by the schema, not by the write path.
INSERT INTO searchEntries (entityId, groupName, isDone, title, text) SELECT id, 'list', 0, ' inbox', ' inbox' FROM lists;
${INDEXED_TABLES.map(createDeleteTrigger).join("\n")}
`;

export const TASK_SCHEMA = `
CREATE TABLE lists (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  color TEXT NOT NULL,
  isFavorite INTEGER NOT NULL,
  sortIndex INTEGER NOT NULL,
  sharedId TEXT
) STRICT;

INSERT INTO lists VALUES (
  '00000000-0000-4000-8000-000000000001', '1970-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z', NULL,
  'Inbox', 'list', 'slate', 0, -1, NULL
);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  listId TEXT NOT NULL,
  parentTaskId TEXT,
  title TEXT NOT NULL,
  notes TEXT NOT NULL,
  dueDate TEXT,
  dueTime TEXT,
  priority TEXT NOT NULL,
  isFavorite INTEGER NOT NULL,
  status TEXT NOT NULL,
  completedAt TEXT,
  repeatRule TEXT,
  snoozedUntil TEXT,
  priorityRank INTEGER AS (CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 WHEN 'low' THEN 2 ELSE 3 END),
  -- Sorts by date and time, with a day's untimed tasks after its timed ones and undated tasks last.
  dueKey TEXT AS (coalesce(dueDate, 'Z') || coalesce(dueTime, 'Z'))
) STRICT;

CREATE INDEX tasksByList ON tasks (listId);
CREATE INDEX tasksByParent ON tasks (parentTaskId, createdAt) WHERE parentTaskId IS NOT NULL;
CREATE INDEX tasksByTitle ON tasks (title COLLATE NOCASE, createdAt) WHERE deletedAt IS NULL;
CREATE INDEX openTasksByList ON tasks (listId, priorityRank, dueKey, createdAt)
  WHERE status = 'open' AND deletedAt IS NULL AND parentTaskId IS NULL;
CREATE INDEX doneTasksByList ON tasks (listId, completedAt)
  WHERE status = 'done' AND deletedAt IS NULL AND parentTaskId IS NULL;
CREATE INDEX openTasksByDue ON tasks (dueKey, priorityRank, createdAt) WHERE status = 'open' AND deletedAt IS NULL;
CREATE INDEX doneTasksByCompletion ON tasks (completedAt) WHERE status = 'done' AND deletedAt IS NULL;
CREATE INDEX doneTasksByDue ON tasks (dueKey) WHERE status = 'done' AND deletedAt IS NULL;
CREATE INDEX starredTasks ON tasks (priorityRank, dueKey, createdAt)
  WHERE isFavorite = 1 AND status = 'open' AND deletedAt IS NULL;
CREATE INDEX snoozedTasks ON tasks (snoozedUntil) WHERE snoozedUntil IS NOT NULL;
CREATE INDEX deletedTasks ON tasks (deletedAt) WHERE deletedAt IS NOT NULL;

-- Counts of live top-level tasks, kept by triggers so that showing a count never scans a list.
CREATE TABLE taskCounts (
  listId TEXT NOT NULL,
  status TEXT NOT NULL,
  taskCount INTEGER NOT NULL,
  PRIMARY KEY (listId, status)
) STRICT;

CREATE TRIGGER countInsertedTask AFTER INSERT ON tasks
WHEN new.deletedAt IS NULL AND new.parentTaskId IS NULL BEGIN
  INSERT INTO taskCounts VALUES (new.listId, new.status, 1) ON CONFLICT DO UPDATE SET taskCount = taskCount + 1;
END;

CREATE TRIGGER countUpdatedTask AFTER UPDATE ON tasks BEGIN
  UPDATE taskCounts SET taskCount = taskCount - 1
    WHERE listId = old.listId AND status = old.status AND old.deletedAt IS NULL AND old.parentTaskId IS NULL;
  INSERT INTO taskCounts SELECT new.listId, new.status, 1 WHERE new.deletedAt IS NULL AND new.parentTaskId IS NULL
    ON CONFLICT DO UPDATE SET taskCount = taskCount + 1;
END;

CREATE TRIGGER countDeletedTask AFTER DELETE ON tasks
WHEN old.deletedAt IS NULL AND old.parentTaskId IS NULL BEGIN
  UPDATE taskCounts SET taskCount = taskCount - 1 WHERE listId = old.listId AND status = old.status;
END;
`;

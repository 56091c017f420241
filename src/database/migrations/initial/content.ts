export const CONTENT_SCHEMA = `
CREATE TABLE events (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  listId TEXT,
  title TEXT NOT NULL,
  kind TEXT NOT NULL,
  person TEXT,
  schedule TEXT NOT NULL,
  calendarEventId TEXT,
  startDate TEXT AS (schedule ->> 'startDate'),
  startTime TEXT AS (schedule ->> 'startTime'),
  endDate TEXT AS (schedule ->> 'endDate')
) STRICT;

CREATE INDEX eventsByList ON events (listId, endDate);
CREATE INDEX eventsByEnd ON events (endDate) WHERE deletedAt IS NULL;
CREATE INDEX eventsByStart ON events (startDate, startTime) WHERE deletedAt IS NULL;
CREATE INDEX birthdays ON events (endDate) WHERE kind = 'birthday' AND deletedAt IS NULL;
CREATE INDEX eventsByPerson ON events (person, updatedAt) WHERE person IS NOT NULL AND deletedAt IS NULL;
CREATE INDEX eventsByCalendarEvent ON events (calendarEventId) WHERE calendarEventId IS NOT NULL;
CREATE INDEX deletedEvents ON events (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  title TEXT NOT NULL,
  blocks TEXT NOT NULL
) STRICT;

CREATE INDEX notesByUpdate ON notes (updatedAt) WHERE deletedAt IS NULL;
CREATE INDEX deletedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  listId TEXT NOT NULL,
  taskId TEXT,
  text TEXT NOT NULL,
  dueDate TEXT,
  status TEXT NOT NULL,
  answer TEXT,
  answeredAt TEXT
) STRICT;

CREATE INDEX questionsByList ON questions (listId);
CREATE INDEX questionsByTask ON questions (taskId) WHERE taskId IS NOT NULL;
CREATE INDEX openQuestions ON questions (dueDate) WHERE status = 'open' AND deletedAt IS NULL;
CREATE INDEX answeredQuestions ON questions (answeredAt) WHERE status = 'answered' AND deletedAt IS NULL;
CREATE INDEX deletedQuestions ON questions (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  kind TEXT NOT NULL,
  fileName TEXT NOT NULL,
  relativePath TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  pageCount INTEGER,
  ocrText TEXT
) STRICT;

CREATE INDEX attachmentsByOwner ON attachments (ownerId);
CREATE INDEX deletedAttachments ON attachments (deletedAt) WHERE deletedAt IS NOT NULL;
`;

/**
 * The write path's own tables. No entity table has a foreign key, because another member's change
 * may name a parent that this device has not received yet.
 */
export const CORE_SCHEMA = `
CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE hybridClock (nodeId TEXT NOT NULL, latestTimestamp TEXT NOT NULL) STRICT;
INSERT INTO hybridClock VALUES (lower(hex(randomblob(4))), '');

CREATE TABLE entityVersions (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  entityType TEXT NOT NULL,
  entityId TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  UNIQUE (entityType, entityId)
) STRICT;

CREATE TABLE handledActions (actionId TEXT PRIMARY KEY, handledAt TEXT NOT NULL) STRICT;
`;

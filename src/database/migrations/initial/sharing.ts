export const SHARING_SCHEMA = `
CREATE TABLE shares (
  sharedId TEXT PRIMARY KEY,
  listId TEXT NOT NULL UNIQUE,
  membership TEXT NOT NULL,
  cursor INTEGER NOT NULL DEFAULT 0,
  isRevoked INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Each entity of a share as the pulled changes describe it. A row outlives the purge of its entity.
CREATE TABLE replicas (
  sharedId TEXT NOT NULL,
  entityType TEXT NOT NULL,
  remoteId TEXT NOT NULL,
  localId TEXT,
  fields TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  isDirty INTEGER NOT NULL,
  parentId TEXT AS (coalesce(fields ->> 'parentTaskId', fields ->> 'taskId')),
  UNIQUE (sharedId, remoteId, entityType),
  UNIQUE (sharedId, localId, entityType)
) STRICT;

CREATE INDEX dirtyReplicas ON replicas (sharedId) WHERE isDirty = 1;
CREATE INDEX replicasByParent ON replicas (sharedId, parentId) WHERE parentId IS NOT NULL;

-- This device's changes, until a pull returns them. The state is 'queued', 'sent' or 'rejected'.
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY,
  sharedId TEXT NOT NULL,
  changeId TEXT NOT NULL UNIQUE,
  remoteId TEXT NOT NULL,
  change TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued'
) STRICT;

CREATE INDEX outboxByState ON outbox (sharedId, state);
CREATE INDEX outboxByEntity ON outbox (sharedId, remoteId);
`;

/** A row belongs to the event whose calendarEventId is entryId. It outlives a purged event until the next sync. */
export const CALENDAR_SCHEMA = `
CREATE TABLE calendarLinks (
  entryId TEXT PRIMARY KEY,
  eventContent TEXT NOT NULL,
  entryContent TEXT NOT NULL
) STRICT;
`;

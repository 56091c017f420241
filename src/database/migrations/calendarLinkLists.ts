/** Version 2. The next sync fills in listId, because it starts without a pushed revision and visits every event. */
export const CALENDAR_LINK_LISTS = `
ALTER TABLE calendarLinks ADD COLUMN listId TEXT;
ALTER TABLE calendarLinks ADD COLUMN isMovedOut INTEGER NOT NULL DEFAULT 0;
`;

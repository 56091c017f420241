/** Version 4. Only timed events have reminders, so finding the next ones skips the all-day events and birthdays. */
export const TIMED_EVENT_INDEXES = `
CREATE INDEX timedEvents ON events (startDate, startTime) WHERE startTime IS NOT NULL AND deletedAt IS NULL;
CREATE INDEX timedBirthdays ON events (endDate) WHERE kind = 'birthday' AND startTime IS NOT NULL AND deletedAt IS NULL;
`;

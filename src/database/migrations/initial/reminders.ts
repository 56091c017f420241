export const REMINDER_SCHEMA = `
CREATE INDEX openTasksByReminder ON tasks (dueDate || 'T' || coalesce(dueTime, '09:00'))
  WHERE status = 'open' AND deletedAt IS NULL;
`;

/** Maximum lengths, in UTF-16 code units. */
export const MAX_LIST_NAME_LENGTH = 80;
export const MAX_PERSON_LENGTH = 80;
export const MAX_TITLE_LENGTH = 200;
/** Applies to a task's notes and to an answer. */
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_CAPTURE_LENGTH = 20_000;

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

export const UNDO_DURATION_MS = 5_000;
export const DELETED_RETENTION_DAYS = 30;

export const MAX_BODY_BYTES = 1024 * 1024;
/** Applies to one push and to one page of a pull. */
export const MAX_BATCH_CHANGES = 200;
export const MAX_MEMBERS = 50;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const INVITE_LIFETIME_DAYS = 7;

export const REQUEST_TIMEOUT_MS = 10_000;
export const POLL_INTERVAL_MS = 15_000;
export const HEARTBEAT_INTERVAL_MS = 25_000;

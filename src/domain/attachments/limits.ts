export const MAX_SCAN_PAGE_COUNT = 30;

/** Search covers this much of an attachment's text: about 300 printed pages. */
export const MAX_SEARCHABLE_TEXT_LENGTH = 1_000_000;

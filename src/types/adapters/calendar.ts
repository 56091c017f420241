export type CalendarAdapters = Record<string, never>;

export type SystemAdapters = Record<string, never>;

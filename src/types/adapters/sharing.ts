export type SharingAdapters = Record<string, never>;

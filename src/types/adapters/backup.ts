export type BackupAdapters = Record<string, never>;

/** Call either `close`, which delivers the file, or `abort`, which leaves nothing behind. */
export type BackupWriter<Result> = {
  write: (chunk: Uint8Array) => Promise<void>;
  close: () => Promise<Result>;
  abort: () => Promise<void>;
};

/** A file that the user picked. */
export type BackupSource = {
  sizeBytes: number;
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
  /** Deletes the temporary copy, if the picker made one. */
  release: () => void;
};

/** The user's own storage, where automatic backups go. */
export type BackupDestination = {
  kind: "iCloud" | "directory";
  /** Asks for a directory where one is needed. Returns the name to show, or null when the user cancels. */
  connect: () => Promise<string | null>;
  isAvailable: () => Promise<boolean>;
  /** The writer's `close` returns an id for `deleteFile`. */
  createFile: (fileName: string) => Promise<BackupWriter<string>>;
  /** Does nothing when the file is missing. */
  deleteFile: (fileId: string) => Promise<void>;
};

export type BackupAdapters = {
  computeSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
  /** The writer's `close` opens the share sheet on a phone, and starts a download on desktop. */
  createExport: (fileName: string) => Promise<BackupWriter<void>>;
  /** Returns null when the user cancels. */
  pickFile: () => Promise<BackupSource | null>;
  /** Null in a browser that cannot write to a directory. */
  destination: BackupDestination | null;
};

export type AttachmentAdapters = Record<string, never>;

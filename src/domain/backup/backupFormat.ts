import { z } from "zod";

import { InvalidBackupError } from "./backupErrors";
import type { EntityType } from "../../types/entities";
import { isValidRelativePath } from "../attachments/fileNames";
import { SHARED_FIELD_SCHEMAS } from "../sharing/sharedChange";

export const FORMAT_NAME = "offhand-backup";
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = "manifest.json";

/** The order of a restore: an entity comes after those that it can belong to. */
export const PARENTS_FIRST: EntityType[] = ["list", "note", "task", "event", "question", "attachment"];

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const instantSchema = z.iso.datetime({ precision: 3 });
const timestampSchema = z.string().regex(/^0\d{14}-\d{5}-[0-9a-z]{1,32}$/);
const countSchema = z.int().nonnegative();
const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
const relativePathSchema = z.string().refine(isValidRelativePath);
// Text has no length limit here, so that whatever the app has stored can be restored.
const text = z.string();

const { list, task, event, question } = SHARED_FIELD_SCHEMAS;
const lifecycleFields = { createdAt: instantSchema, deletedAt: z.null() };

const noteBlockSchema = z.object({
  type: z.enum(["heading", "paragraph", "bullet", "check"]),
  text,
  boldRanges: z.array(z.object({ startIndex: countSchema, endIndex: countSchema })),
  checked: z.boolean(),
});

/** The fields in a backup. A list's sharedId and an event's calendarEventId are not among them. */
export const BACKUP_FIELD_SCHEMAS = {
  list: list.extend({ ...lifecycleFields, name: text, isFavorite: z.boolean(), sortIndex: z.int() }),
  task: task.extend({
    ...lifecycleFields,
    listId: idSchema,
    title: text,
    notes: text,
    isFavorite: z.boolean(),
    snoozedUntil: instantSchema.nullable(),
  }),
  event: event.extend({
    ...lifecycleFields,
    listId: idSchema.nullable(),
    title: text,
    person: text.nullable(),
  }),
  question: question.extend({ ...lifecycleFields, listId: idSchema, text, answer: text.nullable() }),
  note: z.strictObject({ ...lifecycleFields, title: text, blocks: z.array(noteBlockSchema) }),
  attachment: z.strictObject({
    ...lifecycleFields,
    ownerType: z.enum(["task", "note"]),
    ownerId: idSchema,
    kind: z.enum(["photo", "file", "scan"]),
    fileName: text,
    relativePath: relativePathSchema,
    mimeType: text,
    sizeBytes: countSchema,
    pageCount: countSchema.nullable(),
    ocrText: text.nullable(),
  }),
};

export type BackupRecord = {
  id: string;
  updatedAt: string;
  fields: Record<string, unknown>;
  /** The timestamp of each field that `fieldTimestamps` omits. */
  timestamp: string;
  fieldTimestamps: Record<string, string>;
};

const recordHeaderSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  timestamp: timestampSchema,
  fieldTimestamps: z.record(z.string(), timestampSchema),
});

const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const manifestSchema = formatSchema.extend({
  createdAt: instantSchema,
  pages: z.array(z.object({ entityType: z.enum(PARENTS_FIRST), path: z.string(), sha256: sha256Schema })),
  files: z.array(z.object({ relativePath: relativePathSchema, sha256: sha256Schema })),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

export function getFilePath(relativePath: string): string {
  return `attachments/${relativePath}`;
}

function parseJson<Result>(json: string, schema: z.ZodType<Result>, reason: "foreign" | "damaged"): Result {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new InvalidBackupError(reason, error);
  }
}

export function parseManifest(json: string): BackupManifest {
  const { version } = parseJson(json, formatSchema, json.includes(FORMAT_NAME) ? "damaged" : "foreign");
  if (version > FORMAT_VERSION) throw new InvalidBackupError("newerFormat");
  return parseJson(json, manifestSchema, "damaged");
}

export function parseRecords(entityType: EntityType, json: string): BackupRecord[] {
  return parseJson(
    json,
    z.array(recordHeaderSchema.extend({ fields: BACKUP_FIELD_SCHEMAS[entityType] })),
    "damaged",
  );
}

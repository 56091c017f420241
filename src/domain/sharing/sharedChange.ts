import { z } from "zod";

import { MAX_LIST_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PERSON_LENGTH, MAX_TITLE_LENGTH } from "../limits";

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: -1 });
const instantSchema = z.iso.datetime({ precision: 3 });
const titleSchema = z.string().min(1).max(MAX_TITLE_LENGTH);
const notesSchema = z.string().max(MAX_NOTES_LENGTH);
const timestampSchema = z.string().regex(/^\d{15}-\d{5}-[0-9a-z]{1,32}$/);

export const listNameSchema = z
  .string()
  .min(1)
  .max(MAX_LIST_NAME_LENGTH)
  .refine((name) => !name.includes("\0"), "must not contain U+0000");

const scheduleSchema = z
  .strictObject({
    startDate: dateSchema,
    endDate: dateSchema,
    startTime: timeSchema.nullable(),
    endTime: timeSchema.nullable(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, "endDate must not be before startDate");

const lifecycleFields = { createdAt: instantSchema, deletedAt: instantSchema.nullable() };

/**
 * The fields that leave the device. No item has a listId, because the share implies the list, and the
 * list has no deletedAt, because deleting it affects one device only.
 */
export const SHARED_FIELD_SCHEMAS = {
  list: z.strictObject({
    name: listNameSchema,
    kind: z.enum(["list", "project"]),
    color: z.enum(["blue", "green", "gold", "rose", "violet", "teal", "slate"]),
  }),
  task: z.strictObject({
    ...lifecycleFields,
    parentTaskId: idSchema.nullable(),
    title: titleSchema,
    notes: notesSchema,
    dueDate: dateSchema.nullable(),
    dueTime: timeSchema.nullable(),
    priority: z.enum(["none", "low", "medium", "high"]),
    status: z.enum(["open", "done"]),
    completedAt: instantSchema.nullable(),
    repeatRule: z
      .strictObject({
        frequency: z.enum(["daily", "weekdays", "weekly", "biweekly", "monthly", "yearly"]),
        anchorDate: dateSchema,
      })
      .nullable(),
  }),
  event: z.strictObject({
    ...lifecycleFields,
    title: titleSchema,
    kind: z.enum(["vacation", "birthday", "trip", "other"]),
    person: z.string().max(MAX_PERSON_LENGTH).nullable(),
    schedule: scheduleSchema,
  }),
  question: z.strictObject({
    ...lifecycleFields,
    taskId: idSchema.nullable(),
    text: titleSchema,
    dueDate: dateSchema.nullable(),
    status: z.enum(["open", "answered"]),
    answer: notesSchema.nullable(),
    answeredAt: instantSchema.nullable(),
  }),
};

export type SharedEntityType = keyof typeof SHARED_FIELD_SCHEMAS;

const changeHeaderSchema = z.strictObject({
  changeId: idSchema,
  entityId: idSchema,
  timestamps: z.record(z.string(), timestampSchema),
});

const { list, task, event, question } = SHARED_FIELD_SCHEMAS;

function joinSortedKeys(record: object): string {
  return Object.keys(record).sort().join();
}

export const sharedChangeSchema = z
  .discriminatedUnion("entityType", [
    changeHeaderSchema.extend({ entityType: z.literal("list"), fields: list.partial() }),
    changeHeaderSchema.extend({ entityType: z.literal("task"), fields: task.partial() }),
    changeHeaderSchema.extend({ entityType: z.literal("event"), fields: event.partial() }),
    changeHeaderSchema.extend({ entityType: z.literal("question"), fields: question.partial() }),
  ])
  .refine(({ fields }) => Object.keys(fields).length > 0, "fields must not be empty")
  .refine(
    ({ fields, timestamps }) => joinSortedKeys(fields) === joinSortedKeys(timestamps),
    "timestamps must have the same keys as fields",
  );

export type SharedFields = Record<string, unknown>;

/** A field change as it is pushed and pulled. The entityId of the list itself is the sharedId. */
export type SharedChange = {
  changeId: string;
  entityType: SharedEntityType;
  entityId: string;
  fields: SharedFields;
  timestamps: Record<string, string>;
};

export const changeEnvelopeSchema = z.looseObject({ changeId: idSchema });

import type { EntityByType, EntityType } from "../types/entities";
import type { SqlValue } from "../types/sql";

type ColumnEncoding = "plain" | "boolean" | "json";

type EntityTable<Type extends EntityType> = {
  name: string;
  /** A column has the name of its field. */
  columns: Record<keyof EntityByType[Type], ColumnEncoding>;
};

export type SqlRow = Record<string, SqlValue>;

const BASE_COLUMNS = { id: "plain", createdAt: "plain", updatedAt: "plain", deletedAt: "plain" } as const;

export const ENTITY_TABLES: { [Type in EntityType]: EntityTable<Type> } = {
  list: {
    name: "lists",
    columns: {
      ...BASE_COLUMNS,
      name: "plain",
      kind: "plain",
      color: "plain",
      isFavorite: "boolean",
      sortIndex: "plain",
      sharedId: "plain",
    },
  },
  task: {
    name: "tasks",
    columns: {
      ...BASE_COLUMNS,
      listId: "plain",
      parentTaskId: "plain",
      title: "plain",
      notes: "plain",
      dueDate: "plain",
      dueTime: "plain",
      priority: "plain",
      isFavorite: "boolean",
      status: "plain",
      completedAt: "plain",
      repeatRule: "json",
      snoozedUntil: "plain",
    },
  },
  event: {
    name: "events",
    columns: {
      ...BASE_COLUMNS,
      listId: "plain",
      title: "plain",
      kind: "plain",
      person: "plain",
      schedule: "json",
      calendarEventId: "plain",
    },
  },
  note: {
    name: "notes",
    columns: { ...BASE_COLUMNS, title: "plain", blocks: "json" },
  },
  question: {
    name: "questions",
    columns: {
      ...BASE_COLUMNS,
      listId: "plain",
      taskId: "plain",
      text: "plain",
      dueDate: "plain",
      status: "plain",
      answer: "plain",
      answeredAt: "plain",
    },
  },
  attachment: {
    name: "attachments",
    columns: {
      ...BASE_COLUMNS,
      ownerType: "plain",
      ownerId: "plain",
      kind: "plain",
      fileName: "plain",
      relativePath: "plain",
      mimeType: "plain",
      sizeBytes: "plain",
      pageCount: "plain",
      ocrText: "plain",
    },
  },
};

export const ENTITY_TYPES = Object.keys(ENTITY_TABLES) as EntityType[];

export function getColumnNames(entityType: EntityType): string[] {
  return Object.keys(ENTITY_TABLES[entityType].columns);
}

/** Returns the entity's columns for a SELECT clause: "tasks.id, tasks.title, …". */
export function formatColumns(entityType: EntityType): string {
  const tableName = ENTITY_TABLES[entityType].name;
  return getColumnNames(entityType)
    .map((columnName) => `${tableName}.${columnName}`)
    .join(", ");
}

/** Converts the entity's boolean and JSON columns. Any other column of `row` is kept as it is. */
export function decodeRow<Result>(entityType: EntityType, row: SqlRow): Result {
  const decoded: Record<string, unknown> = { ...row };
  for (const [columnName, encoding] of Object.entries(ENTITY_TABLES[entityType].columns)) {
    const value = row[columnName];
    if (encoding === "boolean") decoded[columnName] = value === 1;
    if (encoding === "json" && typeof value === "string") decoded[columnName] = JSON.parse(value);
  }
  return decoded as Result;
}

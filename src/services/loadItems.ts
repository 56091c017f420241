import type { Runtime } from "./createRuntime";
import { selectEntity } from "../database/entities";
import { selectTaskDetail } from "../database/queries/planning/tasks";
import type { Entity, EntityReference } from "../types/entities";
import type { TaskSummary } from "../types/summaries";

function getTitle(entity: Entity): string {
  if ("title" in entity) return entity.title;
  if ("text" in entity) return entity.text;
  return "name" in entity ? entity.name : entity.fileName;
}

/** Returns what the user calls an entity, or null when it is deleted. */
export async function loadItemTitle(
  { database }: Runtime,
  { entityType, entityId }: EntityReference,
): Promise<string | null> {
  const entity = await database.read((reader) => selectEntity(reader, entityType, entityId));
  return entity && getTitle(entity);
}

export async function loadTaskSummary({ database }: Runtime, taskId: string): Promise<TaskSummary | null> {
  const detail = await database.read((reader) => selectTaskDetail(reader, taskId));
  return detail?.task ?? null;
}

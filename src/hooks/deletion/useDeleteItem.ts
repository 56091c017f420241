import { useDeleteEntity } from "./useDeleteEntity";
import type { EntityType } from "../../types/entities";

/** Returns an event handler that deletes an entity of `entityType` and offers Undo. */
export function useDeleteItem(entityType: EntityType): (entityId: string, title: string) => void {
  const deleteEntity = useDeleteEntity();
  return (entityId, title) => void deleteEntity(entityType, entityId, title);
}

import { deleteEntity } from "../../services/commands/entityCommands";
import type { EntityType } from "../../types/entities";
import { useRunCommand } from "../useRunCommand";

/** Returns a function that deletes an entity of `entityType` and offers Undo. */
export function useDeleteItem(entityType: EntityType): (entityId: string, title: string) => void {
  const runCommand = useRunCommand();
  return (entityId, title) => void runCommand(deleteEntity(entityType, entityId), `Deleted “${title}”`);
}

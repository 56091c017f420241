import { deleteEntity } from "../../services/commands/entityCommands";
import type { EntityType } from "../../types/entities";
import { useRunCommand } from "../useRunCommand";

/** Deletes an entity and offers Undo in a toast that names `title`. Resolves to whether it was deleted. */
type DeleteEntity = (entityType: EntityType, entityId: string, title: string) => Promise<boolean>;

export function useDeleteEntity(): DeleteEntity {
  const runCommand = useRunCommand();
  return (entityType, entityId, title) => {
    const message = title === "" ? `Deleted the ${entityType}` : `Deleted “${title}”`;
    return runCommand(deleteEntity(entityType, entityId), message);
  };
}

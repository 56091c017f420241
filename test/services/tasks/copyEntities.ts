import { selectFieldTimestamps } from "../../../src/database/entityVersions";
import type { EntityType } from "../../../src/types/entities";
import type { TestDevice } from "../../support/createTestDevice";

/** Merges the entities of `source` into `target` with their field timestamps, as another member's changes. */
export async function copyEntities(entityType: EntityType, source: TestDevice, target: TestDevice) {
  const entities = await source.getAll(entityType);
  const entityIds = entities.map(({ id }) => id);
  const timestampsById = await source.runtime.database.read((reader) =>
    selectFieldTimestamps(reader, entityType, entityIds),
  );
  await target.runtime.mergeChanges("remote", async () =>
    entities.map(({ id, updatedAt, ...fields }) => ({
      entityType,
      entityId: id,
      fields,
      timestamps: timestampsById.get(id) ?? {},
    })),
  );
}

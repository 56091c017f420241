import { createTestAdapters, type TestAdapters } from "./createTestAdapters";
import { selectEntities, selectEntitiesById } from "../../src/database/entities";
import type { NewEntityFields } from "../../src/domain/newEntities";
import { createEntity } from "../../src/services/commands/entityCommands";
import { createRuntime, type Runtime } from "../../src/services/createRuntime";
import type { EntityType } from "../../src/types/entities";

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** Starts the real runtime on stand-in adapters. Pass an earlier device's adapters to restart it. */
export async function createTestDevice(adapters: TestAdapters = createTestAdapters()) {
  const runtime = createRuntime(adapters);
  startedRuntimes.push(runtime);
  await runtime.start();
  return {
    runtime,
    adapters,
    /** Creates an entity and returns its id. */
    async add<Type extends EntityType>(entityType: Type, fields: NewEntityFields<Type>) {
      const id = adapters.createId();
      await runtime.executeCommand(createEntity(entityType, id, fields));
      return id;
    },
    /** Returns the entity even when it is deleted. */
    async get<Type extends EntityType>(entityType: Type, id: string) {
      return (await runtime.database.read((reader) => selectEntitiesById(reader, entityType, [id])))[0];
    },
    /** Returns the entities that are not deleted, in order of creation. */
    getAll<Type extends EntityType>(entityType: Type) {
      return runtime.database.read((reader) =>
        selectEntities(reader, entityType, "WHERE deletedAt IS NULL ORDER BY rowid"),
      );
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

import { createSampleHousehold } from "./sampleHousehold";
import { selectEntities } from "../../src/database/entities";
import { selectMetadata, writeMetadata } from "../../src/database/metadata";
import type { Runtime } from "../../src/services/createRuntime";
import { attachSampleLease } from "../attachments/sampleLease";

const SEEDED_KEY = "hasSampleData";
const LEASE_TASK_TITLE = "Send back the signed lease";

/** Adds the sample household on the first launch. */
export async function seedSampleHousehold(runtime: Runtime): Promise<void> {
  const { executeCommand, database, adapters } = runtime;
  try {
    const undoChanges = await executeCommand(async ({ transaction, now }) => {
      if ((await selectMetadata(transaction, SEEDED_KEY)) !== null) return [];
      await writeMetadata(transaction, SEEDED_KEY, "true");
      return createSampleHousehold(now, adapters.createId);
    });
    if (undoChanges.length === 0) return;
    const [leaseTask] = await database.read((reader) =>
      selectEntities(reader, "task", "WHERE title = ?", [LEASE_TASK_TITLE]),
    );
    if (leaseTask) await attachSampleLease(runtime, leaseTask.id);
  } catch (error) {
    adapters.logError("The sample household could not be added.", error);
  }
}

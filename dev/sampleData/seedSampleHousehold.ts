import { createSampleHousehold } from "./sampleHousehold";
import { selectMetadata, writeMetadata } from "../../src/database/metadata";
import type { Runtime } from "../../src/services/createRuntime";

const SEEDED_KEY = "hasSampleData";

/** Adds the sample household on the first launch. */
export async function seedSampleHousehold({ executeCommand, adapters }: Runtime): Promise<void> {
  try {
    await executeCommand(async ({ transaction, now }) => {
      if ((await selectMetadata(transaction, SEEDED_KEY)) !== null) return [];
      await writeMetadata(transaction, SEEDED_KEY, "true");
      return createSampleHousehold(now, adapters.createId);
    });
  } catch (error) {
    adapters.logError("The sample household could not be added.", error);
  }
}

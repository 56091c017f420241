import { createTestDatabase } from "./testDatabase";
import { createLogger } from "../../server/logger";
import { migrateDatabase } from "../../server/postgres/migrateDatabase";

/** Migrates here because node-pg-migrate is an ES module, which Jest's sandbox cannot load. */
export default async function createContractDatabase() {
  globalThis.contractDatabase = await createTestDatabase();
  process.env.CONTRACT_DATABASE_URL = globalThis.contractDatabase.url;
  await migrateDatabase(globalThis.contractDatabase.url, createLogger("silent"));
}

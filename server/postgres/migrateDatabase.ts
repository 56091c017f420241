import path from "node:path";

import type { FastifyBaseLogger } from "fastify";
import { runner } from "node-pg-migrate";

/** Applies pending migrations. Processes that start together take turns through an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, "migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    logger,
  });
}

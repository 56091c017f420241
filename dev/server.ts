import type { FastifyBaseLogger } from "fastify";

import { createApp } from "../server/app";
import { createLogger } from "../server/logger";
import { migrateDatabase } from "../server/postgres/migrateDatabase";
import { PostgresShareRepository } from "../server/postgres/postgresShareRepository";
import { exitWithError, serveUntilSignal } from "../server/serve";
import { readSettings } from "../server/settings";
import type { ShareRepository } from "../server/shareRepository";
import { createLoggingPushSender } from "./sharing/loggingPushSender";
import { InMemoryShareRepository } from "../test/sharing/inMemoryShareRepository";

async function openRepository(
  databaseUrl: string | undefined,
  logger: FastifyBaseLogger,
): Promise<ShareRepository> {
  if (!databaseUrl) return new InMemoryShareRepository();
  await migrateDatabase(databaseUrl, logger);
  return new PostgresShareRepository(databaseUrl, logger);
}

async function runDevServer(): Promise<void> {
  const settings = readSettings({ LOG_LEVEL: "warn", ...process.env });
  const logger = createLogger(settings.logLevel);
  const repository = await openRepository(settings.databaseUrl, logger);
  const app = await createApp({
    repository,
    pushSender: createLoggingPushSender(repository),
    logger,
    settings,
  });
  const storage = settings.databaseUrl
    ? "PostgreSQL"
    : "the in-memory stand-in, which forgets its shares on exit (set DATABASE_URL for PostgreSQL)";
  app.addHook("onListen", async () => console.log(`Sharing server: ${app.listeningOrigin} on ${storage}`));
  await serveUntilSignal(app, settings);
}

runDevServer().catch(exitWithError);

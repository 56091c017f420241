import { createApp } from "./app";
import { createLogger } from "./logger";
import { migrateDatabase } from "./postgres/migrateDatabase";
import { PostgresShareRepository } from "./postgres/postgresShareRepository";
import { createStreamPushSender } from "./pushSender";
import { exitWithError, serveUntilSignal } from "./serve";
import { readSettings } from "./settings";

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    throw new Error("DATABASE_URL is not set. Example: postgresql://offhand:password@localhost/offhand");
  }
  const logger = createLogger(settings.logLevel);
  await migrateDatabase(settings.databaseUrl, logger);
  const repository = new PostgresShareRepository(settings.databaseUrl, logger);
  const app = await createApp({
    repository,
    pushSender: createStreamPushSender(repository),
    logger,
    settings,
  });
  await serveUntilSignal(app, settings);
}

runServer().catch(exitWithError);

import { createDatabase } from "../database/createDatabase";
import { applyMigrations } from "../database/migrations/applyMigrations";
import type { Adapters } from "../types/adapters";
import type { Unsubscribe } from "../types/adapters/device";
import type { SqlConnection } from "../types/sql";
import { createAttachmentService } from "./attachments/createAttachmentService";
import { createBackupService } from "./backup/createBackupService";
import { createCalendarService } from "./calendar/createCalendarService";
import { coalesceCalls } from "./coalesceCalls";
import { type Core, createCore, type Service } from "./core";
import { createPurgeService } from "./deletion/createPurgeService";
import { createReminderService } from "./reminders/createReminderService";
import { createSharingService } from "./sharing/createSharingService";
import { createSystemService } from "./system/createSystemService";

type Services = {
  reminders: ReturnType<typeof createReminderService>;
  purge: ReturnType<typeof createPurgeService>;
  attachments: ReturnType<typeof createAttachmentService>;
  sharing: ReturnType<typeof createSharingService>;
  system: ReturnType<typeof createSystemService>;
  calendar: ReturnType<typeof createCalendarService>;
  backup: ReturnType<typeof createBackupService>;
};

export type Runtime = Core &
  Services & {
    /** Opens and migrates the database, then starts the services. Call it again to retry after a failure. */
    start: () => Promise<void>;
    /** Resolves when every service has caught up with the database. A headless task awaits it before it ends. */
    reconcile: () => Promise<void>;
    stop: () => void;
  };

export class DatabaseInUseError extends Error {
  override readonly name = "DatabaseInUseError";
}

/** Returns a function that opens and migrates the database once, and retries only the step that failed. */
function createConnector(adapters: Adapters): () => Promise<SqlConnection> {
  let connection: SqlConnection | null = null;
  let isMigrated = false;
  return async () => {
    if (connection === null) {
      const result = await adapters.openConnection();
      if (result.status === "inUse") throw new DatabaseInUseError("Another tab holds the database.");
      connection = result.connection;
    }
    if (!isMigrated) await applyMigrations(connection);
    isMigrated = true;
    return connection;
  };
}

function createServices(core: Core): Services {
  const attachments = createAttachmentService(core);
  const system = createSystemService(core);
  return {
    reminders: createReminderService(core),
    purge: createPurgeService(core, system, attachments),
    attachments,
    sharing: createSharingService(core),
    system,
    calendar: createCalendarService(core),
    backup: createBackupService(core, attachments),
  };
}

export function createRuntime(adapters: Adapters): Runtime {
  const core = createCore(adapters, createDatabase(createConnector(adapters)));
  const services = createServices(core);
  let subscriptions: Unsubscribe[] = [];

  /** Returns a function that calls `hook` on every service. One service's failure does not affect the others. */
  function createHookRunner(hook: "onForeground" | "reconcile"): () => Promise<void> {
    const runners = Object.entries<Service>(services).map(([name, service]) =>
      coalesceCalls(async () => {
        await service[hook]?.().catch((error) => adapters.logError(`${name}.${hook} failed.`, error));
      }),
    );
    return async () => {
      await Promise.all(runners.map((runHook) => runHook()));
    };
  }

  const runForegroundHooks = createHookRunner("onForeground");
  const reconcile = createHookRunner("reconcile");

  // Android starts the app for a notification's button with no screen, so this cannot wait for start.
  const unsubscribeFromResponses = adapters.notifications.subscribeToResponses((response) =>
    services.reminders
      .handleResponse(response)
      .then(reconcile, (error) =>
        adapters.logError(`The notification action "${response.action}" failed.`, error),
      ),
  );

  function handleForeground(): void {
    void runForegroundHooks();
    void reconcile();
  }

  async function start(): Promise<void> {
    // The first access opens and migrates the database.
    await core.database.read(async () => undefined);
    if (subscriptions.length > 0) return;
    subscriptions = [
      core.commits.subscribe(() => void reconcile()),
      adapters.lifecycle.subscribeToVisibility((visibility) => {
        if (visibility === "foreground") handleForeground();
      }),
    ];
    handleForeground();
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    unsubscribeFromResponses();
    Object.values<Service>(services).forEach((service) => service.stop?.());
  }

  return { ...core, ...services, start, reconcile, stop };
}

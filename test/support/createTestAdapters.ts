import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { Database } from "node-sqlite3-wasm";

import { createSimulatedClock } from "../../dev/standIns/simulatedClock";
import { createSimulatedLifecycle } from "../../dev/standIns/simulatedLifecycle";
import { createSimulatedNotifications } from "../../dev/standIns/simulatedNotifications";
import { createSimulatedSpeech } from "../../dev/standIns/simulatedSpeech";
import type { Adapters } from "../../src/types/adapters";
import type { KeyValueStore } from "../../src/types/adapters/device";
import type { SqlConnection, SqlValue } from "../../src/types/sql";
import { createTestAttachmentAdapters } from "../attachments/createTestAttachmentAdapters";
import { createTestBackupAdapters } from "../backup/createTestBackupAdapters";
import { createTestCalendarAdapters } from "../calendar/createTestCalendarAdapters";
import { createTestSharingAdapters } from "../sharing/createTestSharingAdapters";
import { createTestSystemAdapters } from "../system/createTestSystemAdapters";

/** Every test starts on this Wednesday, at 10:00 local time. */
export const TODAY = "2027-01-13";

/** Real SQLite, in memory unless `filePath` is given. */
export function openTestConnection(filePath?: string): SqlConnection {
  const database = new Database(filePath);
  return {
    selectRows: async <Row>(sql: string, parameters?: SqlValue[]) => database.all(sql, parameters) as Row[],
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    runScript: async (sql) => {
      // After a simulated restart the earlier runtime may be in a transaction. This waits as busy_timeout does.
      while (sql.startsWith("BEGIN") && database.inTransaction) await setImmediate();
      database.exec(sql);
    },
  };
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** One simulated device. A second runtime on the same adapters is that device after a restart. */
export function createTestAdapters() {
  const clock = createSimulatedClock(new Date(`${TODAY}T10:00`), { isRunning: false });
  const connection = openTestConnection();
  const loggedErrors: unknown[] = [];
  const copiedTexts: string[] = [];
  const adapters = {
    clock,
    createId: (): string => randomUUID(),
    openConnection: async () => ({ status: "opened" as const, connection }),
    keyValueStore: createMemoryStore(),
    locale: { languageTag: "en-US", uses24HourClock: null },
    lifecycle: createSimulatedLifecycle(),
    playHaptic: () => undefined,
    copyText: async (text: string) => void copiedTexts.push(text),
    openSystemSettings: async () => undefined,
    logError: (message: string, error: unknown) =>
      void loggedErrors.push(new Error(message, { cause: error })),
    speech: createSimulatedSpeech({ wordIntervalMs: 1 }),
    notifications: createSimulatedNotifications(clock),
    attachments: createTestAttachmentAdapters(),
    sharing: createTestSharingAdapters(),
    system: createTestSystemAdapters(),
    calendar: createTestCalendarAdapters(),
    backup: createTestBackupAdapters(),
  } satisfies Adapters;
  return { ...adapters, connection, loggedErrors, copiedTexts };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;

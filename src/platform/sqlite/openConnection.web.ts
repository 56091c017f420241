import { openSqliteConnection } from "./openSqliteConnection";
import type { OpenConnectionResult } from "../../types/sql";

const LOCK_NAME = "offhand-database";
/** After a reload, the previous page may hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 1_500;

let hasLock = false;

/** Resolves to whether this tab got the lock, which it then holds until it closes. */
function acquireLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** Only one tab can open SQLite's files, and expo-sqlite cannot retry after a failure, so the lock comes first. */
export async function openConnection(databaseName: string): Promise<OpenConnectionResult> {
  // The first request has no timeout, which on a busy device could expire before a free lock is granted.
  hasLock ||= await acquireLock({ ifAvailable: true });
  hasLock ||= await acquireLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) });
  if (!hasLock) return { status: "inUse" };
  return { status: "opened", connection: await openSqliteConnection(databaseName) };
}

import { UserFacingError } from "../../domain/UserFacingError";
import type { SqlConnection } from "../../types/sql";
import { runInTransaction } from "../createDatabase";
import { CALENDAR_LINK_LISTS } from "./calendarLinkLists";
import { INITIAL_SCHEMA } from "./initial";
import { TIMED_EVENT_INDEXES } from "./timedEventIndexes";
import { UNRECOGNIZED_SCANS } from "./unrecognizedScans";

/** Entry N takes the schema from version N to N + 1. Append to this list; never edit a released entry. */
const MIGRATIONS = [INITIAL_SCHEMA, CALENDAR_LINK_LISTS, UNRECOGNIZED_SCANS, TIMED_EVENT_INDEXES];

/** Runs the pending migrations in one transaction, so that a failure leaves the database as it was. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new UserFacingError(
      "Your items were saved by a newer version of Offhand. Update the app to open them.",
    );
  }
  if (version === migrations.length) return;
  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.runScript(migration);
    await connection.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

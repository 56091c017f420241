import { createEmitter, type Emitter } from "./createEmitter";
import { applyChanges } from "../database/applyChanges";
import type { Database } from "../database/createDatabase";
import { stampChanges } from "../database/hybridClockState";
import { invertChanges } from "../domain/changes";
import type { Adapters } from "../types/adapters";
import type { AppliedChange, Change, ChangeOrigin, VersionedChange } from "../types/changes";
import type { EntityType } from "../types/entities";
import type { SqlTransaction } from "../types/sql";
import { recordSharedChanges } from "./sharing/replication/recordSharedChanges";

export type CommandContext = { transaction: SqlTransaction; now: Date; createId: () => string };

/** Reads what it needs in the transaction and returns the changes to write. */
export type Command = (context: CommandContext) => Promise<Change[]>;

/** Like a Command, for changes that have their timestamps already: another member's, or a backup's. */
export type MergeCommand = (context: CommandContext) => Promise<VersionedChange[]>;

export type Commit = { origin: ChangeOrigin; changes: AppliedChange[] };

/** What a query can depend on: a type of entity, or the state of a service. */
export type Topic = EntityType | "preferences" | "reminders" | "sharing" | "calendar" | "backup";

/** What every service is built on. */
export type Core = {
  adapters: Adapters;
  database: Database;
  /** Runs `command` and writes its changes in one transaction. Returns the changes that undo it. */
  executeCommand: (command: Command) => Promise<Change[]>;
  mergeChanges: (origin: ChangeOrigin, command: MergeCommand) => Promise<AppliedChange[]>;
  commits: Emitter<Commit>;
  /** Emitting a topic refreshes the queries that depend on it. A commit emits its entity types. */
  invalidations: Emitter<Topic[]>;
};

/** A feature that mirrors the database to something outside it. */
export type Service = {
  /** Runs once the database is open, at launch and on foreground. */
  onForeground?: () => Promise<void>;
  /** Reads the database and is idempotent. Runs at the same times and after each commit, one call at a time. */
  reconcile?: () => Promise<void>;
  /** Releases timers, sockets and subscriptions. */
  stop?: () => void;
};

export function createCore(adapters: Adapters, database: Database): Core {
  const commits = createEmitter<Commit>();
  const invalidations = createEmitter<Topic[]>();

  async function mergeChanges(origin: ChangeOrigin, command: MergeCommand): Promise<AppliedChange[]> {
    const changes = await database.transact(async (transaction) => {
      const context = { transaction, now: adapters.clock.getNow(), createId: adapters.createId };
      const appliedChanges = await applyChanges(transaction, await command(context), context.now);
      if (origin === "local") await recordSharedChanges(context, appliedChanges);
      return appliedChanges;
    });
    if (changes.length > 0) {
      invalidations.emit([...new Set(changes.map((change) => change.entityType))]);
      commits.emit({ origin, changes });
    }
    return changes;
  }

  async function executeCommand(command: Command): Promise<Change[]> {
    const changes = await mergeChanges("local", async (context) =>
      stampChanges(context.transaction, await command(context), context.now),
    );
    return invertChanges(changes);
  }

  return { adapters, database, executeCommand, mergeChanges, commits, invalidations };
}

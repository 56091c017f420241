import { selectFieldTimestamps } from "../../database/entityVersions";
import { selectHybridClock } from "../../database/hybridClockState";
import { selectReplicasBy } from "../../database/sharing/replicas";
import type { EventUpdate } from "../../domain/calendar/planPull";
import { createChange } from "../../domain/changes";
import { createNextTimestamp } from "../../domain/hybridClock";
import type { VersionedChange } from "../../types/changes";
import type { CommandContext } from "../core";

/**
 * The app may read an edit in the calendar days after it was made. With the current time, the edit would
 * overwrite what other members have written since. So each field gets the entry's modification time, or,
 * where that is unknown or too early, the lowest timestamp that wins over the value that the edit replaced.
 */
export async function stampSharedUpdate(
  { transaction, now }: CommandContext,
  sharedId: string,
  { event, fields, modifiedAt }: EventUpdate,
): Promise<VersionedChange> {
  const { nodeId } = await selectHybridClock(transaction);
  const rowTimestamps = (await selectFieldTimestamps(transaction, "event", [event.id])).get(event.id);
  const [replica] = await selectReplicasBy(transaction, sharedId, "localId", [event.id]);
  const editTime = new Date(modifiedAt ? Math.min(Date.parse(modifiedAt), now.getTime()) : 0);
  const timestamps = Object.keys(fields).map((name) => {
    const replacedTimestamp = [rowTimestamps?.[name] ?? "", replica?.timestamps[name] ?? ""].sort().at(-1);
    return [name, createNextTimestamp(replacedTimestamp ?? null, editTime, nodeId)] as const;
  });
  return { ...createChange("event", event.id, fields), timestamps: Object.fromEntries(timestamps) };
}

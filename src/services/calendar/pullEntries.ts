import { stampSharedUpdate } from "./stampSharedUpdate";
import { writeCalendarLinks } from "../../database/calendar/calendarLinks";
import { selectPullRecords } from "../../database/calendar/syncRecords";
import { stampChanges } from "../../database/hybridClockState";
import { planPull, type PullPlan } from "../../domain/calendar/planPull";
import { addDays, getLocalDate, toLocalInstant } from "../../domain/calendarDates";
import { createChange } from "../../domain/changes";
import { stampAsDefaults } from "../../domain/defaultTimestamps";
import { createEntityChange } from "../../domain/newEntities";
import type { CalendarStore } from "../../types/adapters/calendar";
import type { SharedIdsByListId } from "../../types/calendar";
import type { Change, VersionedChange } from "../../types/changes";
import type { CommandContext, Core } from "../core";
import { restoreEntity } from "../deletion/restoreEntity";

// Together they stay within the four years that iOS searches at once.
const PAST_DAY_COUNT = 365;
const FUTURE_DAY_COUNT = 3 * 365;

function createAddedEvent({ eventId, link }: PullPlan["additions"][number], context: CommandContext): Change {
  const { title, schedule, isYearly } = link.eventContent;
  return createEntityChange(
    "event",
    eventId ?? context.createId(),
    { title, schedule, kind: isYearly ? "birthday" : "other", calendarEventId: link.entryId },
    context.now,
  );
}

async function createPlannedChanges(
  context: CommandContext,
  plan: PullPlan,
  sharedIdsByListId: SharedIdsByListId,
): Promise<VersionedChange[]> {
  const sharedUpdates: VersionedChange[] = [];
  const changes: Change[] = [];
  for (const update of plan.updates) {
    const sharedId = sharedIdsByListId.get(update.event.listId);
    if (sharedId === undefined) changes.push(createChange("event", update.event.id, update.fields));
    else sharedUpdates.push(await stampSharedUpdate(context, sharedId, update));
  }
  for (const entityId of plan.restoredEventIds) {
    changes.push(...(await restoreEntity({ entityType: "event", entityId })(context)));
  }
  // An entry is only a partial copy, so the full event from a backup or a shared list must win over it.
  const additions = plan.additions.map((addition) => stampAsDefaults(createAddedEvent(addition, context)));
  return [...sharedUpdates, ...(await stampChanges(context.transaction, changes, context.now)), ...additions];
}

/** Applies to the app's events what was added, edited and deleted in the calendar `calendarId`. */
export async function pullEntries(core: Core, store: CalendarStore, calendarId: string): Promise<void> {
  const today = getLocalDate(core.adapters.clock.getNow());
  const range = { startDate: addDays(today, -PAST_DAY_COUNT), endDate: addDays(today, FUTURE_DAY_COUNT) };
  const entries = await store.listEntries(
    [calendarId],
    toLocalInstant(range.startDate),
    toLocalInstant(range.endDate),
  );

  await core.mergeChanges("local", async (context) => {
    const { transaction, now } = context;
    const records = await selectPullRecords(transaction, entries, range.startDate);
    const plan = planPull({ ...records, entries, range, now: now.toISOString() });
    const savedLinks = [...plan.savedLinks, ...plan.additions.map(({ link }) => link)];
    await writeCalendarLinks(transaction, savedLinks, plan.removedEntryIds);
    return createPlannedChanges(context, plan, records.sharedIdsByListId);
  });
}

import { selectEntity } from "../../database/entities";
import { selectReminderSources } from "../../database/queries/planning/reminders";
import { getLocalDate } from "../../domain/calendarDates";
import { createDateFormatter } from "../../domain/dateFormatter";
import { getFireTime, isTaskDue, planReminders } from "../../domain/reminders/planReminders";
import type { Core } from "../core";

async function updateSchedule({ adapters, database }: Core): Promise<void> {
  const { notifications, clock, locale } = adapters;
  const now = clock.getNow();
  const sources = await database.read((reader) => selectReminderSources(reader, now));
  const reminders = planReminders(sources, now, createDateFormatter(locale, getLocalDate(now)));
  const plannedIds = new Set(reminders.map(({ id }) => id));
  const scheduledIds = new Set(await notifications.listScheduledIds());

  for (const id of scheduledIds) {
    // One whose time has passed is about to be delivered: Android can be minutes late.
    if (!plannedIds.has(id) && getFireTime(id) > now.getTime()) await notifications.cancel(id);
  }
  for (const reminder of reminders) {
    if (!scheduledIds.has(reminder.id)) await notifications.schedule(reminder);
  }
}

async function dismissOutdatedReminders({
  adapters: { notifications, clock },
  database,
}: Core): Promise<void> {
  for (const { id, target } of await notifications.listPresented()) {
    if (target.entityType !== "task") continue;
    const task = await database.read((reader) => selectEntity(reader, "task", target.entityId));
    if (task === null || !isTaskDue(task, clock.getNow())) await notifications.dismiss(id);
  }
}

/** Makes the system's scheduled and shown notifications match the database. */
export async function reconcileReminders(core: Core): Promise<void> {
  if ((await core.adapters.notifications.getPermission()) !== "granted") return;
  await updateSchedule(core);
  await dismissOutdatedReminders(core);
}

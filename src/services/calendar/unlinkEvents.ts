import { deleteCalendarLinks } from "../../database/calendar/calendarLinks";
import { writePushedRevision } from "../../database/calendar/syncRecords";
import { selectEntities } from "../../database/entities";
import { createChange } from "../../domain/changes";
import type { Command } from "../core";

/** Removes every reference to the previous calendar, whose entry ids another calendar may use again. */
export function unlinkEvents(): Command {
  return async ({ transaction }) => {
    await deleteCalendarLinks(transaction);
    await writePushedRevision(transaction, 0);
    const events = await selectEntities(transaction, "event", "WHERE calendarEventId IS NOT NULL");
    return events.map(({ id }) => createChange("event", id, { calendarEventId: null }));
  };
}

import { z } from "zod";

import { listExternalEvents } from "./listExternalEvents";
import { pullEntries } from "./pullEntries";
import { pushEvents } from "./pushEvents";
import { unlinkEvents } from "./unlinkEvents";
import type { DateRange } from "../../database/queries/content/events";
import { createSerialQueue } from "../../domain/createSerialQueue";
import type { CalendarStore, DeviceCalendar } from "../../types/adapters/calendar";
import type { ExternalEvent } from "../../types/calendar";
import { coalesceCalls } from "../coalesceCalls";
import type { Core, Service } from "../core";
import { createStoredSettings } from "../createStoredSettings";

const CALENDAR_NAME = "Offhand";

const settingsSchema = z.object({
  isSyncEnabled: z.boolean().default(false),
  /** The calendar that the links refer to. It is kept while sync is off. */
  calendarId: z.string().nullable().default(null),
  shownCalendarIds: z.array(z.string()).default([]),
  /** The first two turn sync off. After the other two, the next sync tries again. */
  problem: z
    .enum(["permissionDenied", "calendarRemoved", "calendarHidden", "failed"])
    .nullable()
    .default(null),
});

export type CalendarSettings = z.infer<typeof settingsSchema>;
export type CalendarProblem = NonNullable<CalendarSettings["problem"]>;

export type CalendarService = Service & {
  getSettings: () => Promise<CalendarSettings>;
  /** Asks for permission if it is needed. Returns whether it is granted. */
  requestAccess: () => Promise<boolean>;
  setSyncEnabled: (isEnabled: boolean) => Promise<void>;
  /** Resolves after a sync that started after the call. A failure is stored as the settings' problem. */
  sync: () => Promise<void>;
  /** Returns null without permission. */
  listOtherCalendars: () => Promise<DeviceCalendar[] | null>;
  setShownCalendars: (calendarIds: string[]) => Promise<void>;
  listExternalEvents: (range: DateRange) => Promise<ExternalEvent[]>;
};

export function createCalendarService(core: Core): CalendarService {
  const { calendarStore } = core.adapters.calendar;
  const settings = createStoredSettings(core, "calendar", settingsSchema);
  // A sync must not run while connectCalendar replaces the calendar.
  const enqueue = createSerialQueue();
  let hasEventChanges = false;

  const unsubscribe = core.commits.subscribe(({ changes }) => {
    hasEventChanges ||= changes.some((change) => change.entityType === "event");
  });

  async function getPermittedStore(): Promise<CalendarStore | null> {
    return (await calendarStore?.getPermission()) === "granted" ? calendarStore : null;
  }

  async function requestAccess(): Promise<boolean> {
    const isGranted = (await calendarStore?.requestPermission()) === "granted";
    await settings.update({ problem: isGranted ? null : "permissionDenied" });
    return isGranted;
  }

  async function syncCalendar(calendarId: string): Promise<CalendarProblem | null> {
    const store = await getPermittedStore();
    if (store === null) return "permissionDenied";
    const calendar = (await store.listCalendars()).find(({ id }) => id === calendarId);
    if (calendar === undefined) return "calendarRemoved";
    if (!calendar.isVisible) return "calendarHidden";
    await pullEntries(core, store, calendarId);
    await pushEvents(core, store, calendarId);
    return null;
  }

  async function runSync(): Promise<void> {
    hasEventChanges = false;
    const { isSyncEnabled, calendarId, problem: previousProblem } = await settings.read();
    if (!isSyncEnabled || calendarId === null) return;
    const problem = await syncCalendar(calendarId).catch((error) => {
      core.adapters.logError("Calendar sync failed.", error);
      return "failed" as const;
    });
    const turnsSyncOff = problem === "permissionDenied" || problem === "calendarRemoved";
    if (problem !== previousProblem)
      await settings.update({ problem, ...(turnsSyncOff && { isSyncEnabled: false }) });
  }

  /** Reuses the previous calendar or one named Offhand, or else creates it, and turns sync on. */
  async function connectCalendar(store: CalendarStore): Promise<void> {
    const { calendarId: previousId } = await settings.read();
    const calendars = (await store.listCalendars()).filter(({ isWritable }) => isWritable);
    const calendar =
      calendars.find(({ id }) => id === previousId) ?? calendars.find(({ name }) => name === CALENDAR_NAME);
    const calendarId = calendar?.id ?? (await store.createCalendar(CALENDAR_NAME));
    if (calendar === undefined || calendarId !== previousId) await core.executeCommand(unlinkEvents());
    await settings.update({ isSyncEnabled: true, calendarId });
  }

  const sync = coalesceCalls(() => enqueue(runSync));

  async function enableSync(): Promise<void> {
    if (calendarStore === null || !(await requestAccess())) return;
    await enqueue(() => connectCalendar(calendarStore));
    await sync();
  }

  return {
    getSettings: settings.read,
    requestAccess,
    sync,
    setSyncEnabled: (isEnabled) =>
      isEnabled ? enableSync() : settings.update({ isSyncEnabled: false, problem: null }),
    setShownCalendars: (shownCalendarIds) => settings.update({ shownCalendarIds }),
    listOtherCalendars: async () => {
      const { calendarId } = await settings.read();
      const calendars = await (await getPermittedStore())?.listCalendars();
      return (
        calendars?.filter(
          ({ id, name, isVisible }) => isVisible && id !== calendarId && name !== CALENDAR_NAME,
        ) ?? null
      );
    },
    listExternalEvents: async (range) => {
      const { shownCalendarIds } = await settings.read();
      const store = shownCalendarIds.length > 0 ? await getPermittedStore() : null;
      return store === null ? [] : listExternalEvents(store, shownCalendarIds, range);
    },
    onForeground: async () => {
      if ((await settings.read()).problem === "permissionDenied" && (await getPermittedStore()) !== null) {
        await settings.update({ problem: null });
      }
      // The other calendars may have changed while the app was in the background.
      core.invalidations.emit(["calendar"]);
      await sync();
    },
    reconcile: async () => {
      if (hasEventChanges) await sync();
    },
    stop: unsubscribe,
  };
}

import type { ReactElement } from "react";

import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { PropertyRow, SwitchRow } from "../../src/components/rows/PropertyRow";
import { toEntryContent, toSchedule } from "../../src/domain/calendar/entryContent";
import { addDays, getLocalDate } from "../../src/domain/calendarDates";
import { createAllDaySchedule, moveScheduleStart } from "../../src/domain/events/eventSchedule";
import { formatCount } from "../../src/domain/text/formatCount";
import type { CalendarEntry } from "../../src/types/adapters/calendar";
import type { ControlProps } from "../controls/controlProps";
import { useObservableState } from "../controls/useObservableState";

export function CalendarControls({ simulator }: ControlProps): ReactElement {
  const { calendar: stores, clock, lifecycle } = simulator.adapters;
  const { calendarStore, reminderStore } = stores;
  const { permission, calendars, entries } = useObservableState(calendarStore);
  const reminderPermission = useObservableState(reminderStore).permission;
  const calendarId = calendars.find(({ name }) => name === "Offhand")?.id;
  const syncedEntries = entries.filter((entry) => entry.calendarId === calendarId);
  const lastEntry = syncedEntries.at(-1);

  /** Runs `action` as if in another app, and then returns to Offhand. */
  function runInOtherApp(action: () => unknown): void {
    action();
    lifecycle.setVisibility("foreground");
  }

  function addEntry(id: string): Promise<string> {
    const schedule = createAllDaySchedule(addDays(getLocalDate(clock.getNow()), 1));
    return calendarStore.createEntry(
      id,
      toEntryContent({ title: "Lunch with Noor", schedule, isYearly: false }),
      "",
    );
  }

  function postponeEntry({ id, title, timing }: CalendarEntry): void {
    const schedule = toSchedule(timing);
    const movedSchedule = moveScheduleStart(schedule, addDays(schedule.startDate, 1));
    calendarStore.editEntry(id, {
      timing: toEntryContent({ title, schedule: movedSchedule, isYearly: false }).timing,
    });
  }

  return (
    <Section
      title="Calendar and Reminders"
      trailing={`${formatCount(syncedEntries.length, "entry", "entries")} synced`}
    >
      <Card>
        <SwitchRow
          icon="calendar-outline"
          label="Calendar allowed"
          isOn={permission !== "denied"}
          onChange={(isOn) =>
            runInOtherApp(() => calendarStore.setState({ permission: isOn ? "undetermined" : "denied" }))
          }
        />
        <SwitchRow
          icon="list-outline"
          label="Reminders allowed"
          isOn={reminderPermission !== "denied"}
          onChange={(isOn) =>
            runInOtherApp(() => reminderStore.setState({ permission: isOn ? "undetermined" : "denied" }))
          }
        />
        {calendarId !== undefined && (
          <PropertyRow
            icon="add"
            label="Add a lunch tomorrow in Calendar"
            onPress={() => runInOtherApp(() => addEntry(calendarId))}
          />
        )}
        {lastEntry && (
          <PropertyRow
            icon="arrow-forward"
            label={`Move “${lastEntry.title}” a day later`}
            onPress={() => runInOtherApp(() => postponeEntry(lastEntry))}
          />
        )}
        {lastEntry && (
          <PropertyRow
            icon="trash-outline"
            label={`Delete “${lastEntry.title}” in Calendar`}
            onPress={() => runInOtherApp(() => calendarStore.deleteEntry(lastEntry))}
          />
        )}
        {calendarId !== undefined && (
          <PropertyRow
            isDestructive
            icon="close-circle-outline"
            label="Remove the Offhand calendar"
            onPress={() => runInOtherApp(() => calendarStore.removeCalendar(calendarId))}
          />
        )}
      </Card>
    </Section>
  );
}

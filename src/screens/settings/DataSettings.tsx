import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { DateFormatter } from "../../domain/dateFormatter";
import { type AutomaticBackupSettings, useGetBackupSettingsQuery } from "../../hooks/backup/useBackup";
import {
  type CalendarStatus,
  useCalendarSupport,
  useGetCalendarStatusQuery,
} from "../../hooks/calendar/useCalendarSettings";
import { formatBackupTime } from "../backup/formatBackupTime";

function describeBackup(settings: AutomaticBackupSettings, formatter: DateFormatter): string {
  const [latestBackup] = settings.savedBackups;
  if (settings.failureMessage !== null) return settings.failureMessage;
  if (!settings.isEnabled) return "Automatic backup is off";
  return latestBackup ? `Last: ${formatBackupTime(latestBackup.createdAt, formatter)}` : "No backup yet";
}

function describeCalendar({ problem, isSyncEnabled }: CalendarStatus): string {
  if (problem === "permissionDenied") return "Calendar access is off";
  if (problem !== null) return "Sync has stopped";
  return isSyncEnabled ? "Syncing both ways" : "Sync is off";
}

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { hasCalendars, hasReminders } = useCalendarSupport();
  const { data: calendarStatus } = useGetCalendarStatusQuery();
  const { data: backupSettings } = useGetBackupSettingsQuery();
  const hasBackupFailed = Boolean(backupSettings?.failureMessage);
  return (
    <Section title="Your data">
      <Card>
        <PropertyRow
          opensScreen
          icon={hasBackupFailed ? "cloud-offline-outline" : "cloud-upload-outline"}
          label={hasBackupFailed ? "Backup didn’t work" : "Backup"}
          isDestructive={hasBackupFailed}
          detail={backupSettings && describeBackup(backupSettings, formatter)}
          onPress={() => navigation.navigate("Backup")}
        />
        {hasCalendars && (
          <PropertyRow
            opensScreen
            icon="calendar-outline"
            label="Calendar"
            detail={calendarStatus && describeCalendar(calendarStatus)}
            onPress={() => navigation.navigate("CalendarSettings")}
          />
        )}
        {hasReminders && (
          <PropertyRow
            opensScreen
            icon="enter-outline"
            label="Import from Reminders"
            onPress={() => navigation.navigate("ImportReminders")}
          />
        )}
      </Card>
    </Section>
  );
}

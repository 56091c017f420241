import type { ReactElement } from "react";

import { ImportSummary } from "./ImportSummary";
import { ReminderListPicker } from "./ReminderListPicker";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import {
  type ReminderSource,
  useGetReminderSourceQuery,
  useReminderImport,
} from "../../hooks/calendar/useReminderImport";
import { useOpenSystemSettings } from "../../hooks/settings/useOpenSystemSettings";

function ImportSteps({ permission, lists }: ReminderSource): ReactElement {
  const { progress, result, requestAccess, startImport } = useReminderImport();
  const openSettingsAction = useOpenSystemSettings() ?? undefined;
  if (result !== null) return <ImportSummary result={result} />;
  switch (permission) {
    case "unsupported":
      return (
        <EmptyMessage
          illustration="list"
          title="Import on an iPhone or iPad"
          message="Apple Reminders can only be read there. A backup then brings your lists to this device."
        />
      );
    case "undetermined":
      return (
        <EmptyMessage
          illustration="list"
          title="Bring your lists along"
          message="Offhand copies your open reminders into lists and tasks. Nothing changes in Reminders."
          action={{ label: "Choose lists", onPress: requestAccess }}
        />
      );
    case "denied":
      return (
        <EmptyMessage
          illustration="problem"
          title="Reminders access is off"
          message="Allow Offhand to read your reminders, then come back to choose your lists."
          action={openSettingsAction}
        />
      );
    case "granted":
      return lists.length === 0 ? (
        <EmptyMessage
          illustration="list"
          title="No lists in Reminders"
          message="If you keep them in iCloud, check that Reminders is turned on for your account."
        />
      ) : (
        <ReminderListPicker lists={lists} progress={progress} onImport={startImport} />
      );
  }
}

export function ImportRemindersScreen(): ReactElement {
  const query = useGetReminderSourceQuery();
  return (
    <Screen>
      <ScreenHeader title="Import reminders" />
      <QueryContent query={query}>
        {(source) => (
          <ScreenScrollView>
            <ImportSteps {...source} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { Banner } from "../../components/base/Banner";
import { useOpenSystemSettings } from "../../hooks/settings/useOpenSystemSettings";
import { useNotificationPermission } from "../../hooks/useNotifications";

export function NotificationPermissionBanner(): ReactElement | null {
  const { status, request } = useNotificationPermission();
  const settingsAction = useOpenSystemSettings();
  if (status === "undetermined") {
    return (
      <Banner
        tone="primary"
        icon="notifications-outline"
        title="Never miss a due date"
        message="Offhand can remind you at a task’s time, or at 9 in the morning."
        action={{ label: "Turn on reminders", onPress: request }}
      />
    );
  }
  if (status !== "denied") return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off"
      message={`Due dates still show, but Offhand can’t remind you. Allow notifications in ${settingsAction ? "Settings" : "your browser’s site settings"}.`}
      action={settingsAction}
    />
  );
}

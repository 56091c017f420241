import { useEffect, useEffectEvent } from "react";

import { useFeedback } from "./useFeedback";
import { useRuntime } from "./useRuntime";
import { useGetNotificationPermissionQuery } from "../store/queries/reminders";
import type { PermissionStatus } from "../types/adapters/device";
import type { NotificationTarget } from "../types/adapters/notifications";

type NotificationPermission = { status: PermissionStatus | undefined; request: () => void };

export function useNotificationPermission(): NotificationPermission {
  const { reminders } = useRuntime();
  const { showError } = useFeedback();
  return {
    status: useGetNotificationPermissionQuery().data,
    request: () =>
      void reminders
        .requestPermission()
        .catch((error) => showError(error, "Reminders couldn’t be turned on.")),
  };
}

/** Calls `onOpen` for each notification that the user taps. */
export function useOpenedNotifications(onOpen: (target: NotificationTarget) => void): void {
  const { reminders } = useRuntime();
  const handleOpen = useEffectEvent(onOpen);
  useEffect(() => reminders.subscribeToOpenedTargets((target) => handleOpen(target)), [reminders]);
}

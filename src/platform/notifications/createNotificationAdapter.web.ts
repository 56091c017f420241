import { TASK_ACTIONS } from "./notificationActions";
import type { PermissionStatus } from "../../types/adapters/device";
import type {
  LocalNotification,
  NotificationAdapter,
  NotificationResponse,
  NotificationTarget,
  ScheduledNotification,
} from "../../types/adapters/notifications";

/** Polling the clock stays correct across sleep, which pauses a timer. */
const POLL_INTERVAL_MS = 5_000;

/** Safari on iOS has notifications only in an installed app. */
function getPermission(): PermissionStatus {
  if (!("Notification" in globalThis)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** Only a service worker's notification can have buttons. public/notification-clicks.js reports the clicks. */
async function present({ id, title, body, target }: LocalNotification): Promise<void> {
  if (getPermission() !== "granted") return;
  const options = { tag: id, body, data: target, actions: target.entityType === "task" ? TASK_ACTIONS : [] };
  await (await navigator.serviceWorker.ready).showNotification(title, options);
}

async function listShownNotifications(tag?: string): Promise<Notification[]> {
  return (await (await navigator.serviceWorker.getRegistration())?.getNotifications({ tag })) ?? [];
}

/** A browser cannot schedule a notification, so reminders fire while the app is open. */
export function createNotificationAdapter(): NotificationAdapter {
  const scheduledById = new Map<string, ScheduledNotification>();

  setInterval(() => {
    for (const notification of scheduledById.values()) {
      if (notification.fireAt > new Date()) continue;
      scheduledById.delete(notification.id);
      void present(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => {
      if (getPermission() === "undetermined") await Notification.requestPermission();
      return getPermission();
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    schedule: async (notification) => void scheduledById.set(notification.id, notification),
    cancel: async (id) => void scheduledById.delete(id),
    present,
    listPresented: async () =>
      (await listShownNotifications()).map(({ tag, data }) => ({
        id: tag,
        target: data as NotificationTarget,
      })),
    dismiss: async (id) => (await listShownNotifications(id)).forEach((notification) => notification.close()),
    subscribeToResponses: (listener) => {
      function handleMessage({ data }: MessageEvent<{ notificationResponse?: NotificationResponse }>): void {
        if (data.notificationResponse) void listener(data.notificationResponse);
      }
      navigator.serviceWorker.addEventListener("message", handleMessage);
      return () => navigator.serviceWorker.removeEventListener("message", handleMessage);
    },
  };
}

import type { NotificationAdapter } from "../../types/adapters/notifications";

export function createNotificationAdapter(): NotificationAdapter {
  return {} as NotificationAdapter;
}

import type { PermissionStatus, Unsubscribe } from "./device";

export type NotificationAction = "open" | "complete" | "snooze";

export type NotificationTarget = { entityType: "task" | "event" | "list"; entityId: string };

/** A notification for a task has the "Done" and "Remind me in 1 hour" actions. */
export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type ScheduledNotification = LocalNotification & {
  fireAt: Date;
  /** True when the local time of `fireAt` matters, and not its instant. */
  followsTimeZone: boolean;
};

export type NotificationResponse = {
  notificationId: string;
  target: NotificationTarget;
  action: NotificationAction;
};

export type NotificationAdapter = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  listScheduledIds: () => Promise<string[]>;
  schedule: (notification: ScheduledNotification) => Promise<void>;
  cancel: (notificationId: string) => Promise<void>;
  /** Shows `notification` now, replacing a shown one with the same id. */
  present: (notification: LocalNotification) => Promise<void>;
  listPresented: () => Promise<Pick<LocalNotification, "id" | "target">[]>;
  dismiss: (notificationId: string) => Promise<void>;
  /**
   * Call it while the bundle loads: it also delivers the response that launched the app, in the foreground
   * or in the background, where the app runs until `listener` settles. A response may arrive more than once.
   */
  subscribeToResponses: (listener: (response: NotificationResponse) => Promise<void>) => Unsubscribe;
};

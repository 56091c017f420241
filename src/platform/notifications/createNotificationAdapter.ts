import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import type {
  LocalNotification,
  NotificationAdapter,
  NotificationTarget,
  ScheduledNotification,
} from "../../types/adapters/notifications";
import { toPermissionStatus } from "../toPermissionStatus";
import { TASK_ACTIONS } from "./notificationActions";

const TASK_CATEGORY_ID = "task";
const REMINDER_CHANNEL_ID = "reminders";
const SHARING_CHANNEL_ID = "sharing";
const RESPONSE_TASK_NAME = "notificationResponse";

async function registerWithSystem(): Promise<void> {
  // iOS does not start a killed app for an action that stays in the background, so there it opens the app.
  const options = { opensAppToForeground: Platform.OS === "ios" };
  await Notifications.setNotificationCategoryAsync(
    TASK_CATEGORY_ID,
    TASK_ACTIONS.map(({ action, title }) => ({ identifier: action, buttonTitle: title, options })),
  );
  if (Platform.OS !== "android") return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: "Reminders",
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync(SHARING_CHANNEL_ID, {
    name: "Shared lists",
    importance: DEFAULT,
  });
  await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

function createContent({ title, body, target }: LocalNotification): Notifications.NotificationContentInput {
  const category = target.entityType === "task" && { categoryIdentifier: TASK_CATEGORY_ID };
  return { title, body, sound: true, data: { target }, ...category };
}

function createTrigger({
  fireAt,
  followsTimeZone,
}: ScheduledNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // Android has no calendar trigger: after a time zone change, the next reconcile moves the reminder.
  if (Platform.OS !== "ios" || !followsTimeZone)
    return { type: DATE, date: fireAt, channelId: REMINDER_CHANNEL_ID };
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

function readTarget({ content }: Notifications.NotificationRequest): NotificationTarget | undefined {
  // A background task gets the raw payload, in which `data` is still the JSON of `dataString`.
  const data: unknown = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? "{}");
  return (data as { target?: NotificationTarget }).target;
}

export function createNotificationAdapter(): NotificationAdapter {
  let registration: Promise<void> | undefined;
  const register = (): Promise<void> => (registration ??= registerWithSystem());

  async function request(
    notification: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await register();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger,
    });
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows the prompt only once a channel exists.
      await register();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    schedule: (notification) => request(notification, createTrigger(notification)),
    cancel: Notifications.cancelScheduledNotificationAsync,
    present: (notification) =>
      request(notification, Platform.OS === "android" ? { channelId: SHARING_CHANNEL_ID } : null),
    listPresented: async () =>
      (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request: presented }) => {
        const target = readTarget(presented);
        return target ? [{ id: presented.identifier, target }] : [];
      }),
    dismiss: Notifications.dismissNotificationAsync,
    subscribeToResponses: (listener) => {
      async function deliver({
        actionIdentifier,
        notification,
      }: Notifications.NotificationResponse): Promise<void> {
        const target = readTarget(notification.request);
        if (!target) return;
        const action = TASK_ACTIONS.find((button) => button.action === actionIdentifier)?.action ?? "open";
        await listener({ notificationId: notification.request.identifier, target, action });
        // Android leaves a notification up after one of its buttons is pressed.
        await Notifications.dismissNotificationAsync(notification.request.identifier);
        Notifications.clearLastNotificationResponse();
      }

      defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
        if ("actionIdentifier" in data) await deliver(data);
      });
      const subscription = Notifications.addNotificationResponseReceivedListener(
        (response) => void deliver(response),
      );
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) void deliver(launchResponse);
      return () => subscription.remove();
    },
  };
}

import { createObservableState, type ObservableState } from "./observableState";
import type { Clock, PermissionStatus } from "../../src/types/adapters/device";
import type {
  LocalNotification,
  NotificationAction,
  NotificationAdapter,
  NotificationResponse,
  ScheduledNotification,
} from "../../src/types/adapters/notifications";

type NotificationState = {
  permission: PermissionStatus;
  scheduled: ScheduledNotification[];
  presented: LocalNotification[];
};

export type SimulatedNotifications = NotificationAdapter &
  ObservableState<NotificationState> & {
    /** Presents every scheduled notification whose time has come. */
    deliverDue: () => void;
    /** Acts as the user who taps `notification` or one of its buttons. */
    respond: (notification: LocalNotification, action: NotificationAction) => Promise<void>;
  };

function omitId<Notification extends LocalNotification>(
  notifications: Notification[],
  id: string,
): Notification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createSimulatedNotifications(clock: Clock): SimulatedNotifications {
  const state = createObservableState<NotificationState>({
    permission: "undetermined",
    scheduled: [],
    presented: [],
  });
  const { getState, setState } = state;
  let responseListener: ((response: NotificationResponse) => Promise<void>) | null = null;

  function present(notification: LocalNotification): void {
    if (getState().permission !== "granted") return;
    setState({ presented: [...omitId(getState().presented, notification.id), notification] });
  }

  function cancel(id: string): void {
    setState({ scheduled: omitId(getState().scheduled, id) });
  }

  function dismiss(id: string): void {
    setState({ presented: omitId(getState().presented, id) });
  }

  return {
    ...state,
    getPermission: async () => getState().permission,
    requestPermission: async () => {
      if (getState().permission === "undetermined") setState({ permission: "granted" });
      return getState().permission;
    },
    listScheduledIds: async () => getState().scheduled.map(({ id }) => id),
    schedule: async (notification) =>
      setState({ scheduled: [...omitId(getState().scheduled, notification.id), notification] }),
    cancel: async (id) => cancel(id),
    present: async (notification) => present(notification),
    listPresented: async () => getState().presented,
    dismiss: async (id) => dismiss(id),
    subscribeToResponses: (listener) => {
      responseListener = listener;
      return () => (responseListener = null);
    },
    deliverDue: () => {
      for (const notification of getState().scheduled.filter(({ fireAt }) => fireAt <= clock.getNow())) {
        cancel(notification.id);
        present(notification);
      }
    },
    respond: async ({ id, target }, action) => {
      dismiss(id);
      await responseListener?.({ notificationId: id, target, action });
    },
  };
}

import type { Unsubscribe } from "../../types/adapters/device";
import type { NotificationResponse, NotificationTarget } from "../../types/adapters/notifications";
import type { AppliedChange } from "../../types/changes";
import { coalesceCalls } from "../coalesceCalls";
import type { Core, Service } from "../core";
import { reconcileReminders } from "./reconcileReminders";
import { applyReminderAction } from "./reminderCommands";

const HAS_ASKED_KEY = "hasAskedForNotifications";

export type ReminderService = Service & {
  requestPermission: () => Promise<void>;
  handleResponse: (response: NotificationResponse) => Promise<void>;
  /** `listener` also gets the target of a tap that came before it subscribed, such as the one that launched the app. */
  subscribeToOpenedTargets: (listener: (target: NotificationTarget) => void) => Unsubscribe;
};

function addsReminder(change: AppliedChange): boolean {
  if (change.entityType === "event") return Boolean(change.fields.schedule?.startTime);
  return change.entityType === "task" && Boolean(change.fields.dueDate);
}

export function createReminderService(core: Core): ReminderService {
  const { notifications, keyValueStore, logError } = core.adapters;
  const reconcile = coalesceCalls(() => reconcileReminders(core));
  let pendingTarget: NotificationTarget | null = null;
  let openTarget: ((target: NotificationTarget) => void) | null = null;

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await keyValueStore.setItem(HAS_ASKED_KEY, "true");
    core.invalidations.emit(["reminders"]);
    await reconcile();
  }

  const requestPermissionOnce = coalesceCalls(async () => {
    if ((await keyValueStore.getItem(HAS_ASKED_KEY)) === null) await requestPermission();
  });

  const unsubscribe = core.commits.subscribe(({ origin, changes }) => {
    if (origin !== "local" || !changes.some(addsReminder)) return;
    requestPermissionOnce().catch((error) => logError("Reminders could not follow a commit.", error));
  });

  return {
    reconcile,
    // The permission may have changed in the system's settings.
    onForeground: async () => core.invalidations.emit(["reminders"]),
    stop: unsubscribe,
    requestPermission,
    handleResponse: async (response) => {
      if (response.action !== "open") await core.executeCommand(applyReminderAction(response));
      else if (openTarget) openTarget(response.target);
      else pendingTarget = response.target;
    },
    subscribeToOpenedTargets: (listener) => {
      openTarget = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => (openTarget = null);
    },
  };
}

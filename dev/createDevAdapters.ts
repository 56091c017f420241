import { createDevAttachmentAdapters } from "./attachments/createDevAttachmentAdapters";
import { createDevBackupAdapters } from "./backup/createDevBackupAdapters";
import { createDevCalendarAdapters } from "./calendar/createDevCalendarAdapters";
import type { LaunchOptions } from "./launchOptions";
import { createDevSharingAdapters } from "./sharing/createDevSharingAdapters";
import { createSimulatedClock, type SimulatedClock } from "./standIns/simulatedClock";
import { createSimulatedLifecycle, type SimulatedLifecycle } from "./standIns/simulatedLifecycle";
import { createSimulatedNotifications, type SimulatedNotifications } from "./standIns/simulatedNotifications";
import { createSimulatedSpeech, type SimulatedSpeech } from "./standIns/simulatedSpeech";
import { createDevSystemAdapters } from "./system/createDevSystemAdapters";
import { createDeviceAdapters } from "../src/platform/createDeviceAdapters";
import { openConnection } from "../src/platform/sqlite/openConnection";
import type { Adapters } from "../src/types/adapters";
import type { KeyValueStore } from "../src/types/adapters/device";

const DELIVERY_INTERVAL_MS = 1_000;

export type DevAdapters = Adapters & {
  clock: SimulatedClock;
  lifecycle: SimulatedLifecycle;
  speech: SimulatedSpeech;
  notifications: SimulatedNotifications;
  attachments: ReturnType<typeof createDevAttachmentAdapters>;
  sharing: ReturnType<typeof createDevSharingAdapters>;
  system: ReturnType<typeof createDevSystemAdapters>;
  calendar: ReturnType<typeof createDevCalendarAdapters>;
  backup: ReturnType<typeof createDevBackupAdapters>;
};

function prefixKeys(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
  };
}

/** The browser's real adapters, with stand-ins for what only a phone has. */
export function createDevAdapters(options: LaunchOptions): DevAdapters {
  const device = createDeviceAdapters();
  const lifecycle = createSimulatedLifecycle();
  device.lifecycle.subscribeToVisibility(lifecycle.setVisibility);
  const clock = createSimulatedClock(options.startTime, { isRunning: true });
  const notifications = createSimulatedNotifications(clock);
  setInterval(notifications.deliverDue, DELIVERY_INTERVAL_MS);
  return {
    ...device,
    openConnection: () => openConnection(`offhand-${options.profile}.db`),
    keyValueStore: prefixKeys(device.keyValueStore, `${options.profile}/`),
    clock,
    lifecycle,
    notifications,
    speech: createSimulatedSpeech({ wordIntervalMs: 160 }),
    attachments: createDevAttachmentAdapters(device.attachments, options),
    sharing: createDevSharingAdapters(device.sharing, options),
    system: createDevSystemAdapters(device.system, options),
    calendar: createDevCalendarAdapters(device.calendar, options),
    backup: createDevBackupAdapters(device.backup, options),
  };
}

import type { OpenConnectionResult } from "../sql";
import type { AttachmentAdapters } from "./attachments";
import type { BackupAdapters } from "./backup";
import type { CalendarAdapters } from "./calendar";
import type { Clock, DeviceLocale, HapticEffect, KeyValueStore, Lifecycle } from "./device";
import type { NotificationAdapter } from "./notifications";
import type { SharingAdapters } from "./sharing";
import type { SpeechAdapter } from "./speech";
import type { SystemAdapters } from "./system";

/** Everything that the app needs from its host. An entry point passes these to createRuntime. */
export type Adapters = {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  openConnection: () => Promise<OpenConnectionResult>;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  lifecycle: Lifecycle;
  playHaptic: (effect: HapticEffect) => void;
  copyText: (text: string) => Promise<void>;
  /** Null where the host has no settings page for the app. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Records an error that the user cannot act on. Nothing leaves the device. */
  logError: (message: string, error: unknown) => void;
  speech: SpeechAdapter;
  notifications: NotificationAdapter;
  attachments: AttachmentAdapters;
  sharing: SharingAdapters;
  system: SystemAdapters;
  calendar: CalendarAdapters;
  backup: BackupAdapters;
};

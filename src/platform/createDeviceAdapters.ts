import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Linking, Platform } from "react-native";

import type { Adapters } from "../types/adapters";
import { createAttachmentAdapters } from "./attachments/createAttachmentAdapters";
import { createBackupAdapters } from "./backup/createBackupAdapters";
import { createCalendarAdapters } from "./calendar/createCalendarAdapters";
import { lifecycle } from "./lifecycle";
import { createNotificationAdapter } from "./notifications/createNotificationAdapter";
import { playHaptic } from "./playHaptic";
import { createSharingAdapters } from "./sharing/createSharingAdapters";
import { createSpeechAdapter } from "./speech/createSpeechAdapter";
import { openConnection } from "./sqlite/openConnection";
import { createSystemAdapters } from "./system/createSystemAdapters";

const DATABASE_NAME = "offhand.db";

export function createDeviceAdapters(): Adapters {
  const { languageTag } = getLocales()[0];
  return {
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    openConnection: () => openConnection(DATABASE_NAME),
    keyValueStore: AsyncStorage,
    locale: { languageTag, uses24HourClock: getCalendars()[0].uses24hourClock },
    lifecycle,
    playHaptic,
    copyText: async (text) => {
      await setStringAsync(text);
    },
    openSystemSettings: Platform.OS === "web" ? null : () => Linking.openSettings(),
    logError: (message, error) => console.error(message, error),
    speech: createSpeechAdapter(languageTag),
    notifications: createNotificationAdapter(),
    attachments: createAttachmentAdapters(),
    sharing: createSharingAdapters(),
    system: createSystemAdapters(),
    calendar: createCalendarAdapters(),
    backup: createBackupAdapters(),
  };
}

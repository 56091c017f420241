import type { ExpoCalendar } from "expo-calendar";

import type { DeviceCalendar } from "../../types/adapters/calendar";

export function toDeviceCalendar(calendar: ExpoCalendar): DeviceCalendar {
  return {
    id: calendar.id,
    name: calendar.title ?? "",
    accountName: calendar.source?.name ?? "",
    color: calendar.color ?? null,
    isWritable: calendar.allowsModifications,
    isVisible: calendar.isVisible ?? true,
  };
}
